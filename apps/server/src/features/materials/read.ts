import type { Material, MaterialDetail } from '@lectern/core/contract/materials';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { assertManagesCourse } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { prepared, type Bindable } from '../../platform/database/queries.ts';
import { shownTo } from '../../platform/item-access.ts';
import { found } from '../../platform/problem.ts';
import { assets } from '../assets/tables.ts';
import { itemColumns, readerFor, type Reader } from '../syllabus/reader.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { materials } from './tables.ts';

function selectMaterials(db: Db, reader: Bindable<Reader>, which: SQL) {
  return db
    .select({
      ...itemColumns(reader, 'material'),
      id: materials.id,
      sessionId: syllabusItems.sessionId,
      kind: materials.kind,
      title: materials.title,
      assetId: materials.assetId,
      url: materials.url,
      sizeBytes: assets.sizeBytes,
      mediaType: assets.mediaType,
    })
    .from(materials)
    .innerJoin(syllabusItems, eq(syllabusItems.id, materials.id))
    .leftJoin(assets, eq(assets.id, materials.assetId))
    .where(and(which, shownTo(reader)))
    .orderBy(syllabusItems.position);
}

const findByCourse = prepared<Reader & { courseId: string }>()((db, values) =>
  selectMaterials(db, values, eq(syllabusItems.courseId, values.courseId)),
);

function withoutLockedContent(material: Material): Material {
  return material.locked ? { ...material, assetId: null, url: null } : material;
}

export async function listMaterials(
  { db }: Context,
  reader: Reader,
  courseId: string,
): Promise<Material[]> {
  return (await findByCourse(db, { ...reader, courseId })).map(withoutLockedContent);
}

/** With its page text and its file. Access to its course is for the caller to check. */
export async function readMaterial(
  { db }: Context,
  reader: Reader,
  id: string,
): Promise<MaterialDetail> {
  const material = found(await selectMaterials(db, reader, eq(materials.id, id)));
  if (material.locked) return { ...withoutLockedContent(material), body: null, asset: null };

  const content = await db
    .select({ body: materials.body, asset: assets })
    .from(materials)
    .leftJoin(assets, eq(assets.id, materials.assetId))
    .where(eq(materials.id, id));
  return { ...material, ...found(content) };
}

export async function readManagedMaterial(
  context: Context,
  caller: Caller,
  id: string,
): Promise<MaterialDetail> {
  const material = await readMaterial(context, readerFor(context, caller), id);
  await assertManagesCourse(context, caller, material.courseId);
  return material;
}
