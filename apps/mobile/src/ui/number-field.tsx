import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextInput, type TextInputProps } from './text-field';
import { useField, type Binding, type Unbound } from './use-field';

type Props = Omit<TextInputProps, 'value' | 'onChange' | 'kind'> & {
  value: number | null | undefined;
  /** Gives null for an empty box, and NaN, which no schema accepts, for "1.5" or "ten". */
  onChange: (value: number | null) => void;
};

function parseWholeNumber(text: string): number | null {
  const digits = text.trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function NumberInput({ value = null, onChange, error, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // What was typed stays as it is until the value is changed from outside.
  const text = Object.is(parseWholeNumber(typed), value) ? typed : String(value ?? '');
  return (
    <TextInput
      inputMode="numeric"
      maxLength={12}
      {...input}
      value={text}
      error={Number.isNaN(value) ? t('common.wholeNumber') : error}
      onChange={(next) => {
        setTyped(next);
        onChange(parseWholeNumber(next));
      }}
    />
  );
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Omit<Unbound<Props>, 'onBlur'>): ReactNode {
  const { focusRef, ...field } = useField<number, Values, Output>({ control, name });
  return <NumberInput {...input} {...field} ref={focusRef} />;
}
