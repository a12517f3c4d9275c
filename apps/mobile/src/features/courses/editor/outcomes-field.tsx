import { MAX_OUTCOME_LENGTH, MAX_OUTCOMES } from '@lectern/core/contract/courses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { InputBox } from '@/ui/input-box';
import { sizes, space } from '@/ui/theme';
import { useField } from '@/ui/use-field';
import type { FieldProps } from './tab-props';
import type { CourseValues } from './use-course-form';

/** A box for each outcome. Enter starts the next, and empty ones are not saved. */
export function OutcomesField({ control, disabled }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useField<string[], CourseValues, CourseValues>({
    control,
    name: 'outcomes',
  });
  const [addedAt, setAddedAt] = useState<number>();
  const lines = value?.length ? value : [''];
  const canAdd = !disabled && lines.length < MAX_OUTCOMES && lines.at(-1) !== '';

  function add(): void {
    setAddedAt(lines.length);
    onChange([...lines, '']);
  }

  return (
    <Field
      label={t('courses.fields.outcomes')}
      hint={t('courses.fields.outcomesHint')}
      error={error}
    >
      {lines.map((line, index) => (
        <InputBox
          key={index}
          ref={index === 0 ? focusRef : undefined}
          aria-label={t('courses.fields.outcome', { number: index + 1 })}
          placeholder={index === 0 ? t('courses.fields.outcomeExample') : undefined}
          value={line}
          maxLength={MAX_OUTCOME_LENGTH}
          disabled={disabled}
          autoFocus={index === addedAt}
          multiline
          blurOnSubmit
          returnKeyType="next"
          style={styles.line}
          onChange={(text) =>
            onChange(lines.map((each, at) => (at === index ? text.replaceAll('\n', ' ') : each)))
          }
          onSubmit={() => canAdd && add()}
          trailing={
            !disabled &&
            (line !== '' || index > 0) && (
              <IconButton
                plain
                icon="close"
                tone="muted"
                label={t('courses.fields.removeOutcome', { number: index + 1 })}
                onPress={() => onChange(lines.filter((_line, at) => at !== index))}
              />
            )
          }
        />
      ))}
      {canAdd && (
        <Button
          variant="link"
          icon="add"
          label={t('courses.fields.addOutcome')}
          onPress={add}
          style={styles.add}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.control - 2 },
  add: { alignSelf: 'flex-start', marginVertical: -space.xs },
});
