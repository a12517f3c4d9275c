import type { Contract } from '@lectern/core/contract';
import { PASSWORD, uniqueEmail } from '../../../scenario/people.ts';
import { foundSchool, listPerson, publishCourse } from '../../../scenario/school.ts';
import { shareCourse } from '../../../scenario/storefront.ts';
import { CODE, uniquePhone } from '../../phones.ts';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

const institution = { name: 'Riverside School' };

async function registeredEmail({ invite }: World): Promise<string> {
  const email = uniqueEmail();
  await invite('participant', { email });
  return email;
}

export const accountCases: Cases<Contract['accounts']> = {
  register: ({ server }) => ({
    owner: server.visitor,
    request: { name: 'Ada Obi', email: uniqueEmail(), password: PASSWORD, institution },
  }),
  login: async (world) => ({
    owner: world.server.visitor,
    request: { email: await registeredEmail(world), password: PASSWORD },
  }),
  requestCode: ({ server }) => ({ owner: server.visitor, request: { phone: uniquePhone() } }),
  async verifyCode({ server: { visitor } }) {
    const phone = uniquePhone();
    await visitor.api.accounts.requestCode({ phone });
    return { owner: visitor, request: { phone, code: CODE, name: 'Ada Obi', institution } };
  },
  requestReset: async (world) => ({
    owner: world.server.visitor,
    request: { email: await registeredEmail(world) },
  }),
  async resetPassword(world) {
    const { visitor } = world.server;
    const email = await registeredEmail(world);
    await visitor.api.accounts.requestReset({ email });
    return { owner: visitor, request: { email, code: CODE, password: 'a new password' } };
  },
  async requestClaimCode({ server, admin }) {
    const { contact } = await listPerson(admin);
    return { owner: server.visitor, request: contact };
  },
  async findPlaces({ server: { visitor }, admin }) {
    const { contact } = await listPerson(admin);
    await visitor.api.accounts.requestClaimCode(contact);
    return { owner: visitor, request: { ...contact, code: CODE } };
  },
  async acceptPlace({ server: { visitor }, admin }) {
    const { id: memberId, contact } = await listPerson(admin);
    await visitor.api.accounts.requestClaimCode(contact);
    return {
      owner: visitor,
      request: { ...contact, code: CODE, memberId, password: 'a password' },
    };
  },
  logout: async ({ invite }) => ({ owner: await invite('participant'), request: {} }),
  switchInstitution: ({ participant }) => ({
    owner: participant,
    request: { memberId: participant.member.id },
  }),
  async redeemInvite({ server, invite }) {
    const { admin } = await foundSchool(server.url, institution);
    const { code } = await admin.api.members.joinCode();
    return { owner: await invite('participant'), request: { code: String(code) } };
  },
  async joinForCourse({ server, invite }) {
    const { admin } = await foundSchool(server.url, institution);
    const { coursePage } = await shareCourse(admin, (await publishCourse(admin)).id);
    return { owner: await invite('participant'), request: { coursePage } };
  },
  foundInstitution: async ({ invite }) => ({
    owner: await invite('participant'),
    request: institution,
  }),
  me: ({ participant }) => ({ owner: participant, request: {} }),
  updateProfile: ({ participant }) => ({ owner: participant, request: { name: 'Mina Okafor' } }),
  changePassword: async ({ invite }) => ({
    owner: await invite('participant'),
    request: { currentPassword: PASSWORD, password: 'a new password' },
  }),
  requestContactCode: ({ participant }) => ({
    owner: participant,
    request: { channel: 'sms', address: uniquePhone(), currentPassword: PASSWORD },
  }),
  async proveContact({ invite }) {
    const owner = await invite('participant');
    const contact = { channel: 'sms', address: uniquePhone() } as const;
    await owner.api.accounts.requestContactCode({ ...contact, currentPassword: PASSWORD });
    return { owner, request: { ...contact, code: CODE } };
  },
  deleteAccount: async ({ invite }) => ({
    owner: await invite('participant'),
    request: { currentPassword: PASSWORD },
    repeat: { status: 401, because: 'the first request ended the token, as the app expects' },
  }),
  deleteByPassword: async (world) => ({
    owner: world.server.visitor,
    request: { email: await registeredEmail(world), password: PASSWORD },
  }),
  async deleteByCode({ server: { visitor } }) {
    const proof = { phone: uniquePhone(), code: CODE };
    await visitor.api.accounts.requestCode(proof);
    await visitor.api.accounts.verifyCode({ ...proof, name: 'Ada Obi', institution });
    await visitor.api.accounts.requestCode(proof);
    return { owner: visitor, request: proof };
  },
};
