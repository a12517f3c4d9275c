import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import { ensurePayment, payByTestCard } from './checkout.ts';
import { ensureEnrollment, releaseHold } from './enrol.ts';
import { giveSeat } from './payment-events.ts';
import { listEnrollments, readEnrollment } from './read.ts';
import { chooseTransfer } from './transfers.ts';

export const enrollmentHandlers: Handlers<Contract['enrollments']> = {
  async enrol(context, { caller, params, once }) {
    const id = await once((inside) => ensureEnrollment(inside, caller, params.id));
    return readEnrollment(context, caller, id);
  },

  listForCourse: (context, { caller, params, input }) =>
    listEnrollments(context, caller, params.id, input),

  get: (context, { caller, params }) => readEnrollment(context, caller, params.id),

  async releaseHold(context, { caller, params, once }) {
    await once((inside) => releaseHold(inside, caller, params.id));
    return readEnrollment(context, caller, params.id);
  },

  async chooseTransfer(context, { caller, params, once }) {
    await once((inside) => chooseTransfer(inside, caller, params.id));
    return readEnrollment(context, caller, params.id);
  },

  startPayment: (context, { caller, params }) => ensurePayment(context, caller, params.id),

  payByTestCard: (context, { caller, params, input }) =>
    payByTestCard(context, caller, params.id, input),

  async giveSeat(context, { caller, params, once }) {
    await once((inside) => giveSeat(inside, caller, params.id));
    return readEnrollment(context, caller, params.id);
  },
};
