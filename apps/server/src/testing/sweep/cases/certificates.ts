import type { Contract } from '@lectern/core/contract';
import { only } from '../../../platform/database/queries.ts';
import type { Cases } from '../case.ts';
import type { World } from '../world.ts';

const wording = { title: 'Diploma', bodyText: '{name} completed {course} on {date}.' };

async function newCertificate(world: World): Promise<{ id: string }> {
  const { id } = await world.newCourse();
  const memberId = world.participant.member.id;
  return { id: only((await world.trainer.api.certificates.issue({ id, memberId })).items).id };
}

async function newTemplate({ admin }: World): Promise<{ id: string }> {
  return { id: (await admin.api.certificates.createTemplate(wording)).id };
}

export const certificateCases: Cases<Contract['certificates']> = {
  eligibility: (world) => ({ owner: world.trainer, request: { id: world.course.id } }),
  issue: async (world) => ({ owner: world.trainer, request: { id: (await world.newCourse()).id } }),
  async list(world) {
    await newCertificate(world);
    return { owner: world.participant, request: {} };
  },
  get: async (world) => ({ owner: world.participant, request: await newCertificate(world) }),
  revoke: async (world) => ({ owner: world.trainer, request: await newCertificate(world) }),
  async templates(world) {
    await newTemplate(world);
    return { owner: world.trainer, request: {} };
  },
  createTemplate: (world) => ({ owner: world.admin, request: wording }),
  updateTemplate: async (world) => ({
    owner: world.admin,
    request: { ...(await newTemplate(world)), title: 'Award' },
  }),
  removeTemplate: async (world) => ({ owner: world.admin, request: await newTemplate(world) }),
};
