import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radius, sizes } from './theme';

type Props = {
  name: string;
  logo?: ImageProps['source'];
  /** A line under the name, such as the member's role. */
  tag?: string;
};

/** The logo, and the name with its last word in bold under the others. */
export function BrandMark({ name, logo, tag }: Props): ReactNode {
  const words = name.trim().split(/\s+/);
  const lead = words.slice(0, -1).join(' ');
  return (
    <View style={styles.mark}>
      {logo ? (
        <Image source={logo} accessibilityLabel={name} contentFit="contain" style={styles.logo} />
      ) : null}
      <View style={styles.words}>
        <View accessible testID="brand-name">
          {lead ? (
            <Text numberOfLines={2} style={styles.lead}>
              {/* The space keeps the two lines one name when it is read or copied. */}
              {`${lead} `}
            </Text>
          ) : null}
          <Text numberOfLines={1} style={styles.last}>
            {words.at(-1)}
          </Text>
        </View>
        {tag ? (
          <Text variant="label" tone="accent" style={styles.tag}>
            {tag}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 12, flexShrink: 1 },
  logo: { width: sizes.tap, height: sizes.tap, borderRadius: radius.control },
  words: { flexShrink: 1 },
  lead: {
    fontSize: 14,
    lineHeight: 17,
    fontWeight: '300',
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  last: { fontSize: 19, lineHeight: 23, fontWeight: '700', textTransform: 'uppercase' },
  tag: { marginTop: 2, letterSpacing: 1 },
});
