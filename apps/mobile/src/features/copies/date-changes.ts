import type { StaffCourse } from '@lectern/core/contract/courses';
import type { NewDates } from '@lectern/core/rules/new-run';
import { addMinutes } from 'date-fns/addMinutes';
import { sessionTitle } from '@/features/sessions/labels';
import { i18n } from '@/platform/i18n';

export interface DateChange {
  key: string;
  title: string;
  event: 'starts' | 'released' | 'opens' | 'due' | 'closes';
  before: Date;
  after: Date;
}

/** Every date of a course beside what it becomes, earliest first. */
export function listChanges(course: StaffCourse, dates: NewDates): DateChange[] {
  function change(id: string, title: string, event: DateChange['event'], at: string | null) {
    const after = at && dates.get(Date.parse(at));
    return after ? [{ key: `${id} ${event}`, title, event, before: new Date(at), after }] : [];
  }

  // The feedback survey follows the last session by itself, unless it was given a date.
  const sessionEnds = new Set(
    course.sessions.map(
      ({ startsAt, durationMin }) => startsAt && addMinutes(startsAt, durationMin).toISOString(),
    ),
  );

  return [
    ...change(course.id, i18n.t('copies.sales'), 'closes', course.salesCloseAt),
    ...course.sections.flatMap(({ id, title, releaseAt }) =>
      change(id, title, 'released', releaseAt),
    ),
    ...course.sessions.flatMap((session) =>
      change(session.id, sessionTitle(session), 'starts', session.startsAt),
    ),
    ...course.assessments.flatMap(({ id, title, isFeedback, opensAt, dueAt, closesAt }) => [
      ...change(id, title, 'opens', isFeedback && sessionEnds.has(opensAt) ? null : opensAt),
      ...change(id, title, 'due', dueAt),
      ...change(id, title, 'closes', closesAt),
    ]),
  ].sort((one, other) => one.before.getTime() - other.before.getTime());
}
