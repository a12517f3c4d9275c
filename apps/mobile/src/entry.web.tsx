// It must come first, for Fast Refresh.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { withLazyRoutes } from '@/platform/browser/web-routes';
import { keepShellOffline } from '@/platform/browser/offline-shell';
import { started } from './start';

// The first download: the layouts, sign-in, Home and a course. Each other screen comes on its own.
const firstRoutes = require.context(
  '../app',
  true,
  /(_layout|\(menu\)\/index|\(auth\)\/sign-in|\(app\)\/courses\/\[id\]\/index)\.tsx$/,
);
const routes = withLazyRoutes(firstRoutes);

function App(): ReactNode {
  useEffect(keepShellOffline, []);
  return <ExpoRoot context={routes} />;
}

// The router writes `/` into the address bar unless every layout is there at its first render.
void started.then(() => registerRootComponent(App));
