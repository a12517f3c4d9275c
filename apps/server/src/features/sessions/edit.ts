import type { Contract } from '@lectern/core/contract';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { hasChanges, toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { invalidField } from '../../platform/problem.ts';
import { addItem, lockItem } from '../syllabus/items.ts';
import { readerFor } from '../syllabus/reader.ts';
import { readSession } from './read.ts';
import { assertAttachableVideo } from './recording.ts';
import { sessions } from './tables.ts';

function assertScheduled({ type, startsAt }: { type: string; startsAt?: unknown }): void {
  if (type !== 'archive' && !startsAt) throw invalidField('startsAt', 'Choose a date and a time.');
}

export async function createSession(
  context: Context,
  caller: Caller,
  courseId: string,
  { sectionId, ...input }: InputOf<Contract['sessions']['create']>,
): Promise<string> {
  const course = await lockEditableCourse(context, caller, courseId);
  assertScheduled(input);
  await assertAttachableVideo(context, caller, input.recordingAssetId);
  const id = await addItem(context, course, 'session', { sectionId });
  await context.db.insert(sessions).values({
    ...input,
    id,
    courseId,
    institutionId: course.institutionId,
    startsAt: toDate(input.startsAt),
  });
  return id;
}

export async function updateSession(
  context: Context,
  caller: Caller,
  sessionId: string,
  changes: InputOf<Contract['sessions']['update']>,
): Promise<void> {
  await lockItem(context, caller, sessionId);
  const session = await readSession(context, readerFor(context, caller), sessionId);
  assertScheduled({ ...session, ...changes });
  await assertAttachableVideo(context, caller, changes.recordingAssetId);
  if (!hasChanges(changes)) return;
  await context.db
    .update(sessions)
    .set({ ...changes, startsAt: toDate(changes.startsAt) })
    .where(eq(sessions.id, sessionId));
}
