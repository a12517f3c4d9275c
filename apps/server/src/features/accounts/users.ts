import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { Problem } from '../../platform/problem.ts';
import { copyIdentityToMembers } from '../members/update.ts';
import { users, type User } from './tables.ts';

export async function findUser({ db }: Context, condition: SQL): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(condition);
  return user;
}

/** Every change to a user's credentials, sign-ins or memberships takes this lock first. */
export async function lockUser({ db }: Context, condition: SQL): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(condition).for('no key update');
  return user;
}

export async function lockOwnUser(context: Context, userId: string): Promise<User> {
  const user = await lockUser(context, eq(users.id, userId));
  if (!user || user.deletedAt) throw new Problem('signed_out');
  return user;
}

/** Gives nothing when the e-mail or the phone belongs to someone already. */
export async function createUser(
  { db, clock }: Context,
  identity: Pick<typeof users.$inferInsert, 'name' | 'email' | 'phone' | 'passwordHash'>,
): Promise<User | undefined> {
  const values = { ...identity, createdAt: clock.now() };
  const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
  return user;
}

export async function updateUser(
  context: Context,
  userId: string,
  changes: Partial<User>,
): Promise<User> {
  const user = only(
    await context.db.update(users).set(changes).where(eq(users.id, userId)).returning(),
  );
  await copyIdentityToMembers(context, user);
  return user;
}
