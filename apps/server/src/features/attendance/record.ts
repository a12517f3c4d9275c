import type { Caller, Context } from '../../platform/context.ts';
import { attendance } from './tables.ts';

/** Joining twice counts once, and leaves a mark that staff have made as it is. */
export async function ensurePresent(
  { db, clock }: Context,
  { institutionId, memberId }: Caller,
  sessionId: string,
): Promise<void> {
  await db
    .insert(attendance)
    .values({
      institutionId,
      memberId,
      sessionId,
      method: 'live',
      status: 'present',
      joinedAt: clock.now(),
    })
    .onConflictDoNothing();
}
