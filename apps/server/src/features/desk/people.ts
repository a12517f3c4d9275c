import type { Contract } from '@lectern/core/contract';
import type { Caller, Context } from '../../platform/context.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { invalidField, Problem } from '../../platform/problem.ts';
import { readInstitution } from '../institutions/settings.ts';
import { assertOwnMembers, markInvited } from '../members/invitations.ts';
import { readListedPhone } from '../members/listed-phone.ts';
import { ensureListedMembers, loadMatcher } from '../members/listed.ts';
import { queueMessage } from '../messages/queue.ts';

export async function addPerson(
  context: Context,
  caller: Caller,
  { listApart, ...typed }: InputOf<Contract['desk']['addPerson']>,
): Promise<string> {
  const { country } = await readInstitution(context, caller.institutionId);
  const phone = readListedPhone(typed.phone ?? '', country);
  if (phone.problem) throw invalidField('phone', phone.problem);

  const person = { ...typed, phone: phone.value };
  const unproved = listApart ? 'listApart' : 'leaveOut';
  const [place] = await ensureListedMembers(context, caller, [person], unproved);
  if (place?.isNew) return place.id;
  if (place) throw new Problem('already_listed');
  const findMatch = await loadMatcher(context, caller);
  throw new Problem('unproved_member', { values: { name: findMatch(person)?.name ?? '' } });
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
