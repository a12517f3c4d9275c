import type { OutsideChannel } from '@lectern/core/contract/messages';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { listOf, prepared } from '../../platform/database/queries.ts';
import { institutions } from '../institutions/tables.ts';
import { members } from '../members/tables.ts';
import { addressOn } from './reach.ts';
import { deliveries, messages } from './tables.ts';

export const BATCH_SIZE = 25;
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

const claimOldest = prepared<{ channel: OutsideChannel; now: Date; until: Date }>()((
  db,
  { channel, now, until },
) => {
  const due = db
    .select({ id: deliveries.id })
    .from(deliveries)
    .where(and(eq(deliveries.channel, channel), lte(deliveries.dueAt, now)))
    .orderBy(deliveries.dueAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return (
    db
      .update(deliveries)
      .set({
        state: 'queued',
        failure: null,
        attempts: sql`${deliveries.attempts} + 1`,
        dueAt: sql`${until}`,
      })
      // As an array it is read once. With `in`, a plan may read it again and pass the limit.
      .where(sql`${deliveries.id} = any(array${due})`)
      .returning({ id: deliveries.id })
  );
});

function readerFor(channel: OutsideChannel) {
  const { name, primaryColor, smsSender } = institutions;
  return prepared<{ ids: string[] }>()((db, { ids }) =>
    db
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
      .where(sql`${deliveries.id} = any(${listOf(ids, 'uuid')})`),
  );
}

const readClaimed = { email: readerFor('email'), sms: readerFor('sms') };

/** Takes the deliveries that have waited longest out of every other sender's sight. */
export async function claimDue(
  { db, clock }: Context,
  channel: OutsideChannel,
): Promise<Claimed[]> {
  const now = clock.now();
  const claimed = await claimOldest(db, { channel, now, until: addMinutes(now, CLAIM_MINUTES) });
  if (claimed.length === 0) return [];
  return readClaimed[channel](db, { ids: claimed.map(({ id }) => id) });
}
