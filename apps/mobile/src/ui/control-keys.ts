import type { Role } from 'react-native';

export interface KeyedControl {
  role: Role;
  press: () => void;
  /** Arrow keys then only move through its group, as a press would close the picker. */
  waitsForPress?: boolean;
  /** Tab passes it by, as it does all but one of a group. */
  skipsTab?: boolean;
}

/** Props for the keys that a role calls for. Phones need none; the web twin gives them. */
export function controlKeys(_control: KeyedControl): object {
  return {};
}
