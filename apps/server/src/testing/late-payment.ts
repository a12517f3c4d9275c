import { testCards, type EnrollmentDetail } from '@lectern/core/contract/enrollments';
import type { PaymentReport } from '../adapters/payments/gateway.ts';
import type { Person } from '../scenario/people.ts';
import type { TestServer } from './test-server.ts';

/** Holds a seat and pays at the gateway. The success event is given back, not yet delivered. */
export async function payUnheard(
  { context, clock }: TestServer,
  { api }: Person,
  courseId: string,
): Promise<{ enrollment: EnrollmentDetail; event: PaymentReport }> {
  const enrollment = await api.enrollments.enrol({ id: courseId });
  const { payment } = await api.enrollments.startPayment({ id: enrollment.id });
  const card = { cardNumber: testCards.succeeds, expiry: '12/99', cvc: '123' };
  const event = await context.adapters.payments.charge(payment.providerRef, card, clock.now());
  return { enrollment, event };
}
