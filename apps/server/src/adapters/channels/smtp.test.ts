import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpChannel } from './smtp.ts';

const mail = {
  to: 'ada@example.com',
  fromName: 'North Academy',
  subject: 'Welcome',
  text: 'Hello',
};

async function startMailServer(password = 'secret') {
  const received: { recipients: string[]; headers: string[]; raw: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (auth, _session, done) =>
      auth.password === 'secret' ? done(null, { user: auth.username }) : done(new Error('Who?')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('nobody@') ? new Error('No such mailbox') : undefined),
    async onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const raw = await text(stream);
      received.push({ recipients, headers: raw.split('\r\n\r\n')[0].split('\r\n'), raw });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  const url = `smtp://lectern:${password}@127.0.0.1:${listener.address().port}`;
  return { channel: createSmtpChannel(url, 'mail@example.org'), received };
}

it('signs in and sends text and HTML under the given name', async () => {
  const { channel, received } = await startMailServer();

  expect(await channel.send({ ...mail, html: '<b>Hello</b>' })).toBe('sent');

  const [{ recipients, headers, raw }] = received;
  expect(recipients).toEqual(['ada@example.com']);
  expect(headers).toContain('From: North Academy <mail@example.org>');
  expect(headers).toContain('Subject: Welcome');
  expect(raw).toContain('\r\n\r\nHello');
  expect(raw).toContain('<b>Hello</b>');
});

it('keeps a line break in a name or a subject from becoming a header', async () => {
  const { channel, received } = await startMailServer();
  const broken = 'North\r\nBcc: eve@example.com';

  await channel.send({ ...mail, fromName: broken, subject: broken });

  const [{ recipients, headers, raw }] = received;
  expect(recipients).toEqual(['ada@example.com']);
  expect(headers.filter((line) => /^bcc/i.test(line))).toEqual([]);
  expect(raw).toMatch(/^From: .*North/m);
});

it('gives a message the same Message-ID each time', async () => {
  const { channel, received } = await startMailServer();

  await channel.send({ ...mail, id: 'd41' });

  expect(received[0].headers).toContain('Message-ID: <d41@example.org>');
});

it('throws when the recipient is refused', async () => {
  const { channel } = await startMailServer();
  await expect(channel.send({ ...mail, to: 'nobody@example.com' })).rejects.toThrow(
    'No such mailbox',
  );
});

it('throws when the password is wrong', async () => {
  const { channel } = await startMailServer('mistaken');
  await expect(channel.send(mail)).rejects.toMatchObject({ code: 'EAUTH' });
});
