import type { ParticipantAssessment } from '@lectern/core/contract/assessments';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { dropEditsShownIn, useDrafts } from '../drafts/store';
import { DraftScreen } from './draft-screen';
import { ResultScreen } from './result-screen';
import type { AttemptProps } from './attempt-props';

/** A trainer may give more time, and the server ends an attempt that this device could not. */
const REREAD_TIMED_MS = 20_000;

export function AttemptScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const areDraftsRead = useDrafts((drafts) => drafts.memberId !== undefined);
  const query = useApiQuery(
    api.submissions.get,
    { id },
    {
      refetchInterval: ({ state: { data } }) =>
        data?.status === 'in_progress' && data.deadlineAt !== null && REREAD_TIMED_MS,
    },
  );
  return (
    <QueryScreen
      query={areDraftsRead ? query : { ...query, data: undefined }}
      title={t('navigation.homework')}
      back="/homework"
    >
      {(attempt) =>
        attempt.view === 'participant' && (
          <Attempt key={attempt.id} attempt={attempt} reread={query.refetch} />
        )
      }
    </QueryScreen>
  );
}

function Attempt({ attempt, reread }: Omit<AttemptProps, 'assessment'>): ReactNode {
  const { data } = useApiQuery(api.assessments.get, { id: attempt.assessmentId });
  const props = { attempt, reread, assessment: data as ParticipantAssessment | undefined };
  useEffect(() => dropEditsShownIn(attempt), [attempt]);
  return attempt.status === 'in_progress' ? (
    <DraftScreen {...props} />
  ) : (
    <ResultScreen {...props} />
  );
}
