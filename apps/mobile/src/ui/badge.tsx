import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radius, space, tones, type Tone } from './theme';

type Props = { label: string; tone?: Tone };

export function Badge({ label, tone = 'neutral' }: Props): ReactNode {
  // The outer row keeps the badge as narrow as its word inside a stack.
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tones[tone].ground }]}>
        <Text tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.inner,
  },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
});
