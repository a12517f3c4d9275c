import { outsideChannels } from '@lectern/core/contract/messages';
import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { sendDue } from './send.ts';

/** A job for each channel, so that a slow one holds up no other. */
export const messageJobs: Job<Context>[] = outsideChannels.map((channel) => ({
  name: `send-${channel}`,
  cron: '* * * * *',
  run: (context) => sendDue(context, channel),
}));
