import type { Contract } from '@lectern/core/contract';
import type { Deleted } from '@lectern/core/contract/accounts';
import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { forgetCommentsOf } from '../comments/forget.ts';
import { forgetSavedCommentsOf } from '../grading/saved-comments.ts';
import { readInstitution } from '../institutions/settings.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { removeHolderName } from '../certificates/issue.ts';
import { anonymiseMembers, setNotifications } from '../members/update.ts';
import { forgetCodesOf } from './codes.ts';
import { endSignInsOf } from './sign-ins.ts';
import { users } from './tables.ts';
import { lockOwnUser, updateUser } from './users.ts';

export async function readMe(
  context: Context,
  caller: Caller,
): Promise<ResultOf<Contract['accounts']['me']>> {
  const places = await context.db
    .select({ member: members, user: users, institutionName: institutions.name })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(institutions, eq(institutions.id, members.institutionId))
    .where(and(eq(members.userId, caller.userId), members.active))
    .orderBy(institutions.name);
  const { member, user } = found(places.filter((place) => place.member.id === caller.memberId));

  return {
    member,
    institution: await readInstitution(context, caller.institutionId),
    account: { emailProved: user.emailProved, hasPassword: user.passwordHash !== null },
    memberships: places.map(({ member: { id, role }, institutionName }) => ({
      memberId: id,
      role,
      institutionName,
    })),
  };
}

export async function updateProfile(
  context: Context,
  caller: Caller,
  { name, ...switches }: InputOf<Contract['accounts']['updateProfile']>,
): Promise<void> {
  await lockOwnUser(context, caller.userId);
  if (name) await updateUser(context, caller.userId, { name });
  await setNotifications(context, caller, switches);
}

export async function deleteAccount(context: Context, userId: string): Promise<Deleted> {
  const user = await lockOwnUser(context, userId);
  const memberIds = await anonymiseMembers(context, userId);
  await forgetCommentsOf(context, userId);
  await forgetSavedCommentsOf(context, userId);
  await removeHolderName(context, userId);
  await endSignInsOf(context, userId);
  await forgetCodesOf(context, user);
  await context.db
    .update(users)
    .set({ name: '', email: null, phone: null, passwordHash: null, deletedAt: context.clock.now() })
    .where(eq(users.id, userId));
  return { memberIds };
}
