import type { Contract } from '@lectern/core/contract';
import { isEqual } from 'date-fns/isEqual';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import { hasChanges, toDate } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { invalidField } from '../../platform/problem.ts';
import { assertNotStale } from '../../platform/stale-edits.ts';
import { notifyOfMove } from '../notices/sessions.ts';
import { addItem, lockItem } from '../syllabus/items.ts';
import { readerFor } from '../syllabus/reader.ts';
import { moveFollowers } from './move.ts';
import { readSession, type SessionView } from './read.ts';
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

/** Locks the course of a session that the caller may change. */
export async function lockSession(
  context: Context,
  caller: Caller,
  id: string,
): Promise<SessionView> {
  await lockItem(context, caller, id);
  return readSession(context, readerFor(context, caller), id);
}

function isMoved(from: SessionView, to: InputOf<Contract['sessions']['update']>): boolean {
  const { startsAt, location } = to;
  if (startsAt && !(from.startsAt && isEqual(startsAt, from.startsAt))) return true;
  return Boolean(location) && location !== from.location;
}

export async function updateSession(
  context: Context,
  caller: Caller,
  sessionId: string,
  { moveScope = 'one', base, ...changes }: InputOf<Contract['sessions']['update']>,
): Promise<void> {
  const session = await lockSession(context, caller, sessionId);
  assertNotStale(session, changes, base);
  assertScheduled({ ...session, ...changes });
  await assertAttachableVideo(context, caller, changes.recordingAssetId);
  if (changes.type === 'archive' && session.status === 'cancelled') {
    throw invalidField('type', 'Reinstate the session before you make it an archive.');
  }
  if (!hasChanges(changes)) return;
  const followers = changes.startsAt
    ? await moveFollowers(context, caller, session, changes.startsAt, moveScope)
    : [];
  const startsAt = toDate(changes.startsAt);
  // A lesson that was ended and is given a new time will be held again.
  const hasNewStart = isMoved(session, { startsAt: changes.startsAt });
  const status = hasNewStart && session.status === 'ended' ? 'scheduled' : undefined;
  await context.db
    .update(sessions)
    .set({ ...changes, startsAt, status })
    .where(eq(sessions.id, sessionId));
  if (isMoved(session, changes)) await notifyOfMove(context, [sessionId, ...followers]);
}
