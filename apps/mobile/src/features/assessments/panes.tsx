import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gutters, useScrolling } from '@/ui/screen-frame';
import { space } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { RevealContext } from './spotlight';

/** Leaves some of what is above a revealed field in view. */
const HEADROOM = 48;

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
  const content = useRef<View>(null);
  const { contentContainerStyle, ...scrolling } = useScrolling(undefined);

  // Measured within the content, since the focus may be scrolling the pane at the same moment.
  function reveal(field: View): void {
    if (!content.current) return;
    field.measureLayout(content.current, (_left, top) => {
      view.current?.scrollTo({ y: Math.max(0, top - HEADROOM) });
    });
  }

  return (
    <ScrollView
      {...scrolling}
      ref={view}
      style={inColumn && styles.column}
      contentContainerStyle={[contentContainerStyle, inColumn && styles.inset]}
    >
      <View ref={content} collapsable={false} style={styles.stack}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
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
