import type { IconName } from './icon';

export type OptionValue = string | number;

/** One answer offered by chips, segments or a picker. */
export type Option<Value extends OptionValue = string> = {
  value: Value;
  label: string;
  /** A second line in a picker, which its search reads too. */
  detail?: string;
  icon?: IconName;
  /** Read in place of a short label: "Monday" for "Mon". */
  accessibilityLabel?: string;
  disabled?: boolean;
};
