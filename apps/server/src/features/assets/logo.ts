import { and, eq } from 'drizzle-orm';
import type { AssetUse, Caller, Context } from '../../platform/context.ts';
import { assertAttachableImage } from './access.ts';
import { logos } from './tables.ts';

export const logoUse: AssetUse = {
  column: logos.assetId,
  async isReadable({ db }, { institutionId }, assetId) {
    const thisLogo = and(eq(logos.institutionId, institutionId), eq(logos.assetId, assetId));
    return (await db.$count(logos, thisLogo)) > 0;
  },
};

export async function setLogo(
  context: Context,
  caller: Caller,
  assetId: string | null,
): Promise<void> {
  const { institutionId } = caller;
  if (!assetId) {
    await context.db.delete(logos).where(eq(logos.institutionId, institutionId));
    return;
  }
  await assertAttachableImage(context, caller, assetId);
  await context.db
    .insert(logos)
    .values({ institutionId, assetId })
    .onConflictDoUpdate({ target: logos.institutionId, set: { assetId } });
}
