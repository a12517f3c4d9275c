import { useId, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Field, fieldAria, type FieldProps } from './field';
import { InputBox, type InputBoxProps } from './input-box';
import { Text } from './text';
import { useField, type Binding, type Unbound } from './use-field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill that each kind of text needs. */
const KINDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  decimal: { inputMode: 'decimal' },
} as const;

export type TextInputProps = FieldProps &
  InputBoxProps & {
    kind?: keyof typeof KINDS;
    /** A unit after the text, such as "min" or "EUR". */
    suffix?: string;
  };

/** Labelled text with `value` and `onChange`. Other props go to React Native's input. */
export function TextInput({
  label,
  hint,
  grow,
  kind,
  suffix,
  ...input
}: TextInputProps): ReactNode {
  const { t } = useTranslation();
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  const { error } = input;
  const secret = input.secureTextEntry ?? (kind === 'password' || kind === 'newPassword');
  const reveal = secret && (
    <Button
      variant="link"
      label={revealed ? t('common.hide') : t('common.show')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <Field label={label} hint={hint} error={error} grow={grow} noteId={noteId}>
      <InputBox
        {...fieldAria({ label, hint, error }, noteId)}
        accessibilityHint={error ?? hint}
        trailing={suffix ? <Text variant="subtitle">{suffix}</Text> : reveal}
        {...(kind && KINDS[kind])}
        {...input}
        secureTextEntry={secret && !revealed}
      />
    </Field>
  );
}

type Props = Unbound<TextInputProps> & {
  /** An empty box gives the form null rather than ''. */
  nullable?: boolean;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...input
}: Binding<Values, Output> & Props): ReactNode {
  const { value, onChange, onBlur, focusRef, error } = useField<string, Values, Output>({
    control,
    name,
  });
  return (
    <TextInput
      {...input}
      ref={focusRef}
      value={value ?? ''}
      error={error}
      onChange={(text) => onChange(nullable && text === '' ? null : text)}
      onBlur={() => {
        onBlur();
        input.onBlur?.();
      }}
    />
  );
}
