import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardSurface } from './card';
import { Text } from './text';
import { space } from './theme';

type Props = {
  /** "19:00", "Thu" or "14". */
  label: string;
  /** A small line on top, such as the month. */
  caption?: string;
};

/** When something happens, at the start of its row. */
export function TimeBox({ label, caption }: Props): ReactNode {
  return (
    <View style={[cardSurface(true), styles.box]}>
      {caption ? <Text variant="label">{caption}</Text> : null}
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 60,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  label: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
