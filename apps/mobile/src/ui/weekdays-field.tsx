import { weekdays } from '@lectern/core/rules/schedule';
import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceInput } from './choice-field';
import type { FieldProps } from './field';
import { useField, type Binding, type Unbound } from './use-field';

type Props = FieldProps & { value: readonly number[]; onChange: (weekdays: number[]) => void };

/** "Tuesday" for 2, or "Tue". */
export function weekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
  return format(setISODay(0, weekday), length === 'long' ? 'EEEE' : 'EEE');
}

/** Seven chips. It holds the chosen days in order, from 1 for Monday to 7 for Sunday. */
export function WeekdaysInput({ onChange, ...input }: Props): ReactNode {
  return (
    <ChoiceInput<number>
      {...input}
      multiple
      options={weekdays.map((value) => ({
        value,
        label: weekdayName(value, 'short'),
        accessibilityLabel: weekdayName(value),
      }))}
      onChange={(chosen) => onChange(weekdays.filter((weekday) => chosen.includes(weekday)))}
    />
  );
}

export function WeekdaysField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: Binding<Values, Output> & Unbound<Props>): ReactNode {
  const { value, onChange, error } = useField<number[], Values, Output>({ control, name });
  return <WeekdaysInput {...input} value={value ?? []} onChange={onChange} error={error} />;
}
