import type { Asset } from '@lectern/core/contract/assets';
import {
  isChoice,
  type AnswerValue,
  type AskedQuestion,
  type Question,
} from '@lectern/core/contract/questions';
import type { Answer } from '@lectern/core/contract/submissions';
import { isBlank } from '@lectern/core/rules/scoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileRow } from '@/features/assets/file-row';
import { FileView } from '@/features/assets/file-view';
import { useFormat } from '@/platform/format';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { AttachedFiles, filesIn } from './attached-files';
import { OptionRow } from './option-row';
import { QuestionPrompt } from './question-prompt';
import { RubricView } from './rubric-view';

interface Props {
  question: AskedQuestion;
  /** Its mark, rubric and feedback show if it has them. */
  answer: (Partial<Answer> & { value: AnswerValue }) | undefined;
  /** The attempt's `files`. */
  files: Asset[];
  /** For staff, the question itself. */
  answerKey?: Pick<Question, 'correct' | 'explanation'>;
  /** From 1. Left out where there is only one question. */
  number?: number;
  /** Shows photos and PDFs large, as a grader needs them. */
  inPlace?: boolean;
}

/** A question with the answer that was given. */
export function AnswerView(props: Props): ReactNode {
  const { question, answer, files, answerKey, number } = props;
  const { t } = useTranslation();
  const feedbackFile = files.find((file) => file.id === answer?.feedbackAssetId);
  const earned = answer?.points ?? null;
  const isMarked = earned !== null && question.points > 0;

  return (
    <Card>
      <Stack>
        <QuestionPrompt
          question={question}
          number={number}
          mark={isMarked ? <Mark earned={earned} total={question.points} /> : undefined}
        />
        {isBlank(answer?.value) && (
          <Text variant="strong" tone="warning">
            {t('submissions.question.blank')}
          </Text>
        )}
        {isChoice(question.type) ? <Picks {...props} /> : <Given {...props} />}
        {question.rubric && answer?.rubricPicks && (
          <RubricView rubric={question.rubric} picks={answer.rubricPicks} />
        )}
        <Remark label={t('submissions.question.explanation')} text={answerKey?.explanation} />
        <Remark label={t('submissions.question.feedback')} text={answer?.feedback}>
          {feedbackFile && <FileRow asset={feedbackFile} />}
        </Remark>
      </Stack>
    </Card>
  );
}

function Mark({ earned, total }: { earned: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shortOfFull = earned === 0 ? 'bad' : 'note';
  return (
    <Badge
      tone={earned >= total ? 'good' : shortOfFull}
      label={t('submissions.pointsOf', { earned: format.points(earned), total })}
    />
  );
}

function Picks({ question, answer, answerKey }: Props): ReactNode {
  const { t } = useTranslation();
  const picks: unknown[] = Array.isArray(answer?.value) ? answer.value : [];
  const correct = answerKey?.correct ?? [];

  return (
    <Stack gap="sm">
      {question.options.map((option, index) => {
        const isPicked = picks.includes(index);
        const isCorrect = correct.includes(index);
        const isWrong = isPicked && !isCorrect && correct.length > 0;
        const verdict =
          (isCorrect || isWrong) && t(`submissions.question.${isCorrect ? 'correct' : 'wrong'}`);
        const spoken = [option, isPicked && t('submissions.question.picked'), verdict];
        return (
          <View key={index} accessible role="group" aria-label={spoken.filter(Boolean).join(', ')}>
            <OptionRow
              label={option}
              isMulti={question.type === 'multi'}
              isPicked={isPicked}
              badge={verdict && <Badge tone={isCorrect ? 'good' : 'bad'} label={verdict} />}
            />
          </View>
        );
      })}
    </Stack>
  );
}

function Given({ answer, files, inPlace }: Props): ReactNode {
  const { t } = useTranslation();
  const value = answer?.value;
  if (isBlank(value)) return null;
  if (Array.isArray(value)) {
    const given = filesIn(value, files);
    if (!inPlace) return <AttachedFiles files={given} />;
    return given.map((file) => <FileView key={file.id} asset={file} />);
  }
  return (
    <Card inner>
      <Text selectable>
        {typeof value === 'number' ? t('submissions.question.rating', { rating: value }) : value}
      </Text>
    </Card>
  );
}

function Remark(props: { label: string; text?: string | null; children?: ReactNode }): ReactNode {
  const { label, text, children } = props;
  if (!text && !children) return null;
  return (
    <Card inner>
      <Stack gap="sm">
        <Text variant="label">{label}</Text>
        {text ? <Text selectable>{text}</Text> : null}
        {children}
      </Stack>
    </Card>
  );
}
