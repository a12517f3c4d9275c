import { percentOf } from '@lectern/core/rules/scoring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '@/platform/format';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { BarBox } from './bar-box';
import { fillOf, type BarsProps } from './chart-card';

/** Horizontal bars, for labels too long to stand under a pill. */
export function RowBars({ thick, ...props }: BarsProps & { thick?: boolean }): ReactNode {
  const { primaryEdge } = useTheme();
  return (
    <View style={styles.bars}>
      {props.bars.map((bar, index) => {
        const backgroundColor = bar.stressed ? primaryEdge : colors.bar;
        return (
          <BarBox key={index} bar={bar} style={styles.bar}>
            <Inline wrap align="flex-end" style={styles.words}>
              <Text variant="subtitle" tone="default" style={styles.label}>
                {bar.label}
              </Text>
              <Text variant="strong">{bar.text}</Text>
            </Inline>
            <View style={[styles.track, thick && styles.thick]}>
              <View style={[styles.fill, { width: `${fillOf(bar, props)}%`, backgroundColor }]} />
            </View>
          </BarBox>
        );
      })}
    </View>
  );
}

interface Step {
  label: string;
  count: number;
  onPress?: () => void;
}

/** Steps that lose people on the way, each with its share of the first. */
export function Funnel({ steps }: { steps: Step[] }): ReactNode {
  const all = steps[0]?.count ?? 0;
  const bars = steps.map(({ count, ...step }, index) => ({
    ...step,
    value: count,
    text: index === 0 ? String(count) : `${count} · ${formatPercent(percentOf(count, all))}`,
    stressed: index === steps.length - 1,
  }));
  return <RowBars thick bars={bars} max={all} />;
}

const styles = StyleSheet.create({
  bars: { gap: space.sm },
  bar: { minHeight: sizes.tap, justifyContent: 'center', gap: space.xs },
  words: { rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', minWidth: 0 },
  track: {
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  thick: { height: sizes.bar },
  fill: { height: '100%', borderRadius: radius.round },
});
