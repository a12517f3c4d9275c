import type { Contract } from '@lectern/core/contract';
import type { Recipient } from '@lectern/core/contract/announcements';
import type { Page, Paging } from '@lectern/core/contract/fields';
import { and, count, eq, exists, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { managedBy } from '../../platform/course-access.ts';
import { keyset, toPage } from '../../platform/database/paging.ts';
import { jsonRows } from '../../platform/database/queries.ts';
import type { ResultOf } from '../../platform/http/router.ts';
import { found } from '../../platform/problem.ts';
import { courses } from '../courses/tables.ts';
import { members } from '../members/tables.ts';
import { deliveries } from '../messages/tables.ts';
import { announcements, type AnnouncementRow } from './tables.ts';

type Routes = Contract['announcements'];
type Summary = ResultOf<Routes['update']> & { messageId: string | null; cursor: string };

const latestFirst = keyset(announcements.sendAt, announcements.id, 'desc');

/** Admins see all. Trainers see those of their courses, and their own to named people. */
function seenBy({ db }: Context, caller: Caller): SQL | undefined {
  const inInstitution = eq(announcements.institutionId, caller.institutionId);
  if (caller.role === 'admin') return inInstitution;
  const taught = db.select({ id: courses.id }).from(courses).where(managedBy(caller));
  const own = and(isNull(announcements.courseId), eq(announcements.authorId, caller.memberId));
  return and(inInstitution, or(own, inArray(announcements.courseId, taught)));
}

export async function findAnnouncement(
  context: Context,
  caller: Caller,
  id: string,
  { lock = false } = {},
): Promise<AnnouncementRow> {
  const query = context.db
    .select()
    .from(announcements)
    .where(and(eq(announcements.id, id), seenBy(context, caller)));
  return found(await (lock ? query.for('update') : query));
}

async function readSummaries(
  context: Context,
  caller: Caller,
  condition: SQL | undefined,
  limit: number,
): Promise<Summary[]> {
  const { db } = context;
  const { id, title, body, channels, courseId, sendAt, status, reach, messageId } = announcements;
  const rows = await db
    .select({
      ...{ id, title, body, channels, courseId, sendAt, status, reach, messageId },
      namedCount: sql<number | null>`cardinality(${announcements.memberIds})`,
      courseTitle: courses.title,
      authorName: members.name,
      cursor: latestFirst.cursor,
    })
    .from(announcements)
    .innerJoin(members, eq(members.id, announcements.authorId))
    .leftJoin(courses, eq(courses.id, courseId))
    .where(and(seenBy(context, caller), condition))
    .orderBy(...latestFirst.orderBy)
    .limit(limit);

  const messageIds = rows.flatMap((row) => row.messageId ?? []);
  const groups = {
    messageId: deliveries.messageId,
    channel: deliveries.channel,
    state: deliveries.state,
  };
  const tallies = await db
    .select({ ...groups, count: count() })
    .from(deliveries)
    .where(inArray(deliveries.messageId, messageIds))
    .groupBy(...Object.values(groups))
    .orderBy(...Object.values(groups));

  return rows.map((row) => {
    const tally = tallies.filter((group) => group.messageId === row.messageId);
    const allFailed = tally.length > 0 && tally.every(({ state }) => state === 'failed');
    return { ...row, tally, status: allFailed ? 'failed' : row.status };
  });
}

export async function listAnnouncements(
  context: Context,
  caller: Caller,
  { cursor, limit }: Paging,
): Promise<Page<Summary>> {
  return toPage(await readSummaries(context, caller, latestFirst.after(cursor), limit + 1), limit);
}

export async function readSummary(context: Context, caller: Caller, id: string): Promise<Summary> {
  return found(await readSummaries(context, caller, eq(announcements.id, id), 1));
}

export async function readWithDeliveries(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ResultOf<Routes['get']>> {
  const summary = await readSummary(context, caller, id);
  if (!summary.messageId) return { ...summary, deliveries: [] };
  const { memberId, channel, state } = deliveries;
  const all = await context.db
    .select({ memberId, channel, state })
    .from(deliveries)
    .where(eq(deliveries.messageId, summary.messageId))
    .orderBy(memberId, channel);
  return { ...summary, deliveries: all };
}

export async function listRecipients(
  context: Context,
  caller: Caller,
  id: string,
  { cursor, limit }: Paging,
): Promise<Page<Recipient>> {
  const { db } = context;
  const { messageId } = await findAnnouncement(context, caller, id);
  if (!messageId) return { items: [], nextCursor: null };

  const byName = keyset(sql`lower(${members.name})`, members.id);
  const { channel, state, failure } = deliveries;
  const theirs = and(eq(deliveries.messageId, messageId), eq(deliveries.memberId, members.id));
  const rows = await db
    .select({
      id: members.id,
      name: members.name,
      deliveries: jsonRows(
        { channel, state, failure },
        sql`from ${deliveries} where ${theirs}`,
        channel,
      ),
      cursor: byName.cursor,
    })
    .from(members)
    .where(
      and(
        eq(members.institutionId, caller.institutionId),
        exists(db.select({ channel }).from(deliveries).where(theirs)),
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit);
}
