import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { OfflineContext } from '@/ui/offline-banner';
import { OverlayProvider } from '@/ui/overlay-provider';
import { ThemeProvider, useTheme } from '@/ui/theme-provider';
import { queryClient } from './cache';
import { useIsOnline } from './network';
import { refreshMe, useSignInState } from './sign-in';

/** What every screen stands on. */
export function Providers({ children }: { children: ReactNode }): ReactNode {
  const { me } = useSignInState();
  const isOnline = useIsOnline();
  return (
    <QueryClientProvider client={queryClient}>
      {me && <KeepMeFresh memberId={me.member.id} />}
      <ThemeProvider primaryColor={me?.institution.primaryColor}>
        <SystemColors />
        <OfflineContext value={!isOnline}>
          <OverlayProvider>{children}</OverlayProvider>
        </OfflineContext>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

/** As a query, `me` is read again with the rest: after a write, on focus and on reconnect. */
function KeepMeFresh({ memberId }: { memberId: string }): null {
  useQuery({
    queryKey: [memberId, 'me'],
    queryFn: ({ signal }) => refreshMe(signal).then(() => null),
  });
  return null;
}

function SystemColors(): ReactNode {
  const { primary } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(primary);
  }, [primary]);
  // The bar lies over the white page whatever the brand is.
  return <StatusBar style="dark" />;
}
