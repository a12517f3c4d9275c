import { randomBytes } from 'node:crypto';
import { email as emailField } from '@lectern/core/contract/fields';
import { and, eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import { createAdapters } from '../adapters/configured.ts';
import { buildApp } from '../app.ts';
import { forgetCodesOf } from '../features/accounts/codes.ts';
import { endSignInsOf } from '../features/accounts/sign-ins.ts';
import { users } from '../features/accounts/tables.ts';
import { lockUser, updateUser } from '../features/accounts/users.ts';
import { members } from '../features/members/tables.ts';
import { createBackground } from '../platform/background.ts';
import type { Config } from '../platform/config.ts';
import type { Context } from '../platform/context.ts';
import { appliedMigrations, knownMigrations } from '../platform/database/migrations.ts';
import { inOwnSession, type Database } from '../platform/database/open.ts';
import { inTransaction } from '../platform/database/transaction.ts';
import { StartupError } from '../platform/startup-error.ts';
import { askServer } from './control-port.ts';
import { assertInstalled, reachDatabase } from './reach.ts';

/** Gives the new password. */
export async function replaceAdminPassword(outer: Context, email: string): Promise<string> {
  const password = randomBytes(12).toString('hex');
  const passwordHash = await outer.adapters.passwords.hash(password);
  await inTransaction(outer, async (context) => {
    const user = await lockUser(context, eq(users.email, email));
    if (!user) throw new StartupError(`No account has the e-mail ${email}.`);
    const asAdmin = and(eq(members.userId, user.id), eq(members.role, 'admin'), members.active);
    if ((await context.db.$count(members, asAdmin)) === 0) {
      throw new StartupError(`${email} is not an active admin of any institution.`);
    }
    await updateUser(context, user.id, { passwordHash });
    await endSignInsOf(context, user.id);
    await forgetCodesOf(context, user);
    await context.limits.passwordGuessesByAccount.clear(context, email);
  });
  return password;
}

async function replaceWithoutServer(
  parts: { config: Config; database: Database; log: Logger },
  email: string,
): Promise<string> {
  const { config, database, log } = parts;
  // Migrating is left to the server: an older one may still be running on this database.
  if ((await inOwnSession(database, appliedMigrations)).length < knownMigrations().length) {
    throw new StartupError('This version of Lectern has not run on this database. Start it first.');
  }
  const { db } = database;
  const adapters = await createAdapters(config, db, log);
  const background = createBackground(log);
  try {
    const clock = { now: () => new Date() };
    const { context } = await buildApp({ db, clock, adapters, config, log, background });
    return await replaceAdminPassword(context, email);
  } finally {
    await background.stop();
    await adapters.passwords.close();
  }
}

/** Gives an admin a random password and signs them out everywhere, with or without a server. */
export async function resetAdminPassword(config: Config, typed: string): Promise<string> {
  const email = emailField.safeParse(typed).data;
  if (!email) throw new StartupError(`${typed} is not an e-mail address.`);
  assertInstalled(config);
  const password = await reachDatabase<string>(config, {
    directly: (database, log) => replaceWithoutServer({ config, database, log }, email),
    whenHeld: (folder) => askServer(folder, 'reset-password', { argument: email }),
  });
  return `${email} has been signed out everywhere. The new password is: ${password}`;
}
