import type { Contact } from '@lectern/core/contract/accounts';
import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { confirmsPassword, wrongPassword } from './by-password.ts';
import { sendCode, spendCode } from './codes.ts';
import { users } from './tables.ts';
import { lockOwnUser, lockUser, updateUser } from './users.ts';

export async function requestContactCode(
  context: Context,
  caller: Caller,
  contact: Contact,
  currentPassword: string | undefined,
): Promise<void> {
  if (!(await confirmsPassword(context, caller, currentPassword))) throw wrongPassword();
  await sendCode(context, contact, `prove:${caller.userId}`);
}

async function takeEmail(context: Context, userId: string, email: string): Promise<void> {
  const holder = await lockUser(context, eq(users.email, email));
  if (holder && holder.id !== userId) {
    // Proof beats typing, unless it would leave the other account with no way in.
    if (holder.emailProved || !holder.phone) throw new Problem('email_taken', { field: 'address' });
    await updateUser(context, holder.id, { email: null, passwordHash: null });
  }
  await updateUser(context, userId, { email, emailProved: true });
}

async function takePhone(context: Context, userId: string, phone: string): Promise<void> {
  const holder = await lockUser(context, eq(users.phone, phone));
  if (holder && holder.id !== userId) throw new Problem('phone_taken', { field: 'address' });
  await updateUser(context, userId, { phone });
}

export async function proveContact(
  context: Context,
  { userId }: Caller,
  { channel, address }: Contact,
  code: string,
): Promise<void | Problem> {
  await lockOwnUser(context, userId);
  const refusal = await spendCode(context, address, `prove:${userId}`, code);
  if (refusal) return refusal;
  return (channel === 'email' ? takeEmail : takePhone)(context, userId, address);
}
