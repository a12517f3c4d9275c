import type { ParticipantAssessment } from '@lectern/core/contract/assessments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/platform/format';
import { Card } from '@/ui/card';
import { Fact } from '@/ui/fact';
import { joinDetails } from '@/ui/join-details';
import { Stack } from '@/ui/layout';
import { latePolicyText } from '../labels';

type Term =
  | 'kind'
  | 'obstacle'
  | 'opensAt'
  | 'dueAt'
  | 'closesAt'
  | 'timeLimitMin'
  | 'latePolicy'
  | 'attemptsAllowed'
  | 'questionCount'
  | 'totalPoints'
  | 'passPct';

/** The dates are the participant's own, with any extension. */
export function Terms({
  assessment,
}: {
  assessment: Pick<ParticipantAssessment, Term>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, obstacle, opensAt, dueAt, closesAt, timeLimitMin, totalPoints, passPct } =
    assessment;
  const { attemptsAllowed } = assessment;
  const dated = (event: 'opens' | 'due' | 'closes' | 'closed', instant: string | null) =>
    instant && t(`submissions.brief.${event}`, { date: format.dateTime(instant) });
  const canBeLate = dueAt !== null && dueAt !== closesAt;

  return (
    <Card>
      <Stack>
        {obstacle === 'not_open_yet' && <Fact icon="key-outline" text={dated('opens', opensAt)} />}
        <Fact icon="calendar-outline" text={dated('due', dueAt)} />
        <Fact
          icon="lock-closed-outline"
          text={dated(obstacle === 'assessment_closed' ? 'closed' : 'closes', closesAt)}
        />
        {timeLimitMin !== null && (
          <Fact
            icon="timer-outline"
            text={t('submissions.brief.timeLimit', { count: timeLimitMin })}
          />
        )}
        <Fact
          icon="list-outline"
          text={joinDetails(
            t('submissions.questions', { count: assessment.questionCount }),
            totalPoints > 0 && t('submissions.points', { count: totalPoints }),
            passPct > 0 && t('submissions.brief.passMark', { percent: passPct }),
          )}
        />
        {kind === 'survey' ? (
          <Fact icon="eye-off-outline" text={t('submissions.brief.anonymous')} />
        ) : (
          <>
            <Fact
              icon="repeat-outline"
              text={joinDetails(
                t('submissions.brief.attemptsAllowed', { count: attemptsAllowed }),
                attemptsAllowed > 1 && t(`submissions.brief.counts.${kind}`),
              )}
            />
            {canBeLate && <Fact icon="time-outline" text={latePolicyText(assessment.latePolicy)} />}
          </>
        )}
      </Stack>
    </Card>
  );
}
