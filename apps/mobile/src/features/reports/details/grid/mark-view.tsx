import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { colors, radius, space, typography } from '@/ui/theme';
import type { Mark } from './columns';

type Props = {
  mark: Mark;
  /** Spreads its ground over the whole cell, as a heat map does. */
  fills?: boolean;
  bold?: boolean;
  chevron?: boolean;
};

export function MarkView({ mark: { text, icon, paint }, fills, bold, chevron }: Props): ReactNode {
  const color = paint?.text ?? colors.text;
  return (
    <View style={[styles.mark, fills && styles.fills, { backgroundColor: paint?.ground }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      {text ? (
        <Text
          maxFontSizeMultiplier={1.3}
          style={[styles.text, (bold === true || paint) && styles.bold, { color }]}
        >
          {text}
        </Text>
      ) : null}
      {chevron && <Icon name="chevron-forward" size={14} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minHeight: 28,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    borderRadius: radius.inner,
  },
  fills: { flex: 1, alignSelf: 'stretch', margin: 2 },
  text: { flexShrink: 1, ...typography.subtitle, fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
});
