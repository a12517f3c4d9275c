import { once } from 'node:events';
import { contract } from '@lectern/core/contract';
import { paging } from '@lectern/core/contract/fields';
import { clientMessage, SOCKET_PATH, socketQuery } from '@lectern/core/contract/live';
import type { Route } from '@lectern/core/contract/route';
import fc from 'fast-check';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { enterRoom } from '../../scenario/live.ts';
import { HEAP_MB, startCappedServer } from './capped-server.ts';
import { toJson } from './odd-values.ts';
import {
  labelOf,
  mischiefFor,
  sendRaw,
  TIME_LIMIT_MS,
  toQuery,
  type Arranged,
  type Target,
} from './requests.ts';
import { describeInput, vary } from './variations.ts';

/** How many cases of each kind a route gets. A large number tries all that there are. */
const CASES = Number(process.env.BAD_INPUT_CASES ?? 2);
vi.setConfig({ testTimeout: 60_000 + CASES * 1000 });

const server = await startCappedServer();
const api = `${server.url}/api`;
afterEach(async () => expect(await server.run('takeErrors')).toEqual([]));
afterAll(() => server.close());

/** A seeded choice that differs by `name`, and does not depend on which other tests run. */
function pick<Item>(items: Item[], name: string, count = CASES): Item[] {
  if (items.length <= count) return items;
  const seed = fc.readConfigureGlobal().seed + fc.hash(name);
  const some = fc.shuffledSubarray(items, { minLength: count, maxLength: count });
  return fc.sample(fc.noBias(some), { seed, numRuns: 1 })[0];
}

/** `arrange` is called again whenever a request may have used up what it acts on. */
async function failuresOf(
  url: string,
  target: Target,
  arrange: () => Promise<Arranged>,
  isUsedUp = false,
) {
  let groups = mischiefFor(target, await arrange());
  const places = groups.flatMap((group, kind) => {
    // The first kind gets furthest into the server, so it has the largest share.
    const count = kind === 0 ? 3 * CASES : CASES;
    return pick([...group.keys()], target.method + target.path, count).map((index) => [
      kind,
      index,
    ]);
  });

  const failures: string[] = [];
  for (const [kind, index] of places) {
    const { place, put, request } = groups[kind][index];
    const status = await sendRaw(url, target, request).catch((error: Error) => error.message);
    if (typeof status === 'string' || status >= 500)
      failures.push(`${labelOf(place, put)}: ${status}`);
    else if (status < 300 && isUsedUp) groups = mischiefFor(target, await arrange());
  }
  return failures;
}

test("the server's heap is capped", async () => {
  // The figure takes in the young generation too.
  expect(await server.run('heapLimitMb')).toBeLessThan(1.5 * HEAP_MB);
});

describe.each(Object.entries(contract))('%s', (feature, routes) => {
  test.each(Object.entries<Route>(routes))('%s', async (name, route) => {
    const arrangeHere = () => server.run('arrangeRoute', feature, name);
    const arrangeAnew = () => server.run('rebuildWorld').then(arrangeHere);
    const arrange = () => arrangeHere().catch(arrangeAnew);
    const succeeds = async ({ valid }: Arranged) => (await sendRaw(api, route, valid)) < 300;

    // Unless the valid request succeeds, its variations would not reach the handler.
    let arranged = await arrange();
    if (!(await succeeds(arranged))) {
      arranged = await arrangeAnew();
      expect(await succeeds(arranged), 'the valid request').toBe(true);
    }
    const isUsedUp = !(await succeeds(arranged));
    const current = isUsedUp ? arrange : async () => arranged;
    expect(await failuresOf(api, route, current, isUsedUp)).toEqual([]);
  });
});

test('the jobs cope with whatever was accepted', async () => {
  await expect(server.run('runJobs')).resolves.toBeUndefined();
});

test('the public pages', async () => {
  await server.run('rebuildWorld');
  for (const path of await server.run('pagePaths')) {
    const page = { method: 'GET', path, input: paging } as const;
    expect(await failuresOf(server.url, page, () => server.run('arrangePage', path)), path).toEqual(
      [],
    );
  }
});

describe("a live room's socket", () => {
  /** Fails on silence, and on a line that is cut without a reason. */
  function answerOf(socket: WebSocket, types: string[]) {
    return new Promise<void>((resolve, reject) => {
      socket.on('message', (data: Buffer) => {
        if (types.includes(JSON.parse(data.toString()).type)) resolve();
      });
      socket.on('close', (code) => (code === 1006 ? reject(new Error('cut off')) : resolve()));
      socket.on('error', reject);
      void once(AbortSignal.timeout(TIME_LIMIT_MS), 'abort').then(() =>
        reject(new Error('silent')),
      );
    }).finally(() => socket.terminate());
  }

  test('answers any query', async () => {
    await server.run('rebuildWorld');
    const { sessionId, people } = await server.run('arrangeRoom');
    const { token, member } = people[1];
    const valid = { sessionId, memberId: member.id, visitId: 'visit', carriesMedia: 'true' };
    const queries = vary(describeInput(socketQuery), valid, [sessionId, member.id]);
    for (const { place, put, whole } of pick(queries, 'query', 5 * CASES)) {
      const socket = new WebSocket(`${server.url}${SOCKET_PATH}?${toQuery(whole)}`, {
        headers: { Authorization: `Bearer ${token}` },
      });
      await expect(
        answerOf(socket, ['welcome', 'out']),
        labelOf(place, put),
      ).resolves.toBeUndefined();
    }
  });

  test('answers any message', async () => {
    const { sessionId, people } = await server.run('arrangeRoom');
    const messagesFrom = (selfId: string) =>
      vary(describeInput(clientMessage), undefined, [selfId, sessionId]);
    const all = messagesFrom(sessionId);
    for (const index of pick([...all.keys()], 'message', 10 * CASES)) {
      const visit = await enterRoom(server.url, people[index % 2], sessionId, { visitId: 'visit' });
      const { place, put, whole } = messagesFrom(visit.selfId)[index];
      visit.socket.send(toJson(whole));
      visit.send({ type: 'signal', to: visit.selfId, signal: { type: 'offer', sdp: '' } });
      await expect(
        answerOf(visit.socket, ['signal', 'out']),
        labelOf(place, put),
      ).resolves.toBeUndefined();
    }
  });
});
