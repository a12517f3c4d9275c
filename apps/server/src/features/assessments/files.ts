import type { Asset } from '@lectern/core/contract/assets';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AssetUse, Caller, Context } from '../../platform/context.ts';
import type { Viewer } from '../../platform/course-access.ts';
import type { Db } from '../../platform/database/open.ts';
import { prepared, type Bindable } from '../../platform/database/queries.ts';
import { openableBy, viewerNow, type ViewerNow } from '../../platform/item-access.ts';
import { findAttachableAsset } from '../assets/access.ts';
import { assets } from '../assets/tables.ts';
import { courses } from '../courses/tables.ts';
import { submissions } from '../submissions/tables.ts';
import { syllabusItems } from '../syllabus/tables.ts';
import { assessments, attachments, questions } from './tables.ts';
import { effectiveOpensAt } from './work.ts';

function hasAttempt({ memberId }: Bindable<Viewer>, condition?: SQL): SQL {
  const own = and(eq(submissions.assessmentId, assessments.id), eq(submissions.memberId, memberId));
  return sql`exists (select from ${submissions}
    where ${and(own, condition)} and ${submissions.source} <> 'missing')`;
}

/** A timed paper must not be readable before its clock starts. */
function selectAttachments(db: Db, viewer: Bindable<ViewerNow>, which: SQL) {
  const isOut = sql`coalesce(${effectiveOpensAt} <= ${viewer.now}, true)
    and (${assessments.timeLimitMin} is null or ${hasAttempt(viewer)})`;
  return db
    .select(getTableColumns(assets))
    .from(attachments)
    .innerJoin(assets, eq(assets.id, attachments.assetId))
    .innerJoin(assessments, eq(assessments.id, attachments.assessmentId))
    .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
    .innerJoin(courses, eq(courses.id, assessments.courseId))
    .where(and(which, openableBy(viewer), sql`(${viewer.role} <> 'participant' or ${isOut})`))
    .orderBy(attachments.position);
}

const findAttachments = prepared<ViewerNow & { id: string }>()((db, values) =>
  selectAttachments(db, values, eq(attachments.assessmentId, values.id)),
);

export function listAttachments(context: Context, caller: Caller, id: string): Promise<Asset[]> {
  return findAttachments(context.db, { ...viewerNow(context, caller), id });
}

export async function replaceAttachments(
  context: Context,
  caller: Caller,
  assessmentId: string,
  assetIds: string[],
): Promise<void> {
  const { institutionId } = caller;
  const rows = [...new Set(assetIds)].map((assetId, position) => ({
    institutionId,
    assessmentId,
    assetId,
    position,
  }));
  for (const { assetId } of rows) await findAttachableAsset(context, caller, assetId);
  await context.db.delete(attachments).where(eq(attachments.assessmentId, assessmentId));
  if (rows.length > 0) await context.db.insert(attachments).values(rows);
}

const attachmentUse: AssetUse = {
  column: attachments.assetId,
  async isReadable(context, caller, assetId) {
    const viewer = viewerNow(context, caller);
    const which = eq(attachments.assetId, assetId);
    const rows = await selectAttachments(context.db, viewer, which).limit(1);
    return rows.length > 0;
  },
};

const questionImageUse: AssetUse = {
  column: questions.imageAssetId,
  async isReadable(context, caller, assetId) {
    const wasAsked = hasAttempt(caller, eq(submissions.edition, questions.edition));
    const rows = await context.db
      .select({ id: questions.id })
      .from(questions)
      .innerJoin(assessments, eq(assessments.id, questions.assessmentId))
      .innerJoin(syllabusItems, eq(syllabusItems.id, assessments.id))
      .innerJoin(courses, eq(courses.id, assessments.courseId))
      .where(
        and(
          eq(questions.imageAssetId, assetId),
          openableBy(viewerNow(context, caller)),
          caller.role === 'participant' ? wasAsked : undefined,
        ),
      )
      .limit(1);
    return rows.length > 0;
  },
};

export const assessmentFileUses = [attachmentUse, questionImageUse];
