import type { FieldProps } from './field';

/** A date is 'YYYY-MM-DD' and a time 'HH:mm', in no time zone; '' is none. */
export type WallClockProps = FieldProps & {
  mode: 'date' | 'time';
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Offers a button that empties it. A browser's input can always be emptied. */
  clearable?: boolean;
};
