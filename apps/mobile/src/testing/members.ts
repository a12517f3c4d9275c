import { contract } from '@lectern/core/contract';
import type { Me } from '@lectern/core/contract/accounts';
import type { Role } from '@lectern/core/contract/route';
import { signIn } from '@/platform/sign-in';
import { serve } from './fake-server';

export function makeMe(role: Role, name = 'Deniz'): Me {
  const institution = {
    id: 'northside',
    name: 'Northside Academy',
    logoUrl: null,
    primaryColor: '#1E3A8A',
    timeZone: 'UTC',
    currency: 'EUR',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  const member = {
    id: `member-${name}`,
    institutionId: institution.id,
    userId: `user-${name}`,
    role,
    name,
    email: `${name.toLowerCase()}@example.com`,
    phone: null,
    notifyEmail: true,
    notifySms: true,
    active: true,
  };
  return {
    member,
    institution,
    account: { emailProved: false, hasPassword: true },
    memberships: [{ memberId: member.id, institutionName: institution.name, role }],
  };
}

/** Signs in with the token `token-<name>`. */
export async function signInAs(me: Me) {
  serve(contract.accounts.me, me);
  serve(contract.accounts.logout);
  await signIn(async () => ({ token: `token-${me.member.name}`, member: me.member }));
}
