import type { GroupFigures } from '@lectern/core/contract/report-parts';
import type { Segment } from '@lectern/core/rules/segments';
import { router } from 'expo-router';
import type { Topic } from '../parts/how-button';
import { filterParams, type Filter } from '../parts/use-report-filter';

export interface PeopleView {
  topic: Topic;
  segment?: Segment;
  /** The two sides of the count, between which the screen switches. */
  sides?: [Segment, Segment];
  /** The percentage that was pressed. Without one the screen leads with a count. */
  percent?: keyof GroupFigures;
  /** The column that puts the lowest first. */
  sortBy?: 'attended' | 'score' | 'focus';
}

function split(topic: Topic, sides: [Segment, Segment], segment: Segment): PeopleView {
  return { topic, sides, segment };
}

/** Who stands behind each figure of the summary. */
export const peopleViews = {
  enrolled: { topic: 'funnel' },
  onCourse: split('onCourse', ['onCourse', 'notOnCourse'], 'onCourse'),
  notOnCourse: split('onCourse', ['onCourse', 'notOnCourse'], 'notOnCourse'),
  started: split('funnel', ['started', 'notStarted'], 'started'),
  notStarted: split('funnel', ['started', 'notStarted'], 'notStarted'),
  completed: split('completion', ['completed', 'notCompleted'], 'completed'),
  notCompleted: split('completion', ['completed', 'notCompleted'], 'notCompleted'),
  active: { topic: 'active', segment: 'active' },
  attendance: { topic: 'attendance', percent: 'attendancePct', sortBy: 'attended' },
  score: { topic: 'score', percent: 'averageScorePct', sortBy: 'score' },
  focus: { topic: 'focus', percent: 'focusPct', sortBy: 'focus' },
  band: { topic: 'distribution', sortBy: 'score' },
} satisfies Record<string, PeopleView>;

export type PeopleViewName = keyof typeof peopleViews;

export const salesViews = ['enrollments', 'revenue', 'testPayments'] as const;
export type SalesViewName = (typeof salesViews)[number];

export interface Behind {
  view: PeopleViewName | SalesViewName;
  band?: number;
  currency?: string;
}

/** Opens the people behind a figure, with the filter kept. */
export function openBehind(filter: Filter, behind: Behind): void {
  router.push({ pathname: '/reports/people', params: { ...filterParams(filter), ...behind } });
}
