import assert from 'node:assert/strict';
import { visitorAt } from '../../apps/server/src/scenario/people.ts';
import { pay } from '../../apps/server/src/scenario/school.ts';
import { secondsSince, until } from '../support/waiting.ts';
import { beginCheckout, untilSettled, type Checkout } from './lost-charge.ts';
import type { Server } from './servers.ts';
import type { Stage } from './stage.ts';
import { atSeededMoment, describeSeconds, untilWrites } from './timing.ts';
import { isOutage } from './traffic.ts';

/** Those written by a new course, a mark, a confirmed transfer, a held seat and a new attempt. */
const TABLES = ['courses', 'grade_history', 'receipt_counters', 'enrollments', 'submissions'];

const untilDead = (server: Server) => until('the server dies', () => !server.url());

/** The work is stored and no reply is sent, so whoever retries must get the first result. */
async function dieAfterCommit(server: Server, table: string): Promise<void> {
  server.setTraps({ dieAfterCommitOf: `insert into "?${table}"? ` });
  await untilDead(server);
}

/** The gateway has taken the money, and its event dies with the process. */
async function dieAfterCharge(stage: Stage, server: Server): Promise<Checkout> {
  const checkout = await beginCheckout(stage);
  const { buyer, enrollmentId, providerRef } = checkout;
  server.setTraps({ dieAfter: `^update "local_gateway_payments".*${providerRef}` });
  const withoutRetries = { ...buyer, ...visitorAt(String(server.url()), buyer.token) };
  await assert.rejects(pay(withoutRetries, enrollmentId), isOutage);
  await untilDead(server);
  return checkout;
}

export async function killServer(stage: Stage): Promise<string[]> {
  const { server, workload } = stage;
  const kills = stage.isFull ? 20 : 3;
  const serviceBack: number[] = [];
  const jobsBack: number[] = [];

  workload.start();
  // Counted down, so that the last kill waits for the jobs, which settle every open charge.
  for (let left = kills - 1; left >= 0; left--) {
    await atSeededMoment(stage, 'kill', left);
    let checkout: Checkout | undefined;
    if (left % 4 === 0) checkout = await dieAfterCharge(stage, server);
    else if (left % 4 === 1) await dieAfterCommit(server, String(TABLES[(left - 1) / 4]));
    else await server.kill();
    stage.interruptions += 1;

    const diedAt = performance.now();
    await server.start();
    await untilWrites(stage);
    serviceBack.push(secondsSince(diedAt));
    if (checkout) {
      await untilSettled(stage, checkout);
      jobsBack.push(secondsSince(diedAt));
    }
  }
  return [
    `${kills} kills, each ${describeSeconds(serviceBack)} from the next acknowledged write`,
    `a charge without its event was settled after ${describeSeconds(jobsBack)}`,
  ];
}

export async function killOneOfTwo(stage: Stage): Promise<string[]> {
  const { server, secondServer, workload } = stage;
  const deaths = [() => dieAfterCommit(secondServer, 'grade_history')];
  if (stage.isFull)
    deaths.push(server.kill, secondServer.kill, () => dieAfterCommit(server, 'receipt_counters'));
  const pauses: number[] = [];

  await secondServer.start();
  workload.start();
  for (const [turn, death] of deaths.entries()) {
    await atSeededMoment(stage, 'one of two', turn);
    await death();
    stage.interruptions += 1;
    pauses.push(await untilWrites(stage));
    await untilWrites(stage, 50);
    await (server.url() ? secondServer : server).start();
  }
  const figures = [`the other process acknowledged a write after ${describeSeconds(pauses)}`];

  if (!stage.isFull) {
    await workload.pause();
    await secondServer.stop();
    return figures;
  }
  await atSeededMoment(stage, 'one of two for good');
  const checkout = await dieAfterCharge(stage, secondServer);
  stage.interruptions += 1;
  const [settled] = await Promise.all([untilSettled(stage, checkout), workload.pause()]);
  return [...figures, `it settled the dead one's charge after ${describeSeconds([settled])}`];
}
