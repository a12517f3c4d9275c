import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/platform/api';
import { useForegroundSeconds } from '@/platform/foreground';
import { useFormat } from '@/platform/format';
import { useIsOnline } from '@/platform/network';
import { joinDetails } from '@/ui/join-details';
import { Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { FoldedInstructions } from '../brief/instructions';
import { ReturnNote } from '../brief/return-note';
import { numberAt, type AttemptProps } from './attempt-props';
import { Countdown } from './countdown';
import { DraftQuestion } from './draft-question';
import { useAutoSubmit } from './hand-in';
import { ReviewSheet } from './review-sheet';
import { SubmitBar } from './submit-bar';
import { useHasPassed } from './use-has-passed';

export function DraftScreen({ attempt, assessment }: AttemptProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, kind, deadlineAt } = attempt;
  const [isReviewing, setIsReviewing] = useState(false);
  const isTimeUp = useHasPassed(deadlineAt);
  const previous = assessment?.attempts.findLast((other) => other.id !== id);

  useAutoSubmit(id, isTimeUp);
  useForegroundSeconds({
    subject: id,
    enabled: kind === 'exam' && Boolean(assessment?.timeLimitMin) && !isTimeUp,
    reportedSeconds: attempt.focusedSeconds ?? 0,
    report: (focusedSeconds) => api.submissions.reportFocus({ id, focusedSeconds }),
  });

  const { dueAt, closesAt } = assessment ?? {};
  const subtitle = joinDetails(
    t(`syllabus.kinds.${kind}`),
    dueAt && t('syllabus.due', { date: format.dateTime(dueAt) }),
    !dueAt &&
      !assessment?.timeLimitMin &&
      closesAt &&
      t('syllabus.closes', { date: format.dateTime(closesAt) }),
  );
  return (
    <Screen
      width="narrow"
      title={attempt.title}
      subtitle={subtitle}
      back={`/assessments/${attempt.assessmentId}`}
      actions={deadlineAt && <Countdown deadlineAt={deadlineAt} />}
      footer={
        isTimeUp ? (
          <TimeUp />
        ) : (
          <SubmitBar id={id} closesAt={closesAt} onSubmit={() => setIsReviewing(true)} />
        )
      }
    >
      <Stack>
        {kind === 'survey' && (
          <Notice icon="eye-off-outline" message={t('submissions.brief.anonymous')} />
        )}
        {previous?.returnedAt && <ReturnNote submissionId={previous.id} />}
        {assessment && <FoldedInstructions assessment={assessment} />}
        {attempt.questions.map((question, index) => (
          <DraftQuestion
            key={question.id}
            attempt={attempt}
            question={question}
            number={numberAt(attempt, index)}
            isLocked={isTimeUp}
          />
        ))}
      </Stack>
      {isReviewing && !isTimeUp && (
        <ReviewSheet
          attempt={attempt}
          assessment={assessment}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}

function TimeUp(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="bad"
      icon="timer-outline"
      message={t('submissions.clock.upTitle')}
      detail={t(isOnline ? 'submissions.clock.sending' : 'submissions.clock.offline')}
    />
  );
}
