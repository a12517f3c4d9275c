import type { AssessmentKind } from '@lectern/core/contract/assessments';
import type { AnswerValue, QuestionFields } from '@lectern/core/contract/questions';
import { sum } from '@lectern/core/rules/scoring';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionInput } from '@/features/submissions/answers/question-input';
import { Instructions } from '@/features/submissions/brief/instructions';
import { Terms } from '@/features/submissions/brief/terms';
import { Sheet } from '@/ui/sheet';
import { InBatches } from './in-batches';
import { asAsked, type Values } from './values';

interface Props {
  kind: AssessmentKind;
  /** As typed, saved or not. */
  values: Values;
  onClose: () => void;
}

export function PreviewSheet({ kind, values, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const questions = values.questions.map((question) => asAsked(kind, question));
  const terms = {
    ...values,
    kind,
    obstacle: null,
    questionCount: questions.length,
    totalPoints: sum(questions.map(({ points }) => points || 0)),
  };
  return (
    <Sheet
      title={values.title.trim() || t('assessments.preview.title')}
      subtitle={t('assessments.preview.subtitle')}
      onClose={onClose}
    >
      <Terms assessment={terms} />
      <Instructions assessment={values} />
      <InBatches items={questions}>
        {(question, index) => (
          <Trial
            key={index}
            question={question}
            number={questions.length > 1 ? index + 1 : undefined}
          />
        )}
      </InBatches>
    </Sheet>
  );
}

function Trial(props: { question: QuestionFields; number: number | undefined }): ReactNode {
  const [value, setValue] = useState<AnswerValue>();
  return <QuestionInput {...props} value={value} onChange={setValue} />;
}
