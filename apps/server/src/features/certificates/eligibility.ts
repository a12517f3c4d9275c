import type { Candidate, Eligibility } from '@lectern/core/contract/certificates';
import { earnedKind } from '@lectern/core/rules/certificates';
import { tallyAttendance } from '@lectern/core/rules/completion';
import { and, eq, isNull } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { found } from '../../platform/problem.ts';
import { enrollments, isEnrolled } from '../enrollments/tables.ts';
import { members } from '../members/tables.ts';
import { loadCohort, type Learner } from '../reports/figures.ts';
import { openScope } from '../reports/scope.ts';
import { serialOf } from './read.ts';
import { certificates } from './tables.ts';

export type SeatedCandidate = Candidate & { enrollmentId: string };

/** How the reports judge a course's participants, or one of them. */
export async function judgeCourse(
  context: Context,
  caller: Caller,
  courseId: string,
  memberId?: string,
): Promise<Omit<Eligibility, 'people'> & { learners: Learner[] }> {
  const scope = await openScope(context, caller, { courseId });
  const course = found(scope.courses);
  const { learners, register } = await loadCohort(context, { ...scope, memberId });
  return {
    courseTitle: course.title,
    completionRule: course,
    sessionsToCome: tallyAttendance(register.sessionsOf(courseId)).toCome,
    learners,
  };
}

/** Those who have a seat now, with their latest certificate. A deleted account has no name to certify. */
export async function listCandidates(
  { db }: Context,
  courseId: string,
  learners: Learner[],
): Promise<SeatedCandidate[]> {
  const { id, kind, status, number, issuedOn } = certificates;
  const seats = await db
    .select({
      memberId: enrollments.memberId,
      enrollmentId: enrollments.id,
      latest: { id, kind, status, number, issuedOn },
    })
    .from(enrollments)
    .innerJoin(members, and(eq(members.id, enrollments.memberId), isNull(members.deletedAt)))
    .leftJoin(
      certificates,
      and(eq(certificates.courseId, courseId), eq(certificates.enrollmentId, enrollments.id)),
    )
    .where(and(eq(enrollments.courseId, courseId), isEnrolled))
    .orderBy(number);
  const latestSeatOf = new Map(seats.map((seat) => [seat.memberId, seat]));

  return learners.flatMap((learner) => {
    const seat = latestSeatOf.get(learner.memberId);
    if (!seat) return [];
    const { enrollmentId, latest } = seat;
    const certificate = latest && { ...latest, serial: serialOf(latest) };
    return { enrollmentId, certificate, eligibleFor: earnedKind(learner), ...learner };
  });
}
