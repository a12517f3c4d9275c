import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { QueryView } from '@/platform/query-view';
import { Card } from '@/ui/card';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { sizes } from '@/ui/theme';
import { fileSize } from './labels';

const NEARLY_FULL = 0.9;

export function StoragePanel(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.assets.storage);
  return (
    <QueryView query={query}>
      {({ usedBytes, limitBytes }) => (
        <Stack style={{ maxWidth: sizes.narrowContent }}>
          <Card>
            <Stack>
              <Text variant="section">
                {t('assets.storageUsed', {
                  used: fileSize(usedBytes),
                  limit: fileSize(limitBytes),
                })}
              </Text>
              <ProgressBar percent={(usedBytes / limitBytes) * 100} label={t('assets.storage')} />
              <Text variant="detail">{t('assets.storageHint')}</Text>
            </Stack>
          </Card>
          {usedBytes >= limitBytes * NEARLY_FULL && (
            <Notice tone="warning" message={t('assets.storageLow')} />
          )}
        </Stack>
      )}
    </QueryView>
  );
}
