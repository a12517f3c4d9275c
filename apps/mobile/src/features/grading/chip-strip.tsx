import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';

/** On a phone, one line that scrolls sideways from edge to edge. With a mouse, it wraps. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  if (useIsWide()) {
    return (
      <Inline wrap gap="sm">
        {children}
      </Inline>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.xl, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xs },
});
