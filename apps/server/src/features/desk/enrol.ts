import type { Contract } from '@lectern/core/contract';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { excuseEarlierSessions } from '../attendance/excuse.ts';
import { seatAtDesk } from '../enrollments/desk-seats.ts';
import { countSeatsLeft, lockSeats } from '../enrollments/seats.ts';
import { enrollments, takesSeat } from '../enrollments/tables.ts';
import { assertOwnMembers, isAmong } from '../members/invitations.ts';
import { members } from '../members/tables.ts';

/** Keeps one statement under PostgreSQL's limit on parameters. */
const SEATS_PER_INSERT = 1000;

/** Staff, deactivated people and those who have a seat are passed over. */
export async function enrolAtDesk(
  context: Context,
  caller: Caller,
  courseId: string,
  { memberIds, excuseEarlier, ...terms }: InputOf<Contract['desk']['enrol']>,
): Promise<ResultOf<Contract['desk']['enrol']>> {
  const { db, clock } = context;
  const course = await lockSeats(context, courseId, managedBy(caller));
  if (course.status !== 'published') throw new Problem('not_on_sale');
  await assertOwnMembers(context, caller, memberIds);

  const ownSeat = and(eq(enrollments.memberId, members.id), eq(enrollments.courseId, courseId));
  const people = await db
    .select({ id: members.id, role: members.role, active: members.active, seat: enrollments.id })
    .from(members)
    .leftJoin(enrollments, and(ownSeat, takesSeat(clock.now())))
    .where(isAmong(caller, memberIds));
  const newcomers = people
    .filter(({ role, active, seat }) => role === 'participant' && active && !seat)
    .map(({ id }) => id);

  const seatsLeft = await countSeatsLeft(context, courseId);
  if (seatsLeft !== null && newcomers.length > seatsLeft) throw new Problem('too_few_seats');

  for (let start = 0; start < newcomers.length; start += SEATS_PER_INSERT) {
    const batch = newcomers.slice(start, start + SEATS_PER_INSERT);
    const enrollmentIds = await seatAtDesk(context, caller, course, batch, terms);
    if (excuseEarlier) await excuseEarlierSessions(context, enrollmentIds);
  }
  return { enrolled: newcomers.length, skipped: people.length - newcomers.length };
}
