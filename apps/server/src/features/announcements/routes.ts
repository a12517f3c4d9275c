import type { Contract } from '@lectern/core/contract';
import type { Handlers } from '../../platform/http/router.ts';
import {
  cancelAnnouncement,
  createAnnouncement,
  retryAnnouncement,
  updateAnnouncement,
} from './announce.ts';
import { previewReach } from './audience.ts';
import { listAnnouncements, listRecipients, readSummary, readWithDeliveries } from './read.ts';
import { sendUnsubscribePage, unsubscribe } from './unsubscribe.ts';

export const announcementHandlers: Handlers<Contract['announcements']> = {
  list: (context, { caller, input }) => listAnnouncements(context, caller, input),

  async create(context, { caller, input, once }) {
    const id = await once((inside) => createAnnouncement(inside, caller, input));
    return readWithDeliveries(context, caller, id);
  },

  reach: (context, { caller, input }) => previewReach(context, caller, input),

  get: (context, { caller, params, input }) =>
    (input.brief ? readSummary : readWithDeliveries)(context, caller, params.id),

  recipients: (context, { caller, params, input }) =>
    listRecipients(context, caller, params.id, input),

  async update(context, { caller, params, input, once }) {
    await once((inside) => updateAnnouncement(inside, caller, params.id, input));
    return readSummary(context, caller, params.id);
  },

  cancel: (_context, { caller, params, once }) =>
    once((inside) => cancelAnnouncement(inside, caller, params.id)),

  retry: (_context, { caller, params, once }) =>
    once((inside) => retryAnnouncement(inside, caller, params.id)),

  unsubscribePage: (context, { params, response }) =>
    sendUnsubscribePage(context, params, response),

  async unsubscribe(context, { params, response, once }) {
    await once((inside) => unsubscribe(inside, params));
    await sendUnsubscribePage(context, params, response);
  },
};
