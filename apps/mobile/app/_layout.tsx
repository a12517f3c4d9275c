import { SplashScreen } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppDrawer } from '@/platform/navigation/navigators';
import { Providers } from '@/platform/providers';
import { hasStarted, started } from '@/start';

export { CrashScreen as ErrorBoundary } from '@/platform/navigation/crash-screen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const [isReady, setIsReady] = useState(hasStarted);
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
