import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReleaseNotice } from '@/features/grading/release-notice';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';

/** Switching "Hold grades" off releases nothing by itself, so what is still held is shown. */
export function HeldGrades({ assessmentId }: { assessmentId: string }): ReactNode {
  const { t } = useTranslation();
  const workload = useApiQuery(api.grading.workload).data?.items;
  const held = workload?.find((work) => work.assessmentId === assessmentId)?.held;
  if (!held) return null;
  return (
    <ReleaseNotice
      assessmentId={assessmentId}
      count={held}
      detail={t('assessments.hints.stillHeld')}
    />
  );
}
