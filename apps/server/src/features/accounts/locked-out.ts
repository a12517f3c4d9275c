import type { Contract } from '@lectern/core/contract';
import type { Deleted } from '@lectern/core/contract/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import type { InputOf } from '../../platform/http/router.ts';
import type { Once } from '../../platform/once.ts';
import { Problem } from '../../platform/problem.ts';
import { readPhone } from './addresses.ts';
import { withPassword } from './by-password.ts';
import { spendCode } from './codes.ts';
import { deleteAccount } from './profile.ts';
import { users } from './tables.ts';
import { lockUser } from './users.ts';

// Someone deactivated in every institution cannot sign in, and still has the right to be forgotten.

export function deleteByPassword(
  outer: Context,
  once: Once,
  credentials: InputOf<Contract['accounts']['deleteByPassword']>,
): Promise<Deleted> {
  return withPassword(outer, once, credentials, (context, user) => deleteAccount(context, user.id));
}

export async function deleteByCode(
  context: Context,
  { phone: typed, code }: InputOf<Contract['accounts']['deleteByCode']>,
): Promise<Deleted | Problem> {
  const phone = readPhone(typed);
  const refusal = await spendCode(context, phone, 'sign-in', code);
  if (refusal) return refusal;
  const user = await lockUser(context, eq(users.phone, phone));
  if (!user) throw new Problem('not_found');
  return deleteAccount(context, user.id);
}
