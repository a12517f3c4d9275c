import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, FlatList, StyleSheet, type FlatListProps, type ViewProps } from 'react-native';

export type PanesProps<Row> = FlatListProps<Row> & {
  contentWidth: number;
  /** When it changes, the list returns to its top and keeps its place sideways. */
  order: unknown;
};

const ScrolledAcross = createContext<Animated.Value | number>(0);

/** A list that also scrolls sideways. A tablet's scroll views go one way each, so it takes two. */
export function Panes<Row>({ contentWidth, order, ...list }: PanesProps<Row>): ReactNode {
  const [x] = useState(() => new Animated.Value(0));
  const view = useRef<FlatList<Row>>(null);
  useEffect(() => view.current?.scrollToOffset({ offset: 0, animated: false }), [order]);

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: true,
      })}
      contentContainerStyle={styles.across}
    >
      <ScrolledAcross value={x}>
        <FlatList {...list} ref={view} style={{ width: contentWidth }} />
      </ScrolledAcross>
    </Animated.ScrollView>
  );
}

/** The start of a row, which stays in view while the rest slides under it. */
export function Pinned({ style, ...rest }: ViewProps): ReactNode {
  const translateX = use(ScrolledAcross);
  return <Animated.View {...rest} style={[style, { transform: [{ translateX }] }]} />;
}

const styles = StyleSheet.create({
  across: { flexGrow: 1 },
});
