import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/ui/theme';
import { HowButton } from '../parts/how-button';

/** The ⓘ in a line of controls, where it has no card's corner to stand in. */
export function InlineHow(props: ComponentProps<typeof HowButton>): ReactNode {
  return (
    <View style={styles.box}>
      <HowButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: sizes.tap, height: sizes.tap + space.xs },
});
