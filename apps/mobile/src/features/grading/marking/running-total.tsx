import type { StaffSubmission } from '@lectern/core/contract/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { runningScore, type Line } from './marks';

export function RunningTotal({
  submission,
  lines,
}: {
  submission: StaffSubmission;
  lines: Line[];
}): ReactNode {
  const { t } = useTranslation();
  const { points } = useFormat();
  const isOnline = useIsOnline();
  const { earned, autoScore, manualScore, penalty, totalPoints } = runningScore(submission, lines);
  const raw = autoScore + (manualScore ?? 0);
  const unmarked = earned.filter((mark) => mark === null).length;
  const total = unmarked === earned.length ? null : raw - penalty;

  function explanation(): string {
    if (!isOnline) return t('grading.marking.offline');
    if (penalty > 0)
      return t('grading.marking.lessPenalty', { raw: points(raw), penalty: points(penalty) });
    if (submission.penaltyWaived) return t('grading.marking.waived');
    if (unmarked > 0 && lines.length > 1) return t('grading.marking.unmarked', { count: unmarked });
    return t('grading.marking.total');
  }

  return (
    <Inline role="status">
      <Text variant="detail" style={styles.explanation}>
        {explanation()}
      </Text>
      <Text variant="section">{`${points(total)} / ${totalPoints}`}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ explanation: { flex: 1 } });
