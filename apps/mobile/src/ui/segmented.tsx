import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, type ChipGroupProps } from './chip';
import type { OptionValue } from './option';
import { radius, space } from './theme';

/** A few short options that share the full width equally. */
export function Segmented<Value extends OptionValue>(props: ChipGroupProps<Value>): ReactNode {
  const crowded = props.options.length > 5;
  return (
    <ChipGroup
      {...props}
      style={[crowded && styles.crowded, props.style]}
      chipStyle={styles.segment}
    />
  );
}

const styles = StyleSheet.create({
  // Seven weekdays, each still 44 wide, then fit one line of a 360-wide phone.
  crowded: { columnGap: 2 },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
});
