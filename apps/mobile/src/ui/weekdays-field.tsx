import { weekdays } from '@lectern/core/rules/schedule';
import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';
import type { ReactNode } from 'react';

import { ChoiceInput } from './choice-field';
import type { FieldProps } from './field';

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
