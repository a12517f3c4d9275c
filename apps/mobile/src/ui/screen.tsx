import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Gutters, ScreenFrame, useScrolling, type ScreenFrameProps } from './screen-frame';
import { space } from './theme';

type Props = ScreenFrameProps & {
  /** Turns on pull to refresh, which spins until the promise it gives has settled. */
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  /** Set one under the other, 20 apart. */
  children?: ReactNode;
};

/** A page with its own header and a scrolling body. Long lists use `ListScreen`. */
export function Screen({ onRefresh, scrollRef, children, ...frame }: Props): ReactNode {
  const scrolling = useScrolling(onRefresh);
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scrollRef} {...scrolling}>
        <Gutters width={frame.width} style={styles.body}>
          {children}
        </Gutters>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl },
});
