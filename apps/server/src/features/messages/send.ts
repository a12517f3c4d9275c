import { setTimeout as sleep } from 'node:timers/promises';
import { ANNOUNCEMENT, type OutsideChannel } from '@lectern/core/contract/messages';
import { groupBy } from '@lectern/core/rules/lists';
import { fitSms } from '@lectern/core/rules/sms';
import { addMinutes } from 'date-fns/addMinutes';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context.ts';
import { only } from '../../platform/database/queries.ts';
import { afterCommit } from '../../platform/database/transaction.ts';
import { spendAllowance } from './cap.ts';
import { BATCH_SIZE, claimDue, type Claimed } from './claim.ts';
import { writeMail } from './mail.ts';
import { deliveries, type Purpose } from './tables.ts';

const AT_A_TIME = 5;
/** A sender rests after a run, so that messages queued close together share the next one. */
const REST_MS = 250;
/** The waits double from one minute, so the last try comes about 34 hours after the first. */
const MOST_ATTEMPTS = 12;

type Outcome = Pick<typeof deliveries.$inferSelect, 'state' | 'failure' | 'dueAt'>;

/** Starts sending once the caller's transaction is committed. Nobody waits for it. */
export function sendSoon(context: Context, channel: OutsideChannel): void {
  afterCommit(context, (outer) => {
    outer.background.start(`send ${channel}`, async () => {
      await sendDue(outer, channel);
      await sleep(REST_MS);
    });
  });
}

/** Sends all that is due on one channel. Any number of these may run at once, on any server. */
export async function sendDue(context: Context, channel: OutsideChannel): Promise<void> {
  while (!context.background.isStopping()) {
    const batch = await claimDue(context, channel);
    await record(context, await sendBatch(context, channel, batch));
    if (batch.length < BATCH_SIZE) return;
  }
}

/** Gives the outcomes that are still to be recorded. */
async function sendBatch(
  context: Context,
  channel: OutsideChannel,
  batch: Claimed[],
): Promise<Map<string, Outcome>> {
  const overCap = await findOverCap(context, batch);
  const outcomes = new Map<string, Outcome>();
  const waiting = batch.values();

  async function takeTurns(): Promise<void> {
    for (const delivery of waiting) {
      const outcome: Outcome = overCap.has(delivery)
        ? { state: 'failed', failure: 'daily_cap', dueAt: null }
        : await attempt(context, channel, delivery);
      // What has really gone out is recorded at once, so that a crash repeats only those in hand.
      if (outcome.state === 'sent') await record(context, new Map([[delivery.id, outcome]]));
      else outcomes.set(delivery.id, outcome);
    }
  }

  await Promise.all(Array.from({ length: AT_A_TIME }, takeTurns));
  return outcomes;
}

function purposeOf({ kind }: Claimed['message']): Purpose {
  return kind === ANNOUNCEMENT ? 'announcements' : 'notices';
}

/** A delivery counts toward the cap at its first attempt, so that an outage uses none of it up. */
async function findOverCap(context: Context, batch: Claimed[]): Promise<Set<Claimed>> {
  const fresh = batch.filter(({ attempts, to }) => attempts === 1 && to);
  const over: Claimed[] = [];
  const byCap = groupBy(fresh, ({ message }) => `${message.institutionId}:${purposeOf(message)}`);
  for (const own of byCap.values()) {
    const { message } = only(own);
    const granted = await spendAllowance(
      context,
      message.institutionId,
      purposeOf(message),
      own.length,
    );
    over.push(...own.slice(granted));
  }
  return new Set(over);
}

async function attempt(
  context: Context,
  channel: OutsideChannel,
  delivery: Claimed,
): Promise<Outcome> {
  const { adapters, background, clock, log } = context;
  const { id, to, attempts, message, institution } = delivery;
  if (!to) return { state: 'failed', failure: 'withdrawn', dueAt: null };
  if (background.isStopping()) return { state: 'queued', failure: null, dueAt: clock.now() };
  try {
    const state =
      channel === 'email'
        ? await adapters.mail.send(await writeMail(context, delivery, to))
        : await adapters.sms.send({
            to,
            sender: institution.smsSender,
            text: fitSms(message.body),
          });
    return { state, failure: null, dueAt: null };
  } catch (err) {
    log.warn({ err, channel, deliveryId: id, attempts }, 'A message was not taken');
    const dueAt = attempts < MOST_ATTEMPTS ? addMinutes(clock.now(), 2 ** (attempts - 1)) : null;
    return { state: 'failed', failure: 'not_taken', dueAt };
  }
}

/** Deliveries that ended alike share a statement, which is usually the whole batch. */
async function record({ db }: Context, outcomes: Map<string, Outcome>): Promise<void> {
  const groups = new Map<string, { outcome: Outcome; ids: string[] }>();
  for (const [id, outcome] of outcomes) {
    const key = JSON.stringify(outcome);
    groups.set(key, { outcome, ids: [...(groups.get(key)?.ids ?? []), id] });
  }
  for (const { outcome, ids } of groups.values()) {
    await db.update(deliveries).set(outcome).where(inArray(deliveries.id, ids));
  }
}
