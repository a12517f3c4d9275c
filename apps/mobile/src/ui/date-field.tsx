import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useField, type Binding, type Unbound } from './use-field';
import { WallClockInput } from './wall-clock-input';
import type { WallClockProps } from './wall-clock-props';

type InputProps = Omit<WallClockProps, 'mode'>;

type Props<Values extends FieldValues, Output> = Binding<Values, Output> &
  Unbound<InputProps> & {
    /** It may be emptied, which gives the form null rather than ''. */
    nullable?: boolean;
  };

/** Holds 'YYYY-MM-DD'. */
export function DateInput(props: InputProps): ReactNode {
  return <WallClockInput {...props} mode="date" />;
}

/** Holds 'HH:mm'. */
export function TimeInput(props: InputProps): ReactNode {
  return <WallClockInput {...props} mode="time" />;
}

export function DateField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return <DateInput {...useWallClockField(props)} />;
}

export function TimeField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return <TimeInput {...useWallClockField(props)} />;
}

function useWallClockField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...input
}: Props<Values, Output>): InputProps {
  const { value, onChange, error } = useField<string, Values, Output>({ control, name });
  return {
    clearable: nullable,
    ...input,
    value,
    error,
    onChange: (next) => onChange(nullable && next === '' ? null : next),
  };
}
