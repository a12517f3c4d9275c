import { randomUUID } from 'node:crypto';
import { outsideChannels } from '@lectern/core/contract/messages';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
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

/**
 * Stores a message and its deliveries in one statement, as part of the caller's transaction.
 * Gives its id, or null if there was nobody to tell, in which case nothing is stored.
 */
export async function queueMessage(context: Context, message: NewMessage): Promise<string | null> {
  const { institutionId, kind, title, body, key = null, link = null, authorId = null } = message;
  if (message.channels.length === 0) return null;
  const id = randomUUID();
  const now = context.clock.now();
  const offers = message.channels.map((channel) => sql`(${channel}, ${isReachable(channel)})`);

  const { rowCount } = await context.db.execute(sql`
    with made as (
      insert into ${deliveries}
        (institution_id, message_id, member_id, channel, key, state, due_at, created_at)
      select ${members.institutionId}, ${id}, ${members.id}, offer.channel, ${key},
        case offer.channel when 'inApp' then 'sent' else 'queued' end,
        case when offer.channel <> 'inApp' then ${now}::timestamptz end,
        ${now}
      from ${members}, lateral (values ${sql.join(offers, sql`, `)}) as offer (channel, is_open)
      where ${isAddressed(message)} and offer.is_open and not exists (
        select from ${deliveries}
        where ${deliveries.key} = ${key} and ${deliveries.memberId} = ${members.id}
      )
      on conflict do nothing
      returning id
    )
    insert into ${messages} (id, institution_id, kind, title, body, link, author_id)
    select ${id}, ${institutionId}, ${kind}, ${title}, ${body}, ${link}, ${authorId}
    where exists (select from made)`);

  if (!rowCount) return null;
  for (const channel of outsideChannels) {
    if (message.channels.includes(channel)) sendSoon(context, channel);
  }
  return id;
}

export async function requeueFailed(context: Context, messageId: string): Promise<void> {
  await context.db
    .update(deliveries)
    .set({ state: 'queued', failure: null, attempts: 0, dueAt: context.clock.now() })
    .where(and(eq(deliveries.messageId, messageId), eq(deliveries.state, 'failed')));
  for (const channel of outsideChannels) sendSoon(context, channel);
}
