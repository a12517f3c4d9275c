import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { only } from '../../apps/server/src/platform/database/queries.ts';
import type { Person } from '../../apps/server/src/scenario/people.ts';
import { until } from '../support/waiting.ts';
import type { Stage } from './stage.ts';
import { holdSeat, offerCourse, PRICE_MINOR } from './steps.ts';

export interface Checkout {
  buyer: Person;
  enrollmentId: string;
  providerRef: string;
}

/** Someone is about to hand over a card, and will never ask what came of it. */
export async function beginCheckout({ centres, ledger, traffic }: Stage): Promise<Checkout> {
  const { admin, buyers } = centres.card;
  const buyer = traffic.patient(only(buyers));
  const courseId = await offerCourse(ledger, traffic.patient(admin), `Course ${randomUUID()}`);
  const { id } = await holdSeat(ledger, buyer, courseId);
  const { payment } = await buyer.api.enrollments.startPayment({ id });
  return { buyer, enrollmentId: id, providerRef: payment.providerRef };
}

/** Only a background job can do this, so its seconds are also those until jobs run again. */
export function untilSettled(
  { ledger }: Stage,
  { buyer, enrollmentId: id }: Checkout,
): Promise<number> {
  return ledger.write({ key: `payment ${id}`, value: `card ${PRICE_MINOR}` }, () =>
    until('a charge without its event is settled', async () => {
      await sleep(100);
      return (await buyer.api.enrollments.get({ id })).status === 'active';
    }),
  );
}
