import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { notifyOfGrades } from '../notices/grades.ts';
import { releaseHeld } from '../submissions/corrections.ts';
import { submissions } from '../submissions/tables.ts';
import { changeOf, recordChanges } from './history.ts';
import { lockGraded } from './roster.ts';

/** Gives how many grades were released. */
export async function releaseGrades(
  context: Context,
  caller: Caller,
  assessmentId: string,
  submissionId: string | undefined,
): Promise<number> {
  await lockGraded(context, caller, assessmentId);
  const one = submissionId ? eq(submissions.id, submissionId) : undefined;
  const released = await releaseHeld(context, and(eq(submissions.assessmentId, assessmentId), one));
  const changes = released.map((attempt) => changeOf(attempt));
  await recordChanges(context, caller, 'released', changes);
  await notifyOfGrades(context, assessmentId, released);
  return released.length;
}
