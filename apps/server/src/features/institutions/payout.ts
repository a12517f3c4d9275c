import type { InstitutionSettings } from '@lectern/core/contract/institutions';
import { and, eq, isNull } from 'drizzle-orm';
import type { Config } from '../../platform/config.ts';
import type { Caller, Context } from '../../platform/context.ts';
import { only, prepared } from '../../platform/database/queries.ts';
import { Problem } from '../../platform/problem.ts';
import { institutions } from './tables.ts';

type Payout = InstitutionSettings['payout'];

/** Anyone can "pay" with a test card, so a public server takes them only if its operator says so. */
function testCardsAllowed(config: Config): boolean {
  return !config.PUBLIC_URL || config.ALLOW_TEST_CARDS;
}

const findPayout = prepared<{ id: string }>()((db, { id }) =>
  db
    .select({ testCards: institutions.testCards, instructions: institutions.paymentInstructions })
    .from(institutions)
    .where(eq(institutions.id, id)),
);

export async function readPayout({ db, config }: Context, institutionId: string): Promise<Payout> {
  const chosen = only(await findPayout(db, { id: institutionId }));
  const allowed = testCardsAllowed(config);
  const testCards = allowed && chosen.testCards;
  const { instructions } = chosen;
  return {
    ready: testCards || instructions !== null,
    instructions,
    testCards,
    testCardsAllowed: allowed,
  };
}

export async function setPayout(
  { db, config }: Context,
  caller: Caller,
  { testCards }: { testCards: boolean },
): Promise<void> {
  if (testCards && !testCardsAllowed(config)) throw new Problem('test_cards_not_allowed');
  const takesNoRealMoney = testCards ? isNull(institutions.paymentInstructions) : undefined;
  const changed = await db
    .update(institutions)
    .set({ testCards })
    .where(and(eq(institutions.id, caller.institutionId), takesNoRealMoney));
  if (!changed.rowCount) throw new Problem('real_payout_is_on');
}

export async function setPaymentInstructions(
  { db }: Context,
  caller: Caller,
  instructions: string | null,
): Promise<void> {
  await db
    .update(institutions)
    .set({ paymentInstructions: instructions, testCards: instructions ? false : undefined })
    .where(eq(institutions.id, caller.institutionId));
}
