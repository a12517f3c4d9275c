import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getHeapStatistics } from 'node:v8';
import { contract } from '@lectern/core/contract';
import { paramNames, type Route, type Routes } from '@lectern/core/contract/route';
import { CHECK_PATH } from '../../features/certificates/read.ts';
import { serveStorefront } from '../../features/storefront/site.ts';
import { only } from '../../platform/database/queries.ts';
import { rateLimits } from '../../platform/tables.ts';
import type { Person } from '../../scenario/people.ts';
import { shareCourse } from '../../scenario/storefront.ts';
import type { Attempt } from '../sweep/case.ts';
import { cases } from '../sweep/cases/index.ts';
import { sessionStartingNow } from '../sweep/cases/sessions.ts';
import { buildWorld, type World } from '../sweep/world.ts';
import { startTestServer } from '../test-server.ts';
import type { Arranged, Target } from './requests.ts';

// The server under test. The sweep's cases run beside it, since some reach behind the API.

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const WEB_DIR = await mkdtemp(path.join(tmpdir(), 'lectern-web-'));
await writeFile(path.join(WEB_DIR, 'index.html'), '<head></head>');
const PLENTY = '1000000';
const server = await startTestServer({
  settings: {
    WEB_DIR,
    TRUST_PROXY: '1',
    REQUESTS_PER_MINUTE: PLENTY,
    PUBLIC_READS_PER_MINUTE: PLENTY,
  },
});
let world = await buildWorld(server);

function idsAround(request: unknown): string[] {
  const { course, participant, trainer } = world;
  const own = JSON.stringify(request).match(UUID) ?? [];
  const others = [participant.member.id, trainer.member.id, course.id, only(course.sessions).id];
  return [...new Set([...own, ...others])];
}

type Credentials = Pick<Person, 'token' | 'member'>;
type AnyCase = (world: World) => Attempt | Promise<Attempt>;

const tasks = {
  url: (): string => server.url,

  heapLimitMb: (): number => getHeapStatistics().heap_size_limit / 1024 ** 2,

  /** Input that was accepted may have spoilt what the cases share. */
  async rebuildWorld(): Promise<void> {
    world = await buildWorld(server);
  },

  async arrangeRoute(feature: string, name: string): Promise<Arranged> {
    const route = (contract as Record<string, Routes>)[feature]?.[name] as Route;
    const arrange = (cases as Record<string, Record<string, unknown>>)[feature]?.[name] as AnyCase;
    // A long run asks for more codes than one address may.
    await server.context.db.delete(rateLimits);
    const { owner, request, config } = await arrange(world);
    const fields = Object.entries(request);
    const isParam = ([field]: [string, unknown]): boolean => paramNames(route).includes(field);
    const { Authorization } = owner.http.defaults.headers;
    const valid = {
      params: Object.fromEntries(fields.filter(isParam)) as Record<string, string>,
      input: Object.fromEntries(fields.filter((field) => !isParam(field))),
      headers: { ...(Authorization && { Authorization }), ...config?.headers } as Record<
        string,
        string
      >,
      body: config?.data as string | Uint8Array | undefined,
    };
    return { valid, ids: idsAround(request) };
  },

  /** The storefront's pages are read from its router, so that a new one is tried too. */
  pagePaths(): Target['path'][] {
    const storefront = serveStorefront(server.context).stack.flatMap(
      ({ route }) => route?.path ?? [],
    );
    return [...storefront, `${CHECK_PATH}/:key`, '/:file'] as Target['path'][];
  },

  async arrangePage(pagePath: string): Promise<Arranged> {
    const { admin, course } = world;
    const { coursePage } = await shareCourse(admin, course.id);
    const catalogue = String((await admin.api.storefront.catalogueLink()).url);
    const page = pagePath.startsWith('/at/') ? path.posix.basename(catalogue) : coursePage;
    const params = { page, itemId: only(course.sessions).id, key: 'key', file: 'index.html' };
    return { valid: { params, input: {}, headers: {} }, ids: idsAround(params) };
  },

  async arrangeRoom(): Promise<{ sessionId: string; people: Credentials[] }> {
    const people = [world.trainer, world.participant].map(({ token, member }) => ({
      token,
      member,
    }));
    return { sessionId: await sessionStartingNow(world), people };
  },

  runJobs: (): Promise<void> => server.runJobs(),

  /** The errors logged since the last call. The test's own records must not fill the heap. */
  takeErrors(): string[] {
    server.outbox.mail.length = 0;
    server.outbox.sms.length = 0;
    return server.logLines.splice(0).filter((line) => line.startsWith('{"level":50'));
  },

  async close(): Promise<void> {
    await server.close();
    await rm(WEB_DIR, { recursive: true });
  },
};

export type Tasks = typeof tasks;

export default function runTask([name, ...values]: [keyof Tasks, ...unknown[]]): unknown {
  return (tasks[name] as (...values: unknown[]) => unknown)(...values);
}
