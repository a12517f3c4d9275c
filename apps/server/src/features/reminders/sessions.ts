import { SESSION_NEAR_HOURS } from '@lectern/core/rules/reminders';
import { groupBy } from '@lectern/core/rules/lists';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { aboutSession, listComing, whenAndWhere } from '../notices/sessions.ts';
import { isSwitchedOn } from '../notices/settings.ts';
import { itemName } from '../notices/words.ts';
import { sessions } from '../sessions/tables.ts';
import type { Reminder } from './send.ts';

/** Of each session that is near and has not begun. One that has moved is a new occasion. */
export async function listSessionReminders(context: Context): Promise<Reminder[]> {
  const now = context.clock.now();
  const isNear = (type: keyof typeof SESSION_NEAR_HOURS) =>
    and(eq(sessions.type, type), lte(sessions.startsAt, addHours(now, SESSION_NEAR_HOURS[type])));
  const near = await listComing(
    context,
    and(
      eq(sessions.status, 'scheduled'),
      gt(sessions.startsAt, now),
      or(isNear('live'), isNear('inPerson')),
      isSwitchedOn('sessionNear'),
    ),
  );

  const courseIds = sql.param(near.map(({ courseId }) => courseId));
  const seats = await context.db
    .select({ courseId: enrollments.courseId, memberId: enrollments.memberId })
    .from(enrollments)
    .where(and(sql`${enrollments.courseId} = any(${courseIds}::uuid[])`, isEnrolled));
  const seatsIn = groupBy(seats, ({ courseId }) => courseId);

  return near.map((session) => ({
    ...aboutSession(session),
    recipients: (seatsIn.get(session.courseId) ?? []).map(({ memberId }) => memberId),
    kind: 'sessionNear',
    key: `session-near:${session.id}:${session.startsAt.toISOString()}`,
    title: `Coming up: ${session.title ?? session.courseTitle}`,
    body: `${itemName(session)} starts on ${whenAndWhere(session)}.`,
  }));
}
