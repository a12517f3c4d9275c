import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { ErrorState } from '@/ui/error-state';
import { colors, space } from '@/ui/theme';
import { wipeCache } from '../cache';
import { reportCrash } from '../crash-reports';
import { useIsOnline } from '../network';
import { loadPage } from '../page';
import { refreshMe } from '../sign-in';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  useEffect(() => reportCrash(error), [error]);

  async function startAfresh(): Promise<void> {
    // What was cached may be what broke the screen.
    if (isOnline) await Promise.allSettled([wipeCache(), refreshMe()]);
    // Retrying would draw the broken screen again before the address could change.
    if (Platform.OS === 'web') return loadPage('/');
    await retry();
    router.replace('/');
  }

  return (
    <View style={styles.page}>
      <ErrorState
        title={t('platform.crashTitle')}
        message={t('platform.crashMessage')}
        onRetry={retry}
      />
      <Button variant="link" label={t('platform.goHome')} onPress={startAfresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    backgroundColor: colors.page,
  },
});
