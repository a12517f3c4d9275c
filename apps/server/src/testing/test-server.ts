import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Channel, MailMessage, SmsMessage } from '../adapters/channels/channel.ts';
import { createAdapters } from '../adapters/configured.ts';
import { buildApp } from '../app.ts';
import { jobs } from '../features.ts';
import { listen } from '../listen.ts';
import { createBackground } from '../platform/background.ts';
import { readConfig, type Environment } from '../platform/config.ts';
import type { Adapters, Context } from '../platform/context.ts';
import type { Database } from '../platform/database/open.ts';
import { createLog } from '../platform/log.ts';
import { createPasswords } from '../platform/passwords.ts';
import { createMovableClock, type MovableClock } from '../scenario/clock.ts';
import { visitorAt, type Visitor } from '../scenario/people.ts';
import { openTestDatabase } from './database.ts';

/** A Monday morning, eight days before `FIRST_SESSION`. */
export const TEST_START = '2027-03-01T09:00:00.000Z';
const CHEAPEST_BCRYPT_COST = 4;
const ERROR_LEVEL = 50;

export interface TestServer {
  url: string;
  visitor: Visitor;
  clock: MovableClock;
  context: Context;
  outbox: { mail: MailMessage[]; sms: SmsMessage[] };
  logLines: string[];
  runJobs(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  settings?: Environment;
  adapters?: Partial<Adapters>;
  /** In place of a new one. It is closed with the server. */
  database?: Database;
  ticking?: boolean;
  /** Without it, rows stand still between requests, and mail and SMS wait for `runJobs`. */
  background?: boolean;
}

function recordingChannel<Message>(outbox: Message[]): Channel<Message> {
  return {
    async send(message) {
      outbox.push(message);
      return 'logged';
    },
  };
}

/** The real server, on a database and a folder of its own. Every one-time code is 000000. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'lectern-test-'));
  const { WEB_DIR } = process.env;
  const config = readConfig({ PORT: '0', DATA_DIR, WEB_DIR, ...options.settings });

  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (line.startsWith(`{"level":${ERROR_LEVEL}`)) console.error(line);
    },
  });

  const database = options.database ?? (await openTestDatabase());
  const clock = createMovableClock(TEST_START, options);
  const outbox: TestServer['outbox'] = { mail: [], sms: [] };
  const adapters: Adapters = {
    ...(await createAdapters(config, database.db, log)),
    mail: recordingChannel(outbox.mail),
    sms: recordingChannel(outbox.sms),
    passwords: createPasswords(CHEAPEST_BCRYPT_COST),
    newOneTimeCode: () => '000000',
    ...options.adapters,
  };
  const background = { ...createBackground(log), ...(!options.background && { start() {} }) };
  const { app, context } = await buildApp({
    db: database.db,
    clock,
    adapters,
    config,
    log,
    background,
  });
  const listener = await listen(app, context);

  return {
    url: listener.url,
    visitor: visitorAt(listener.url),
    clock,
    context,
    outbox,
    logLines,
    async runJobs() {
      for (const job of jobs) await job.run(context);
    },
    async close() {
      await listener.close();
      await background.stop();
      await adapters.passwords.close();
      await database.close();
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
