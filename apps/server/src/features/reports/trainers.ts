import { groupBy } from '@lectern/core/rules/lists';
import { median } from '@lectern/core/rules/statistics';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { assessments } from '../assessments/tables.ts';
import { courseTrainers } from '../courses/tables.ts';
import { isWaiting } from '../grading/queue.ts';
import { gradeHistory } from '../grading/tables.ts';
import { members } from '../members/tables.ts';
import { submissions } from '../submissions/tables.ts';
import type { Report } from './reply.ts';
import { isAnyOf, isInGroup, isInPeriod, type Scope } from './scope.ts';

/**
 * The backlog is what waits now in a trainer's courses. Turnaround is the median time from hand-in
 * to grade, over the work that they marked.
 */
export async function reportTrainers(
  { db }: Context,
  scope: Scope,
): Promise<Report<'institution'>['trainers']> {
  const inScope = and(
    isAnyOf(assessments.courseId, scope.courses),
    ne(assessments.kind, 'survey'),
    isInGroup(scope),
  );
  const backlog = await db
    .select({ trainerId: courseTrainers.memberId, waiting: sql<number>`count(*)::int` })
    .from(submissions)
    .innerJoin(assessments, eq(assessments.id, submissions.assessmentId))
    .innerJoin(members, eq(members.id, submissions.memberId))
    .innerJoin(courseTrainers, eq(courseTrainers.courseId, assessments.courseId))
    .where(and(inScope, isWaiting))
    .groupBy(courseTrainers.memberId);

  const marked = await db
    .select({
      trainerId: gradeHistory.actorId,
      hours: sql<number>`extract(epoch from ${submissions.gradedAt} - ${submissions.submittedAt})::float8 / 3600`,
    })
    .from(gradeHistory)
    .innerJoin(submissions, eq(submissions.id, gradeHistory.submissionId))
    .innerJoin(assessments, eq(assessments.id, submissions.assessmentId))
    .innerJoin(members, eq(members.id, submissions.memberId))
    .where(
      and(
        inScope,
        eq(gradeHistory.event, 'marked'),
        eq(submissions.status, 'graded'),
        isInPeriod(scope.period, submissions.gradedAt),
      ),
    )
    .groupBy(gradeHistory.actorId, submissions.id);

  const named = db
    .select({ id: courseTrainers.memberId })
    .from(courseTrainers)
    .where(isAnyOf(courseTrainers.courseId, scope.courses));
  const markedBy = groupBy(marked, (row) => row.trainerId);
  const graders = [...markedBy.keys()].map((id) => ({ id }));
  const staff = await db
    .select({ memberId: members.id, name: members.name })
    .from(members)
    .where(
      sql`(${members.id} in ${named} and ${members.active}) or ${isAnyOf(members.id, graders)}`,
    )
    .orderBy(sql`lower(${members.name})`);

  const waitingFor = new Map(backlog.map((row) => [row.trainerId, row.waiting]));
  return staff.map((trainer) => {
    const hours = (markedBy.get(trainer.memberId) ?? []).map((row) => row.hours);
    return {
      ...trainer,
      waiting: waitingFor.get(trainer.memberId) ?? 0,
      graded: hours.length,
      turnaroundHours: median(hours),
    };
  });
}
