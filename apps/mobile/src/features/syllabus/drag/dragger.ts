import type { Group } from '@lectern/core/rules/outline';
import { changesNothing, type Move } from '@lectern/core/rules/outline-moves';
import { selectionAsync } from 'expo-haptics';
import type { View } from 'react-native';
import type { Scroller } from '@/ui/scroller';
import { nearestSlot, slotsFor, type Box, type Slot, type Subject } from './drop-slots';

/** The key of the box from whose corner the others are measured. */
export const SURFACE = 'surface';

const EDGE = 70;
/** Points a frame, with the finger at the very edge. */
const TOP_SPEED = 18;
/** How far below the top of its box a handle is, at most. */
const HANDLE_DEPTH = 32;
const STRAY_CLICK_MS = 100;

export interface Lift {
  title: string;
  home: Box;
  slot: Slot | undefined;
}

interface Stage {
  scroller: Scroller | null;
  /** Called only when the slot changes, and with null at the end. */
  show: (lift: Lift | null) => void;
  /** Called for every frame, with the distance from the top of the surface. */
  follow: (y: number) => void;
}

export interface Dragger {
  setOutline: (groups: Group[], onDrop: (move: Move) => void) => void;
  register: (key: string, view: View | null) => void;
  touch: (screenY: number) => void;
  start: (subject: Subject) => Promise<void>;
  update: (screenY: number) => void;
  finish: (dropped: boolean) => void;
  /** A browser follows a mouse's drag with a click on the handle, which is not a press. */
  hasJustFinished: () => boolean;
}

function measure(view: Pick<View, 'measureInWindow'>): Promise<Box> {
  return new Promise((resolve) => {
    view.measureInWindow((left, top, width, height) => resolve({ left, top, width, height }));
  });
}

async function measureAll(views: Map<string, View>): Promise<Map<string, Box>> {
  const boxes = [...views].map(async ([key, view]) => [key, await measure(view)] as const);
  return new Map(await Promise.all(boxes));
}

function edgeSpeed(y: number, viewport: Box): number {
  const depth = (distance: number) => Math.min(1, Math.max(0, 1 - distance / EDGE));
  return TOP_SPEED * (depth(viewport.top + viewport.height - y) - depth(y - viewport.top));
}

/** Follows one drag at a time. The rows are measured once, and none is drawn again until the drop. */
export function createDragger({ scroller, show, follow }: Stage): Dragger {
  const views = new Map<string, View>();
  let groups: Group[] = [];
  let onDrop: ((move: Move) => void) | undefined;
  let touchedY = 0;
  let hasJustFinished = false;
  let drag: { travelled: number; slot?: Slot; track?: () => void } | null = null;

  async function start(subject: Subject): Promise<void> {
    const current: typeof drag = { travelled: 0 };
    drag = current;
    const scrollView = scroller?.view()?.getNativeScrollRef();
    const [inWindow, viewport] = await Promise.all([
      measureAll(views),
      scrollView && measure(scrollView),
    ]);
    const origin = inWindow.get(SURFACE);
    if (!origin || drag !== current) return;
    const boxes = new Map(
      [...inWindow].map(([key, box]) => [
        key,
        { ...box, top: box.top - origin.top, left: box.left - origin.left },
      ]),
    );
    const home = boxes.get(subject.id);
    if (!home) return;

    const slots = slotsFor(groups, subject, boxes);
    const startY = home.top + Math.min(home.height / 2, HANDLE_DEPTH);
    const startOffset = scroller?.offset() ?? 0;
    current.track = () => {
      const y = startY + current.travelled + (scroller?.offset() ?? 0) - startOffset;
      follow(Math.min(Math.max(y, 0), origin.height));
      const slot = nearestSlot(slots, y);
      if (slot === current.slot) return;
      current.slot = slot;
      show({ title: subject.title, home, slot });
      void selectionAsync();
    };

    const eachFrame = (): void => {
      if (drag !== current) return;
      const speed = viewport ? edgeSpeed(origin.top + startY + current.travelled, viewport) : 0;
      // A row picked up at the edge must not run away before it is moved towards that edge.
      if (scroller && speed * current.travelled > 0) {
        scroller.view()?.scrollTo({ y: Math.max(0, scroller.offset() + speed), animated: false });
      }
      current.track?.();
      requestAnimationFrame(eachFrame);
    };
    eachFrame();
  }

  return {
    start,
    setOutline(...outline) {
      [groups, onDrop] = outline;
    },
    register(key, view) {
      if (view) views.set(key, view);
      else views.delete(key);
    },
    touch(screenY) {
      touchedY = screenY;
    },
    update(screenY) {
      if (drag) drag.travelled = screenY - touchedY;
    },
    hasJustFinished: () => hasJustFinished,
    finish(dropped) {
      if (!drag) return;
      drag.track?.();
      const move = drag.slot?.move;
      drag = null;
      hasJustFinished = true;
      setTimeout(() => (hasJustFinished = false), STRAY_CLICK_MS);
      show(null);
      if (dropped && move && !changesNothing(groups, move)) onDrop?.(move);
    },
  };
}
