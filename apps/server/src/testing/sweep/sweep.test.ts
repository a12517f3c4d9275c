import { randomUUID } from 'node:crypto';
import { describeCall } from '@lectern/core/client';
import { contract } from '@lectern/core/contract';
import { admittedRoles, paramNames, type Route } from '@lectern/core/contract/route';
import { headers } from '@lectern/core/contract/system';
import { describe, expect, test } from 'vitest';
import type { Visitor } from '../../scenario/people.ts';
import { serverForTests } from '../api-tests.ts';
import { dumpRows, fingerprintRows } from '../rows.ts';
import type { Attempt } from './case.ts';
import { cases } from './cases/index.ts';
import { buildWorld, foundForeignSchool, neighbours } from './world.ts';

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const EMAIL_OR_CODE = /(?<="(?:email|code)":")[^"]+/g;
const FOREIGNERS = ['foreignAdmin', 'foreignParticipant'];

const server = await serverForTests();
const world = await buildWorld(server);
const { db } = server.context;
const { institutionId } = world.admin.member;

const isWrite = (route: Route) => !['GET', 'HEAD'].includes(route.method);
const admits = (route: Route, name: string) =>
  admittedRoles[route.access].includes(world[name].member.role);

function namesRow(route: Route, { request }: Attempt) {
  return paramNames(route).length > 0 || JSON.stringify(request).match(UUID) !== null;
}

function send({ http }: Visitor, route: Route, { request, config }: Attempt, key = randomUUID()) {
  return http.request({
    ...describeCall(route, request),
    ...config,
    headers: { ...config?.headers, [headers.idempotencyKey]: key },
    validateStatus: null,
  });
}

/** The status with which each person who has no right to the request must be refused. */
function refusalsDue(route: Route, attempt: Attempt) {
  const due = { signedOut: 401 };
  for (const name of ['admin', ...neighbours, ...FOREIGNERS]) {
    const isStranger = name !== 'admin' && !attempt.sharedWith?.some((shared) => shared === name);
    if (!admits(route, name)) due[name] = 403;
    else if (isStranger && namesRow(route, attempt)) due[name] = 404;
  }
  return due;
}

async function expectRefusals(route: Route, attempt: Attempt) {
  const due = refusalsDue(route, attempt);
  const before = await fingerprintRows(db);
  const given = {};
  for (const name of Object.keys(due)) {
    const { status, data } = await send(world[name] ?? server.visitor, route, attempt);
    // Someone who can see a course's syllabus is told to enrol, which hides nothing more.
    given[name] = name === 'outsider' && data?.code === 'not_enrolled' ? 404 : status;
  }
  expect(given).toEqual(due);
  expect(await fingerprintRows(db), 'rows after refused tries').toEqual(before);
}

/** A request that names no row acts on the caller's own institution, and on no other. */
async function expectNothingCrosses(route: Route, attempt: Attempt) {
  const foreigners = isWrite(route) ? await foundForeignSchool(server.url) : world;
  const before = await fingerprintRows(db, institutionId);
  const ours = await dumpRows(db, institutionId);
  for (const name of FOREIGNERS.filter((foreigner) => admits(route, foreigner))) {
    const { status, data } = await send(foreigners[name], route, attempt);
    const reply = status < 400 ? JSON.stringify(data) : '';
    const marks = [...(reply.match(UUID) ?? []), ...(reply.match(EMAIL_OR_CODE) ?? [])];
    const leaked = marks.filter((mark) => ours.includes(mark));
    expect(status, name).toBeLessThan(500);
    expect(leaked, `what ${name} saw of ours`).toEqual([]);
  }
  expect(await fingerprintRows(db, institutionId), 'our rows').toEqual(before);
}

async function effects() {
  const { mail, sms } = server.outbox;
  return { rows: await fingerprintRows(db), messages: mail.length + sms.length };
}

async function expectOwnerSucceeds(route: Route, attempt: Attempt) {
  const key = randomUUID();
  const first = await send(attempt.owner, route, attempt, key);
  expect(first.status, `the owner got ${first.data?.detail}`).toBeLessThan(300);
  if (!isWrite(route)) return;

  const before = await effects();
  server.clock.advance({ seconds: 1 });
  const second = await send(attempt.owner, route, attempt, key);
  expect(second.status, 'the repeat').toBe(attempt.repeat?.status ?? first.status);
  if (attempt.repeat) return;
  expect(second.data?.id, 'the id in the repeat').toBe(first.data?.id);
  expect(await effects(), 'after the repeat').toEqual(before);
}

describe.each(Object.entries(contract))('%s', (feature, routes) => {
  test.each(Object.entries<Route>(routes))('%s', async (name, route) => {
    const arrange = cases[feature]?.[name];
    if (!arrange) throw new Error(`Add a case for ${name} to testing/sweep/cases/${feature}.ts.`);
    const attempt = await arrange(world);

    if (route.access !== 'public') {
      await expectRefusals(route, attempt);
      if (!namesRow(route, attempt)) await expectNothingCrosses(route, attempt);
    }
    await expectOwnerSucceeds(route, attempt);
  });
});
