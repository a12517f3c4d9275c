import type { AttemptSummary, ParticipantAssessment } from '@lectern/core/contract/assessments';
import { isHandIn } from '@lectern/core/rules/standing';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentThread } from '@/features/comments/comment-thread';
import { api } from '@/platform/api';
import { useFormat } from '@/platform/format';
import { isOnline } from '@/platform/network';
import { useApiQuery } from '@/platform/queries';
import { QueryScreen } from '@/platform/query-view';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { attemptStanding, latenessLabel } from '../labels';
import { StandingBadge } from '../standing-badge';
import { Instructions } from './instructions';
import { ReturnNote } from './return-note';
import { StartButton } from './start-button';
import { Terms } from './terms';

/** People wait on this screen for an exam to open. */
const REREAD_UNTIL_OPEN_MS = 10_000;

interface Props {
  id: string;
  /** Draws the way on through the course, at the foot of the page. */
  pager: (assessment: ParticipantAssessment) => ReactNode;
}

export function AssessmentScreen({ id, pager }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(
    api.assessments.get,
    { id },
    { refetchInterval: ({ state }) => state.data?.standing === 'upcoming' && REREAD_UNTIL_OPEN_MS },
  );
  return (
    <QueryScreen query={query} title={t('navigation.homework')} back="/">
      {(assessment) => {
        if (assessment.view === 'participant') {
          return (
            <Brief
              assessment={assessment}
              pager={pager(assessment)}
              onRefresh={() => isOnline() && query.refetch()}
            />
          );
        }
        const page = assessment.kind === 'survey' ? 'edit' : 'roster';
        return <Redirect href={`/assessments/${id}/${page}`} />;
      }}
    </QueryScreen>
  );
}

function Brief(props: {
  assessment: ParticipantAssessment;
  pager: ReactNode;
  onRefresh: () => unknown;
}): ReactNode {
  const { assessment, pager, onRefresh } = props;
  const { t } = useTranslation();
  const { kind, standing, attempts, timeLimitMin } = assessment;
  const latest = attempts.at(-1);
  const returned = standing === 'returned' && attempts.findLast(isHandIn);

  return (
    <Screen
      width="narrow"
      title={assessment.title}
      subtitle={joinDetails(t(`syllabus.kinds.${kind}`), assessment.courseTitle)}
      back="/homework"
      footer={<StartButton assessment={assessment} />}
      onRefresh={onRefresh}
    >
      <Stack>
        {standing && !returned && (
          <Inline>
            <StandingBadge standing={standing} isTimed={Boolean(timeLimitMin)} />
          </Inline>
        )}
        {returned && <ReturnNote submissionId={returned.id} />}
        {standing === 'excused' && <Notice message={t('submissions.brief.excused')} />}
        <Terms assessment={assessment} />
        {kind === 'exam' && timeLimitMin !== null && (
          <Notice
            icon="eye-outline"
            message={t('submissions.brief.measured')}
            detail={t('submissions.brief.measuredDetail')}
          />
        )}
      </Stack>
      <Instructions assessment={assessment} />
      {latest && kind !== 'survey' && (
        <>
          <Section title={t('submissions.brief.attempts')}>
            {[...attempts].reverse().map((attempt) => (
              <AttemptRow key={attempt.id} attempt={attempt} />
            ))}
          </Section>
          <CommentThread submissionId={latest.id} />
        </>
      )}
      {pager}
    </Screen>
  );
}

function AttemptRow({ attempt }: { attempt: AttemptSummary }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, source, submittedAt, startedAt, lateSeconds, scorePct } = attempt;
  return (
    <ListRow
      title={
        source === 'missing'
          ? t('submissions.result.notHandedIn')
          : t('submissions.brief.attempt', { number: attempt.attempt })
      }
      detail={joinDetails(
        submittedAt
          ? format.dateTime(submittedAt)
          : t('submissions.brief.startedAt', { date: format.dateTime(startedAt) }),
        lateSeconds > 0 && latenessLabel(lateSeconds),
      )}
      badge={<StandingBadge standing={attemptStanding(attempt)} scorePct={scorePct} />}
      onPress={() => router.push(`/submissions/${id}`)}
    />
  );
}
