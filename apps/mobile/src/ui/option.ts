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

/** Of a group's options, the one that Tab stops at. Arrow keys lead to the others. */
export function tabStopOf<Value extends OptionValue>(
  options: readonly Option<Value>[],
  chosen: Value | null | undefined,
): Value | undefined {
  const enabled = options.filter(({ disabled }) => !disabled);
  return (enabled.find(({ value }) => value === chosen) ?? enabled[0])?.value;
}
