import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { finishAbandoned } from './hand-in.ts';

export const submissionJobs: Job<Context>[] = [
  { name: 'finish-abandoned-attempts', cron: '* * * * *', run: finishAbandoned },
];
