import type { Contract } from '@lectern/core/contract';
import type { DeskEnrollment, PassedOver } from '@lectern/core/contract/desk';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { inBatches } from '../../platform/database/batches.ts';
import { scalar } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { excuseEarlierSessions } from '../attendance/excuse.ts';
import { seatAtDesk, seatOnMoneyPaid } from '../enrollments/desk-seats.ts';
import { countSeatsLeft, lockSeats } from '../enrollments/seats.ts';
import { enrollments, isKeptPayment, payments, takesSeat } from '../enrollments/tables.ts';
import { assertOwnMembers, isAmong } from '../members/invitations.ts';
import { members } from '../members/tables.ts';

type Candidate = Awaited<ReturnType<typeof listCandidates>>[number];

function listCandidates(
  { db, clock }: Context,
  caller: Caller,
  courseId: string,
  memberIds: string[],
) {
  const inCourse = and(eq(enrollments.memberId, members.id), eq(enrollments.courseId, courseId));
  const paidWithoutSeat = scalar<string | null>(sql`select ${enrollments.id} from ${enrollments}
    join ${payments} on ${eq(payments.enrollmentId, enrollments.id)}
    where ${and(inCourse, eq(enrollments.status, 'cancelled'), isKeptPayment)}
    order by ${enrollments.createdAt} limit 1`);
  return db
    .select({
      memberId: members.id,
      name: members.name,
      role: members.role,
      active: members.active,
      seat: enrollments.status,
      paidId: paidWithoutSeat,
    })
    .from(members)
    .leftJoin(enrollments, and(inCourse, takesSeat(clock.now())))
    .where(isAmong(caller, memberIds))
    .orderBy(members.name, members.id);
}

function whyNot({ role, active, seat, paidId }: Candidate): PassedOver['reason'] | undefined {
  if (role !== 'participant') return 'staff';
  if (!active) return 'deactivated';
  if (seat === 'pending_payment') return paidId ? undefined : 'holding';
  return seat ? 'enrolled' : undefined;
}

/** Whoever has paid for this course and has no seat is seated on that money, whatever the terms. */
export async function enrolAtDesk(
  context: Context,
  caller: Caller,
  courseId: string,
  { memberIds, excuseEarlier, ...terms }: InputOf<Contract['desk']['enrol']>,
): Promise<DeskEnrollment> {
  const course = await lockSeats(context, courseId, managedBy(caller));
  if (course.status !== 'published') throw new Problem('not_on_sale');
  await assertOwnMembers(context, caller, memberIds);

  const people = await listCandidates(context, caller, courseId, memberIds);
  const joining = people.filter((person) => !whyNot(person));
  const seatsNeeded = joining.filter(({ seat }) => !seat).length;
  const seatsLeft = await countSeatsLeft(context, courseId);
  if (seatsLeft !== null && seatsNeeded > seatsLeft) throw new Problem('too_few_seats');

  for (const batch of inBatches(joining)) {
    const paidIds = batch.flatMap(({ paidId }) => paidId ?? []);
    const unpaid = batch.filter(({ paidId }) => !paidId).map(({ memberId }) => memberId);
    await seatOnMoneyPaid(context, caller, paidIds);
    const newIds = await seatAtDesk(context, caller, course, unpaid, terms);
    if (excuseEarlier) await excuseEarlierSessions(context, [...paidIds, ...newIds]);
  }

  const passedOver = people.flatMap((person) => {
    const reason = whyNot(person);
    return reason ? [{ memberId: person.memberId, name: person.name, reason }] : [];
  });
  return {
    enrolled: joining.length,
    alreadyPaid: joining.filter(({ paidId }) => paidId).length,
    skipped: passedOver.length,
    passedOver,
  };
}
