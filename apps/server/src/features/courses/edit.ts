import type { Contract } from '@lectern/core/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { hasChanges, only, toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { invalidField, Problem } from '../../platform/problem.ts';
import { assertNotStale } from '../../platform/stale-edits.ts';
import { addFeedbackSurvey } from '../assessments/feedback-survey.ts';
import { assessments } from '../assessments/tables.ts';
import { assertAttachableImage } from '../assets/access.ts';
import { certificateTemplates } from '../certificates/templates/tables.ts';
import { readInstitution } from '../institutions/settings.ts';
import { members } from '../members/tables.ts';
import { lacksPayout } from './publish.ts';
import { readDetails } from './read.ts';
import { courses, courseTrainers } from './tables.ts';

async function setTrainers(
  { db }: Context,
  caller: Caller,
  courseId: string,
  trainerIds: string[],
): Promise<void> {
  const { institutionId } = caller;
  // A trainer who left themselves out could no longer see the course.
  const named = [
    ...new Set(caller.role === 'admin' ? trainerIds : [...trainerIds, caller.memberId]),
  ];
  const onStaff = and(
    eq(members.institutionId, institutionId),
    inArray(members.id, named),
    ne(members.role, 'participant'),
    members.active,
  );
  if ((await db.$count(members, onStaff)) < named.length) {
    throw invalidField('trainerIds', 'Choose trainers from your team.');
  }
  await db.delete(courseTrainers).where(eq(courseTrainers.courseId, courseId));
  if (named.length === 0) return;
  await db
    .insert(courseTrainers)
    .values(named.map((memberId) => ({ institutionId, courseId, memberId })));
}

async function assertExamsOf({ db }: Context, courseId: string, examIds: string[]): Promise<void> {
  const named = and(
    eq(assessments.courseId, courseId),
    eq(assessments.kind, 'exam'),
    inArray(assessments.id, examIds),
  );
  if ((await db.$count(assessments, named)) < new Set(examIds).size) {
    throw invalidField('completionRule.examIds', 'Choose exams of this course.');
  }
}

async function assertOwnTemplate({ db }: Context, caller: Caller, id: string): Promise<void> {
  const { institutionId, id: templateId } = certificateTemplates;
  const [template] = await db
    .select({ templateId })
    .from(certificateTemplates)
    .where(and(eq(templateId, id), eq(institutionId, caller.institutionId)))
    .for('key share');
  if (!template) throw invalidField('certificateTemplateId', 'Choose one of your templates.');
}

export async function createCourse(
  context: Context,
  caller: Caller,
  { trainerIds, completionRule, ...fields }: InputOf<Contract['courses']['create']>,
): Promise<string> {
  const { institutionId } = caller;
  if (fields.coverAssetId) await assertAttachableImage(context, caller, fields.coverAssetId);
  if (fields.certificateTemplateId)
    await assertOwnTemplate(context, caller, fields.certificateTemplateId);
  const currency = fields.currency ?? (await readInstitution(context, institutionId)).currency;
  const course = only(
    await context.db
      .insert(courses)
      .values({
        ...fields,
        ...completionRule,
        salesCloseAt: toDate(fields.salesCloseAt),
        currency,
        institutionId,
        createdAt: context.clock.now(),
      })
      .returning(),
  );
  if (course.examIds) await assertExamsOf(context, course.id, course.examIds);
  await setTrainers(context, caller, course.id, trainerIds ?? [caller.memberId]);
  await addFeedbackSurvey(context, caller, course);
  return course.id;
}

export async function updateCourse(
  context: Context,
  caller: Caller,
  id: string,
  { base, ...edit }: InputOf<Contract['courses']['update']>,
): Promise<void> {
  const course = await lockEditableCourse(context, caller, id);
  if (base) assertNotStale(await readDetails(context, caller, id), edit, base);
  // A draft's price is saved as it is typed, so this one may be half a price.
  if (edit.priceMinor !== undefined && base?.status === 'draft' && course.status !== 'draft') {
    throw new Problem('edit_conflict');
  }

  const { trainerIds, completionRule, ...fields } = edit;
  const goesPaid = course.status === 'published' && course.priceMinor === 0;
  if (goesPaid && (await lacksPayout(context, { ...course, ...fields }))) {
    throw new Problem('payout_not_ready', { field: 'priceMinor' });
  }
  if (fields.coverAssetId) await assertAttachableImage(context, caller, fields.coverAssetId);
  if (fields.certificateTemplateId)
    await assertOwnTemplate(context, caller, fields.certificateTemplateId);
  if (completionRule?.examIds) await assertExamsOf(context, id, completionRule.examIds);

  const changes = { ...fields, ...completionRule, salesCloseAt: toDate(fields.salesCloseAt) };
  if (hasChanges(changes)) await context.db.update(courses).set(changes).where(eq(courses.id, id));
  if (trainerIds) await setTrainers(context, caller, id, trainerIds);
}
