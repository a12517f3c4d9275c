import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { startDrafts } from '@/features/submissions/drafts/start';
import { AppDrawer } from '@/platform/navigation/navigators';
import { Providers } from '@/platform/providers';
import { startPlatform } from '@/platform/start';

export { CrashScreen as ErrorBoundary } from '@/platform/navigation/crash-screen';

void SplashScreen.preventAutoHideAsync();
const started = startPlatform().then(startDrafts);

export default function RootLayout(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    void started.then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <Providers>
      <AppDrawer />
    </Providers>
  );
}
