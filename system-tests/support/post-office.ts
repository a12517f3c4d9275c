import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server and an SMS gateway on loopback, which keep what they are given. */
export interface PostOffice {
  settings: { SMTP_URL: string; SMS_GATEWAY_URL: string };
  /** The first part of each e-mail's Message-ID, which is its delivery's id. */
  mailIds: string[];
  texts: string[];
  stopMail(): Promise<void>;
  startMail(): Promise<void>;
  close(): Promise<void>;
}

export async function openPostOffice(): Promise<PostOffice> {
  const mailIds: string[] = [];
  const texts: string[] = [];
  let smtp: SMTPServer;
  let smtpPort = 0;

  async function startMail(): Promise<void> {
    smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, _session, done) {
        text(stream).then((mail) => {
          mailIds.push(/^Message-ID:\s+<([^@]+)@/im.exec(mail)?.[1] ?? '');
          done();
        }, done);
      },
    });
    smtp.on('error', () => {}); // A killed sender resets its connections.
    const listener = smtp.listen(smtpPort, '127.0.0.1');
    await once(listener, 'listening');
    smtpPort = (listener.address() as AddressInfo).port;
  }

  const stopMail = () => new Promise<void>((resolve) => smtp.close(resolve));

  const gateway = createServer(async (request, response) => {
    texts.push(((await json(request)) as { text: string }).text);
    response.writeHead(202, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  await Promise.all([once(gateway, 'listening'), startMail()]);

  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
      SMS_GATEWAY_URL: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
    },
    mailIds,
    texts,
    startMail,
    stopMail,
    async close() {
      gateway.close();
      await stopMail();
    },
  };
}
