import type { RosterEntry } from '@lectern/core/contract/grading';

export const rosterFilters = [
  'all',
  'waiting',
  'missing',
  'held',
  'graded',
  'returned',
  'open',
  'excused',
] as const;

export const isIn: Record<(typeof rosterFilters)[number], (entry: RosterEntry) => boolean> = {
  all: () => true,
  waiting: ({ standing, attempts }) =>
    standing !== 'excused' &&
    attempts.some(({ status, returnedAt }) => status === 'submitted' && !returnedAt),
  missing: ({ standing }) => standing === 'missing',
  held: ({ held }) => held,
  graded: ({ standing }) => standing === 'graded',
  returned: ({ standing }) => standing === 'returned',
  open: ({ standing }) => ['upcoming', 'todo', 'draft'].includes(standing),
  excused: ({ standing }) => standing === 'excused',
};

export function hasDraft({ attempts }: RosterEntry): boolean {
  return attempts.some(({ status }) => status === 'in_progress');
}

function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

export function isNamed({ name }: RosterEntry, search: string): boolean {
  return withoutAccents(name).includes(withoutAccents(search.trim()));
}
