import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { usePagedQuery } from '@/platform/queries';
import { QueryListScreen } from '@/platform/query-list-screen';
import { EmptyState } from '@/ui/empty-state';
import { CertificateRow } from './certificate-row';

export function MyCertificatesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.certificates.list, {});
  return (
    <QueryListScreen
      title={t('certificates.mine')}
      back="/my-courses"
      query={query}
      renderItem={(certificate) => <CertificateRow certificate={certificate} namesCourse />}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title={t('certificates.none')}
          message={t('certificates.noneMessage')}
          action={{
            label: t('participant.mine.title'),
            onPress: () => router.push('/my-progress'),
          }}
        />
      }
    />
  );
}
