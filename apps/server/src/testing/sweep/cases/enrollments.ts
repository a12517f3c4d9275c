import type { Contract } from '@lectern/core/contract';
import { testCards } from '@lectern/core/contract/enrollments';
import { handlePaymentReport } from '../../../features/enrollments/payment-events.ts';
import { enrol, publishCourse } from '../../../scenario/school.ts';
import { payUnheard } from '../../late-payment.ts';
import type { Attempt, Cases } from '../case.ts';
import { allowTransfers, type World } from '../world.ts';

async function heldSeat({ trainer, participant }: World): Promise<Attempt<{ id: string }>> {
  const course = await publishCourse(trainer, { priceMinor: 4900 });
  const { id } = await participant.api.enrollments.enrol({ id: course.id });
  return { owner: participant, request: { id } };
}

export const enrollmentCases: Cases<Contract['enrollments']> = {
  enrol: async ({ trainer, participant }) => ({
    owner: participant,
    request: { id: (await publishCourse(trainer)).id },
    sharedWith: ['classmate', 'outsider'],
  }),
  listForCourse: ({ trainer, course }) => ({ owner: trainer, request: { id: course.id } }),
  get: async ({ participant, course }) => ({
    owner: participant,
    request: { id: (await enrol(participant, course.id)).id },
  }),
  releaseHold: heldSeat,
  async chooseTransfer(world) {
    await allowTransfers(world);
    return heldSeat(world);
  },
  startPayment: heldSeat,
  async payByTestCard(world) {
    const { owner, request } = await heldSeat(world);
    const { clientSecret } = await owner.api.enrollments.startPayment(request);
    const card = { cardNumber: testCards.succeeds, expiry: '12/99', cvc: '123' };
    return { owner, request: { ...request, ...card, clientSecret } };
  },
  async giveSeat({ server, admin, trainer, participant, classmate }) {
    const course = await publishCourse(trainer, { priceMinor: 4900, capacity: 1 });
    const { enrollment, event } = await payUnheard(server, participant, course.id);
    server.clock.advance({ minutes: 30 });
    await enrol(classmate, course.id);
    await handlePaymentReport(server.context, event);
    return { owner: admin, request: { id: enrollment.id } };
  },
};
