import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Inline } from '@/ui/layout';

/** Three fit the narrowest phone, at the usual text size. */
const LEAST_WIDTH = 86;

/** Figures side by side. One that would have to break a word or a number starts a new line. */
export function FigureRow({ grow, children }: { grow?: boolean; children: ReactNode }): ReactNode {
  const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
  return (
    <Inline wrap align="stretch" style={grow && styles.tall}>
      {Children.map(children, (child) => (
        <View style={[styles.slot, { flexBasis }]}>{child}</View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tall: { flexGrow: 1, alignContent: 'stretch' },
  // In a browser, `auto` is the width of the longest word.
  slot: { flexGrow: 1, minWidth: 'auto', maxWidth: '100%' },
});
