import type { IconName } from './icon';

/** Something that a part of the kit offers to do, and draws its own button for. */
export type Action = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
};
