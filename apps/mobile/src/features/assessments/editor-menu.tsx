import type { StaffAssessment } from '@lectern/core/contract/assessments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenuButton } from '@/ui/action-menu';
import { useConfirm } from '@/ui/overlay-provider';
import type { Editor } from './use-editor';

interface Props {
  saved: StaffAssessment;
  save: Editor['save'];
  onDelete: () => void;
}

export function EditorMenu({ saved, save, onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { id, courseId, title, kind, status, isFeedback, attemptCount } = saved;
  const ifStarted = attemptCount > 0 && { disabled: true, detail: t('assessments.menu.started') };

  async function close(): Promise<void> {
    const endsAttempts = attemptCount > 0 && (kind === 'exam' || saved.timeLimitMin !== null);
    const question = {
      title: t('assessments.menu.closeTitle'),
      message: t('assessments.menu.closeMessage'),
      confirmLabel: t('assessments.menu.close'),
      destructive: true,
    };
    if (!endsAttempts || (await confirm(question))) save('closed');
  }

  return (
    <ActionMenuButton
      label={t('assessments.menu.label')}
      title={title}
      actions={[
        status !== 'draft' &&
          kind !== 'survey' && {
            icon: 'people-outline',
            label: t('assessments.menu.results'),
            onPress: () => router.push(`/assessments/${id}/roster`),
          },
        status !== 'draft' &&
          kind === 'survey' && {
            icon: 'bar-chart-outline',
            label: t('assessments.menu.answers'),
            onPress: () => router.push(`/reports/course?course=${courseId}&tab=surveys`),
          },
        status === 'open' && {
          icon: 'lock-closed-outline',
          label: t('assessments.menu.close'),
          detail: t('assessments.menu.closeDetail'),
          onPress: () => void close(),
        },
        status === 'closed' && {
          icon: 'lock-open-outline',
          label: t('assessments.menu.reopen'),
          detail: t('assessments.menu.reopenDetail'),
          onPress: () => save('open'),
        },
        status !== 'draft' && {
          icon: 'eye-off-outline',
          label: t('assessments.menu.toDraft'),
          detail: t('assessments.menu.toDraftDetail'),
          onPress: () => save('draft'),
          ...ifStarted,
        },
        !isFeedback && {
          icon: 'trash-outline',
          label: t('common.delete'),
          destructive: true,
          onPress: onDelete,
          ...ifStarted,
        },
      ]}
    />
  );
}
