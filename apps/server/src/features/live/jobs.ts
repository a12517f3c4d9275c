import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { clearLapsedSeats } from './seats.ts';

export const liveJobs: Job<Context>[] = [
  { name: 'clear-lapsed-seats', cron: '41 * * * *', run: clearLapsedSeats },
];
