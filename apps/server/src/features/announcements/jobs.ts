import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { sendScheduled } from './announce.ts';

export const announcementJobs: Job<Context>[] = [
  { name: 'send-scheduled-announcements', cron: '* * * * *', run: sendScheduled },
];
