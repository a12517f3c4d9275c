import { eq } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { lockSession } from './edit.ts';
import { findOpenRoom } from './join.ts';
import { sessions } from './tables.ts';

export async function endSession(context: Context, caller: Caller, id: string): Promise<void> {
  const { status } = await lockSession(context, caller, id);
  if (status === 'ended') return;
  await findOpenRoom(context, caller, id);
  await context.db.update(sessions).set({ status: 'ended' }).where(eq(sessions.id, id));
}
