import { groupBy } from '@lectern/core/rules/lists';
import { sum } from '@lectern/core/rules/scoring';
import { median } from '@lectern/core/rules/statistics';
import { and, eq, min, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { assessments } from '../assessments/tables.ts';
import { courses, courseTrainers } from '../courses/tables.ts';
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
    .select({
      trainerId: courseTrainers.memberId,
      assessmentId: assessments.id,
      title: assessments.title,
      courseTitle: courses.title,
      waiting: sql<number>`count(*)::int`,
    })
    .from(submissions)
    .innerJoin(assessments, eq(assessments.id, submissions.assessmentId))
    .innerJoin(members, eq(members.id, submissions.memberId))
    .innerJoin(courseTrainers, eq(courseTrainers.courseId, assessments.courseId))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    // An archived course can no longer be graded.
    .where(and(inScope, isWaiting, ne(courses.status, 'archived')))
    .groupBy(courseTrainers.memberId, assessments.id, courses.id)
    .orderBy(min(submissions.submittedAt));

  const marked = db
    .select({
      trainerId: gradeHistory.actorId,
      hours:
        sql`date_part('epoch', ${submissions.gradedAt} - ${submissions.submittedAt}) / 3600`.as(
          'hours',
        ),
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
    .groupBy(gradeHistory.actorId, submissions.id)
    .as('marked');
  const graders = await db
    .select({ id: marked.trainerId, hours: sql<number[]>`json_agg(${marked.hours})` })
    .from(marked)
    .groupBy(marked.trainerId);

  const named = db
    .select({ id: courseTrainers.memberId })
    .from(courseTrainers)
    .where(isAnyOf(courseTrainers.courseId, scope.courses));
  const staff = await db
    .select({ memberId: members.id, name: members.name })
    .from(members)
    .where(
      sql`(${members.id} in ${named} and ${members.active}) or ${isAnyOf(members.id, graders)}`,
    )
    .orderBy(sql`lower(${members.name})`);

  const hoursOf = new Map(graders.map(({ id, hours }) => [id, hours]));
  const backlogOf = groupBy(backlog, (row) => row.trainerId);
  return staff.map((trainer) => {
    const hours = hoursOf.get(trainer.memberId) ?? [];
    const own = backlogOf.get(trainer.memberId) ?? [];
    return {
      ...trainer,
      waiting: sum(own.map(({ waiting }) => waiting)),
      backlog: own,
      graded: hours.length,
      turnaroundHours: median(hours),
    };
  });
}
