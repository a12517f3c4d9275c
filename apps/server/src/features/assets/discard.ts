import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { assets, discardedAssets } from './tables.ts';

const BATCH = 500;

/** Deletes the files' rows, and notes that their bytes are to go. Gives their ids. */
export function discardAssets(outer: Context, which: SQL | undefined): Promise<string[]> {
  return inTransaction(outer, async ({ db }) => {
    const deleted = await db.delete(assets).where(which).returning({ id: assets.id });
    if (deleted.length > 0) await db.insert(discardedAssets).values(deleted);
    return deleted.map(({ id }) => id);
  });
}

/** Frees the space at once. The note stays, for whatever a chunk under way still writes. */
export async function removeBytesNow({ adapters, log }: Context, assetId: string): Promise<void> {
  await adapters.storage.remove(assetId).catch((err: unknown) => {
    log.warn({ err, assetId }, 'A discarded file will be removed later');
  });
}

export async function removeDiscardedBytes(context: Context): Promise<void> {
  const { db, adapters, background } = context;
  const batch = await db.select().from(discardedAssets).limit(BATCH);
  for (const { id } of batch) {
    if (background.isStopping()) return;
    await adapters.storage.remove(id);
    await db.delete(discardedAssets).where(eq(discardedAssets.id, id));
  }
  if (batch.length === BATCH) await removeDiscardedBytes(context);
}
