import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radius, space } from './theme';
import { useTheme } from './theme-provider';

type Props = {
  /** The small line on top. */
  eyebrow?: string;
  title?: string;
  /** A headline number, set larger than a title. */
  figure?: string;
  /** Use `tone="onPrimary"` text, `variant="onHero"` buttons and an `onHero` progress bar. */
  children?: ReactNode;
};

/** The one thing that matters most on a screen, on the institution's colour. */
export function HeroCard({ eyebrow, title, figure, children }: Props): ReactNode {
  const { primary, primaryEdge } = useTheme();
  const lines = [
    ['strong', eyebrow],
    ['heading', title],
    ['figure', figure],
  ] as const;
  return (
    <View style={[styles.hero, { backgroundColor: primary, borderColor: primaryEdge }]}>
      <View style={styles.lines}>
        {lines.map(([variant, line]) =>
          line ? (
            <Text key={variant} variant={variant} tone="onPrimary">
              {line}
            </Text>
          ) : null,
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.xl, gap: 12, borderRadius: radius.hero, borderWidth: 1 },
  lines: { gap: space.xs },
});
