import type { ReplyOf } from '@lectern/core/client';
import type { Contract } from '@lectern/core/contract';
import type { Standing } from '@lectern/core/contract/assessments';
import { isPastDeadline } from '../deadline';

export type MyWork = ReplyOf<Contract['assessments']['mine']>['items'][number];

export const FILTERS = ['open', 'handedIn', 'graded', 'missing'] as const;
export type Filter = (typeof FILTERS)[number];

const STANDINGS: Record<Filter, Standing[]> = {
  open: ['upcoming', 'todo', 'draft', 'returned', 'missing'],
  handedIn: ['handedIn', 'late'],
  graded: ['graded', 'excused'],
  missing: ['missing'],
};

/** Overdue work is still to do for as long as it would be accepted. */
export function matches(filter: Filter, { standing, closesAt }: MyWork, now: Date): boolean {
  if (!standing || !STANDINGS[filter].includes(standing)) return false;
  return !(filter === 'open' && standing === 'missing' && isPastDeadline(closesAt, now));
}

/** It is neither open nor dated. */
export function canWait({ standing, dueAt, closesAt }: MyWork): boolean {
  return standing === 'upcoming' && !dueAt && !closesAt;
}

function rankOf(work: MyWork): number {
  if (work.standing === 'draft' && work.timeLimitMin) return 0;
  return canWait(work) ? 2 : 1;
}

/** A running clock comes first, and what can wait last. The rest keep their order. */
export function byUrgency(items: MyWork[]): MyWork[] {
  return [...items].sort((one, other) => rankOf(one) - rankOf(other));
}
