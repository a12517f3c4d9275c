import { and, eq, lte } from 'drizzle-orm';
import type { AssetUse, Caller, Context } from '../../platform/context.ts';
import { assertAttachableImage } from './access.ts';
import { assets, logos } from './tables.ts';

/** The app resizes a logo to far less. */
const MAX_EMBEDDED_BYTES = 2_000_000;

export const logoUse: AssetUse = {
  column: logos.assetId,
  async isReadable({ db }, { institutionId }, assetId) {
    const thisLogo = and(eq(logos.institutionId, institutionId), eq(logos.assetId, assetId));
    return (await db.$count(logos, thisLogo)) > 0;
  },
};

/** The logo as a `data:` address. Null without one, or if it is too large to put in a page. */
export async function embedLogo(
  { db, adapters }: Context,
  institutionId: string,
): Promise<string | null> {
  const [logo] = await db
    .select({ id: assets.id, mediaType: assets.mediaType })
    .from(logos)
    .innerJoin(assets, eq(assets.id, logos.assetId))
    .where(and(eq(logos.institutionId, institutionId), lte(assets.sizeBytes, MAX_EMBEDDED_BYTES)));
  if (!logo) return null;
  const bytes = await adapters.storage.read(logo.id);
  return `data:${logo.mediaType};base64,${bytes.toString('base64')}`;
}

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
