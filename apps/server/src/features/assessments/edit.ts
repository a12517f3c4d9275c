import { isDeepStrictEqual } from 'node:util';
import type { Contract } from '@lectern/core/contract';
import { hasPassed, justPassed, type Dates } from '@lectern/core/rules/deadlines';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { only, toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found, invalidField, Problem } from '../../platform/problem.ts';
import { assertNotStale } from '../../platform/stale-edits.ts';
import { submissions } from '../submissions/tables.ts';
import { addItem, lockItem } from '../syllabus/items.ts';
import { replaceAttachments } from './files.ts';
import { replaceQuestions } from './questions.ts';
import { readForStaff } from './read.ts';
import { assessments, type AssessmentRow } from './tables.ts';
import { statusOf } from './work.ts';

type Changes = Omit<InputOf<Contract['assessments']['update']>, 'base'>;

/** Locks an assessment that the caller manages against edits, and against attempts starting. */
export async function lockAssessment(
  context: Context,
  caller: Caller,
  id: string,
): Promise<AssessmentRow> {
  await lockItem(context, caller, id);
  return found(
    await context.db.select().from(assessments).where(eq(assessments.id, id)).for('no key update'),
  );
}

function assertDatesInOrder({ opensAt, dueAt, closesAt }: Dates): void {
  if (opensAt && dueAt && dueAt < opensAt) {
    throw invalidField('dueAt', 'Choose a due date after it opens.');
  }
  if (opensAt && closesAt && closesAt < opensAt) {
    throw invalidField('closesAt', 'Choose a closing date after it opens.');
  }
  if (dueAt && closesAt && closesAt < dueAt) {
    throw invalidField('closesAt', 'Choose a closing date that is not before the due date.');
  }
}

function editDates(stored: Dates, changes: Changes): Dates {
  const edited = (field: keyof Dates) =>
    changes[field] === undefined ? stored[field] : toDate(changes[field]);
  const dates = {
    opensAt: edited('opensAt'),
    dueAt: edited('dueAt'),
    closesAt: edited('closesAt'),
  };
  // Closing by hand may have left the due date after the close, which must not block other edits.
  if (!isDeepStrictEqual({ ...stored, ...dates }, stored)) assertDatesInOrder(dates);
  return dates;
}

/** Being closed is only ever a matter of `closesAt`, so closing and reopening by hand move that. */
function datesAfter(stored: AssessmentRow, changes: Changes, now: Date): Dates {
  const wasClosed = statusOf(stored, now) === 'closed';
  const reopens = wasClosed && changes.status === 'open';
  const dates = editDates(reopens ? { ...stored, closesAt: null } : stored, changes);
  if (wasClosed || changes.status !== 'closed' || hasPassed(dates.closesAt, now)) return dates;

  const closesAt = justPassed(now);
  return { ...dates, closesAt, opensAt: dates.opensAt && min([dates.opensAt, closesAt]) };
}

async function applyChanges(
  context: Context,
  caller: Caller,
  stored: AssessmentRow,
  changes: Changes,
) {
  const { db, clock } = context;
  const { questions, attachmentIds, status, ...settings } = changes;
  const dates = datesAfter(stored, changes, clock.now());
  const isDraft = status ? status === 'draft' : stored.isDraft;
  if (isDraft && (await db.$count(submissions, eq(submissions.assessmentId, stored.id)))) {
    throw new Problem('has_submissions');
  }
  if (!isDraft && (questions?.length ?? stored.questionCount) === 0) {
    throw new Problem('no_questions');
  }

  if (questions) await replaceQuestions(context, caller, stored, questions);
  if (attachmentIds) await replaceAttachments(context, caller, stored.id, attachmentIds);
  await db
    .update(assessments)
    .set({ ...settings, ...dates, isDraft })
    .where(eq(assessments.id, stored.id));
}

export async function createAssessment(
  context: Context,
  caller: Caller,
  courseId: string,
  { kind, sectionId, ...changes }: InputOf<Contract['assessments']['create']>,
): Promise<string> {
  const course = await lockEditableCourse(context, caller, courseId);
  const id = await addItem(context, course, 'assessment', { sectionId });
  const values = { id, courseId, institutionId: course.institutionId, kind, title: changes.title };
  const created = only(await context.db.insert(assessments).values(values).returning());
  await applyChanges(context, caller, created, changes);
  return id;
}

export async function updateAssessment(
  context: Context,
  caller: Caller,
  id: string,
  { base, ...changes }: InputOf<Contract['assessments']['update']>,
): Promise<void> {
  const stored = await lockAssessment(context, caller, id);
  if (base) {
    const current = await readForStaff(context, caller, id);
    const attachmentIds = current.attachments.map((file) => file.id);
    assertNotStale({ ...current, attachmentIds }, changes, base);
  }
  await applyChanges(context, caller, stored, changes);
}
