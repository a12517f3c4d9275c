import type { Contract } from '@lectern/core/contract';
import type { Deleted } from '@lectern/core/contract/accounts';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { InputOf } from '../../platform/http/router.ts';
import type { Claims } from '../../platform/http/tokens.ts';
import type { Once } from '../../platform/once.ts';
import { Problem } from '../../platform/problem.ts';
import { forgetCodesOf, sendCode, spendCode } from './codes.ts';
import { endSignInsOf, startSignIn } from './sign-ins.ts';
import { users, type User } from './tables.ts';
import { createUser, findUser, lockOwnUser, lockUser, updateUser } from './users.ts';

// Hashing is slow, so each of these does it first and only then opens its transaction.

type Input<Name extends keyof Contract['accounts']> = InputOf<Contract['accounts'][Name]>;

export async function isRightGuess(
  { adapters, limits }: Context,
  account: string,
  password: string,
  hash: string | null,
): Promise<boolean> {
  await limits.passwordGuessesByAccount.spend(account);
  const right = await adapters.passwords.matches(password, hash);
  if (right) await limits.passwordGuessesByAccount.refund(account);
  return right;
}

/** Someone who signs in by phone alone has no password to confirm. */
export async function confirmsPassword(
  context: Context,
  { userId }: Caller,
  typed: string | undefined,
): Promise<boolean> {
  const user = await findUser(context, eq(users.id, userId));
  if (!user?.passwordHash) return true;
  return typed !== undefined && isRightGuess(context, userId, typed, user.passwordHash);
}

export function wrongPassword(): Problem {
  return new Problem('wrong_password', { field: 'currentPassword' });
}

export async function register(
  outer: Context,
  once: Once,
  { name, email, password, ...destination }: Input<'register'>,
): Promise<Claims> {
  const passwordHash = await outer.adapters.passwords.hash(password);
  return once(async (context) => {
    const user = await createUser(context, { name, email, passwordHash });
    if (!user) throw new Problem('email_taken', { field: 'email' });
    return startSignIn(context, user, destination);
  });
}

/** Runs a write as the user whose e-mail and password these are. */
export async function withPassword<Result extends Claims | Deleted>(
  outer: Context,
  once: Once,
  { email, password }: { email: string; password: string },
  work: (context: Context, user: User) => Promise<Result>,
): Promise<Result> {
  const hash = (await findUser(outer, eq(users.email, email)))?.passwordHash ?? null;
  const isRight = await isRightGuess(outer, email, password, hash);
  return once(async (context) => {
    // Refused in here, since a repeat of a deletion that went through finds no account.
    if (!isRight) throw new Problem('wrong_credentials');
    // A reset may have replaced the password while it was being compared.
    const user = await lockUser(context, eq(users.email, email));
    if (user?.passwordHash !== hash) throw new Problem('wrong_credentials');
    return work(context, user);
  });
}

export function signInByPassword(
  outer: Context,
  once: Once,
  { email, password, ...destination }: Input<'login'>,
): Promise<Claims> {
  return withPassword(outer, once, { email, password }, (context, user) =>
    startSignIn(context, user, destination),
  );
}

export async function changePassword(
  outer: Context,
  once: Once,
  caller: Caller,
  { currentPassword, password }: Input<'changePassword'>,
): Promise<void> {
  const confirmed = await confirmsPassword(outer, caller, currentPassword);
  const passwordHash = await outer.adapters.passwords.hash(password);
  await once(async (context) => {
    // Refused in here, since a repeat of a change that went through has the old password.
    if (!confirmed) throw wrongPassword();
    const user = await lockOwnUser(context, caller.userId);
    if (!user.email) throw new Problem('email_needed');
    await updateUser(context, user.id, { passwordHash });
    await endSignInsOf(context, user.id, caller.signInId);
  });
}

/** An address that was only typed must not take over an account whose phone has been proved. */
function mayReset(user: User | undefined): user is User {
  return user !== undefined && (user.emailProved || !user.phone);
}

export async function requestReset(context: Context, email: string): Promise<void> {
  if (!mayReset(await findUser(context, eq(users.email, email)))) return;
  await sendCode(context, { channel: 'email', address: email }, 'reset');
}

/** Whoever registered the address before its owner proved it is left with no way in. */
export async function resetPassword(
  outer: Context,
  once: Once,
  { email, code, password }: Input<'resetPassword'>,
): Promise<Claims> {
  const passwordHash = await outer.adapters.passwords.hash(password);
  return once(async (context) => {
    const user = await lockUser(context, eq(users.email, email));
    const refusal = await spendCode(context, email, 'reset', code);
    if (refusal) return refusal;
    if (!mayReset(user)) return new Problem('wrong_code', { field: 'code' });

    await updateUser(context, user.id, { passwordHash, emailProved: true });
    await endSignInsOf(context, user.id);
    await forgetCodesOf(context, user);
    await context.limits.passwordGuessesByAccount.clear(context, email);
    // The new password stands even for someone who has nowhere left to sign in to.
    return startSignIn(context, user, {}).catch((error: unknown) => {
      if (error instanceof Problem) return error;
      throw error;
    });
  });
}
