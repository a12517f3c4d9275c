import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from './theme';
import { useTheme } from './theme-provider';

type Props = {
  /** From 0 to 100. */
  percent: number;
  /** What a screen reader calls it. */
  label: string;
  onHero?: boolean;
};

export function ProgressBar({ percent, label, onHero = false }: Props): ReactNode {
  const { primary, onPrimary } = useTheme();
  const filled = Math.round(Math.min(100, Math.max(0, percent)));
  // The accent could vanish on an institution's own colour; on black it stands out.
  const fill = onHero && primary !== colors.text ? onPrimary : colors.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      style={styles.bar}
    >
      <View style={[styles.track, onHero && { backgroundColor: onPrimary, opacity: 0.22 }]} />
      <View style={[styles.bar, { width: `${filled}%`, backgroundColor: fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
  track: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.track },
});
