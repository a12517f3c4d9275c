import type { Contract } from '@lectern/core/contract';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { readPhone } from '../accounts/addresses.ts';
import { readInstitution } from '../institutions/settings.ts';
import { assertOwnMembers, markInvited } from '../members/invitations.ts';
import { ensureListedMembers } from '../members/listed.ts';
import { queueMessage } from '../messages/queue.ts';

export async function addPerson(
  context: Context,
  caller: Caller,
  person: InputOf<Contract['desk']['addPerson']>,
): Promise<string> {
  const phone = person.phone && readPhone(person.phone);
  const { id, isNew } = only(await ensureListedMembers(context, caller, [{ ...person, phone }]));
  if (!isNew) throw new Problem('already_listed');
  return id;
}

/** Gives how many of these people have a place to claim. The message itself opens nothing. */
export async function sendInvitations(
  context: Context,
  caller: Caller,
  memberIds: string[],
): Promise<number> {
  const { institutionId } = caller;
  await assertOwnMembers(context, caller, memberIds);
  const recipients = await markInvited(context, caller, memberIds);
  const { name } = await readInstitution(context, institutionId);
  const address = context.config.PUBLIC_URL;
  const how = address ? `at ${new URL('/claim', address).href}` : 'in Lectern: "Claim your place"';
  await queueMessage(context, {
    institutionId,
    recipients,
    channels: ['email', 'sms'],
    kind: 'invitation',
    key: `invitation:${context.clock.now().toISOString().slice(0, 'YYYY-MM-DD'.length)}`,
    title: `Your place at ${name}`,
    body: `${name} has a place for you. Claim it ${how}`,
    link: '/claim',
  });
  return recipients.length;
}
