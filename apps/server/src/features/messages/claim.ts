import type { OutsideChannel } from '@lectern/core/contract/messages';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { addressOn } from './reach.ts';
import { deliveries, messages } from './tables.ts';

const BATCH_SIZE = 25;
/** Longer than a batch takes even if every send times out. After a crash, it is taken up again then. */
const CLAIM_MINUTES = 10;

export interface Claimed {
  id: string;
  memberId: string;
  /** Counting this one. */
  attempts: number;
  /** Null if the member has since switched the channel off, or left. */
  to: string | null;
  message: typeof messages.$inferSelect;
  institution: Pick<typeof institutions.$inferSelect, 'name' | 'primaryColor' | 'smsSender'>;
}

/** Takes the deliveries that have waited longest out of every other sender's sight. */
export async function claimDue(
  { db, clock }: Context,
  channel: OutsideChannel,
): Promise<Claimed[]> {
  const due = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(eq(deliveries.channel, channel), lte(deliveries.dueAt, clock.now())))
    .orderBy(deliveries.dueAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const claimed = await db
    .update(deliveries)
    .set({
      state: 'queued',
      failure: null,
      attempts: sql`${deliveries.attempts} + 1`,
      dueAt: addMinutes(clock.now(), CLAIM_MINUTES),
    })
    // As an array it is read once. With `in`, a plan may read it again and pass the limit.
    .where(sql`${deliveries.id} = any(array${due})`)
    .returning({ id: deliveries.id });
  if (claimed.length === 0) return [];

  const ids = claimed.map(({ id }) => id);
  const { name, primaryColor, smsSender } = institutions;
  return db
    .select({
      id: deliveries.id,
      memberId: deliveries.memberId,
      attempts: deliveries.attempts,
      to: addressOn(channel),
      message: messages,
      institution: { name, primaryColor, smsSender },
    })
    .from(deliveries)
    .innerJoin(members, eq(members.id, deliveries.memberId))
    .innerJoin(messages, eq(messages.id, deliveries.messageId))
    .innerJoin(institutions, eq(institutions.id, deliveries.institutionId))
    .where(inArray(deliveries.id, ids));
}
