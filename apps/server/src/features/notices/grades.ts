import type { NoticeKind } from '@lectern/core/contract/notices';
import type { Dates } from '@lectern/core/rules/deadlines';
import { workDeadline } from '@lectern/core/rules/reminders';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { prepared } from '../../platform/database/queries.ts';
import { isReleased } from '../../platform/item-access.ts';
import { assessments } from '../assessments/tables.ts';
import { courses } from '../courses/tables.ts';
import { institutions } from '../institutions/tables.ts';
import { queueMessage, type NewMessage } from '../messages/queue.ts';
import type { SubmissionRow } from '../submissions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { enrolledAmong } from './audience.ts';
import { channelsFor } from './settings.ts';
import { itemName, momentIn } from './words.ts';

interface Occasion {
  id: string;
  kind: NoticeKind;
  memberIds: string[];
}

// Every grade has a notice, so one query finds what it is about, whom it is for and how it goes.
const findShown = prepared<Occasion & { now: Date }>()((db, { id, kind, memberIds, now }) =>
  db
    .select({
      institutionId: assessments.institutionId,
      title: assessments.title,
      courseTitle: courses.title,
      timeZone: institutions.timeZone,
      recipients: enrolledAmong(assessments.courseId, memberIds),
      channels: channelsFor(kind),
    })
    .from(assessments)
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .innerJoin(institutions, eq(institutions.id, assessments.institutionId))
    .where(and(eq(assessments.id, id), isReleased(now))),
);
type Shown = Awaited<ReturnType<typeof findShown>>[number];

async function notifyOfWork(
  context: Context,
  { id, kind, memberIds }: Occasion,
  wordsFor: (assessment: Shown) => Pick<NewMessage, 'title' | 'body'>,
): Promise<void> {
  const [shown] = await findShown(context.db, { id, kind, memberIds, now: context.clock.now() });
  if (!shown) return;
  const { institutionId, recipients, channels } = shown;
  const link = `/assessments/${id}`;
  await queueMessage(context, {
    institutionId,
    recipients,
    channels,
    kind,
    link,
    ...wordsFor(shown),
  });
}

/** For attempts whose grades have just been released. The grade itself stays behind the sign-in. */
export async function notifyOfGrades(
  context: Context,
  id: string,
  released: SubmissionRow[],
): Promise<void> {
  if (released.length === 0) return;
  const memberIds = released.map(({ memberId }) => memberId);
  await notifyOfWork(context, { id, kind: 'gradeReleased', memberIds }, (assessment) => ({
    title: `Graded: ${assessment.title}`,
    body: `Your grade for ${itemName(assessment)} is ready.`,
  }));
}

/** `dates` are the person's own, with the time given for the redo. */
export async function notifyOfReturn(
  context: Context,
  { assessmentId: id, memberId }: SubmissionRow,
  dates: Dates,
): Promise<void> {
  const deadline = workDeadline(dates);
  await notifyOfWork(context, { id, kind: 'workReturned', memberIds: [memberId] }, (assessment) => {
    const by = deadline ? ` by ${momentIn(assessment.timeZone, deadline)}` : '';
    return {
      title: `Returned: ${assessment.title}`,
      body: `${itemName(assessment)} was returned to you. Hand it in again${by}.`,
    };
  });
}
