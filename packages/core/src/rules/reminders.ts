import { addHours } from 'date-fns/addHours';
import { hasPassed, type Dates } from './deadlines.ts';
import { datesOf, isHandIn, standingOf, type Work } from './standing.ts';

/** How long before its start a session is near. People need longer to get to a room. */
export const SESSION_NEAR_HOURS = { live: 1, inPerson: 24 };
export const DUE_SOON_HOURS = 24;
/** Later than this, as after downtime, a missed deadline is old news and goes untold. */
export const OVERDUE_NEWS_HOURS = 6;

/** The date to work towards: without a due date, the close. */
export function workDeadline({ dueAt, closesAt }: Dates): Date | null {
  return dueAt ?? closesAt;
}

function isAwaited(work: Work, now: Date): boolean {
  const standing = standingOf(work, now);
  if (standing === 'excused' || standing === 'upcoming') return false;
  return standing === 'returned' || !work.attempts.some(isHandIn);
}

/** What one person is to be reminded of now, by their own dates. */
export function homeworkReminder(
  work: Work & { enrolledAt: Date },
  now: Date,
): { kind: 'homeworkDue' | 'homeworkOverdue'; deadline: Date } | null {
  const deadline = workDeadline(datesOf(work));
  if (!deadline || !isAwaited(work, now)) return null;
  if (!hasPassed(deadline, now)) {
    return deadline <= addHours(now, DUE_SOON_HOURS) ? { kind: 'homeworkDue', deadline } : null;
  }
  const isNews = now <= addHours(deadline, OVERDUE_NEWS_HOURS) && work.enrolledAt < deadline;
  return isNews ? { kind: 'homeworkOverdue', deadline } : null;
}
