import { createContext, useRef, useState, type RefObject } from 'react';
import {
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

/** For a scroll view that may hold no control: Tab stops at it, so that arrow keys can scroll it. */
export const keyboardScrolls: { tabIndex?: 0 } = Platform.OS === 'web' ? { tabIndex: 0 } : {};

/** Lets what is inside a `Screen` scroll it, as a drag does at the edge. */
export interface Scroller {
  view: () => ScrollView | null;
  offset: () => number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScrollerContext = createContext<Scroller | null>(null);

export function useScroller(view: RefObject<ScrollView | null>): Scroller {
  const offset = useRef(0);
  const [scroller] = useState<Scroller>(() => ({
    view: () => view.current,
    offset: () => offset.current,
    onScroll(event) {
      offset.current = event.nativeEvent.contentOffset.y;
    },
  }));
  return scroller;
}
