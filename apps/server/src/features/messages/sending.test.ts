import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmsGatewayChannel } from '../../adapters/channels/sms-gateway.ts';
import { createSmtpChannel } from '../../adapters/channels/smtp.ts';
import { createBackground } from '../../platform/background.ts';
import { inTransaction } from '../../platform/database/transaction.ts';
import { foundSchool } from '../../scenario/school.ts';
import { startTestServer } from '../../testing/test-server.ts';
import { queueMessage } from './queue.ts';
import { sendDue } from './send.ts';

const note = { title: 'Room 4', body: 'Take the stairs.', channels: ['email', 'sms'] };

async function openServer(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** A school whose participants each have an e-mail address and a phone number. */
async function foundSchoolOf(server, size) {
  const { admin } = await foundSchool(server.url);
  const { institutionId } = admin.member;
  const { rows } = await server.context.db.execute(sql`
    insert into members (institution_id, role, name, email, phone, created_at, invited_at)
    select ${institutionId}, 'participant', 'Person ' || n, n || '@example.com', '+4477009' || n,
      now(), now()
    from generate_series(10001, ${10_000 + size}) n returning id`);
  server.clock.advance({ seconds: 1 });

  async function tallyOf({ id }) {
    const { tally } = await admin.api.announcements.get({ id, brief: true });
    return tally.map(({ channel, state, count }) => `${count} ${channel} ${state}`);
  }
  return { ...admin.api.announcements, tallyOf, institutionId, ids: rows.map(({ id }) => id) };
}

async function listenLocally(server) {
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  return listener.address().port;
}

test('with SMTP down SMS still goes, and mail follows when it is back', async () => {
  const mails = [];
  const texts = [];
  let isUp = false;
  const smtpPort = await listenLocally(
    new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onConnect: (_session, done) => done(isUp ? undefined : new Error('Down for repairs')),
      async onData(stream, _session, done) {
        mails.push(await text(stream));
        done();
      },
    }),
  );
  const gatewayPort = await listenLocally(
    createServer(async (request, response) => {
      texts.push(await json(request));
      response.writeHead(202, { connection: 'close' }).end();
    }),
  );
  const mail = createSmtpChannel(`smtp://127.0.0.1:${smtpPort}`, 'mail@example.org');
  const sms = createSmsGatewayChannel(`http://127.0.0.1:${gatewayPort}`);
  const server = await openServer({ background: true, adapters: { mail, sms } });
  const { create, retry, tallyOf } = await foundSchoolOf(server, 2);

  const first = await create(note);
  const second = await create({ ...note, channels: ['email'] });
  const patiently = { timeout: 10_000 };
  await expect.poll(() => tallyOf(first), patiently).toEqual(['2 email failed', '2 sms sent']);
  await expect.poll(() => tallyOf(second), patiently).toEqual(['2 email failed']);
  expect(texts.map((sent) => sent.text)).toEqual([note.body, note.body]);

  isUp = true;
  await retry({ id: second.id });
  await expect.poll(() => tallyOf(second), patiently).toEqual(['2 email sent']);
  expect(await tallyOf(first)).toEqual(['2 email failed', '2 sms sent']);

  server.clock.advance({ minutes: 1 });
  await server.runJobs();
  await expect.poll(() => tallyOf(first), patiently).toEqual(['2 email sent', '2 sms sent']);
  expect([mails.length, texts.length]).toEqual([4, 2]);
  expect(mails[0]).toContain('From: Northside Academy <mail@example.org>');
  expect(mails[0]).toMatch(/^List-Unsubscribe:\s+<http\S+\/api\/unsubscribe\/\S+>/m);
  expect(mails[0]).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
});

test('a channel that hangs takes five at a time, and holds up no other', async () => {
  const held = [];
  const mail = { send: () => new Promise((resolve) => held.push(resolve)) };
  const server = await openServer({ background: true, adapters: { mail } });
  const { create, tallyOf } = await foundSchoolOf(server, 30);

  const sent = await create(note);
  await expect
    .poll(() => tallyOf(sent), { timeout: 10_000 })
    .toEqual(['30 email queued', '30 sms logged']);
  expect(held).toHaveLength(5);
  mail.send = async () => 'sent';
  for (const release of held) release('sent');
});

test('the waits between tries double, and the twelfth try is the last', async () => {
  let tries = 0;
  const mail = { send: () => Promise.reject(new Error(`Refusal ${++tries}`)) };
  const server = await openServer({ adapters: { mail } });
  const { create, get } = await foundSchoolOf(server, 1);
  const { id } = await create({ ...note, channels: ['email'] });

  const triesSoFar = [];
  for (const minutes of [0, 1, 1, 1, 3, 1, ...Array(10).fill(1440)]) {
    server.clock.advance({ minutes });
    await sendDue(server.context, 'email');
    triesSoFar.push(tries);
  }
  expect(triesSoFar).toEqual([1, 2, 2, 3, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 12, 12]);
  expect((await get({ id })).status).toBe('failed');
});

test('every institution after the first has a daily cap, which the operator can lift', async () => {
  const server = await openServer({ settings: { DAILY_SENDING_CAP: '3' } });
  const first = await foundSchoolOf(server, 2);
  const later = await foundSchoolOf(server, 2);
  const [free, capped] = [await first.create(note), await later.create(note)];
  expect((await later.reach({})).leftToday).toBe(3);

  await server.runJobs();
  await later.retry({ id: capped.id });
  await server.runJobs();
  expect(await first.tallyOf(free)).toEqual(['2 email logged', '2 sms logged']);
  expect(await later.tallyOf(capped)).toEqual(['2 email logged', '1 sms failed', '1 sms logged']);
  expect((await later.reach({})).leftToday).toBe(0);

  server.clock.advance({ days: 1 });
  await later.retry({ id: capped.id });
  await server.runJobs();
  expect(await later.tallyOf(capped)).toEqual(['2 email logged', '2 sms logged']);

  server.context.config.UNCAPPED_INSTITUTIONS = [later.institutionId];
  const lifted = await later.create(note);
  await server.runJobs();
  expect(await later.tallyOf(lifted)).toEqual(['2 email logged', '2 sms logged']);
});

test('reminders have a cap of their own, and use up none of the announcements’', async () => {
  const server = await openServer({ settings: { DAILY_SENDING_CAP: '4' } });
  await foundSchool(server.url);
  server.clock.advance({ seconds: 1 });
  const { create, reach, tallyOf, institutionId, ids } = await foundSchoolOf(server, 2);
  const reminder = { ...note, institutionId, kind: 'sessionNear', recipients: ids };
  await queueMessage(server.context, reminder);
  await queueMessage(server.context, reminder);
  await server.runJobs();
  const { mail, sms } = server.outbox;
  expect([...mail, ...sms].filter(({ text }) => text.includes(note.body))).toHaveLength(4);

  expect((await reach({})).leftToday).toBe(4);
  const sent = await create(note);
  await server.runJobs();
  expect(await tallyOf(sent)).toEqual(['2 email logged', '2 sms logged']);
});

test('a key tells each member once, and a message that is rolled back tells nobody', async () => {
  const server = await openServer({ background: true });
  const { institutionId, ids } = await foundSchoolOf(server, 2);
  const reminder = { ...note, institutionId, kind: 'reminder', key: 'near:1' };
  const queue = (recipients) => queueMessage(server.context, { ...reminder, recipients });

  const undone = inTransaction(server.context, async (inside) => {
    await queueMessage(inside, { ...reminder, title: 'Undone', recipients: ids });
    throw new Error('Undo');
  });
  await expect(undone).rejects.toThrow('Undo');
  await Promise.all([queue([ids[0]]), queue([ids[0]])]);
  await queue(ids);

  expect(await queue(ids)).toBeNull();
  await expect
    .poll(() => server.outbox.mail.map(({ to, subject }) => `${to} ${subject}`).sort())
    .toEqual(['10001@example.com Room 4', '10002@example.com Room 4']);
});

test('10,000 people: the reply waits for no sending, and after a restart each has one per channel', async () => {
  const server = await openServer();
  const { create, tallyOf } = await foundSchoolOf(server, 10_000);
  const sent = await create(note);
  expect(sent.deliveries).toHaveLength(20_000);
  expect(await tallyOf(sent)).toEqual(['10000 email queued', '10000 sms queued']);

  const reached = [];
  function runProcess(stopAt = Infinity) {
    const background = createBackground(server.context.log);
    async function send({ to }) {
      if (reached.push(to) === stopAt) void background.stop();
      return 'sent';
    }
    const adapters = { ...server.context.adapters, mail: { send }, sms: { send } };
    const context = { ...server.context, background, adapters };
    return Promise.all([sendDue(context, 'email'), sendDue(context, 'sms')]);
  }

  await runProcess(9010);
  expect(reached.length).toBeLessThan(9100);
  await Promise.all([runProcess(), runProcess()]);

  expect([reached.length, new Set(reached).size]).toEqual([20_000, 20_000]);
  expect(await tallyOf(sent)).toEqual(['10000 email sent', '10000 sms sent']);
}, 120_000);

test('what a crashed process had taken up is sent ten minutes later', async () => {
  const server = await openServer();
  const { create, tallyOf } = await foundSchoolOf(server, 30);
  const sent = await create({ ...note, channels: ['sms'] });
  await new Promise((crashed) => {
    const sms = { send: () => new Promise(() => crashed()) };
    void sendDue({ ...server.context, adapters: { ...server.context.adapters, sms } }, 'sms');
  });

  await server.runJobs();
  expect(await tallyOf(sent)).toEqual(['5 sms logged', '25 sms queued']);
  server.clock.advance({ minutes: 10 });
  await server.runJobs();
  expect(await tallyOf(sent)).toEqual(['30 sms logged']);
  expect(server.outbox.sms).toHaveLength(30);
});

test('a sender that is cut off has recorded all but the five messages in its hands', async () => {
  const handed = [];
  const mail = { send: ({ id }) => (handed.push(id) <= 12 ? 'sent' : new Promise(() => {})) };
  const server = await openServer({ adapters: { mail } });
  const { create, tallyOf } = await foundSchoolOf(server, 25);
  const sent = await create({ ...note, channels: ['email'] });

  void sendDue(server.context, 'email');
  await expect.poll(() => handed, { timeout: 10_000 }).toHaveLength(17);
  expect(await tallyOf(sent)).toEqual(['13 email queued', '12 email sent']);

  mail.send = async ({ id }) => (handed.push(id), 'sent');
  server.clock.advance({ minutes: 10 });
  await server.runJobs();
  expect([handed.length, new Set(handed).size]).toEqual([30, 25]);
});
