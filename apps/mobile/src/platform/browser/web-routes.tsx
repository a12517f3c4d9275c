import type { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { i18n } from '../i18n';
import { LazyView, type LazyCode } from '../lazy-code';
import { pageSetting } from '../page';
import { routeCode } from './route-code';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

declare global {
  /** Metro's hook for fetching a part of the bundle. */
  var __loadBundleAsync: (path: string) => Promise<unknown>;
}

/** What lazy screens share comes with the first of them. `scripts/build-web.js` names the file. */
function fetchSharedCodeOnDemand(): void {
  const shared = pageSetting('shared-code');
  if (!shared) return;
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (path) => Promise.all([load(shared), load(path)]);
}

fetchSharedCodeOnDemand();

function inScreen(message: ReactNode): ReactNode {
  return (
    <Screen title={i18n.t('navigation.notLoadedTitle')} back="/">
      {message}
    </Screen>
  );
}

function lazyScreen(code: LazyCode<{ default: ComponentType }>): ComponentType {
  return function LazyScreen() {
    return (
      <LazyView code={code} frame={inScreen}>
        {(route) => <route.default />}
      </LazyView>
    );
  };
}

/**
 * All the routes, of which only `first` are in the first download. expo-router's `asyncRoutes`
 * would make the layouts lazy too, and never asks again for a screen that failed to arrive.
 */
export function withLazyRoutes(first: Routes): Routes {
  const modules = new Map<string, unknown>();
  for (const [file, code] of routeCode) modules.set(file, { default: lazyScreen(code) });
  for (const file of first.keys()) modules.set(file, first(file));
  const read = (file: string): unknown => modules.get(file);
  return Object.assign(read, first, { keys: () => [...modules.keys()] }) as Routes;
}
