import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { colors } from './theme';

/** Black outside white shows on any ground. An input's box draws a ring of its own. */
const RING = `:where(:focus-visible:not(input, textarea, h1)) {
  outline: 2px solid ${colors.text};
  outline-offset: 2px;
  box-shadow: 0 0 0 2px ${colors.page};
}
:where([role=main] > :focus-visible) { outline-offset: -2px; }
h1:focus { outline: none; }`;

const SHEET = '[aria-modal]';
const TEXT_BOX = 'input, textarea';
const TAB_STOP = '[tabindex="0"]';
const TRAIL_LENGTH = 200;

/** What has had the focus, latest first. It is weak, so that closed screens can be freed. */
let trail: WeakRef<HTMLElement>[] = [];
let front: { screen?: HTMLElement; route?: object } = {};

document.head.appendChild(document.createElement('style')).append(RING);
document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  // Going back to a text box would raise a touch screen's keyboard unasked.
  if (target.matches(TEXT_BOX) && matchMedia('(pointer: coarse)').matches) return;
  const others = trail.filter((earlier) => earlier.deref() !== target);
  trail = [new WeakRef(target), ...others].slice(0, TRAIL_LENGTH);
});

function elementOf(view: RefObject<View | null>): HTMLElement | undefined {
  const node: unknown = view.current;
  return node instanceof HTMLElement ? node : undefined;
}

function canTakeFocus(element: Element | null | undefined): element is HTMLElement {
  if (!(element instanceof HTMLElement) || element === document.body) return false;
  return element.getClientRects().length > 0 && !element.closest(':disabled, [aria-hidden=true]');
}

function sheets(): HTMLElement[] {
  return Array.from(document.querySelectorAll<HTMLElement>(SHEET));
}

/** By then React, the navigator and the browser have all had their own say about the focus. */
function afterPaint(next: () => void): void {
  requestAnimationFrame(() => setTimeout(next));
}

function resumeIn(area: HTMLElement | undefined): void {
  const latest = trail
    .map((earlier) => earlier.deref())
    .find((element) => canTakeFocus(element) && area?.contains(element));
  const heading = area?.querySelector('h1');
  if (heading) heading.tabIndex = -1;
  (latest ?? heading ?? area?.querySelector<HTMLElement>(TAB_STOP))?.focus({ preventScroll: true });
}

export function recoverFocus(): void {
  afterPaint(() => {
    if (!canTakeFocus(document.activeElement)) resumeIn(sheets().at(-1) ?? front.screen);
  });
}

export function focusFirstError(): void {
  afterPaint(() => {
    const field = (sheets().at(-1) ?? front.screen)?.querySelector('[data-invalid=true]');
    const controls = ['[aria-invalid=true]', TEXT_BOX, TAB_STOP].map((kind) =>
      field?.querySelector(kind),
    );
    controls.find(canTakeFocus)?.focus();
  });
}

export function useScreenFocus(body: RefObject<View | null>): void {
  // Each route has a navigation object of its own, for as long as it lives.
  const route = useNavigation();
  useFocusEffect(
    useCallback(() => {
      // A route draws a new frame once its data has come, which must not interrupt anyone.
      const hasNavigated = route !== front.route;
      front = { screen: elementOf(body)?.parentElement ?? undefined, route };
      if (!hasNavigated) return recoverFocus();
      afterPaint(() => {
        if (sheets().length > 0 || front.screen?.contains(document.activeElement)) return;
        resumeIn(front.screen);
      });
    }, [body, route]),
  );
}

export function useSheetFocus(panel: RefObject<View | null>): void {
  useEffect(() => {
    const own = elementOf(panel)?.closest(SHEET);
    const under = sheets().findLast((sheet) => sheet !== own);
    if (under) under.inert = true;
    return () => {
      if (under) under.inert = false;
      recoverFocus();
    };
  }, [panel]);
}

export function useTrappedFocus(view: RefObject<View | null>, isOpen: boolean): void {
  useEffect(() => {
    const panel = elementOf(view);
    if (!isOpen || !panel) return;
    const stops = Array.from(panel.querySelectorAll<HTMLElement>(TAB_STOP));

    function goRound(event: KeyboardEvent): void {
      if (event.key !== 'Tab') return;
      event.preventDefault();
      const at = stops.findIndex((stop) => stop === document.activeElement);
      stops.at((at + (event.shiftKey ? -1 : 1)) % stops.length)?.focus();
    }

    stops[0]?.focus({ preventScroll: true });
    document.addEventListener('keydown', goRound);
    return () => {
      document.removeEventListener('keydown', goRound);
      recoverFocus();
    };
  }, [view, isOpen]);
}
