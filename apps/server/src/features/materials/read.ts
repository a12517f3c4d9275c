import type { Material } from '@lectern/core/contract/materials';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/open.ts';
import { prepared, type Bindable } from '../../platform/database/queries.ts';
import { shownTo } from '../../platform/item-access.ts';
import { assets } from '../assets/tables.ts';
import { itemColumns, type Reader } from '../syllabus/reader.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { materials } from './tables.ts';

function selectMaterials(db: Db, reader: Bindable<Reader>, which: SQL) {
  return db
    .select({
      ...itemColumns(reader),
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
