import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, type ChipGroupProps } from './chip';
import type { OptionValue } from './option';
import { radius, space } from './theme';

/** A few short options that share the full width equally. */
export function Segmented<Value extends OptionValue>(props: ChipGroupProps<Value>): ReactNode {
  return <ChipGroup {...props} chipStyle={styles.segment} />;
}

const styles = StyleSheet.create({
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.control },
});
