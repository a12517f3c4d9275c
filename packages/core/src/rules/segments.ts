import { isOnCourse, type Verdict } from './completion.ts';

/** The parts of a class that a report counts, and those whom each count leaves out. */
export const segments = [
  'onCourse',
  'notOnCourse',
  'started',
  'notStarted',
  'completed',
  'notCompleted',
  'active',
] as const;
export type Segment = (typeof segments)[number];

interface Standing {
  verdict: Verdict;
  lastActiveAt: Date | null;
  activeInPeriod: boolean;
}

export const isInSegment: Record<Segment, (person: Standing) => boolean> = {
  onCourse: ({ verdict }) => isOnCourse(verdict),
  notOnCourse: (person) => !isInSegment.onCourse(person),
  started: ({ lastActiveAt }) => lastActiveAt !== null,
  notStarted: (person) => !isInSegment.started(person),
  completed: ({ verdict }) => verdict === 'complete',
  notCompleted: (person) => !isInSegment.completed(person),
  active: ({ activeInPeriod }) => activeInPeriod,
};
