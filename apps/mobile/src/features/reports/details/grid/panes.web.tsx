import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { FlatList, View, type ViewProps } from 'react-native';
import { HEAD_HEIGHT, NAME_WIDTH } from './metrics';
import type { PanesProps } from './panes';

const STEPS: Record<string, [down: number, across: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  Home: [0, -Infinity],
  End: [0, Infinity],
};

function stopsIn(row: Element | null): HTMLElement[] {
  return Array.from(row?.querySelectorAll<HTMLElement>('[tabindex]') ?? []);
}

/** Arrow keys move between cells, so that Tab can pass over thousands of them. */
function moveFocus(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  const from = event.target as HTMLElement;
  const row = from.closest('[aria-rowindex]');
  if (!step || !row) return;

  event.preventDefault();
  const [down, across] = step;
  const rowIndex = Number(row.getAttribute('aria-rowindex')) + down;
  const stops = stopsIn(event.currentTarget.querySelector(`[aria-rowindex="${rowIndex}"]`));
  const column = Math.min(stops.length - 1, Math.max(0, stopsIn(row).indexOf(from) + across));
  stops[column]?.focus({ preventScroll: true });
  stops[column]?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
}

/** One element scrolls both ways, so the browser itself holds the names and headings in place. */
export function Panes<Row>({ contentWidth, order, ...list }: PanesProps<Row>): ReactNode {
  const view = useRef<FlatList<Row>>(null);
  useEffect(() => {
    // react-native-web replaces `scrollTo` with one that also returns to the first column.
    const scroller: unknown = view.current?.getScrollableNode();
    if (scroller instanceof HTMLElement) scroller.scroll({ top: 0 });
  }, [order]);

  // React Native's types describe neither these styles nor the browser's events.
  const bothWays: object = {
    overflowX: 'auto',
    scrollPaddingTop: HEAD_HEIGHT,
    scrollPaddingLeft: NAME_WIDTH,
  };
  const keyboard: object = { onKeyDownCapture: moveFocus };
  return (
    <FlatList
      {...list}
      {...keyboard}
      ref={view}
      style={bothWays}
      contentContainerStyle={{ minWidth: contentWidth }}
    />
  );
}

const sticky: object = { position: 'sticky', left: 0 };

export function Pinned({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[style, sticky]} />;
}
