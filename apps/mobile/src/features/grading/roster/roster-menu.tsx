import { handInsUrl } from '@lectern/core/contract/grading';
import { canBeGivenZero, isHandIn } from '@lectern/core/rules/standing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveDownload } from '@/features/assets/save-download';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { ActionMenuButton } from '@/ui/action-menu';
import { IconButton } from '@/ui/icon-button';
import { useConfirm, useToast } from '@/ui/overlay-provider';
import type { RosterProps } from './roster-summary';

/** What can be done for the whole class. */
export function RosterMenu({
  assessment: { id, title, courseId },
  people,
}: RosterProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const download = useAction(() => saveDownload(handInsUrl(id), `${title}.zip`), {
    refresh: false,
  });
  const zero = useAction(api.grading.zeroMissing, {
    onSuccess: ({ count }) => toast(t('grading.roster.zeroed', { count })),
  });
  const missing = people.filter(({ standing, attempts }) => canBeGivenZero(standing, attempts));
  const hasHandIns = people.some(({ attempts }) => attempts.some(isHandIn));

  async function askThenZero(): Promise<void> {
    const agreed = await confirm({
      title: t('grading.roster.zeroTitle', { count: missing.length }),
      message: t('grading.roster.zeroMessage'),
      confirmLabel: t('grading.roster.zeroConfirm'),
      destructive: true,
    });
    if (agreed) await zero.run({ id });
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.push(`/assessments/${id}/edit`)}
      />
      <ActionMenuButton
        label={t('grading.roster.more')}
        title={title}
        actions={[
          {
            icon: 'bar-chart-outline',
            label: t('grading.roster.statistics'),
            disabled: !hasHandIns,
            onPress: () => router.push(`/reports/assessments/${id}?course=${courseId}`),
          },
          {
            icon: 'download-outline',
            label: t('grading.roster.download'),
            disabled: !hasHandIns || download.busy,
            onPress: () => void download.run(),
          },
          {
            icon: 'refresh-outline',
            label: t('grading.regrade.title'),
            disabled: !hasHandIns,
            onPress: () => router.setParams({ regrade: '1' }),
          },
          {
            icon: 'remove-circle-outline',
            label: t('grading.roster.zero'),
            detail: missing.length === 0 ? t('grading.roster.zeroNobody') : undefined,
            destructive: true,
            disabled: missing.length === 0,
            onPress: () => void askThenZero(),
          },
        ]}
      />
    </>
  );
}
