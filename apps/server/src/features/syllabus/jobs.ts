import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { purgeDeleted } from './deletion.ts';

export const syllabusJobs: Job<Context>[] = [
  { name: 'purge-deleted-items', cron: '37 3 * * *', run: purgeDeleted },
];
