import { followingWork, type Shift } from '@lectern/core/rules/following-dates';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { assessments } from './tables.ts';

/** Lets the dates of a locked course's assessments follow a move of its sessions. */
export async function shiftWork({ db }: Context, courseId: string, shift: Shift): Promise<void> {
  const { id, opensAt, dueAt, closesAt } = assessments;
  const work = await db
    .select({ id, opensAt, dueAt, closesAt })
    .from(assessments)
    .where(eq(assessments.courseId, courseId));
  await db.execute(sql`
    update assessments
    set opens_at = moved."opensAt", due_at = moved."dueAt", closes_at = moved."closesAt"
    from json_to_recordset(${JSON.stringify(followingWork(work, shift))}::json)
      as moved(id uuid, "opensAt" timestamptz, "dueAt" timestamptz, "closesAt" timestamptz)
    where assessments.id = moved.id`);
}
