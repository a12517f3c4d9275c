import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Logger } from 'pino';
import { StartupError } from '../platform/startup-error.ts';

// Only one process can open the embedded database, so a command asks the server that has it.
// The way is a loopback port, whose number and key only the folder's owner can read. A socket file
// would not do: its path may be too long, and Windows and some mounted folders have none.

const HOST = '127.0.0.1';

export type Task = (argument: string, output: Writable) => Promise<unknown>;

/** The last line of a reply. It follows the task's output, which may fail half-way. */
type Outcome = { result: unknown } | { failure: string };

const contactFile = (folder: string) => path.join(folder, 'control.json');
const digest = (text: string) => createHash('sha256').update(text).digest();

export async function openControlPort(
  folder: string,
  tasks: Map<string, Task>,
  log: Logger,
): Promise<{ close(): Promise<void> }> {
  const key = randomBytes(32).toString('base64url');

  async function answer({ headers, url = '' }: IncomingMessage, reply: ServerResponse) {
    if (!timingSafeEqual(digest(headers.authorization ?? ''), digest(key))) {
      return reply.writeHead(403).end();
    }
    const [, name = '', argument = ''] = url.split('/');
    const task = tasks.get(name);
    if (!task) return reply.writeHead(404).end();

    reply.writeHead(200, { Trailer: 'Outcome' });
    let outcome: Outcome;
    try {
      outcome = { result: await task(decodeURIComponent(argument), reply) };
      log.info({ task: name }, "Carried out an operator's command");
    } catch (err) {
      log.warn({ err, task: name }, "An operator's command failed");
      outcome = { failure: (err as Error).message };
    }
    reply.addTrailers({ Outcome: encodeURIComponent(JSON.stringify(outcome)) });
    return reply.end();
  }

  const server = createServer(answer).listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await rm(contactFile(folder), { force: true });
  await writeFile(contactFile(folder), JSON.stringify({ port, key }), { mode: 0o600 });

  return {
    async close() {
      server.close().closeAllConnections();
      await rm(contactFile(folder), { force: true });
    },
  };
}

async function call(folder: string, name: string, argument: string): Promise<IncomingMessage> {
  const { port, key } = JSON.parse(await readFile(contactFile(folder), 'utf8'));
  const sent = request({
    host: HOST,
    port,
    method: 'POST',
    path: `/${name}/${encodeURIComponent(argument)}`,
    headers: { Authorization: key },
    agent: false,
  });
  const [reply] = (await once(sent.end(), 'response')) as [IncomingMessage];
  if (reply.statusCode === 200) return reply;
  reply.destroy();
  throw new Error(`status ${reply.statusCode}`);
}

/** Has the server that holds `folder` carry out a task, and leaves `output` open. */
export async function askServer<Result>(
  folder: string,
  name: string,
  { argument = '', output }: { argument?: string; output?: Writable },
): Promise<Result> {
  const reply = await call(folder, name, argument).catch((error: Error) => {
    throw new StartupError(
      `${folder} is in use, and no server answers for it (${error.message}). ` +
        'Wait for the other command or the start to end. In a container, run this inside it.',
    );
  });
  await (output ? pipeline(reply, output, { end: false }) : reply.toArray());
  const outcome: Outcome = JSON.parse(decodeURIComponent(reply.trailers.outcome ?? ''));
  if ('failure' in outcome) throw new StartupError(outcome.failure);
  return outcome.result as Result;
}
