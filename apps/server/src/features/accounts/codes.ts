import type { Contact } from '@lectern/core/contract/accounts';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { and, eq, gt, inArray, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { keyedHash } from '../../platform/secret.ts';
import { oneTimeCodes, type User } from './tables.ts';

const CODE_MINUTES = 5;
const MAX_TRIES = 5;
/** A request repeated this soon is the same request, and its code is already on the way. */
const RESEND_SECONDS = 30;
const SENDER = 'Lectern';

/** A code opens only the door it was sent for. Proving a contact is tied to the asking user. */
type Purpose = 'sign-in' | 'reset' | 'claim' | `prove:${string}`;

function codeFor(address: string, purpose: Purpose): SQL | undefined {
  return and(eq(oneTimeCodes.address, address), eq(oneTimeCodes.purpose, purpose));
}

function wording(purpose: Purpose, code: string): string {
  const use =
    { 'sign-in': 'sign in', reset: 'reset your password', claim: 'claim your place' }[
      purpose as string
    ] ?? 'confirm that this is you';
  return `${code} is your code to ${use}. It works for ${CODE_MINUTES} minutes. Never pass it on.`;
}

async function deliver({ adapters }: Context, { channel, address: to }: Contact, text: string) {
  if (channel === 'sms') await adapters.sms.send({ to, sender: SENDER, text });
  else await adapters.mail.send({ to, fromName: SENDER, subject: 'Your code', text });
}

export async function sendCode(
  context: Context,
  contact: Contact,
  purpose: Purpose,
): Promise<void> {
  const { db, clock, limits } = context;
  const { address } = contact;
  const justSent = gt(oneTimeCodes.sentAt, subSeconds(clock.now(), RESEND_SECONDS));
  const untouched = and(codeFor(address, purpose), justSent, eq(oneTimeCodes.tries, 0));
  if (await db.$count(oneTimeCodes, untouched)) return;

  await limits.codesSentByContactHourly.spend(address);
  await limits.codesSentByContactDaily.spend(address);

  const code = context.adapters.newOneTimeCode();
  const fresh = {
    codeHash: keyedHash(context.secret, address, code),
    tries: 0,
    sentAt: clock.now(),
  };
  await db
    .insert(oneTimeCodes)
    .values({ address, purpose, ...fresh })
    .onConflictDoUpdate({ target: [oneTimeCodes.address, oneTimeCodes.purpose], set: fresh });

  try {
    await deliver(context, contact, wording(purpose, code));
  } catch (error) {
    context.log.error({ err: error, channel: contact.channel }, 'A code could not be sent');
    await db.delete(oneTimeCodes).where(codeFor(address, purpose));
    await limits.codesSentByContactHourly.refund(address);
    await limits.codesSentByContactDaily.refund(address);
    throw new Problem('code_not_sent');
  }
}

/** A wrong code costs a try and gives the refusal. The right one stays good. */
export async function checkCode(
  { db, clock, secret }: Context,
  address: string,
  purpose: Purpose,
  code: string,
): Promise<Problem | undefined> {
  const fresh = gt(oneTimeCodes.sentAt, subMinutes(clock.now(), CODE_MINUTES));
  const [stored] = await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} + 1` })
    .where(and(codeFor(address, purpose), fresh, lt(oneTimeCodes.tries, MAX_TRIES)))
    .returning();
  if (stored?.codeHash !== keyedHash(secret, address, code)) {
    return new Problem('wrong_code', { field: 'code' });
  }
  await db
    .update(oneTimeCodes)
    .set({ tries: sql`${oneTimeCodes.tries} - 1` })
    .where(codeFor(address, purpose));
  return undefined;
}

/**
 * Uses the code up if it is right. Otherwise counts the try and gives the refusal, which the
 * caller must return to `once` and not throw, or the count would be rolled back.
 */
export async function spendCode(
  context: Context,
  address: string,
  purpose: Purpose,
  code: string,
): Promise<Problem | undefined> {
  const refusal = await checkCode(context, address, purpose, code);
  if (!refusal) await context.db.delete(oneTimeCodes).where(codeFor(address, purpose));
  return refusal;
}

/** The codes that the user asked for, and those sent to their addresses. */
export async function forgetCodesOf({ db }: Context, { id, email, phone }: User): Promise<void> {
  const addresses = [email, phone].filter((address) => address !== null);
  await db
    .delete(oneTimeCodes)
    .where(or(eq(oneTimeCodes.purpose, `prove:${id}`), inArray(oneTimeCodes.address, addresses)));
}

export async function forgetExpiredCodes({ db, clock }: Context): Promise<void> {
  await db
    .delete(oneTimeCodes)
    .where(lte(oneTimeCodes.sentAt, subMinutes(clock.now(), CODE_MINUTES)));
}
