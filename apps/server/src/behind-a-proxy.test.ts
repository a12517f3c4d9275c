import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { headers } from '@lectern/core/contract/system';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { PASSWORD, visitorAt } from './scenario/people.ts';
import { foundSchool } from './scenario/school.ts';
import { TUS_VERSION } from './scenario/uploads.ts';
import { serverForTests } from './testing/api-tests.ts';

// These addresses are reserved for examples.
const CLIENT = '192.0.2.7';
const CLAIMED = '192.0.2.66';

/** A server behind a proxy that, like nginx, adds the client to whatever the request claims. */
async function behindProxy(settings) {
  const server = await serverForTests({ settings });
  const proxy = createServer((request, response) => {
    const chain = [request.headers['x-forwarded-for'], CLIENT].filter(Boolean).join(', ');
    const forwarded = {
      ...request.headers,
      'x-forwarded-for': chain,
      'x-forwarded-proto': 'https',
    };
    const options = { method: request.method, headers: forwarded };
    request.pipe(
      forward(server.url + request.url, options, (reply) => {
        reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      }),
    );
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  afterAll(() => proxy.close().closeAllConnections());

  const url = `http://127.0.0.1:${proxy.address().port}`;
  const { admin } = await foundSchool(url);
  const signIn = (more) =>
    visitorAt(url).http.post(
      '/auth/login',
      { email: admin.member.email, password: PASSWORD },
      { headers: { [headers.tokenTransport]: 'cookie', ...more } },
    );
  return { admin, signIn, limits: server.context.limits };
}

describe.each([
  { settings: {}, address: '127.0.0.1', secure: false },
  { settings: { TRUST_PROXY: '1' }, address: CLIENT, secure: true },
  { settings: { TRUST_PROXY: '2' }, address: CLAIMED, secure: true },
  {
    settings: { PUBLIC_URL: 'https://school.example', ALLOW_TEST_CARDS: 'true' },
    address: '127.0.0.1',
    secure: true,
  },
])('with $settings', async ({ settings, address, secure }) => {
  const { admin, signIn, limits } = await behindProxy(settings);

  test(`limits count against ${address}`, async () => {
    const spend = vi.spyOn(limits.signedOutWritesByAddress, 'spend');
    await signIn({ 'X-Forwarded-For': CLAIMED });
    expect(spend.mock.calls.map(([key]) => key)).toEqual([address]);
  });

  test(`the cookie is ${secure ? '' : 'not '}marked Secure`, async () => {
    const [cookie] = (await signIn()).headers['set-cookie'];
    expect(cookie.split('; ').includes('Secure')).toBe(secure);
  });

  test("an upload's address names no host or scheme, so it leads through the proxy", async () => {
    const upload = {
      'Upload-Length': 9,
      'Upload-Metadata': `filename ${btoa('a.pdf')},filetype ${btoa('application/pdf')}`,
    };
    const reply = await admin.http.post('/assets', undefined, {
      headers: { ...TUS_VERSION, ...upload },
    });
    expect(reply.headers.location).toMatch(/^\/api\/assets\/[\w-]+$/);
  });
});
