import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { Notice } from '@/ui/notice';

/** What the trainer asked for when they returned an attempt. */
export function ReturnNote({ submissionId }: { submissionId: string }): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery(api.submissions.get, { id: submissionId });
  return (
    <Notice
      tone="warning"
      icon="arrow-undo-outline"
      message={t('submissions.brief.returned')}
      detail={data?.returnNote ?? undefined}
    />
  );
}
