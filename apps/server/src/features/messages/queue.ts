import { randomUUID } from 'node:crypto';
import { channels, outsideChannels, type ChannelName } from '@lectern/core/contract/messages';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { prepared, rawQuery, type Bindable } from '../../platform/database/queries.ts';
import { members } from '../members/tables.ts';
import { isAddressed, isReachable, type Addressing } from './reach.ts';
import { sendSoon } from './send.ts';
import { deliveries, messages } from './tables.ts';

export interface NewMessage extends Addressing {
  /** `announcement`, or the kind of reminder or notice. */
  kind: string;
  /** Names the occasion, such as `session-near:ID`. Whoever has had this key gets nothing more. */
  key?: string;
  title: string;
  /** An SMS carries this alone, so it must make sense without the title. */
  body: string;
  /** The address in the app that it opens, such as `/courses/ID`. */
  link?: string;
  authorId?: string;
}

type Stored = typeof messages.$inferSelect &
  Pick<Addressing, 'channels'> & { key: string | null; now: Date };
type Made = { channel: ChannelName };

/** Gives the channels on which anyone is to be told. */
function storing(message: Bindable<Stored>, recipients: Addressing['recipients']): SQL {
  const { id, institutionId, kind, title, body, key, link, authorId, now } = message;
  const offers = channels.map((channel) => sql`(${channel}, ${isReachable(channel)})`);
  return sql`
    with made as (
      insert into ${deliveries}
        (institution_id, message_id, member_id, channel, key, state, due_at, created_at)
      select ${members.institutionId}, ${id}, ${members.id}, offer.channel, ${key},
        case offer.channel when 'inApp' then 'sent' else 'queued' end,
        case when offer.channel <> 'inApp' then ${now}::timestamptz end,
        ${now}
      from ${members}, lateral (values ${sql.join(offers, sql`, `)}) as offer (channel, is_open)
      where ${isAddressed({ institutionId, recipients })}
        and offer.is_open and offer.channel = any(${sql.param(message.channels)})
        and not exists (
          select from ${deliveries}
          where ${deliveries.key} = ${key} and ${deliveries.memberId} = ${members.id}
        )
      on conflict do nothing
      returning channel
    ), message as (
      insert into ${messages} (id, institution_id, kind, title, body, link, author_id)
      select ${id}, ${institutionId}, ${kind}, ${title}, ${body}, ${link}, ${authorId}
      where exists (select from made)
    )
    select distinct channel from made`;
}

const storeForOne = prepared<Stored & { memberId: string }>()((db, values) =>
  rawQuery<Made>(db, storing(values, sql`select ${values.memberId}::uuid`)),
);

/** Most messages are for one person, and for those the planning would cost more than the writing. */
async function store({ db }: Context, message: Stored, recipients: Addressing['recipients']) {
  const memberId = 'length' in recipients && recipients.length === 1 && recipients[0];
  if (memberId) return storeForOne(db, { memberId, ...message });
  return (await db.execute<Made>(storing(message, recipients))).rows;
}

/**
 * Stores a message and its deliveries in one statement, as part of the caller's transaction.
 * Gives its id, or null if there was nobody to tell, in which case nothing is stored.
 */
export async function queueMessage(context: Context, message: NewMessage): Promise<string | null> {
  const { recipients, key = null, link = null, authorId = null, ...content } = message;
  if (message.channels.length === 0) return null;
  const id = randomUUID();
  const stored = { ...content, id, key, link, authorId, now: context.clock.now() };
  const made = await store(context, stored, recipients);
  for (const { channel } of made) {
    if (channel !== 'inApp') sendSoon(context, channel);
  }
  return made.length > 0 ? id : null;
}

export async function requeueFailed(context: Context, messageId: string): Promise<void> {
  await context.db
    .update(deliveries)
    .set({ state: 'queued', failure: null, attempts: 0, dueAt: context.clock.now() })
    .where(and(eq(deliveries.messageId, messageId), eq(deliveries.state, 'failed')));
  for (const channel of outsideChannels) sendSoon(context, channel);
}
