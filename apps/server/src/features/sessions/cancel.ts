import { and, eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { notifyOfCancellation, notifyOfReinstatement } from '../notices/sessions.ts';
import { lockSession } from './edit.ts';
import { sessions } from './tables.ts';

export async function cancelSession(
  context: Context,
  caller: Caller,
  id: string,
  cancelReason: string,
): Promise<void> {
  const { type, status } = await lockSession(context, caller, id);
  if (type === 'archive') throw new Problem('archive_not_cancellable');
  await context.db
    .update(sessions)
    .set({ status: 'cancelled', cancelReason })
    .where(eq(sessions.id, id));
  if (status !== 'cancelled') await notifyOfCancellation(context, id);
}

export async function reinstateSession(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const { status } = await lockSession(context, caller, id);
  await context.db
    .update(sessions)
    .set({ status: 'scheduled', cancelReason: null })
    .where(and(eq(sessions.id, id), eq(sessions.status, 'cancelled')));
  if (status === 'cancelled') await notifyOfReinstatement(context, id);
}
