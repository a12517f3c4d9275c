import type { Contract } from '@lectern/core/contract';
import { REDO_DAYS } from '@lectern/core/contract/grading';
import { extendDates, secondsLate } from '@lectern/core/rules/deadlines';
import { attemptsUsed, type Allowance } from '@lectern/core/rules/standing';
import { addDays } from 'date-fns/addDays';
import type { Caller, Context } from '../../platform/context.ts';
import { toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { invalidField } from '../../platform/problem.ts';
import type { Terms } from '../assessments/work.ts';
import { notifyOfReturn } from '../notices/grades.ts';
import { markReturned } from '../submissions/corrections.ts';
import { settleScores } from '../submissions/score.ts';
import { submissions, type SubmissionRow } from '../submissions/tables.ts';
import { changeOf, recordChanges } from './history.ts';
import { lockHandedIn } from './mark.ts';
import { attemptsAt, findWork, lockGraded } from './roster.ts';
import { allowances } from './tables.ts';

async function grant(
  { db }: Context,
  assessment: Terms,
  memberId: string,
  granted: Partial<Allowance>,
) {
  const { id: assessmentId, institutionId } = assessment;
  await db
    .insert(allowances)
    .values({ institutionId, assessmentId, memberId, ...granted })
    .onConflictDoUpdate({ target: [allowances.assessmentId, allowances.memberId], set: granted });
}

/** Running attempts too, so that a hand-in under way either is seen here or sees this change. */
export function lockAttempts(
  { db }: Context,
  assessmentId: string,
  memberId?: string,
): Promise<SubmissionRow[]> {
  return db
    .select()
    .from(submissions)
    .where(attemptsAt(assessmentId, memberId))
    .orderBy(submissions.id)
    .for('no key update');
}

/** A later due date forgives lateness. An earlier one never makes past work late. */
export function forgiveLateness(attempt: SubmissionRow, dueAt: Date | null): SubmissionRow {
  return {
    ...attempt,
    lateSeconds: Math.min(attempt.lateSeconds, secondsLate(dueAt, attempt.submittedAt)),
  };
}

async function extend(
  context: Context,
  caller: Caller,
  assessment: Terms,
  memberId: string,
  extendedTo: Date | null,
) {
  const attempts = await lockAttempts(context, assessment.id, memberId);
  await grant(context, assessment, memberId, { extendedTo });

  const { dueAt } = extendDates(assessment, extendedTo);
  const late = attempts.filter((attempt) => attempt.lateSeconds > 0);
  const forgiven = late.map((attempt) => forgiveLateness(attempt, dueAt));
  const settled = await settleScores(context, assessment, forgiven);
  const changes = settled.map((attempt, index) => changeOf(attempt, late[index]?.scorePct));
  const noGradeChanged = [{ assessmentId: assessment.id, memberId }];
  await recordChanges(context, caller, 'extended', changes.length > 0 ? changes : noGradeChanged);
}

export async function setAllowance(
  context: Context,
  caller: Caller,
  { id: assessmentId, memberId }: { id: string; memberId: string },
  { extendedTo, excused }: InputOf<Contract['grading']['setAllowance']>,
): Promise<void> {
  const assessment = await lockGraded(context, caller, assessmentId);
  const { allowance } = await findWork(context, assessment, memberId);
  if (extendedTo !== undefined) {
    await extend(context, caller, assessment, memberId, toDate(extendedTo));
  }
  if (excused === undefined || excused === (allowance?.excused ?? false)) return;
  await grant(context, assessment, memberId, { excused });
  const event = excused ? 'excused' : 'unexcused';
  await recordChanges(context, caller, event, [{ assessmentId, memberId }]);
}

/** Returned work can always be redone: it brings the attempt and the time that this takes. */
export async function returnWork(
  context: Context,
  caller: Caller,
  id: string,
  { note = null, redoBy: asked }: InputOf<Contract['grading']['returnWork']>,
): Promise<void> {
  const { submission, assessment } = await lockHandedIn(context, caller, id);
  const now = context.clock.now();
  const redoBy = toDate(asked) ?? addDays(now, REDO_DAYS);
  if (redoBy <= now) throw invalidField('redoBy', 'Choose a time in the future.');

  const { attempts, allowance } = await findWork(context, assessment, submission.memberId);
  const handedIn = attempts.filter((attempt) => attempt.status !== 'in_progress');
  const needed = attemptsUsed(handedIn) + 1 - assessment.attemptsAllowed;
  const extraAttempts = Math.max(allowance?.extraAttempts ?? 0, needed);
  await grant(context, assessment, submission.memberId, { redoBy, extraAttempts });
  await markReturned(context, id, note);
  await recordChanges(context, caller, 'returned', [changeOf(submission)]);
  await notifyOfReturn(context, submission, extendDates(assessment, allowance?.extendedTo, redoBy));
}
