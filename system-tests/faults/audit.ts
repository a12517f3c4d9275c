import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '@lectern/core/rules/lists';
import { until } from '../support/waiting.ts';
import { isIntact } from './files.ts';
import type { Stage } from './stage.ts';
import { makeMessagesDue, readStored, type Stored } from './stored.ts';

/** A process has at most two senders of e-mail at work, each with five messages in hand. */
const MOST_REPEATS_PER_INTERRUPTION = 10;

function assertNone(complaints: string[]): void {
  const some = complaints.slice(0, 20).join('\n');
  assert.ok(complaints.length === 0, `Complaints (${complaints.length}):\n${some}`);
}

/** Long enough for a sender at work to show itself, so that its claims are left alone. */
async function untilMailIsQuiet({ postOffice }: Stage): Promise<void> {
  await until('no more mail comes', async () => {
    const count = postOffice.mailIds.length;
    await sleep(700);
    return postOffice.mailIds.length === count;
  });
}

async function checkReports({ centres, traffic, workload }: Stage, stored: Stored): Promise<void> {
  for (const { admin } of Object.values(centres)) {
    const { api, member } = traffic.patient(admin);
    const taken = stored.takings.find((row) => row.institutionId === member.institutionId);
    const { totals } = await api.sales.totals();
    const { revenue } = await api.reports.institution();
    assert.equal(totals[0]?.keptMinor, taken?.amountMinor, 'The sales total is wrong.');
    assert.equal(revenue[0]?.current, taken?.amountMinor, 'The reported revenue is wrong.');
  }

  const handInsByCourse = groupBy(stored.handIns, ({ courseId }) => courseId);
  for (const { admin, id } of workload.unchecked.courses.splice(0)) {
    const { rows } = await admin.api.reports.gradebook({ courseId: id });
    const cells = rows.flatMap((row) => row.cells).filter((cell) => cell?.submissionId);
    assert.deepEqual(
      new Map(cells.map((cell) => [cell?.submissionId, cell?.scorePct])),
      new Map(handInsByCourse.get(id)?.map((handIn) => [handIn.id, handIn.scorePct])),
    );
  }
}

/** Any new message sets a sender going, which then takes all that is due. */
export async function wakeSender({ centres, traffic }: Stage): Promise<void> {
  const { api } = traffic.patient(centres.card.admin);
  await api.announcements.create({ title: 'Room 4', body: 'Upstairs.', channels: ['email'] });
}

export function untilMailArrives({ postOffice }: Stage, { mailIds }: Stored): Promise<number> {
  return until('every e-mail has arrived', () => {
    const arrived = new Set(postOffice.mailIds);
    return mailIds.every((id) => arrived.has(id));
  });
}

export function countRepeatedMail({ postOffice }: Stage): number {
  return postOffice.mailIds.length - new Set(postOffice.mailIds).size;
}

/** Holds all that is stored against all that has been acknowledged since the stage was set. */
export async function audit(stage: Stage, { isLast }: { isLast: boolean }): Promise<void> {
  const { workload, ledger, traffic } = stage;
  await workload.pause();
  await untilMailIsQuiet(stage);
  const stored = await stage.inDatabase(async (pool) => {
    await makeMessagesDue(pool);
    return readStored(pool);
  });

  const unclear = traffic.tries.filter(({ outcome }) => outcome === 500 || outcome === 'timedOut');
  assertNone([
    ...ledger.compare(stored.facts),
    ...stored.breaches,
    ...workload.surprises,
    ...(unclear.length > 0 ? [`${unclear.length} requests got a 500 or hung`] : []),
  ]);

  for (const { uploader, assetId, file } of workload.unchecked.files.splice(0)) {
    assert.ok(await isIntact(uploader, assetId, file), `The file ${assetId} has changed.`);
  }

  // A charge that waits for its job can change the takings at any moment. The quick form leaves
  // such charges to its last fault, whose restart runs that job at once.
  if (stored.unsettledCharges.length === 0) await checkReports(stage, stored);
  else assert.ok(!stage.isFull && !isLast, `Never settled: ${stored.unsettledCharges.join()}`);

  await wakeSender(stage);
  await untilMailArrives(stage, stored);
  const repeats = countRepeatedMail(stage);
  const allowed = stage.interruptions * MOST_REPEATS_PER_INTERRUPTION;
  assert.ok(repeats <= allowed, `${repeats} e-mails came twice, and at most ${allowed} may.`);
}
