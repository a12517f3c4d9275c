import type { Contract } from '@lectern/core/contract';
import type { ChannelName } from '@lectern/core/contract/messages';
import { unsubscribeSignature } from '../../../features/messages/mail.ts';
import type { Attempt, Cases } from '../case.ts';
import type { World } from '../world.ts';

const channels: ChannelName[] = ['inApp', 'email'];
const content = { title: 'Thursday is in Room 4', body: 'Take the stairs.', channels };
const LATER = '2027-06-01T09:00:00.000Z';

export async function announce(world: World, sendAt?: string): Promise<Attempt<{ id: string }>> {
  const { trainer, course } = world;
  const { id } = await trainer.api.announcements.create({
    ...content,
    courseId: course.id,
    sendAt,
  });
  return { owner: trainer, request: { id } };
}

async function signedLink({ server, invite }: World) {
  const memberId = (await invite('participant')).member.id;
  const signature = unsubscribeSignature(server.context, memberId);
  return { owner: server.visitor, request: { memberId, signature } };
}

export const announcementCases: Cases<Contract['announcements']> = {
  list: async (world) => ({ ...(await announce(world)), request: {} }),
  create: ({ trainer, course }) => ({
    owner: trainer,
    request: { ...content, courseId: course.id },
  }),
  reach: ({ trainer, participant }) => ({
    owner: trainer,
    request: { memberIds: [participant.member.id] },
  }),
  get: (world) => announce(world),
  recipients: (world) => announce(world),
  async update(world) {
    const { owner, request } = await announce(world, LATER);
    return { owner, request: { ...request, ...content } };
  },
  cancel: (world) => announce(world, LATER),
  retry: (world) => announce(world),
  unsubscribePage: signedLink,
  unsubscribe: signedLink,
};
