import type { StaffSubmission } from '@lectern/core/contract/submissions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useReplyCache } from '@/platform/queries';
import { ActionMenuButton } from '@/ui/action-menu';
import { HistorySheet } from '../history';

interface Props {
  submission: StaffSubmission;
  onSkip: (() => void) | undefined;
}

export function HandInMenu({ submission, onSkip }: Props): ReactNode {
  const { id, assessmentId, memberId, memberName, penaltyWaived } = submission;
  const { t } = useTranslation();
  const [showsHistory, setShowsHistory] = useState(false);
  const show = useReplyCache(api.submissions.get, { id });
  const waive = useAction(api.grading.waivePenalty, { refresh: false, onSuccess: show });
  const hasPenalty = submission.lateSeconds > 0 && submission.latePolicy !== null;

  return (
    <>
      <ActionMenuButton
        label={t('grading.marking.more')}
        title={memberName}
        actions={[
          onSkip && {
            icon: 'play-skip-forward-outline',
            label: t('grading.marking.skip'),
            onPress: onSkip,
          },
          hasPenalty && {
            icon: 'time-outline',
            label: t(penaltyWaived ? 'grading.marking.restore' : 'grading.marking.waive'),
            onPress: () => void waive.run({ id, waived: !penaltyWaived }),
          },
          {
            icon: 'list-outline',
            label: t('grading.history.title'),
            onPress: () => setShowsHistory(true),
          },
          {
            icon: 'people-outline',
            label: t('grading.queue.roster'),
            onPress: () => router.push(`/assessments/${assessmentId}/roster`),
          },
        ]}
      />
      {showsHistory && (
        <HistorySheet
          assessmentId={assessmentId}
          person={{ id: memberId, name: memberName }}
          questions={submission.questions}
          onClose={() => setShowsHistory(false)}
        />
      )}
    </>
  );
}
