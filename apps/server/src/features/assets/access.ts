import { isStaff } from '@lectern/core/contract/route';
import { isImage } from '@lectern/core/rules/files';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { found, Problem } from '../../platform/problem.ts';
import { assets, type AssetRow } from './tables.ts';

async function isReadable(context: Context, caller: Caller, asset: AssetRow): Promise<boolean> {
  if (asset.uploaderId === caller.memberId) return true;
  for (const use of context.assetUses) {
    if (await use.isReadable(context, caller, asset.id)) return true;
  }
  return false;
}

/** A whole file that the caller uploaded, or that belongs to something they may see. */
export async function findReadableAsset(
  context: Context,
  caller: Caller,
  assetId: string,
): Promise<AssetRow> {
  const thisAsset = and(eq(assets.id, assetId), eq(assets.institutionId, caller.institutionId));
  const asset = found(await context.db.select().from(assets).where(thisAsset));
  if (!(await isReadable(context, caller, asset))) throw new Problem('not_found');
  if (!asset.finishedAt) throw new Problem('upload_unfinished');
  return asset;
}

/** Call this before storing an asset id that came in a request. */
export async function findAttachableAsset(
  context: Context,
  caller: Caller,
  assetId: string,
): Promise<AssetRow> {
  // Keeps the job that clears unused files away from it until the caller's transaction ends.
  await context.db
    .select({ id: assets.id })
    .from(assets)
    .where(eq(assets.id, assetId))
    .for('key share');
  const asset = await findReadableAsset(context, caller, assetId);
  if (asset.uploaderId !== caller.memberId && !isStaff(caller.role)) throw new Problem('not_found');
  return asset;
}

export async function assertAttachableImage(
  context: Context,
  caller: Caller,
  assetId: string,
): Promise<void> {
  const { mediaType } = await findAttachableAsset(context, caller, assetId);
  if (!isImage(mediaType)) throw new Problem('not_an_image');
}
