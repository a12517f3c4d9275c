import type { Contract } from '@lectern/core/contract';
import { uniqueEmail } from '../../../scenario/people.ts';
import { enrol, listPerson, publishCourse } from '../../../scenario/school.ts';
import type { Cases } from '../case.ts';

export const deskCases: Cases<Contract['desk']> = {
  addPerson: ({ admin }) => ({
    owner: admin,
    request: { name: 'Ada Obi', email: uniqueEmail(), phone: null, group: null },
  }),
  makeCode: async ({ admin }) => ({ owner: admin, request: { id: (await listPerson(admin)).id } }),
  invite: async ({ admin }) => ({
    owner: admin,
    request: { memberIds: [(await listPerson(admin)).id] },
  }),
  async enrol({ admin }) {
    const { id } = await publishCourse(admin);
    const memberIds = [(await listPerson(admin)).id];
    return { owner: admin, request: { id, memberIds, priceMinor: 5000 } };
  },
  async cancel({ admin, invite }) {
    const { id } = await enrol(await invite('participant'), (await publishCourse(admin)).id);
    return { owner: admin, request: { id } };
  },
};
