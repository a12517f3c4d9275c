import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radius, sizes } from './theme';
import { useTheme } from './theme-provider';

type Props = { name: string; size?: number };

/** A person's initial in a circle. Their name is always written beside it. */
export function Avatar({ name, size = sizes.tap }: Props): ReactNode {
  const { primary, primaryEdge } = useTheme();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: primary, borderColor: primaryEdge },
      ]}
    >
      <Text
        variant="cardTitle"
        tone="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
