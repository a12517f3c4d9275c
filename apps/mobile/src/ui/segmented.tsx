import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ChipGroup, type ChipGroupProps } from './chip';
import type { OptionValue } from './option';
import { radius, space } from './theme';

/** The narrowest window in which seven weekdays, each 44 wide, fit one line. */
const WEEK_FITS_FROM = 360;

/** A few short options that share the full width. */
export function Segmented<Value extends OptionValue>(props: ChipGroupProps<Value>): ReactNode {
  const { length } = props.options;
  const crowded = length > 5;
  const isNarrow = useWindowDimensions().width < WEEK_FITS_FROM;
  return (
    <ChipGroup
      {...props}
      style={[crowded && styles.crowded, props.style]}
      chipStyle={[
        styles.segment,
        length > 2 && styles.natural,
        crowded && isNarrow && styles.quarter,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  crowded: { columnGap: 2 },
  segment: { flexGrow: 1, flexBasis: 0, paddingHorizontal: space.xs, borderRadius: radius.control },
  // Large text then takes a second line rather than run into its neighbour.
  natural: { flexBasis: 'auto' },
  quarter: { flexGrow: 0, flexBasis: '24%' },
});
