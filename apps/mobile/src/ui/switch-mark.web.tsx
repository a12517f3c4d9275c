import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from './theme';
import { useTheme } from './theme-provider';

/** Drawn, because the web's `Switch` holds an input that would be a second tab stop. */
export function SwitchMark({ on }: { on: boolean }): ReactNode {
  const { primaryEdge } = useTheme();
  return (
    <View style={[styles.track, on && { backgroundColor: primaryEdge, alignItems: 'flex-end' }]}>
      <View style={styles.thumb} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.inputBorder },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.page },
});
