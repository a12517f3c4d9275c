import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import type { Option } from './option';
import { space } from './theme';

/** How much of the tab before the chosen one stays in view. */
const PEEK = 64;

interface Props<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs on one line that scrolls to the screen's edges, and keeps the chosen one in view. */
export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = starts[value] ?? 0;
  // A count that arrives later widens its tab, and pushes those after it along.
  const [width, setWidth] = useState(0);
  useEffect(() => scroller.current?.scrollTo({ x: Math.max(0, start - PEEK) }), [start, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      onContentSizeChange={setWidth}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => (
          <View
            key={option.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setStarts((known) => ({ ...known, [option.value]: layout.x }))
            }
          >
            <Chip
              role="tab"
              label={option.label}
              selected={option.value === value}
              skipsTab={option.value !== value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.xl },
  tabs: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
  },
});
