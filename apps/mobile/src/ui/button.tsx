import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { recoverFocus } from './focus';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, radius, sizes, space, tones } from './theme';
import { useTheme } from './theme-provider';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'danger' | 'onHero' | 'link';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** 44 high with smaller type, for use inside a row or a card. */
  compact?: boolean;
  /** Takes the free width of an `Inline`. */
  grow?: boolean;
  /** Read in place of the label, where several buttons share one. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

type Paint = { fill: string; edge: string; ink: string };

function usePaint(variant: Variant): Paint {
  const { primary, onPrimary, primaryText, primaryEdge } = useTheme();
  const paints: Record<Variant, Paint> = {
    primary: { fill: primary, edge: primaryEdge, ink: onPrimary },
    secondary: { fill: colors.page, edge: colors.border, ink: colors.text },
    danger: { fill: tones.bad.ground, edge: tones.bad.border, ink: tones.bad.text },
    onHero: { fill: onPrimary, edge: onPrimary, ink: primary },
    link: { fill: colors.transparent, edge: colors.transparent, ink: primaryText },
  };
  return paints[variant];
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  compact = false,
  grow = false,
  accessibilityLabel,
  style,
  ...rest
}: Props): ReactNode {
  const { fill, edge, ink } = usePaint(variant);
  const small = compact || variant === 'link';
  // A browser takes the focus from a button while it is disabled.
  useEffect(() => (busy ? recoverFocus : undefined), [busy]);
  return (
    <Touchable
      {...rest}
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        small && styles.compact,
        variant === 'link' && styles.link,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={small ? 18 : 20} color={ink} />}
      <Text variant={small ? 'strong' : 'cardTitle'} style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.tap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 18,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.tap, paddingHorizontal: space.lg, gap: 6 },
  link: { paddingHorizontal: 0, borderWidth: 0, gap: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, minWidth: 0, fontWeight: '700', textAlign: 'center' },
});
