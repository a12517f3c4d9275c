import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';

/** A notice to a whole class has one address, which leads each reader on to their own. */
export function ToOwnCertificate({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.certificates.list, { courseId, limit: 1 }, { staleTime: 0 });
  // What is cached may be from before the notice.
  const fresh = query.isFetching ? { ...query, data: undefined } : query;
  return (
    <QueryScreen query={fresh} title={t('certificates.one')} back="/my-certificates">
      {({ items: [latest] }) => (
        <Redirect href={latest ? `/certificates/${latest.id}` : '/my-certificates'} />
      )}
    </QueryScreen>
  );
}
