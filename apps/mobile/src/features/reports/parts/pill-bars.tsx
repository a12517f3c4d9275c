import { SCORE_BANDS } from '@lectern/core/rules/statistics';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/theme';
import { useTheme } from '@/ui/theme-provider';
import { BarBox } from './bar-box';
import { fillOf, type BarsProps } from './chart-card';

/** Upright bars on a track. Too many scroll sideways; `overTime` starts them at the latest. */
export function PillBars({ overTime, ...props }: BarsProps & { overTime?: boolean }): ReactNode {
  const { primaryEdge } = useTheme();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      style={styles.scroller}
      contentContainerStyle={styles.bars}
      onContentSizeChange={() => overTime && scroller.current?.scrollToEnd({ animated: false })}
    >
      {props.bars.map((bar, index) => {
        const fill = fillOf(bar, props);
        const backgroundColor = bar.stressed ? primaryEdge : colors.bar;
        return (
          <BarBox key={index} bar={bar} style={[styles.bar, bar.onPress && styles.pressable]}>
            <Text tone="muted" style={styles.words}>
              {bar.text}
            </Text>
            <View style={styles.track}>
              {fill > 0 && <View style={[styles.fill, { height: `${fill}%`, backgroundColor }]} />}
            </View>
            <Text style={styles.words}>{bar.label}</Text>
          </BarBox>
        );
      })}
    </ScrollView>
  );
}

/** "70–79", or "90+" for the last band of scores. */
export function bandLabel(fromPct: number): string {
  const next = SCORE_BANDS.find((start) => start > fromPct);
  return next ? `${fromPct}–${next - 1}` : `${fromPct}+`;
}

interface DistributionProps {
  distribution: { fromPct: number; count: number }[];
  onPress?: (fromPct: number) => void;
}

/** A report's `distribution`, with its fullest band stressed. */
export function DistributionBars({ distribution, onPress }: DistributionProps): ReactNode {
  const most = Math.max(...distribution.map(({ count }) => count));
  const bars = distribution.map(({ fromPct, count }) => ({
    label: bandLabel(fromPct),
    value: count,
    text: String(count),
    stressed: count === most,
    onPress: onPress && (() => onPress(fromPct)),
  }));
  return <PillBars bars={bars} />;
}

const styles = StyleSheet.create({
  // Six bands fit the narrowest phone by reaching into the card's padding.
  scroller: { marginHorizontal: -space.sm },
  bars: { flexGrow: 1 },
  pressable: { minWidth: sizes.tap },
  bar: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
  },
  words: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  track: {
    flexGrow: 1,
    minHeight: 110,
    width: sizes.bar,
    borderRadius: radius.round,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', bottom: 0, width: '100%', minHeight: 6, borderRadius: radius.card },
});
