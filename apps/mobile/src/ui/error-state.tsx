import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './empty-state';

type Props = { message: string; title?: string; onRetry?: () => void; retrying?: boolean };

export function ErrorState({ message, title, onRetry, retrying }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon="alert-circle-outline"
        title={title ?? t('common.loadFailed')}
        message={message}
        action={
          onRetry && { label: t('common.retry'), icon: 'refresh', onPress: onRetry, busy: retrying }
        }
      />
    </View>
  );
}
