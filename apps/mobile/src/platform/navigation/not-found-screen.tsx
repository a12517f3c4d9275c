import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.notFoundTitle')} back="/">
      <EmptyState
        icon="compass-outline"
        title={t('navigation.notFound')}
        message={t('navigation.notFoundMessage')}
        action={{ label: t('platform.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
