import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Gutters, ScreenFrame, useScrolling, type ScreenFrameProps } from './screen-frame';
import { ScrollerContext, useScroller } from './scroller';
import { space } from './theme';

type Props = ScreenFrameProps & {
  /** Turns on pull to refresh, which spins until the promise it gives has settled. */
  onRefresh?: () => unknown;
  scrollRef?: RefObject<ScrollView | null>;
  /** Set one under the other, 20 apart. */
  children?: ReactNode;
};

/** A page with its own header and a scrolling body. Long lists use `ListScreen`. */
export function Screen({ onRefresh, scrollRef, children, ...frame }: Props): ReactNode {
  const scrolling = useScrolling(onRefresh);
  const ownRef = useRef<ScrollView>(null);
  const view = scrollRef ?? ownRef;
  const scroller = useScroller(view);
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={view} onScroll={scroller.onScroll} scrollEventThrottle={16} {...scrolling}>
        <Gutters width={frame.width} style={styles.body}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </Gutters>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl },
});
