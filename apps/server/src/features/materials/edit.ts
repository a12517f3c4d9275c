import type { Contract } from '@lectern/core/contract';
import { MAX_TITLE_LENGTH } from '@lectern/core/contract/materials';
import { isVideo, titleFromFilename } from '@lectern/core/rules/files';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockEditableCourse } from '../../platform/course-access.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { found, invalidField } from '../../platform/problem.ts';
import { assertNotStale } from '../../platform/stale-edits.ts';
import { findAttachableAsset } from '../assets/access.ts';
import { addItem, lockItem } from '../syllabus/items.ts';
import { materials } from './tables.ts';

type Changes = InputOf<Contract['materials']['update']>;
type Content = Pick<typeof materials.$inferSelect, 'kind' | 'assetId' | 'url' | 'body'>;
type Given = Partial<Content>;

const NO_CONTENT = { assetId: null, url: null, body: null };

/** A material holds one thing: a file, a link or a text. Its kind and default title follow from it. */
async function resolveContent(
  context: Context,
  caller: Caller,
  { kind, assetId, url, body }: Given,
): Promise<Content & { title?: string }> {
  if ([assetId, url, body].filter(Boolean).length !== 1) {
    throw invalidField('assetId', 'Give one of a file, a link or a text.');
  }
  if (assetId) {
    const { filename, mediaType } = await findAttachableAsset(context, caller, assetId);
    const title = [...titleFromFilename(filename)].slice(0, MAX_TITLE_LENGTH).join('');
    return { ...NO_CONTENT, kind: isVideo(mediaType) ? 'video' : 'document', assetId, title };
  }
  if (url) {
    const title = url.split(/[/?#]+/)[1];
    return { ...NO_CONTENT, kind: kind === 'video' ? 'video' : 'link', url, title };
  }
  return { ...NO_CONTENT, kind: 'page', body: body ?? null };
}

export async function createMaterial(
  context: Context,
  caller: Caller,
  courseId: string,
  { sectionId, sessionId, ...input }: InputOf<Contract['materials']['create']>,
): Promise<string> {
  const course = await lockEditableCourse(context, caller, courseId);
  const content = await resolveContent(context, caller, input);
  const title = input.title ?? content.title;
  if (!title) throw invalidField('title', 'Fill this in.');

  const id = await addItem(context, course, 'material', { sectionId, sessionId });
  await context.db
    .insert(materials)
    .values({ ...content, id, institutionId: course.institutionId, title });
  return id;
}

export async function updateMaterial(
  context: Context,
  caller: Caller,
  id: string,
  { base, ...changes }: Changes,
): Promise<void> {
  const { db } = context;
  await lockItem(context, caller, id);
  const stored = found(await db.select().from(materials).where(eq(materials.id, id)));
  assertNotStale(stored, changes, base);

  const { title = stored.title, kind = stored.kind, ...replacement } = changes;
  const given = Object.keys(replacement).length > 0 ? replacement : stored;
  const content = await resolveContent(context, caller, { ...given, kind });
  await db
    .update(materials)
    .set({ ...content, title })
    .where(eq(materials.id, id));
}
