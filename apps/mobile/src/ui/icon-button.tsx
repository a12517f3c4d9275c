import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import type { Ink } from './text';
import { colors, radius, sizes } from './theme';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Without the grey disc, for use inside a row. */
  plain?: boolean;
  tone?: Ink;
  disabled?: boolean;
  testID?: string;
};

export function IconButton({ icon, label, plain, tone, ...rest }: Props): ReactNode {
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, !plain && styles.disc, rest.disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.tap,
    height: sizes.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: { backgroundColor: colors.card },
  disabled: { opacity: 0.35 },
});
