import { hasPassed } from '@lectern/core/rules/deadlines';

/** Often enough to notice a deadline that is set to the minute. */
export const MINUTE_TICK_MS = 5000;

export function isPastDeadline(deadline: string | null | undefined, now: Date): boolean {
  return hasPassed(deadline ? new Date(deadline) : null, now);
}
