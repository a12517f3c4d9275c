import type { StaffSubmission } from '@lectern/core/contract/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { attemptStanding } from '@/features/submissions/labels';
import { useAction } from '@/platform/actions';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { useReplyCache } from '@/platform/queries';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { joinDetails } from '@/ui/join-details';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { HandInBadge } from '../hand-in-badge';
import { handInLabel } from '../labels';

/** Whose work this is, and whatever about it needs a decision. */
export function HandInHeader({ submission }: { submission: StaffSubmission }): ReactNode {
  const { id, assessmentId, memberName, attempt, returnedAt, returnNote } = submission;
  const { t } = useTranslation();
  const format = useFormat();
  const show = useReplyCache(api.submissions.get, { id });
  const accept = useAction(api.grading.acceptLateAnswers, { refresh: false, onSuccess: show });
  const release = useAction(api.grading.release, {
    confirmation: t('grading.roster.released', { count: 1 }),
  });
  const lateAnswers = submission.answers.filter(({ lateValue }) => lateValue !== null).length;

  return (
    <>
      <ListRow
        leading={<Avatar name={memberName} />}
        title={memberName}
        detail={joinDetails(
          handInLabel(submission, format),
          attempt > 1 && t('grading.attempt', { number: attempt }),
        )}
        badge={attemptStanding(submission) !== 'handedIn' && <HandInBadge attempt={submission} />}
      />
      {returnedAt && (
        <Notice
          icon="arrow-undo-outline"
          message={t('grading.marking.returnedAt', { time: format.dateTime(returnedAt) })}
          detail={returnNote ?? undefined}
        />
      )}
      {submission.status === 'graded' && !submission.releasedAt && (
        <Notice tone="note" icon="lock-closed-outline" message={t('grading.marking.isHeld')}>
          <Button
            compact
            variant="secondary"
            label={t('grading.marking.release')}
            busy={release.busy}
            onPress={() => void release.run({ id: assessmentId, submissionId: id })}
          />
        </Notice>
      )}
      {lateAnswers > 0 && (
        <Notice
          icon="time-outline"
          message={t('grading.marking.lateAnswers', { count: lateAnswers })}
        >
          <Button
            compact
            variant="secondary"
            label={t('grading.marking.accept')}
            busy={accept.busy}
            onPress={() => void accept.run({ id })}
          />
        </Notice>
      )}
    </>
  );
}
