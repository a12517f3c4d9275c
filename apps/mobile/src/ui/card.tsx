import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radius, space } from './theme';
import { Touchable } from './touchable';

type Props = ViewProps & {
  /** White, for a box inside another card. */
  inner?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
};

/** The ground and border that cards, rows and tiles share. */
export function cardSurface(inner = false): StyleProp<ViewStyle> {
  return [styles.surface, inner && styles.inner];
}

export function Card({ inner, onPress, style, ...rest }: Props): ReactNode {
  const look = [cardSurface(inner), styles.card, style];
  if (onPress) return <Touchable {...rest} onPress={onPress} style={look} />;
  return <View {...rest} style={look} />;
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  inner: { backgroundColor: colors.page, borderRadius: radius.inner },
  card: { padding: space.lg, gap: space.md },
});
