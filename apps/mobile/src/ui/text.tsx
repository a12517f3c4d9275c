import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, tones, typography, type Tone } from './theme';
import { useTheme } from './theme-provider';

export type Ink = 'default' | 'muted' | 'primary' | 'onPrimary' | 'accent' | Tone;

/** The colour that text or an icon of this tone is drawn in. */
export function useInk(tone: Ink): string {
  const { primaryText, onPrimary } = useTheme();
  switch (tone) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.muted;
    case 'primary':
      return primaryText;
    case 'onPrimary':
      return onPrimary;
    case 'accent':
      return colors.accentText;
    default:
      return tones[tone].text;
  }
}

type Props = TextProps & {
  variant?: keyof typeof typography;
  /** Subtitles, details and labels are muted unless told otherwise. */
  tone?: Ink;
  /** `left` keeps an Arabic name beside its icon, where a browser would send it to the far edge. */
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
};

const MUTED_VARIANTS = new Set(['subtitle', 'detail', 'label']);

export function Text({ variant = 'body', tone, align, level, style, ...rest }: Props): ReactNode {
  const color = useInk(tone ?? (MUTED_VARIANTS.has(variant) ? 'muted' : 'default'));
  const heading = level && ({ role: 'heading', 'aria-level': level } as const);
  const fillsRow = Boolean(StyleSheet.flatten(style)?.flex);
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[typography[variant], fillsRow && styles.filling, { color, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise keep it as wide as its longest word.
  filling: { minWidth: 0 },
});
