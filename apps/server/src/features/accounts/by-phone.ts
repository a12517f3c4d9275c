import type { Contract } from '@lectern/core/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { InputOf } from '../../platform/http/router.ts';
import type { Claims } from '../../platform/http/tokens.ts';
import { Problem } from '../../platform/problem.ts';
import { readPhone } from './addresses.ts';
import { spendCode } from './codes.ts';
import { startSignIn } from './sign-ins.ts';
import { users } from './tables.ts';
import { createUser, lockUser } from './users.ts';

/** A refusal thrown after the code has been checked rolls back, so the code is good for a retry. */
export async function signInByCode(
  context: Context,
  { phone: typed, code, name, ...destination }: InputOf<Contract['accounts']['verifyCode']>,
): Promise<Claims | Problem> {
  const phone = readPhone(typed);
  const refusal = await spendCode(context, phone, 'sign-in', code);
  if (refusal) return refusal;

  const known = await lockUser(context, eq(users.phone, phone));
  const user = known ?? (name ? await createUser(context, { name, phone }) : undefined);
  if (!user) throw new Problem('sign_up_needed');
  return startSignIn(context, user, destination);
}
