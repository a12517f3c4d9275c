import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from './field';
import type { Option, OptionValue } from './option';
import { PickerButton } from './picker-button';
import { PickerSheet } from './picker-sheet';
import { useField, type Binding, type Unbound } from './use-field';

type Props<Value extends OptionValue> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
};

/** One of a long list, such as a time zone, chosen in a searchable sheet. */
export function SelectInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        {...field}
        text={chosen?.label ?? (value ? String(value) : undefined)}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Unbound<Props<OptionValue>>): ReactNode {
  const { value, onChange, error } = useField<OptionValue, Values, Output>({ control, name });
  return <SelectInput {...input} value={value} onChange={onChange} error={error} />;
}
