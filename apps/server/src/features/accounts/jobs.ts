import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { forgetExpiredCodes } from './codes.ts';
import { forgetExpiredSignIns } from './sign-ins.ts';

export const accountJobs: Job<Context>[] = [
  { name: 'forget-expired-codes', cron: '7 * * * *', run: forgetExpiredCodes },
  { name: 'forget-expired-sign-ins', cron: '7 3 * * *', run: forgetExpiredSignIns },
];
