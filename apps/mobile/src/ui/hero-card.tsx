import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radius, space } from './theme';
import { useTheme } from './theme-provider';

type Props = {
  /** The small line on top. */
  eyebrow?: string;
  title?: string;
  /** Makes the title a heading of this level, where the screen has no other. */
  level?: 1;
  /** A headline number, set larger than a title. */
  figure?: string;
  /** Keeps the eyebrow clear of a button laid over the top corner. */
  hasCornerButton?: boolean;
  /** Use `tone="onPrimary"` text, `variant="onHero"` buttons and an `onHero` progress bar. */
  children?: ReactNode;
};

/** The one thing that matters most on a screen, on the institution's colour. */
export function HeroCard({
  eyebrow,
  title,
  level,
  figure,
  hasCornerButton,
  children,
}: Props): ReactNode {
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
            <Text
              key={variant}
              variant={variant}
              tone="onPrimary"
              level={variant === 'heading' ? level : undefined}
              style={hasCornerButton && variant === 'strong' && styles.besideCorner}
            >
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
  besideCorner: { marginRight: space.xl },
});
