import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '../platform/context.ts';

export interface MovableClock extends Clock {
  set(instant: Date | string): void;
  /** Like `set`, but even a ticking clock then stands still until the next `set`. */
  hold(instant: Date | string): void;
  advance(duration: Duration): void;
}

/** Stands still between moves, unless it is `ticking`. */
export function createMovableClock(start: Date | string, { ticking = false } = {}): MovableClock {
  let setTo = new Date(start).getTime();
  let setAt = Date.now();
  let isTicking = ticking;
  const clock: MovableClock = {
    now: () => new Date(setTo + (isTicking ? Date.now() - setAt : 0)),
    set(instant) {
      setTo = new Date(instant).getTime();
      setAt = Date.now();
      isTicking = ticking;
    },
    hold(instant) {
      clock.set(instant);
      isTicking = false;
    },
    advance(duration) {
      setTo = add(clock.now(), duration).getTime();
      setAt = Date.now();
    },
  };
  return clock;
}
