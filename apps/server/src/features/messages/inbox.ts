import type { Contract } from '@lectern/core/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import type { InputOf, ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { members } from '../members/tables.ts';
import { deliveries, messages } from './tables.ts';

type Inbox = Contract['messages']['inbox'];

function inInboxOf({ memberId }: Caller): SQL | undefined {
  return and(eq(deliveries.memberId, memberId), eq(deliveries.channel, 'inApp'));
}

function unreadBy(caller: Caller): SQL | undefined {
  return and(inInboxOf(caller), isNull(deliveries.readAt));
}

export async function listInbox(
  { db }: Context,
  caller: Caller,
  { kind, cursor, limit }: InputOf<Inbox>,
): Promise<ResultOf<Inbox>> {
  const newestFirst = keyset(deliveries.createdAt, deliveries.id, 'desc');
  const rows = await db
    .select({
      id: deliveries.id,
      kind: messages.kind,
      title: messages.title,
      body: messages.body,
      link: messages.link,
      authorName: members.name,
      createdAt: deliveries.createdAt,
      isRead: sql<boolean>`${deliveries.readAt} is not null`,
      cursor: newestFirst.cursor,
    })
    .from(deliveries)
    .innerJoin(messages, eq(messages.id, deliveries.messageId))
    .leftJoin(members, eq(members.id, messages.authorId))
    .where(
      and(inInboxOf(caller), kind ? eq(messages.kind, kind) : undefined, newestFirst.after(cursor)),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(limit + 1);
  return { ...toPage(rows, limit), unread: await db.$count(deliveries, unreadBy(caller)) };
}

export async function markRead({ db, clock }: Context, caller: Caller, id: string): Promise<void> {
  found(
    await db
      .update(deliveries)
      .set({ readAt: sql`coalesce(${deliveries.readAt}, ${clock.now()})` })
      .where(and(eq(deliveries.id, id), inInboxOf(caller)))
      .returning({ id: deliveries.id }),
  );
}

export async function markAllRead({ db, clock }: Context, caller: Caller): Promise<void> {
  await db.update(deliveries).set({ readAt: clock.now() }).where(unreadBy(caller));
}
