import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Clock } from '../platform/context.ts';

export interface MovableClock extends Clock {
  set(instant: Date | string): void;
  advance(duration: Duration): void;
}

/** Stands still between moves, unless it is `ticking`. */
export function createMovableClock(start: Date | string, { ticking = false } = {}): MovableClock {
  let setTo = new Date(start).getTime();
  let setAt = Date.now();
  const clock: MovableClock = {
    now: () => new Date(setTo + (ticking ? Date.now() - setAt : 0)),
    set(instant) {
      setTo = new Date(instant).getTime();
      setAt = Date.now();
    },
    advance: (duration) => clock.set(add(clock.now(), duration)),
  };
  return clock;
}
