import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

/** The field to bring into view. A new object shows the same field again. */
export interface Spot {
  path: string;
}

export const SpotContext = createContext<Spot | null>(null);

/** Scrolls the pane around a field to it. */
export const RevealContext = createContext<((field: View) => void) | null>(null);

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
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const isHere = exact ? spot?.path === name : isWithin(spot, name);

  useEffect(() => {
    if (!spot || !isHere || !reveal || shown.has(spot)) return;
    shown.add(spot);
    // A fold that has just opened is laid out by the next frame.
    requestAnimationFrame(() => view.current && reveal(view.current));
  }, [spot, isHere, reveal]);

  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
