import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollerContext } from '@/ui/scroller';

/** The field to bring into view. A new object shows the same field again. */
export interface Spot {
  path: string;
}

export const SpotContext = createContext<Spot | null>(null);

/** Leaves some of what is above the field in view. */
const HEADROOM = 48;

function isWithin(spot: Spot | null, name: string): boolean {
  return spot !== null && `${spot.path}.`.startsWith(`${name}.`);
}

/** Whether a fold is open. It opens by itself when the spot falls on one of `names`. */
export function useUnfolding(
  names: readonly string[],
  startsOpen = false,
): [isOpen: boolean, setOpen: (isOpen: boolean) => void] {
  const spot = use(SpotContext);
  const [chosen, setChosen] = useState<{ isOpen: boolean; at: Spot | null }>({
    isOpen: startsOpen,
    at: null,
  });
  const isCalledFor = spot !== chosen.at && names.some((name) => isWithin(spot, name));
  if (isCalledFor) setChosen({ isOpen: true, at: spot });
  return [chosen.isOpen, (isOpen) => setChosen({ isOpen, at: spot })];
}

const shown = new WeakSet<Spot>();

interface Props {
  name: string;
  /** Leaves the fields inside it to anchors of their own. */
  exact?: boolean;
  children: ReactNode;
}

/** Scrolls to its children when the spot falls on `name`. Of nested anchors, the inner one does. */
export function Anchor({ name, exact, children }: Props): ReactNode {
  const spot = use(SpotContext);
  const scroller = use(ScrollerContext);
  const view = useRef<View>(null);
  const isHere = exact ? spot?.path === name : isWithin(spot, name);

  useEffect(() => {
    if (!spot || !isHere || !scroller || shown.has(spot)) return;
    shown.add(spot);
    // A fold that has just opened is laid out by the next frame.
    requestAnimationFrame(() => {
      const pane = scroller.view();
      pane?.getNativeScrollRef()?.measureInWindow((_paneLeft, paneTop) => {
        view.current?.measureInWindow((_left, top) => {
          pane.scrollTo({ y: Math.max(0, scroller.offset() + top - paneTop - HEADROOM) });
        });
      });
    });
  }, [spot, isHere, scroller]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
