import type { Contract } from '@lectern/core/contract';
import { ANNOUNCEMENT } from '@lectern/core/contract/messages';
import { max } from 'date-fns/max';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import type { InputOf } from '../../platform/http/router.ts';
import { Problem } from '../../platform/problem.ts';
import { queueMessage, requeueFailed } from '../messages/queue.ts';
import { measureReach } from '../messages/reach.ts';
import { assertMayAddress, recipientsOf } from './audience.ts';
import { findAnnouncement } from './read.ts';
import { announcements } from './tables.ts';

type Routes = Contract['announcements'];

function notBeforeNow({ clock }: Context, sendAt: string | null | undefined): Date {
  return max([sendAt ?? clock.now(), clock.now()]);
}

function isDue({ clock }: Context): SQL | undefined {
  return and(eq(announcements.status, 'scheduled'), lte(announcements.sendAt, clock.now()));
}

/** The lock makes an edit, a cancellation or a second sweep wait, and then see that it has gone. */
async function sendIfDue(context: Context, id: string): Promise<void> {
  const { db } = context;
  const thisOne = eq(announcements.id, id);
  const [due] = await db
    .select()
    .from(announcements)
    .where(and(thisOne, isDue(context)))
    .for('update');
  if (!due) return;

  const { institutionId, authorId, courseId, title, body, channels } = due;
  const addressing = { institutionId, channels, recipients: recipientsOf(context, due) };
  const link = courseId ? `/courses/${courseId}` : undefined;
  const reach = await measureReach(context, addressing);
  const messageId = await queueMessage(context, {
    ...addressing,
    kind: ANNOUNCEMENT,
    authorId,
    title,
    body,
    link,
  });
  await db.update(announcements).set({ status: 'sent', messageId, reach }).where(thisOne);
}

export async function sendScheduled(context: Context): Promise<void> {
  const due = await context.db
    .select({ id: announcements.id })
    .from(announcements)
    .where(isDue(context))
    .orderBy(announcements.sendAt);
  for (const { id } of due) await inTransaction(context, (inside) => sendIfDue(inside, id));
}

export async function createAnnouncement(
  context: Context,
  caller: Caller,
  input: InputOf<Routes['create']>,
): Promise<string> {
  await assertMayAddress(context, caller, input);
  const { id } = only(
    await context.db
      .insert(announcements)
      .values({
        ...input,
        memberIds: input.memberIds && [...new Set(input.memberIds)],
        institutionId: caller.institutionId,
        authorId: caller.memberId,
        sendAt: notBeforeNow(context, input.sendAt),
        status: 'scheduled',
      })
      .returning({ id: announcements.id }),
  );
  await sendIfDue(context, id);
  return id;
}

async function lockScheduled(context: Context, caller: Caller, id: string): Promise<void> {
  const { status } = await findAnnouncement(context, caller, id, { lock: true });
  if (status !== 'scheduled') throw new Problem('announcement_sent');
}

export async function updateAnnouncement(
  context: Context,
  caller: Caller,
  id: string,
  input: InputOf<Routes['update']>,
): Promise<void> {
  await lockScheduled(context, caller, id);
  await context.db
    .update(announcements)
    .set({ ...input, sendAt: notBeforeNow(context, input.sendAt) })
    .where(eq(announcements.id, id));
  await sendIfDue(context, id);
}

export async function cancelAnnouncement(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  await lockScheduled(context, caller, id);
  await context.db.delete(announcements).where(eq(announcements.id, id));
}

export async function retryAnnouncement(
  context: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  const { messageId } = await findAnnouncement(context, caller, id);
  if (messageId) await requeueFailed(context, messageId);
}
