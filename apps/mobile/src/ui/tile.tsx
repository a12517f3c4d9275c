import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { colors, radius, sizes, space } from './theme';

type Props = { icon: IconName; label: string; onPress: () => void };

/** A shortcut. Set up to three in an `<Inline align="stretch">`. */
export function Tile({ icon, label, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={styles.disc}>
        <Icon name={icon} size={22} tone="primary" />
      </View>
      <Text variant="strong" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.sm, paddingHorizontal: space.xs },
  disc: {
    width: sizes.tap,
    height: sizes.tap,
    borderRadius: radius.round,
    backgroundColor: colors.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
