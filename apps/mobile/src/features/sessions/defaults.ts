import type { StaffCourse } from '@lectern/core/contract/courses';
import type { Session } from '@lectern/core/contract/sessions';
import { daysBetween } from '@lectern/core/rules/schedule';
import { addDaysTo, fromWallClock, toWallClock } from '@lectern/core/rules/time';

export const USUAL_TIME = '18:00';
export const USUAL_MINUTES = 60;

/** What planning a session needs of its course. */
export type Planned = Pick<StaffCourse, 'id' | 'title' | 'mode' | 'sections' | 'sessions'>;

export type Meeting = Session & { type: 'live' | 'inPerson'; startsAt: string };

function isMeeting(session: Session): session is Meeting {
  return session.type !== 'archive' && session.startsAt !== null;
}

export function meetingsByDate(sessions: Session[]): Meeting[] {
  return sessions
    .filter(isMeeting)
    .sort((one, other) => one.startsAt.localeCompare(other.startsAt));
}

/** A blended course takes turns, beginning with a live session. */
export function usualType(mode: Planned['mode'], turn = 0): Meeting['type'] {
  if (mode === 'blended') return turn % 2 === 0 ? 'live' : 'inPerson';
  return mode === 'online' ? 'live' : 'inPerson';
}

/** What comes next if the course's last week repeats: after Tuesday and Thursday, a Tuesday. */
export function nextInRhythm(
  sessions: Session[],
  timeZone: string,
  now: Date,
): Meeting | undefined {
  const meetings = meetingsByDate(sessions);
  const last = meetings.at(-1);
  if (!last) return undefined;

  const dayOf = (instant: Date | string): string => toWallClock(instant, timeZone).day;
  const weekBefore = addDaysTo(dayOf(last.startsAt), -7);
  const model = meetings.find(({ startsAt }) => dayOf(startsAt) > weekBefore) ?? last;
  const { day, time } = toWallClock(model.startsAt, timeZone);
  const weeksPast = Math.max(0, Math.floor(daysBetween(day, dayOf(now)) / 7));
  const next = { day: addDaysTo(day, (weeksPast + 1) * 7), time };
  return { ...model, startsAt: fromWallClock(next, timeZone).toISOString() };
}
