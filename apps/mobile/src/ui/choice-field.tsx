import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup, type ChipGroupProps } from './chip';
import { Field, type FieldProps } from './field';
import type { Option, OptionValue } from './option';
import { Segmented } from './segmented';
import { useField, type Binding, type Unbound } from './use-field';

type Look = {
  /** Segments suit a few short options or the seven weekdays; chips wrap. */
  variant?: 'segmented' | 'chips';
};

export function ChoiceInput<Value extends OptionValue>(
  props: FieldProps & Look & ChipGroupProps<Value>,
): ReactNode {
  const { label, hint, error, grow, variant = 'segmented' } = props;
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      {variant === 'chips' ? <ChipGroup<Value> {...props} /> : <Segmented<Value> {...props} />}
    </Field>
  );
}

type Props = Unbound<FieldProps> &
  Look & {
    options: readonly Option<OptionValue>[];
    /** The form's value is then an array. */
    multiple?: boolean;
  };

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  multiple,
  ...input
}: Binding<Values, Output> & Props): ReactNode {
  const { value, onChange, error } = useField<OptionValue | OptionValue[], Values, Output>({
    control,
    name,
  });
  const chosen = [value ?? []].flat();
  const shared = { ...input, error, onChange };
  return multiple ? (
    <ChoiceInput<OptionValue> {...shared} multiple value={chosen} />
  ) : (
    <ChoiceInput<OptionValue> {...shared} value={chosen[0]} />
  );
}
