import { isChoice } from '@lectern/core/contract/questions';
import type { ParticipantSubmission } from '@lectern/core/contract/submissions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentThread } from '@/features/comments/comment-thread';
import { useFormat } from '@/platform/format';
import { isOnline } from '@/platform/network';
import { Card } from '@/ui/card';
import { Fact } from '@/ui/fact';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { joinDetails } from '@/ui/join-details';
import { Inline, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { AnswerView } from '../answers/answer-view';
import { ReturnNote } from '../brief/return-note';
import { StartButton } from '../brief/start-button';
import { latenessLabel } from '../labels';
import { numberAt, type AttemptProps } from './attempt-props';
import { LeftOut } from './left-out';

const RECEIPT_CODE_LENGTH = 8;

export function ResultScreen({ attempt, assessment, reread }: AttemptProps): ReactNode {
  const { t } = useTranslation();
  const { id, kind, questions, answers, key, returnedAt } = attempt;
  const isSurvey = kind === 'survey';
  const isToRedo = assessment?.standing === 'returned' && returnedAt !== null;
  const awaitsKey = !isSurvey && key === null && questions.some(({ type }) => isChoice(type));

  return (
    <Screen
      width="narrow"
      title={attempt.title}
      subtitle={joinDetails(
        assessment?.courseTitle,
        attempt.attempt > 1 && t('submissions.brief.attempt', { number: attempt.attempt }),
      )}
      back={`/assessments/${attempt.assessmentId}`}
      footer={isToRedo && <StartButton replace assessment={assessment} />}
      onRefresh={() => isOnline() && reread()}
    >
      <Stack>
        {attempt.scorePct !== null && <Score attempt={attempt} />}
        {returnedAt && <ReturnNote submissionId={id} />}
        <Receipt attempt={attempt} />
        <LeftOut attempt={attempt} />
      </Stack>
      {questions.length > 0 && (
        <Section
          title={t('submissions.result.answers')}
          detail={awaitsKey ? t('submissions.result.keyLater') : undefined}
        >
          {questions.map((question, index) => (
            <AnswerView
              key={question.id}
              question={question}
              number={numberAt(attempt, index)}
              answer={answers.find(({ questionId }) => questionId === question.id)}
              answerKey={key?.find(({ questionId }) => questionId === question.id)}
              files={attempt.files}
            />
          ))}
        </Section>
      )}
      {!isSurvey && <CommentThread submissionId={id} />}
    </Screen>
  );
}

function Score({ attempt }: { attempt: ParticipantSubmission }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { scorePct, passed, passPct, totalPoints } = attempt;
  const raw = (attempt.autoScore ?? 0) + (attempt.manualScore ?? 0);
  const penalty = attempt.penalty ?? 0;
  const label = t('submissions.result.score');

  return (
    <HeroCard eyebrow={label} figure={format.percent(scorePct)}>
      <ProgressBar onHero percent={scorePct ?? 0} label={label} />
      <Inline wrap justify="space-between">
        <Text variant="strong" tone="onPrimary">
          {t('submissions.pointsOf', { earned: format.points(raw - penalty), total: totalPoints })}
        </Text>
        {passPct > 0 && (
          <Text variant="strong" tone="onPrimary">
            {joinDetails(
              t(passed ? 'submissions.result.passed' : 'submissions.result.notPassed'),
              t('submissions.brief.passMark', { percent: passPct }),
            )}
          </Text>
        )}
      </Inline>
      {penalty > 0 && (
        <Text variant="detail" tone="onPrimary">
          {t('submissions.result.penalty', {
            raw: format.points(raw),
            penalty: format.points(penalty),
          })}
        </Text>
      )}
    </HeroCard>
  );
}

function Receipt({ attempt }: { attempt: ParticipantSubmission }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, source, submittedAt, lateSeconds } = attempt;
  if (source === 'missing' || !submittedAt) {
    return <Notice tone="bad" message={t('submissions.result.notHandedIn')} />;
  }

  const isSurvey = kind === 'survey';
  const isWaiting = !isSurvey && attempt.status !== 'graded' && !attempt.returnedAt;
  const handedIn = source === 'paper' ? 'onPaper' : 'handedIn';
  const code = attempt.id.slice(0, RECEIPT_CODE_LENGTH).toUpperCase();
  return (
    <Card>
      <Stack>
        <Inline>
          <Icon name="checkmark-circle" size={40} tone="accent" />
          <Stack grow gap="xs">
            <Text variant="section" level={2}>
              {t(`submissions.result.${isSurvey ? 'thanks' : handedIn}`)}
            </Text>
            <Text selectable variant="subtitle">
              {t('submissions.result.received', { date: format.dateTime(submittedAt) })}
            </Text>
          </Stack>
        </Inline>
        {attempt.autoSubmitted && (
          <Fact icon="timer-outline" text={t('submissions.result.timeRanOut')} />
        )}
        {lateSeconds > 0 && !isSurvey && (
          <Fact icon="time-outline" text={latenessLabel(lateSeconds)} />
        )}
        {isSurvey ? (
          <Fact icon="eye-off-outline" text={t('submissions.brief.anonymous')} />
        ) : (
          <Fact icon="receipt-outline" text={t('submissions.result.receipt', { code })} />
        )}
        {isWaiting && <Fact icon="hourglass-outline" text={t('submissions.result.awaitsGrade')} />}
      </Stack>
    </Card>
  );
}
