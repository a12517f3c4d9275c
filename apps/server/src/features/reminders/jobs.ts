import type { Context } from '../../platform/context.ts';
import type { Job } from '../../platform/jobs.ts';
import { listHomeworkReminders } from './homework.ts';
import { sendReminders } from './send.ts';
import { listSessionReminders } from './sessions.ts';

export async function remind(context: Context): Promise<void> {
  await sendReminders(context, await listSessionReminders(context));
  await sendReminders(context, await listHomeworkReminders(context));
}

export const reminderJobs: Job<Context>[] = [{ name: 'remind', cron: '*/5 * * * *', run: remind }];
