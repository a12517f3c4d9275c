import type { ParticipantAssessment } from '@lectern/core/contract/assessments';
import { isHandIn } from '@lectern/core/rules/standing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useIsOnline } from '@/platform/network';
import { Button } from '@/ui/button';
import { Stack } from '@/ui/layout';
import { useConfirm } from '@/ui/overlay-provider';
import { Text } from '@/ui/text';

interface Props {
  assessment: ParticipantAssessment;
  /** The attempt takes this screen's place. */
  replace?: boolean;
}

/** Start, Continue or Redo, or why there can be no new attempt. */
export function StartButton({ assessment, replace }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { id, kind, attempts, obstacle, standing, timeLimitMin } = assessment;
  const open = (attempt: { id: string }): void =>
    router[replace ? 'replace' : 'push'](`/submissions/${attempt.id}`);
  const start = useAction(api.submissions.start, { onSuccess: open });

  const running = attempts.find((attempt) => attempt.status === 'in_progress');
  if (running) {
    return <Button label={t('submissions.brief.continue')} onPress={() => open(running)} />;
  }
  const lastHandIn = attempts.findLast(isHandIn);
  if (lastHandIn && obstacle && standing !== 'returned') {
    return <Button label={t('submissions.brief.seeResult')} onPress={() => open(lastHandIn)} />;
  }

  function agreesToTheClock(minutes: number): Promise<boolean> {
    const clock = t('submissions.brief.startMessage', { count: minutes });
    return confirm({
      title: t('submissions.brief.startTitle'),
      message: kind === 'exam' ? `${clock} ${t('submissions.brief.measured')}.` : clock,
      confirmLabel: t('submissions.brief.startNow'),
    });
  }

  async function begin(): Promise<void> {
    if (!timeLimitMin || (await agreesToTheClock(timeLimitMin))) await start.run({ id });
  }

  const anotherTry = standing === 'returned' ? 'redo' : 'again';
  const offline = !isOnline && t('submissions.brief.startOffline');
  const whyNot = obstacle ? t(`problems.${obstacle}`) : offline;
  return (
    <Stack gap="sm">
      {whyNot && <Text variant="detail">{whyNot}</Text>}
      <Button
        variant={lastHandIn && anotherTry === 'again' ? 'secondary' : 'primary'}
        label={t(`submissions.brief.${lastHandIn ? anotherTry : 'start'}`)}
        disabled={Boolean(whyNot)}
        busy={start.busy}
        onPress={() => void begin()}
      />
    </Stack>
  );
}
