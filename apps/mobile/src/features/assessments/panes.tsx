import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Gutters, useScrolling } from '@/ui/screen-frame';
import { ScrollerContext, useScroller } from '@/ui/scroller';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';

interface Props {
  basics: ReactNode;
  questions: ReactNode;
  settings: ReactNode;
}

/** On a wide window the questions scroll by themselves, beside the rest. */
export function Panes({ basics, questions, settings }: Props): ReactNode {
  const isWide = useIsWide();
  if (!isWide) {
    return (
      <Pane>
        <Gutters style={styles.stack}>
          {basics}
          {questions}
          {settings}
        </Gutters>
      </Pane>
    );
  }
  return (
    <Gutters style={styles.columns}>
      <Pane inColumn>
        {basics}
        {settings}
      </Pane>
      <Pane inColumn>{questions}</Pane>
    </Gutters>
  );
}

function Pane({ inColumn, children }: { inColumn?: boolean; children: ReactNode }): ReactNode {
  const view = useRef<ScrollView>(null);
  const scroller = useScroller(view);
  const { contentContainerStyle, ...scrolling } = useScrolling(undefined);
  return (
    <ScrollView
      {...scrolling}
      ref={view}
      onScroll={scroller.onScroll}
      scrollEventThrottle={16}
      style={inColumn && styles.column}
      contentContainerStyle={[contentContainerStyle, styles.stack, inColumn && styles.inset]}
    >
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xl },
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
  // The inset keeps focus rings and scroll bars clear of the fields.
  column: { flex: 1, marginHorizontal: -space.xs },
  inset: { paddingHorizontal: space.xs },
});
