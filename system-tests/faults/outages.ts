import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { only } from '../../apps/server/src/platform/database/queries.ts';
import { visitorAt } from '../../apps/server/src/scenario/people.ts';
import { sendChunk, startUpload } from '../../apps/server/src/scenario/uploads.ts';
import { secondsSince, until } from '../support/waiting.ts';
import { untilMailArrives, wakeSender } from './audit.ts';
import { askOffset, finishUpload, isIntact, makeFile } from './files.ts';
import { beginCheckout, untilSettled } from './lost-charge.ts';
import type { Cluster } from './postgres.ts';
import type { Stage } from './stage.ts';
import { chargeSilently, makeMessagesDue, readStored } from './stored.ts';
import { atSeededMoment, describeSeconds, untilWrites } from './timing.ts';
import { problemCode } from './traffic.ts';
import { HAND_IN_BYTES } from './workload.ts';

/** Longer than the app's retries last. */
const OUTAGE_MS = 2000;
/** The size of the app's chunks. */
const CHUNK_BYTES = 5 * 1024 * 1024;

async function assertRefused(request: Promise<unknown>, code: string): Promise<void> {
  const outcome = await request.then(
    () => 'acknowledged',
    (error: unknown) => problemCode(error) ?? String(error),
  );
  assert.equal(outcome, code);
}

/** One of the buyers, with no retries. */
function plainBuyer({ server, centres }: Stage) {
  const buyer = only(centres.card.buyers);
  return { ...buyer, ...visitorAt(String(server.url()), buyer.token) };
}

/** The same server process has to live through it. */
export async function loseDatabase(
  stage: Stage,
  cluster: Cluster,
  how: 'fast' | 'immediate' | 'frozen',
): Promise<string[]> {
  const { workload, traffic } = stage;
  const { api } = plainBuyer(stage);
  workload.start();
  await atSeededMoment(stage, how);
  const from = traffic.tries.length;

  await (how === 'frozen' ? cluster.freeze() : cluster.stop(how));
  stage.interruptions += 1;
  await assertRefused(api.accounts.me({}, { timeout: 15_000 }), 'unavailable');
  await sleep(OUTAGE_MS);
  await (how === 'frozen' ? cluster.thaw() : cluster.start());

  const backAt = performance.now();
  const serviceBack = await untilWrites(stage);
  const refusals = traffic.tries.slice(from).filter(({ outcome }) => outcome === 503);
  const figures = [
    `${refusals.length} requests got a 503, in ${describeSeconds(refusals.map((r) => r.seconds))}`,
    `a write was acknowledged ${describeSeconds([serviceBack])} after its return`,
  ];
  if (!stage.isFull) return figures;

  const checkout = await beginCheckout(stage);
  await stage.inDatabase((pool) => chargeSilently(pool, checkout.providerRef));
  await Promise.all([untilSettled(stage, checkout), workload.pause()]);
  return [...figures, `jobs ran again after ${describeSeconds([secondsSince(backAt)])}`];
}

export async function fillDisk(stage: Stage): Promise<string[]> {
  const { server, workload, traffic, centres } = stage;
  const uploader = plainBuyer(stage);
  const file = makeFile('thesis.pdf', CHUNK_BYTES);
  const usedBytes = async () =>
    (await traffic.patient(centres.card.admin).api.assets.storage()).usedBytes;

  server.setTraps({ diskFullAt: 0 });
  const usedBefore = await usedBytes();
  await assertRefused(startUpload(uploader, file, CHUNK_BYTES), 'file_not_stored');
  assert.equal(await usedBytes(), usedBefore, 'An upload that never began takes up storage.');

  // The hand-ins of the workload now fail part-way too.
  const diskFullAt = HAND_IN_BYTES * 0.75;
  server.setTraps({ diskFullAt });
  workload.start();
  const assetId = await startUpload(uploader, file, CHUNK_BYTES);
  await assertRefused(sendChunk(uploader, assetId, 0, file.bytes), 'file_not_stored');
  assert.equal(await askOffset(uploader, assetId), diskFullAt);
  await assertRefused(uploader.api.assets.describe({ id: assetId }), 'upload_unfinished');
  const refusals = () => traffic.tries.filter(({ outcome }) => outcome === 507).length;
  await until('hand-ins are refused', () => refusals() >= 8);

  server.setTraps({});
  await finishUpload(uploader, assetId, file);
  assert.ok(await isIntact(uploader, assetId, file), 'The resumed upload has other bytes.');
  return [`${refusals()} chunks got a 507, and a 5 MB upload went on from byte ${diskFullAt}`];
}

export async function loseMailServer(stage: Stage): Promise<string[]> {
  const { server, workload, traffic, postOffice, centres } = stage;
  const { accounts } = visitorAt(String(server.url())).api;
  const phone = '+447700900123';
  const { code: inviteCode } = await centres.card.admin.api.members.invite({ role: 'participant' });
  await postOffice.stopMail();
  const from = traffic.tries.length;
  workload.start();
  await untilWrites(stage, 150);

  await accounts.requestCode({ phone });
  const code = String(postOffice.texts.at(-1)).slice(0, 6);
  await accounts.verifyCode({ phone, code, name: 'Ada Obi', inviteCode });
  const notice = { title: 'No mail', body: 'Our e-mail is down.' };
  const { api } = traffic.patient(centres.card.admin);
  await api.announcements.create({ ...notice, channels: ['email', 'sms'] });
  const smsCame = await until('the SMS arrives', () => postOffice.texts.includes(notice.body));
  await workload.pause();
  const failed = traffic.tries.slice(from).filter(({ outcome }) => !(Number(outcome) < 500));
  assert.deepEqual(failed, [], 'Requests failed while the mail server was away.');

  const stored = await stage.inDatabase(readStored);
  const waiting = stored.mailIds.length - postOffice.mailIds.length;
  await postOffice.startMail();
  if (!stage.isFull) {
    await stage.inDatabase(makeMessagesDue);
    await wakeSender(stage);
  }
  const mailCame = await untilMailArrives(stage, stored);
  return [
    `no request failed, and an SMS took ${describeSeconds([smsCame])}`,
    `the ${waiting} waiting e-mails had arrived ${describeSeconds([mailCame])} after its return`,
  ];
}
