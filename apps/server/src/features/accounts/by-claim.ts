import type { Contract } from '@lectern/core/contract';
import type { Contact } from '@lectern/core/contract/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import type { Claims } from '../../platform/http/tokens.ts';
import type { Once } from '../../platform/once.ts';
import { invalidField, Problem } from '../../platform/problem.ts';
import { claimPlace, listPlacesAt } from '../members/claim.ts';
import { readContact } from './addresses.ts';
import { isRightGuess } from './by-password.ts';
import { checkCode, sendCode, spendCode } from './codes.ts';
import { startSignInAs } from './sign-ins.ts';
import { users, type User } from './tables.ts';
import { createUser, findUser, lockUser, updateUser } from './users.ts';

// Someone whom staff have listed proves the address, sees the places at it, and accepts one.

type UserFinder = (context: Context, name: string) => Promise<User | undefined>;

export async function requestClaimCode(context: Context, contact: Contact): Promise<void> {
  const places = await listPlacesAt(context, contact);
  if (places.length > 0) await sendCode(context, contact, 'claim');
}

export async function findPlaces(
  context: Context,
  contact: Contact,
  code: string,
): Promise<ResultOf<Contract['accounts']['findPlaces']>> {
  const refusal = await checkCode(context, contact.address, 'claim', code);
  if (refusal) throw refusal;
  const holder = await findUser(context, eq(users.email, contact.address));
  return { items: await listPlacesAt(context, contact), hasPassword: Boolean(holder) };
}

function byPhone(phone: string): UserFinder {
  return async (context, name) =>
    (await lockUser(context, eq(users.phone, phone))) ?? createUser(context, { name, phone });
}

/**
 * An account at this address may be a stranger's, who only typed it. So it gets the place only
 * with its own password; whoever lacks that resets it first, which shuts the stranger out.
 */
async function byEmail(outer: Context, email: string, password?: string): Promise<UserFinder> {
  if (!password) throw invalidField('password', 'Enter your password.');
  const holder = await findUser(outer, eq(users.email, email));
  const passwordHash = holder ? holder.passwordHash : await outer.adapters.passwords.hash(password);
  const isRight = !holder || (await isRightGuess(outer, email, password, passwordHash));

  return async (context, name) => {
    const user = holder
      ? await lockUser(context, eq(users.email, email))
      : await createUser(context, { name, email, passwordHash });
    if (!isRight || user?.passwordHash !== passwordHash) return undefined;
    return updateUser(context, user.id, { emailProved: true });
  };
}

/** A refusal thrown after the code has been checked rolls back, so the code is good for a retry. */
export async function acceptPlace(
  outer: Context,
  once: Once,
  { code, memberId, password, ...typed }: InputOf<Contract['accounts']['acceptPlace']>,
): Promise<Claims> {
  const contact = readContact(typed);
  const { channel, address } = contact;
  const findOwner = channel === 'sms' ? byPhone(address) : await byEmail(outer, address, password);

  return once(async (context) => {
    const refusal = await spendCode(context, address, 'claim', code);
    if (refusal) return refusal;
    const place = (await listPlacesAt(context, contact)).find((each) => each.memberId === memberId);
    if (!place) throw new Problem('place_gone');
    const user = await findOwner(context, place.name);
    if (!user) throw new Problem('wrong_password', { field: 'password' });
    return startSignInAs(context, user, await claimPlace(context, user, place));
  });
}
