import type { Contract } from '@lectern/core/contract';
import { hasPassed } from '@lectern/core/rules/deadlines';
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

function assertDatesInOrder({ opensAt, dueAt, closesAt }: AssessmentRow): void {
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

/** Being closed is only ever a matter of `closesAt`, so closing and reopening by hand move that. */
function datesForStatus(
  stored: AssessmentRow,
  changes: Changes,
  now: Date,
): Partial<AssessmentRow> {
  const isClosed = hasPassed(stored.closesAt, now);
  if (changes.status === 'closed' && !isClosed) {
    const closesAt = new Date(now.getTime() - 1);
    const noLater = (date: Date | null) => (date && date > closesAt ? closesAt : date);
    return { closesAt, opensAt: noLater(stored.opensAt), dueAt: noLater(stored.dueAt) };
  }
  const reopens = changes.status === 'open' && isClosed && !stored.isDraft;
  return reopens && changes.closesAt === undefined ? { closesAt: null } : {};
}

async function applyChanges(
  context: Context,
  caller: Caller,
  stored: AssessmentRow,
  changes: Changes,
) {
  const { db, clock } = context;
  const { questions, attachmentIds, status, opensAt, dueAt, closesAt, ...settings } = changes;
  const thisOne = eq(assessments.id, stored.id);
  if (questions) await replaceQuestions(context, caller, stored, questions);
  if (attachmentIds) await replaceAttachments(context, caller, stored.id, attachmentIds);

  const updated = only(
    await db
      .update(assessments)
      .set({
        ...settings,
        isDraft: status ? status === 'draft' : stored.isDraft,
        opensAt: toDate(opensAt),
        dueAt: toDate(dueAt),
        closesAt: toDate(closesAt),
        ...datesForStatus(stored, changes, clock.now()),
      })
      .where(thisOne)
      .returning(),
  );
  assertDatesInOrder(updated);
  if (!updated.isDraft && updated.questionCount === 0) throw new Problem('no_questions');
  if (
    status === 'draft' &&
    (await db.$count(submissions, eq(submissions.assessmentId, stored.id)))
  ) {
    throw new Problem('has_submissions');
  }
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
