import { hasPassed, isBeyondArrival, secondsLate } from '@lectern/core/rules/deadlines';
import { datesOf } from '@lectern/core/rules/standing';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { Problem } from '../../platform/problem.ts';
import { assessments } from '../assessments/tables.ts';
import {
  deadlineOf,
  lockAnyAttempt,
  lockAttempt,
  selectAttempts,
  type Attempt,
  type Paper,
} from './attempt.ts';
import { settlePaper } from './score.ts';
import { isRunning, submissions, type SubmissionRow } from './tables.ts';

/** Ends a locked, running attempt. One that is past its deadline ends as of the deadline. */
export async function finishAttempt(
  context: Context,
  attempt: Paper,
  how: Partial<Pick<SubmissionRow, 'abandoned' | 'source' | 'submittedAt'>> = {},
): Promise<void> {
  const { submission, assessment } = attempt;
  const deadlineAt = deadlineOf(attempt);
  const now = context.clock.now();
  const submittedAt = how.submittedAt ?? (deadlineAt && deadlineAt < now ? deadlineAt : now);
  const lateSeconds = secondsLate(datesOf(attempt).dueAt, submittedAt);
  const { latePolicy } = assessment;
  const ended = { ...submission, ...how, deadlineAt, submittedAt, lateSeconds, latePolicy };
  await settlePaper(context, { ...attempt, submission: ended });
}

export async function handIn(context: Context, caller: Caller, id: string): Promise<void> {
  const attempt = await lockAttempt(context, caller, id);
  const { status, abandoned } = attempt.submission;
  // An explicit submit ends the allowance for answers that are still on their way.
  if (abandoned) {
    await context.db.update(submissions).set({ abandoned: false }).where(eq(submissions.id, id));
  }
  if (status !== 'in_progress') return;

  const isUntimed = deadlineOf(attempt) === null;
  if (isUntimed && hasPassed(datesOf(attempt).closesAt, context.clock.now())) {
    throw new Problem('assessment_closed');
  }
  await finishAttempt(context, attempt);
}

export function isAbandoned(attempt: Attempt, now: Date): boolean {
  return attempt.submission.status === 'in_progress' && isBeyondArrival(deadlineOf(attempt), now);
}

/** Hands in the attempts whose time ran out with nobody there to do it. */
export async function finishAbandoned(outer: Context, which?: SQL): Promise<void> {
  const againstTheClock = sql`(${assessments.timeLimitMin} is not null
    or (${assessments.kind} = 'exam' and ${assessments.closesAt} is not null))`;
  const running = await selectAttempts(outer.db, and(isRunning, againstTheClock, which));
  const abandoned = running.filter((attempt) => isAbandoned(attempt, outer.clock.now()));

  for (const { submission } of abandoned) {
    await inTransaction(outer, async (context) => {
      const attempt = await lockAnyAttempt(context, submission);
      if (attempt && isAbandoned(attempt, context.clock.now())) {
        await finishAttempt(context, attempt, { abandoned: true });
      }
    });
  }
}
