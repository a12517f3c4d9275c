import { randomUUID } from 'node:crypto';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockInstitution } from '../../platform/institution-lock.ts';
import { users } from '../accounts/tables.ts';
import { members } from './tables.ts';

// A listed member was put in by staff, and has no user until someone claims the place.

/** The e-mail is in lower case and the phone in E.164, as they are stored. */
interface ListedPerson {
  name: string;
  email: string | null;
  phone: string | null;
  group?: string | null;
}

/** Keeps one statement under PostgreSQL's limit on parameters. */
const ROWS_PER_INSERT = 2000;

function addressesOf(contacts: Record<string, string | null>): string[] {
  return Object.values(contacts).filter((address) => address !== null);
}

/** Gives each person's member, in order. Whoever is there already is left as they are. */
export async function ensureListedMembers(
  context: Context,
  { institutionId }: Caller,
  people: ListedPerson[],
): Promise<{ id: string; isNew: boolean }[]> {
  const { db, clock } = context;
  await lockInstitution(context, institutionId);
  const present = await db
    .select({
      id: members.id,
      // Whoever only typed an address at sign-up must not be given its owner's place.
      email: sql<
        string | null
      >`case when ${users.emailProved} is not false then ${members.email} end`,
      phone: members.phone,
      listedEmail: members.listedEmail,
      listedPhone: members.listedPhone,
    })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.institutionId, institutionId), isNull(members.deletedAt)));
  const idByAddress = new Map(
    present.flatMap(({ id, ...contacts }) => addressesOf(contacts).map((address) => [address, id])),
  );

  const shared = { institutionId, role: 'participant', createdAt: clock.now() } as const;
  const added: (typeof members.$inferInsert)[] = [];
  const results = people.map(({ name, email, phone, group }) => {
    const addresses = addressesOf({ email, phone });
    const knownId = addresses.map((address) => idByAddress.get(address)).find(Boolean);
    if (knownId) return { id: knownId, isNew: false };
    const id = randomUUID();
    for (const address of addresses) idByAddress.set(address, id);
    added.push({ ...shared, id, name, email, phone, group });
    return { id, isNew: true };
  });

  for (let start = 0; start < added.length; start += ROWS_PER_INSERT) {
    await db.insert(members).values(added.slice(start, start + ROWS_PER_INSERT));
  }
  return results;
}
