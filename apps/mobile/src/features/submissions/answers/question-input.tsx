import {
  isChoice,
  MAX_ANSWER_LENGTH,
  type AnswerValue,
  type AskedQuestion,
} from '@lectern/core/contract/questions';
import { RATINGS } from '@lectern/core/rules/answers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { InputBox } from '@/ui/input-box';
import { Stack } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { FileButtons } from './file-buttons';
import { OptionRow } from './option-row';
import { QuestionPrompt } from './question-prompt';
import { RubricView } from './rubric-view';

interface Props {
  question: Omit<AskedQuestion, 'id' | 'order'>;
  value: AnswerValue | undefined;
  onChange: (value: AnswerValue) => void;
  /** From 1. Left out where there is only one question. */
  number?: number;
  disabled?: boolean;
  /** What takes a file question's files. Without it, as in a preview, its buttons do nothing. */
  fileInput?: ReactNode;
}

/** A question of any type, with the means to answer it. It keeps no state. */
export function QuestionInput(props: Props): ReactNode {
  const { question, number, fileInput = <FileButtons /> } = props;
  const { type, rubric } = question;
  return (
    <Card>
      <Stack>
        <QuestionPrompt question={question} number={number} />
        {isChoice(type) && <Choices {...props} />}
        {type === 'text' && <WrittenAnswer {...props} />}
        {type === 'rating' && <Rating {...props} />}
        {type === 'file' && fileInput}
        {rubric && <RubricView rubric={rubric} />}
      </Stack>
    </Card>
  );
}

function Choices({ question, value, onChange, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const isMulti = question.type === 'multi';
  const picks = Array.isArray(value) ? value.filter((pick) => typeof pick === 'number') : [];
  const multiHint = question.points > 0 ? 'wrongPicksCost' : 'chooseAll';

  function pick(index: number): void {
    const others = picks.filter((other) => other !== index);
    if (!isMulti) onChange([index]);
    else onChange(picks.includes(index) ? others : [...others, index].sort((a, b) => a - b));
  }

  return (
    <>
      <Text variant="detail">{t(`submissions.question.${isMulti ? multiHint : 'chooseOne'}`)}</Text>
      <Stack gap="sm" role={isMulti ? 'group' : 'radiogroup'} aria-label={question.prompt}>
        {question.options.map((option, index) => (
          <Touchable
            key={index}
            role={isMulti ? 'checkbox' : 'radio'}
            aria-label={option}
            aria-checked={picks.includes(index)}
            disabled={disabled}
            onPress={() => pick(index)}
            style={disabled && styles.locked}
          >
            <OptionRow label={option} isMulti={isMulti} isPicked={picks.includes(index)} />
          </Touchable>
        ))}
      </Stack>
      {!isMulti && picks.length > 0 && !disabled && (
        <Button
          variant="link"
          label={t('submissions.question.clear')}
          onPress={() => onChange(null)}
          style={styles.clear}
        />
      )}
    </>
  );
}

function WrittenAnswer({ value, onChange, number, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('submissions.question.answer');
  return (
    <InputBox
      multiline
      aria-label={number ? t('submissions.question.answerTo', { number }) : label}
      placeholder={label}
      maxLength={MAX_ANSWER_LENGTH}
      disabled={disabled}
      value={typeof value === 'string' ? value : ''}
      onChange={onChange}
      style={styles.essay}
    />
  );
}

function Rating({ question, value, onChange, disabled }: Props): ReactNode {
  const { t } = useTranslation();
  const options = RATINGS.map((rating) => ({
    value: rating,
    label: String(rating),
    accessibilityLabel: t('submissions.question.rating', { rating }),
  }));
  return (
    <>
      <Segmented<number>
        label={question.prompt}
        options={options}
        disabled={disabled}
        value={typeof value === 'number' ? value : null}
        onChange={onChange}
        style={styles.scale}
      />
      <Text variant="detail">{t('submissions.question.ratingScale')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  essay: { minHeight: 160 },
  // All five then fit one line of a 320-wide phone.
  scale: { columnGap: space.xs },
  clear: { alignSelf: 'flex-end' },
  locked: { opacity: 0.6 },
});
