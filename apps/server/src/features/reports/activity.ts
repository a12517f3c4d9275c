import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { assessments } from '../assessments/tables.ts';
import { attendance, attended } from '../attendance/tables.ts';
import { itemProgress } from '../progress/tables.ts';
import { sessions } from '../sessions/tables.ts';
import { submissions } from '../submissions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { isAnyOf, isScopedMember, type Scope, type Seat } from './scope.ts';

const { firstOpenedAt, lastOpenedAt } = itemProgress;

function openings(at: SQLWrapper): SQL {
  return sql`select ${syllabusItems.courseId}, ${itemProgress.memberId}, ${at}
    from ${itemProgress} join ${syllabusItems} on ${syllabusItems.id} = ${itemProgress.itemId}`;
}

/**
 * Each time that someone attended, worked on homework or an exam, or opened a material, as rows of
 * `course_id, member_id, at`. Surveys are left out, since a time could give their author away.
 */
export function activityIn(scope: Scope): SQL {
  const ofScope = (courseId: SQL, memberId: SQL) =>
    and(isAnyOf(courseId, scope.courses), isScopedMember(scope, memberId));
  return sql`(
    select * from (
      select ${sessions.courseId} as course_id, ${attendance.memberId} as member_id, ${sessions.startsAt} as at
      from ${attendance} join ${sessions} on ${sessions.id} = ${attendance.sessionId}
      where ${attended}
      union all
      select ${assessments.courseId}, ${submissions.memberId}, coalesce(${submissions.submittedAt}, ${submissions.startedAt})
      from ${submissions} join ${assessments} on ${assessments.id} = ${submissions.assessmentId}
      where ${assessments.kind} <> 'survey' and ${submissions.source} <> 'missing'
      union all
      ${openings(firstOpenedAt)}
      union all
      ${openings(lastOpenedAt)} where ${lastOpenedAt} <> ${firstOpenedAt}
    ) events
    where ${ofScope(sql`course_id`, sql`member_id`)} and at <= ${scope.asOf}
  )`;
}

type LastActivity = (seat: Seat) => Date | null;

export async function loadLastActivity({ db }: Context, scope: Scope): Promise<LastActivity> {
  const { rows } = await db.execute<{ course_id: string; member_id: string; at: string }>(
    sql`select course_id, member_id, max(at) as at from ${activityIn(scope)} activity group by 1, 2`,
  );
  const latest = new Map(rows.map((row) => [row.course_id + row.member_id, new Date(row.at)]));
  return ({ courseId, memberId }) => latest.get(courseId + memberId) ?? null;
}
