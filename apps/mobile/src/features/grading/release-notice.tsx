import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useConfirm, useToast } from '@/ui/overlay-provider';

interface Props {
  assessmentId: string;
  /** How many of its grades are held. */
  count: number;
  detail?: string;
}

export function ReleaseNotice({ assessmentId, count, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOnline = useIsOnline();
  const release = useAction(api.grading.release, {
    onSuccess: (released) => toast(t('grading.roster.released', { count: released.count })),
  });

  async function askThenRelease(): Promise<void> {
    const agreed = await confirm({
      title: t('grading.roster.releaseTitle', { count }),
      message: t('grading.roster.releaseMessage'),
      confirmLabel: t('grading.roster.release'),
    });
    if (agreed) await release.run({ id: assessmentId });
  }

  return (
    <Notice
      tone="note"
      icon="lock-closed-outline"
      message={t('grading.roster.heldCount', { count })}
      detail={detail}
    >
      <Button
        compact
        variant="secondary"
        label={t('grading.roster.releaseAll')}
        disabled={!isOnline}
        busy={release.busy}
        onPress={() => void askThenRelease()}
      />
    </Notice>
  );
}
