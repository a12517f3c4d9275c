import type { Contract } from '@lectern/core/contract';
import { enrol, publishCourse } from '../../../scenario/school.ts';
import { orderByTransfer } from '../../../scenario/transfers.ts';
import type { Cases } from '../case.ts';
import { allowTransfers, type World } from '../world.ts';

async function paidSeat({ trainer, participant }: World): Promise<string> {
  const course = await publishCourse(trainer, { priceMinor: 4900 });
  return (await enrol(participant, course.id)).id;
}

export const saleCases: Cases<Contract['sales']> = {
  list: ({ admin }) => ({ owner: admin, request: {} }),
  totals: ({ admin }) => ({ owner: admin, request: {} }),
  exportCsv: ({ admin }) => ({ owner: admin, request: {} }),
  purchases: ({ participant }) => ({ owner: participant, request: {} }),
  async confirm(world) {
    const { admin, trainer, participant } = world;
    await allowTransfers(world);
    const course = await publishCourse(trainer, { priceMinor: 4900 });
    const { id } = await orderByTransfer(participant, course.id);
    return { owner: admin, request: { id, method: 'transfer' } };
  },
  refund: async (world) => ({
    owner: world.admin,
    request: { id: await paidSeat(world), reason: 'Moved away' },
  }),
  receipt: async (world) => ({ owner: world.participant, request: { id: await paidSeat(world) } }),
};
