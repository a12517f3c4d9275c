import { assetUrl } from '@lectern/core/contract/assets';
import type { NewInstitution } from '@lectern/core/contract/institutions';
import { isCurrency } from '@lectern/core/rules/money';
import { rawTimeZones } from '@vvo/tzdb';
import countryToCurrency from 'country-to-currency';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { hasChanges, only } from '../../platform/database/queries.ts';
import { logos } from '../assets/tables.ts';
import { assertCreationOpen } from './creation.ts';
import { institutions } from './tables.ts';

type InstitutionRow = typeof institutions.$inferSelect;

/** Phone networks take 11 plain letters and digits as a sender. */
function smsSenderFor(name: string): string {
  const plain = name.normalize('NFD').replace(/[^A-Za-z0-9]/g, '');
  return plain.slice(0, 11) || 'Lectern';
}

function countryOf(timeZone: string): string | undefined {
  return rawTimeZones.find(({ group }) => group.includes(timeZone))?.countryCode;
}

function currencyOf(country: string | undefined): string {
  const byCountry: Partial<Record<string, string>> = countryToCurrency;
  const currency = country && byCountry[country];
  return currency && isCurrency(currency) ? currency : 'USD';
}

export async function createInstitution(
  context: Context,
  { name, primaryColor = '#000000', timeZone = 'UTC', currency }: NewInstitution,
): Promise<string> {
  await assertCreationOpen(context);
  const { db, clock } = context;
  const country = countryOf(timeZone);
  const defaults = {
    smsSender: smsSenderFor(name),
    country,
    currency: currency ?? currencyOf(country),
  };
  const values = { name, primaryColor, timeZone, ...defaults, createdAt: clock.now() };
  return only(await db.insert(institutions).values(values).returning()).id;
}

export async function readInstitution(
  { db }: Context,
  institutionId: string,
): Promise<InstitutionRow & { logoUrl: string | null }> {
  const { logoId, ...institution } = only(
    await db
      .select({ ...getTableColumns(institutions), logoId: logos.assetId })
      .from(institutions)
      .leftJoin(logos, eq(logos.institutionId, institutions.id))
      .where(eq(institutions.id, institutionId)),
  );
  return { ...institution, logoUrl: logoId && assetUrl(logoId) };
}

export async function updateInstitution(
  { db }: Context,
  caller: Caller,
  changes: Partial<InstitutionRow>,
): Promise<void> {
  if (!hasChanges(changes)) return;
  await db.update(institutions).set(changes).where(eq(institutions.id, caller.institutionId));
}
