import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { launchServer } from '../../../system-tests/support/server-process.ts';
import { personAt, visitorAt } from './scenario/people.ts';
import { foundSchool } from './scenario/school.ts';

// Each test starts real servers, and each of those a database.
vi.setConfig({ testTimeout: 180_000 });

async function emptyFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'lectern-process-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

function launch(folder, settings = {}, args = []) {
  const server = launchServer({ folder, settings, args, entry: 'src/main.ts' });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('what was acknowledged survives kill -9 under a stream of writes', async () => {
  const folder = await emptyFolder();
  const first = launch(folder);
  const { admin } = await foundSchool(await first.address());

  const acknowledged = [];
  const writeUntilKilled = async () => {
    for (;;) {
      const { id } = await admin.api.courses.create({ title: 'Pottery' });
      if (acknowledged.push(id) === 60) first.stop('SIGKILL');
    }
  };
  await Promise.allSettled(Array.from({ length: 4 }, writeUntilKilled));
  expect(acknowledged.length).toBeGreaterThanOrEqual(60);
  await first.exitCode;

  const { api } = visitorAt(await launch(folder).address(), admin.token);
  const { items } = await api.courses.list();
  expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(items.filter(({ trainers }) => trainers.length === 0)).toEqual([]);
});

test('a second server on the same folder is refused, and the first carries on', async () => {
  const folder = await emptyFolder();
  const url = await launch(folder).address();
  const second = launch(folder);
  expect(await second.exitCode).toBe(1);
  expect(second.output()).toMatch(/^Another Lectern server is using .+ DATA_DIR\.\n$/);
  await foundSchool(url);
});

const monitorOf = (server) => `http://${/metrics: (127\.0\.0\.1:\d+)/.exec(server.output())[1]}`;

test('metrics count requests by pattern, and only their own port shows them', async () => {
  const server = launch(await emptyFolder(), { MONITOR_PORT: '0', WEB_DIR: 'none' });
  const url = await server.address();
  const { admin } = await foundSchool(url);
  const { id } = await admin.api.courses.create({ title: 'Pottery' });
  await admin.api.courses.get({ id });
  await admin.api.courses.get({ id });
  await fetch(`${url}/c/${id}`);
  expect((await fetch(`${url}/api/${id}`)).status).toBe(404);

  const metrics = await (await fetch(`${monitorOf(server)}/metrics`)).text();

  expect(metrics).toContain('_count{method="GET",route="/api/courses/:id",status="200"} 2');
  expect(metrics).toContain('_count{method="GET",route="/c/:page",status="404"} 1');
  expect(metrics).toContain('_count{method="GET",route="other",status="404"} 1');
  expect(metrics).toMatch(/^lectern_job_failures_total{.+} 0$/m);
  expect(metrics).not.toContain(id);
  expect(await (await fetch(`${url}/metrics`)).text()).not.toContain('lectern_');
});

test('SIGTERM ends readiness, lets a request in flight finish, and exits with 0', async () => {
  const server = launch(await emptyFolder(), { MONITOR_PORT: '0' });
  const url = await server.address();
  const ready = () => fetch(`${monitorOf(server)}/ready`);
  expect((await ready()).status).toBe(200);
  const { admin } = await foundSchool(url);
  const headers = { Authorization: `Bearer ${admin.token}`, Expect: '100-continue' };
  const inFlight = request(`${url}/api/courses`, { method: 'POST', headers });
  await once(inFlight, 'continue');

  server.stop('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/api/health`)).rejects.toThrow(), 5000);
  expect(await (await ready()).json()).toEqual({ status: 'draining' });
  const [reply] = await once(inFlight.end('{"title":"Pottery"}'), 'response');
  expect(reply.resume().statusCode).toBe(201);
  expect(await server.exitCode).toBe(0);
});

test('a wrong setting stops the start with its name, and no stack trace', async () => {
  const server = launch(await emptyFolder(), { PORT: 'eighty' });
  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/^Some settings are wrong:.*PORT\n$/s);
});

test.each([
  [['--version'], 0, /^\d+\.\d+\.\d+\n$/],
  [['--help'], 0, /start.+demo.+backup.+restore.+reset-password/s],
  [['bakup'], 1, /unknown command 'bakup'.+Did you mean backup/s],
  [['restore'], 1, /missing required argument 'file'/],
  [['start', 'now'], 1, /too many arguments/],
])('lectern %j exits with %i, and touches no data', async (args, status, text) => {
  const folder = await emptyFolder();
  const command = launch(folder, {}, args);
  expect(await command.exitCode).toBe(status);
  expect(command.output()).toMatch(text);
  expect(await readdir(folder)).toEqual([]);
});

test('the demo ignores the settings for real data, and each printed sign-in works', async () => {
  const folder = await emptyFolder();
  // Values that would stop the start, were they read.
  const settings = { DATABASE_URL: 'real', SMTP_URL: 'real', S3_BUCKET: 'real', DATA_DIR: 'real' };
  const demo = launch(folder, settings, ['demo']);
  const url = await demo.address();
  expect(await readdir(folder)).toEqual(['data-demo']);

  const [, password] = /the password (\S+)\./.exec(demo.output());
  const signIns = [...demo.output().matchAll(/^ +(\w+) +(\S+@\S+)$/gm)];
  expect(signIns.map(([, role]) => role)).toEqual(['admin', 'trainer', 'participant']);
  for (const [, role, email] of signIns) {
    const { api, member } = personAt(
      url,
      await visitorAt(url).api.accounts.login({ email, password }),
    );
    expect(member.role).toBe(role);
    expect((await api.home.get()).upcoming).not.toEqual([]);
  }
});
