import { and, eq, gt, inArray, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { isReleased } from '../../platform/item-access.ts';
import { courses } from '../courses/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { isMeeting, knownStart, sessionEnd, sessions } from '../sessions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { enrolledIn } from './audience.ts';
import { notify, type Notice } from './notify.ts';
import { itemName, momentIn } from './words.ts';

interface ComingSession {
  id: string;
  institutionId: string;
  courseId: string;
  courseTitle: string;
  title: string | null;
  startsAt: Date;
  location: string | null;
  cancelReason: string | null;
  timeZone: string;
}

/** Those that participants can see and that are not over, soonest first. */
export function listComing(
  { db, clock }: Context,
  which: SQL | undefined,
): Promise<ComingSession[]> {
  const now = clock.now();
  const isHeld = and(isMeeting, ne(courses.status, 'archived'));
  return db
    .select({
      id: sessions.id,
      institutionId: sessions.institutionId,
      courseId: sessions.courseId,
      courseTitle: courses.title,
      title: sessions.title,
      // The condition on its end rules out a session with no start.
      startsAt: knownStart,
      location: sessions.location,
      cancelReason: sessions.cancelReason,
      timeZone: institutions.timeZone,
    })
    .from(sessions)
    .innerJoin(syllabusItems, eq(syllabusItems.id, sessions.id))
    .innerJoin(courses, eq(courses.id, sessions.courseId))
    .innerJoin(institutions, eq(institutions.id, sessions.institutionId))
    .where(and(which, isHeld, gt(sessionEnd, now), isReleased(now)))
    .orderBy(sessions.startsAt);
}

export function whenAndWhere({ timeZone, startsAt, location }: ComingSession): string {
  return momentIn(timeZone, startsAt) + (location ? `, at ${location}` : '');
}

export function aboutSession(
  session: ComingSession,
): Pick<Notice, 'institutionId' | 'recipients' | 'link'> {
  const { id, institutionId, courseId } = session;
  return {
    institutionId,
    recipients: enrolledIn(courseId),
    link: `/items/${id}?course=${courseId}`,
  };
}

/** One notice, however many sessions of the course have moved together. */
export async function notifyOfMove(context: Context, ids: string[]): Promise<void> {
  const moved = and(inArray(sessions.id, ids), eq(sessions.status, 'scheduled'));
  const [first, ...later] = await listComing(context, moved);
  if (!first) return;
  const { courseId, courseTitle } = first;
  const several = {
    title: `${later.length + 1} sessions moved: ${courseTitle}`,
    body: `${later.length + 1} sessions of ${courseTitle} have moved. The first is now on ${whenAndWhere(first)}.`,
    link: `/courses/${courseId}`,
  };
  await notify(context, {
    ...aboutSession(first),
    kind: 'sessionMoved',
    title: `Session moved: ${first.title ?? courseTitle}`,
    body: `${itemName(first)} is now on ${whenAndWhere(first)}.`,
    ...(later.length > 0 && several),
  });
}

export async function notifyOfCancellation(context: Context, id: string): Promise<void> {
  const [session] = await listComing(context, eq(sessions.id, id));
  if (!session) return;
  const when = momentIn(session.timeZone, session.startsAt);
  const reason = session.cancelReason ? ` Reason: ${session.cancelReason}` : '';
  await notify(context, {
    ...aboutSession(session),
    kind: 'sessionCancelled',
    title: `Session cancelled: ${session.title ?? session.courseTitle}`,
    body: `${itemName(session)} on ${when} is cancelled.${reason}`,
  });
}

/** Under the same switch as the cancellation that it takes back. */
export async function notifyOfReinstatement(context: Context, id: string): Promise<void> {
  const [session] = await listComing(context, eq(sessions.id, id));
  if (!session) return;
  await notify(context, {
    ...aboutSession(session),
    kind: 'sessionCancelled',
    title: `Session back on: ${session.title ?? session.courseTitle}`,
    body: `${itemName(session)} takes place after all, on ${whenAndWhere(session)}.`,
  });
}

/** One notice for all the coming sessions among some syllabus items. It leads to their course. */
async function notifyOfItems(
  context: Context,
  items: SQL | undefined,
  news: 'cancelled' | 'back on',
): Promise<void> {
  const [first, ...later] = await listComing(context, and(items, eq(sessions.status, 'scheduled')));
  if (!first) return;
  const { courseId, courseTitle } = first;
  const when = momentIn(first.timeZone, first.startsAt);
  const several = {
    title: `${later.length + 1} sessions ${news}: ${courseTitle}`,
    body: `${later.length + 1} sessions of ${courseTitle} are ${news}, from ${when}.`,
  };
  await notify(context, {
    ...aboutSession(first),
    kind: 'sessionCancelled',
    title: `Session ${news}: ${first.title ?? courseTitle}`,
    body: `${itemName(first)} on ${when} is ${news}.`,
    link: `/courses/${courseId}`,
    ...(later.length > 0 && several),
  });
}

/** To those who planned to come, a deletion is a cancellation. Call it while the items still show. */
export function notifyOfDeletion(context: Context, items: SQL | undefined): Promise<void> {
  return notifyOfItems(context, items, 'cancelled');
}

export function notifyOfRestoration(context: Context, ids: string[]): Promise<void> {
  return notifyOfItems(context, inArray(syllabusItems.id, ids), 'back on');
}
