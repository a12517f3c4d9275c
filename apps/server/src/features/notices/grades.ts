import type { Dates } from '@lectern/core/rules/deadlines';
import { workDeadline } from '@lectern/core/rules/reminders';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { prepared } from '../../platform/database/queries.ts';
import { isReleased } from '../../platform/item-access.ts';
import { assessments } from '../assessments/tables.ts';
import { courses } from '../courses/tables.ts';
import { institutions } from '../institutions/tables.ts';
import type { SubmissionRow } from '../submissions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { enrolledIn } from './audience.ts';
import { notify } from './notify.ts';
import { itemName, momentIn } from './words.ts';

const findShown = prepared<{ id: string; now: Date }>()((db, { id, now }) =>
  db
    .select({
      institutionId: assessments.institutionId,
      courseId: assessments.courseId,
      title: assessments.title,
      courseTitle: courses.title,
      timeZone: institutions.timeZone,
    })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .innerJoin(institutions, eq(institutions.id, assessments.institutionId))
    .where(and(eq(assessments.id, id), isReleased(now))),
);

/** For attempts whose grades have just been released. The grade itself stays behind the sign-in. */
export async function notifyOfGrades(
  context: Context,
  id: string,
  released: SubmissionRow[],
): Promise<void> {
  if (released.length === 0) return;
  const [assessment] = await findShown(context.db, { id, now: context.clock.now() });
  if (!assessment) return;
  const memberIds = released.map(({ memberId }) => memberId);
  await notify(context, {
    institutionId: assessment.institutionId,
    recipients: enrolledIn(assessment.courseId, memberIds),
    kind: 'gradeReleased',
    title: `Graded: ${assessment.title}`,
    body: `Your grade for ${itemName(assessment)} is ready.`,
    link: `/assessments/${id}`,
  });
}

/** `dates` are the person's own, with the time given for the redo. */
export async function notifyOfReturn(
  context: Context,
  { assessmentId: id, memberId }: SubmissionRow,
  dates: Dates,
): Promise<void> {
  const [assessment] = await findShown(context.db, { id, now: context.clock.now() });
  if (!assessment) return;
  const deadline = workDeadline(dates);
  const by = deadline ? ` by ${momentIn(assessment.timeZone, deadline)}` : '';
  await notify(context, {
    institutionId: assessment.institutionId,
    recipients: enrolledIn(assessment.courseId, [memberId]),
    kind: 'workReturned',
    title: `Returned: ${assessment.title}`,
    body: `${itemName(assessment)} was returned to you. Hand it in again${by}.`,
    link: `/assessments/${id}`,
  });
}
