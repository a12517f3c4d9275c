import { text } from '@lectern/core/contract/fields';
import { isStaff } from '@lectern/core/contract/route';
import { expectedType, sizeLimit, UNKNOWN_TYPE } from '@lectern/core/rules/files';
import type { Upload } from '@tus/server';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { found, invalidField, Problem } from '../../platform/problem.ts';
import { lockInstitution } from '../../platform/institution-lock.ts';
import { discardAssets, removeBytesNow } from './discard.ts';
import { assets, type AssetRow } from './tables.ts';

const GB = 1024 ** 3;
/** So that one participant cannot use up the whole institution's storage. */
const PARTICIPANT_BYTES_PER_DAY = 4 * GB;

const filenameField = text(1, 255);

function tooLarge(mediaType: string): Problem {
  return new Problem('file_too_large', { values: { limit: sizeLimit(mediaType).label } });
}

async function bytesOf({ db }: Context, which: SQL | undefined): Promise<number> {
  const bytes = sql`coalesce(sum(${assets.sizeBytes}), 0)`.mapWith(Number);
  return only(await db.select({ bytes }).from(assets).where(which)).bytes;
}

/** Uploads under way count in full. */
export async function readStorage(
  context: Context,
  caller: Caller,
): Promise<{ usedBytes: number; limitBytes: number }> {
  return {
    usedBytes: await bytesOf(context, eq(assets.institutionId, caller.institutionId)),
    limitBytes: context.config.STORAGE_LIMIT_GB * GB,
  };
}

async function assertRoomFor(context: Context, caller: Caller, sizeBytes: number): Promise<void> {
  const { usedBytes, limitBytes } = await readStorage(context, caller);
  if (usedBytes + sizeBytes > limitBytes) throw new Problem('storage_full');
  if (isStaff(caller.role)) return;

  const mineToday = and(
    eq(assets.uploaderId, caller.memberId),
    gt(assets.createdAt, subDays(context.clock.now(), 1)),
  );
  if ((await bytesOf(context, mineToday)) + sizeBytes > PARTICIPANT_BYTES_PER_DAY) {
    throw new Problem('daily_upload_limit');
  }
}

/** Checks the announced file against the limits, and counts it against the storage from now on. */
export async function beginUpload(outer: Context, caller: Caller, upload: Upload): Promise<void> {
  const { id, size: sizeBytes, metadata } = upload;
  if (sizeBytes === undefined) throw invalidField('Upload-Length', "Give the file's size.");
  if (sizeBytes === 0) throw new Problem('file_empty');
  const filename = filenameField.safeParse(metadata?.filename ?? 'file').data;
  if (!filename) throw invalidField('filename', 'Use a file name of 1 to 255 characters.');
  const claimedType = expectedType(filename, metadata?.filetype);
  if (sizeBytes > sizeLimit(claimedType).bytes) throw tooLarge(claimedType);

  await inTransaction(outer, async (context) => {
    await lockInstitution(context, caller.institutionId);
    await assertRoomFor(context, caller, sizeBytes);
    await context.db.insert(assets).values({
      id,
      institutionId: caller.institutionId,
      uploaderId: caller.memberId,
      filename,
      mediaType: UNKNOWN_TYPE,
      sizeBytes,
      createdAt: context.clock.now(),
    });
  });
}

export async function findOwnUpload(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<AssetRow> {
  const mine = and(eq(assets.id, id), eq(assets.uploaderId, caller.memberId));
  return found(await db.select().from(assets).where(mine));
}

/** Makes the file usable once its last byte is in. Its type is what the bytes say it is. */
export async function ensureFinished(context: Context, asset: AssetRow): Promise<void> {
  const { storage } = context.adapters;
  if (asset.finishedAt) return;
  const { offset } = await storage.uploads().getUpload(asset.id);
  if (offset < asset.sizeBytes) return;

  const mediaType = (await storage.seal(asset.id)) ?? UNKNOWN_TYPE;
  if (asset.sizeBytes > sizeLimit(mediaType).bytes) {
    // It was announced as a video and is none, so it must not go on taking up storage.
    await discardAssets(context, eq(assets.id, asset.id));
    await removeBytesNow(context, asset.id);
    throw tooLarge(mediaType);
  }
  await context.db
    .update(assets)
    .set({ mediaType, finishedAt: context.clock.now() })
    .where(eq(assets.id, asset.id));
}

/** Gives the id whose bytes are now to be removed. A finished upload may be in use, and stays. */
export async function cancelUpload(
  context: Context,
  caller: Caller,
  assetId: string,
): Promise<string | null> {
  const { id } = await findOwnUpload(context, caller, assetId);
  const unfinished = and(eq(assets.id, id), isNull(assets.finishedAt));
  const [removedId = null] = await discardAssets(context, unfinished);
  return removedId;
}
