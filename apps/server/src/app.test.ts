import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { contract } from '@lectern/core/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { readConfig } from './platform/config.ts';
import { foundSchool } from './scenario/school.ts';
import { serverForTests } from './testing/api-tests.ts';
import { TEST_START } from './testing/test-server.ts';

const WEB_DIR = await mkdtemp(path.join(tmpdir(), 'lectern-web-'));
await mkdir(path.join(WEB_DIR, '_expo'));
await writeFile(path.join(WEB_DIR, 'index.html'), '<head></head><div id="root"></div>');
await writeFile(path.join(WEB_DIR, '_expo/app-1a2b.js'), 'start()');
afterAll(() => rm(WEB_DIR, { recursive: true }));

const SENTRY_DSN = 'https://key@sentry.example/1';
const { url, visitor } = await serverForTests({
  settings: { WEB_DIR, SENTRY_DSN, REQUESTS_PER_MINUTE: '5' },
});

describe('the web app', () => {
  test.each(['/', '/courses/1/edit'])('%s gets the page, with the Sentry tag', async (address) => {
    const reply = await fetch(url + address);
    expect(await reply.text()).toContain(`<meta name="sentry-dsn" content="${SENTRY_DSN}"></head>`);
    expect(reply.headers.get('cache-control')).toBe('no-cache');
  });

  test('a built file is kept for good, and a missing one is a 404', async () => {
    const file = await fetch(`${url}/_expo/app-1a2b.js`);
    expect(file.headers.get('cache-control')).toContain('immutable');
    expect((await fetch(`${url}/_expo/app-old.js`)).status).toBe(404);
  });

  test('pages run only our scripts, and are framed by no other site', async () => {
    const { headers } = await fetch(url);
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'self'",
        expect.stringMatching(/^connect-src .* https:\/\/sentry.example$/),
      ]),
    );
    expect(headers.has('x-powered-by')).toBe(false);
  });
});

describe('the API', () => {
  test("replies carry the server's time, are not stored, and are closed to other sites", async () => {
    const reply = await visitor.http.get('/health', { headers: { Origin: 'https://a.example' } });
    expect(reply.data).toEqual({ status: 'ok' });
    expect(reply.headers).toMatchObject({
      'x-server-time': TEST_START,
      'cache-control': 'no-store',
    });
    expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
  });

  test('a member who floods it is told how long to wait', async () => {
    const { http } = (await foundSchool(url)).admin;
    const flood = Array.from({ length: 6 }, () => http.get('/me', { validateStatus: null }));
    const refused = (await Promise.all(flood)).filter(({ status }) => status === 429);
    expect(refused.map(({ headers }) => headers['retry-after'])).toEqual(['60', '60']);
  });

  test('OpenAPI describes every route', async () => {
    const { paths } = (await visitor.http.get('/openapi.json')).data;
    const described = Object.values(paths).flatMap(Object.values);
    const declared = Object.entries(contract).flatMap(([feature, routes]) =>
      Object.keys(routes).map((name) => `${feature}.${name}`),
    );
    expect(described.map(({ operationId }) => operationId).sort()).toEqual(declared.sort());

    const { requestBody, responses } = paths['/courses'].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['title']);
    expect(responses[201].content['application/json'].schema.properties).toHaveProperty('sessions');
  });
});

describe('settings', () => {
  test('default to loopback, and an empty one counts as unset', () => {
    const config = readConfig({ PORT: '', DATABASE_URL: '' });
    expect(config).toMatchObject({ HOST: '127.0.0.1', PORT: 3000, ALLOW_TEST_CARDS: false });
  });

  test.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'school.example'],
    ['CORS_ORIGINS', '*'],
    ['DATABASE_URL', 'mysql://user:secret@localhost/lectern'],
    ['ALLOW_TEST_CARDS', 'perhaps'],
  ])('a wrong %s is named, without its value', (name, value) => {
    expect(() => readConfig({ [name]: value })).toThrow(name);
    expect(() => readConfig({ [name]: value })).not.toThrow(value);
  });
});
