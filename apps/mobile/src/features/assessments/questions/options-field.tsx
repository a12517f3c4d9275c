import { MAX_OPTIONS } from '@lectern/core/contract/questions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/layout';
import { TextInput } from '@/ui/text-field';
import { sizes } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useField } from '@/ui/use-field';
import { useErrorsIn } from '../field-errors';
import { Anchor } from '../spotlight';
import type { EditorControl, Values } from '../values';

interface Props {
  control: EditorControl;
  path: `questions.${number}`;
  isMulti: boolean;
  /** False in a survey, where no option is right. */
  hasKey: boolean;
}

function letterOf(index: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + index);
}

export function OptionsField({ control, path, isMulti, hasKey }: Props): ReactNode {
  const { t } = useTranslation();
  const texts = useField<string[], Values, Values>({ control, name: `${path}.options` });
  const key = useField<number[], Values, Values>({ control, name: `${path}.correct` });
  const errors = useErrorsIn(control, `${path}.options`);
  const [addedIndex, setAddedIndex] = useState<number>();
  const options = texts.value ?? [];
  const correct = key.value ?? [];

  function mark(index: number): void {
    const others = isMulti ? correct.filter((other) => other !== index) : [];
    key.onChange(
      isMulti && correct.includes(index) ? others : [...others, index].sort((a, b) => a - b),
    );
  }

  function remove(index: number): void {
    texts.onChange(options.filter((_option, other) => other !== index));
    const kept = correct.filter((other) => other !== index);
    key.onChange(kept.map((other) => (other > index ? other - 1 : other)));
  }

  function add(): void {
    setAddedIndex(options.length);
    texts.onChange([...options, '']);
  }

  return (
    <Anchor name={`${path}.options`}>
      <Anchor name={`${path}.correct`}>
        <Field
          label={t('assessments.question.options')}
          hint={hasKey ? t(`assessments.question.markHint.${isMulti ? 'multi' : 'single'}`) : ''}
          error={errors[''] ?? key.error}
        >
          <Stack
            gap="sm"
            role={hasKey && !isMulti ? 'radiogroup' : 'group'}
            aria-label={t('assessments.question.options')}
          >
            {options.map((option, index) => {
              const letter = letterOf(index);
              return (
                <Inline key={index} gap="xs" align={errors[index] ? 'flex-start' : 'center'}>
                  {hasKey && (
                    <KeyMark
                      label={t('assessments.question.isRight', { letter })}
                      isMulti={isMulti}
                      isRight={correct.includes(index)}
                      onPress={() => mark(index)}
                    />
                  )}
                  <TextInput
                    grow
                    multiline
                    style={styles.option}
                    label=""
                    aria-label={t('assessments.question.option', { letter })}
                    placeholder={t('assessments.question.option', { letter })}
                    autoFocus={index === addedIndex}
                    value={option}
                    error={errors[index]}
                    onChange={(text) =>
                      texts.onChange(options.map((old, other) => (other === index ? text : old)))
                    }
                  />
                  {options.length > 2 && (
                    <IconButton
                      plain
                      icon="close"
                      tone="muted"
                      label={t('assessments.question.removeOption', { letter })}
                      onPress={() => remove(index)}
                    />
                  )}
                </Inline>
              );
            })}
          </Stack>
        </Field>
        {options.length < MAX_OPTIONS && (
          <Stack align="flex-start">
            <Button
              variant="link"
              icon="add"
              label={t('assessments.question.addOption')}
              onPress={add}
            />
          </Stack>
        )}
      </Anchor>
    </Anchor>
  );
}

interface MarkProps {
  label: string;
  isMulti: boolean;
  isRight: boolean;
  onPress: () => void;
}

function KeyMark({ label, isMulti, isRight, onPress }: MarkProps): ReactNode {
  const marked = isMulti ? 'checkbox' : 'checkmark-circle';
  const unmarked = isMulti ? 'square-outline' : 'ellipse-outline';
  return (
    <Touchable
      role={isMulti ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={isRight}
      onPress={onPress}
      style={styles.mark}
    >
      <Icon name={isRight ? marked : unmarked} size={26} tone={isRight ? 'accent' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control - 2 },
  mark: { width: sizes.tap, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
});
