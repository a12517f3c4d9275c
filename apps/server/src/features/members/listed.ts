import { randomUUID } from 'node:crypto';
import type { Match, UnprovedChoice } from '@lectern/core/contract/imports';
import { and, eq, isNull } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { inBatches } from '../../platform/database/batches.ts';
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

type Matcher = (person: ListedPerson) => (Match & { id: string }) | null;

/** Gives a function that finds the member who has a person's e-mail or phone. */
export async function loadMatcher({ db }: Context, { institutionId }: Caller): Promise<Matcher> {
  const present = await db
    .select({
      id: members.id,
      name: members.name,
      email: members.email,
      phone: members.phone,
      listedEmail: members.listedEmail,
      listedPhone: members.listedPhone,
      userId: members.userId,
      emailProved: users.emailProved,
    })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.institutionId, institutionId), isNull(members.deletedAt)));

  const sure = new Map<string | null, ReturnType<Matcher>>();
  const unproved = new Map<string | null, ReturnType<Matcher>>();
  for (const { id, name, userId, emailProved, ...contacts } of present) {
    const note = (address: string | null, kind: Match['kind']): void => {
      if (address) (kind === 'unproved' ? unproved : sure).set(address, { id, name, kind });
    };
    // A user's phone is stored only once it is proved.
    const own = userId ? 'proved' : 'listed';
    note(contacts.listedEmail, 'listed');
    note(contacts.listedPhone, 'listed');
    note(contacts.email, userId && !emailProved ? 'unproved' : own);
    note(contacts.phone, own);
  }
  return ({ email, phone }) => sure.get(email) ?? sure.get(phone) ?? unproved.get(email) ?? null;
}

/**
 * Gives the members of these people, no two of whom share an address. Whoever is there already is
 * left as they are. Typing an address at sign-up wins nobody its owner's place: the admin decides.
 */
export async function ensureListedMembers(
  context: Context,
  caller: Caller,
  people: ListedPerson[],
  unproved: UnprovedChoice,
): Promise<{ id: string; isNew: boolean }[]> {
  const { db, clock } = context;
  const { institutionId } = caller;
  await lockInstitution(context, institutionId);
  const findMatch = await loadMatcher(context, caller);

  const shared = { institutionId, role: 'participant', createdAt: clock.now() } as const;
  const added: (typeof members.$inferInsert)[] = [];
  const results = people.flatMap((person) => {
    const match = findMatch(person);
    const choice = match?.kind === 'unproved' ? unproved : 'samePerson';
    if (choice === 'leaveOut') return [];
    if (match && choice === 'samePerson') return [{ id: match.id, isNew: false }];
    const { name, email, phone, group } = person;
    const id = randomUUID();
    added.push({ ...shared, id, name, email, phone, group });
    return [{ id, isNew: true }];
  });

  for (const batch of inBatches(added)) await db.insert(members).values(batch);
  return results;
}
