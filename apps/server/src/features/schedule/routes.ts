import type { Contract } from '@lectern/core/contract';
import { networkOf } from '../../platform/http/network.ts';
import type { Handlers } from '../../platform/http/router.ts';
import { writeCalendar } from './calendar.ts';
import { listSchedule } from './entries.ts';
import { endFeed, readFeed, renewFeed } from './feeds.ts';

export const scheduleHandlers: Handlers<Contract['schedule']> = {
  list: (context, { caller, input }) =>
    listSchedule(context, caller, { from: new Date(input.from), to: new Date(input.to) }),

  feed: (context, { caller }) => readFeed(context, caller),

  async renewFeed(context, { caller, once }) {
    await once((inside) => renewFeed(inside, caller));
    return readFeed(context, caller);
  },

  endFeed: (_context, { caller, once }) => once((inside) => endFeed(inside, caller.memberId)),

  async calendar(context, { params, request, response }) {
    await context.limits.signedOutReadsByAddress.spend(networkOf(request));
    const calendar = await writeCalendar(context, params.token);
    response.type('text/calendar').send(calendar);
  },
};
