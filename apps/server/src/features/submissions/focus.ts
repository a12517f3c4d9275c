import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { min } from 'date-fns/min';
import { eq, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { prepared } from '../../platform/database/queries.ts';
import { assertCourseRuns, deadlineOf, findAttempt } from './attempt.ts';
import { submissions } from './tables.ts';

const raiseFocus = prepared<{ id: string; seconds: number }>()((db, { id, seconds }) =>
  db
    .update(submissions)
    .set({ focusedSeconds: sql`greatest(${submissions.focusedSeconds}, ${seconds})` })
    .where(eq(submissions.id, id)),
);

/** The app's count is capped at the time for which the attempt has run. */
export async function recordFocus(
  context: Context,
  caller: Caller,
  id: string,
  reportedSeconds: number,
): Promise<void> {
  const attempt = await findAttempt(context, caller, id);
  assertCourseRuns(attempt);
  const { kind, timeLimitMin } = attempt.assessment;
  if (kind !== 'exam' || !timeLimitMin) return;

  const { startedAt, submittedAt } = attempt.submission;
  const endedAt = submittedAt ?? min([context.clock.now(), deadlineOf(attempt) ?? startedAt]);
  const seconds = Math.min(reportedSeconds, differenceInSeconds(endedAt, startedAt));
  await raiseFocus(context.db, { id, seconds });
}
