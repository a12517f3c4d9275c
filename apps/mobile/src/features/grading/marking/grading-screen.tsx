import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentThread } from '@/features/comments/comment-thread';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen, QueryView } from '@/platform/query-view';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { goBack } from '@/ui/screen-header';
import { Marking } from './marking';
import { useRound, type Round } from './use-round';

export function GradingScreen({ submissionId }: { submissionId: string }): ReactNode {
  const round = useRound(submissionId);
  if (!round.currentId) return <RoundOver round={round} />;
  return <HandIn key={round.currentId} id={round.currentId} round={round} />;
}

function HandIn({ id, round }: { id: string; round: Round }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(api.submissions.get, { id });
  return (
    <QueryScreen query={query} title={t('grading.title')} back="/grading">
      {(submission) => {
        if (submission.view !== 'staff') return null;
        if (submission.status !== 'in_progress')
          return <Marking submission={submission} round={round} />;
        const message = t('grading.marking.notHandedIn', { name: submission.memberName });
        return (
          <Screen title={submission.title} back="/grading" width="narrow">
            <Notice tone="note" message={message} />
            <CommentThread submissionId={id} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function RoundOver({ round: { queue, counts, revisitSkipped } }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const ending =
    counts.skipped > 0 ? (
      <EmptyState
        icon="play-skip-forward-outline"
        title={t('grading.marking.end')}
        message={t('grading.marking.skipped', { count: counts.skipped })}
        action={{ label: t('grading.marking.revisit'), onPress: revisitSkipped }}
      />
    ) : (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('grading.marking.done')}
        message={t('grading.marking.doneMessage', { count: counts.done })}
        action={{ label: t('grading.marking.finish'), onPress: () => goBack('/grading') }}
      />
    );
  // The end of a page is not the end of the queue.
  const whole = queue.hasNextPage ? { ...queue, data: undefined } : queue;
  return (
    <Screen title={t('grading.title')} back="/grading" width="narrow">
      <QueryView query={whole}>{() => ending}</QueryView>
    </Screen>
  );
}
