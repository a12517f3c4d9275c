import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field } from './field';
import { SwitchRow, type SwitchRowProps } from './switch-row';
import { useField, type Binding, type Unbound } from './use-field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...row
}: Binding<Values, Output> & Unbound<SwitchRowProps>): ReactNode {
  const { value, onChange, error } = useField<boolean, Values, Output>({ control, name });
  return (
    <Field error={error}>
      <SwitchRow {...row} value={value ?? false} onChange={onChange} />
    </Field>
  );
}
