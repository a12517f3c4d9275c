import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { isOutage } from './outage.ts';

test.each([
  ['connect ECONNREFUSED 127.0.0.1:5432', 'ECONNREFUSED', true],
  ['terminating connection due to administrator command', '57P01', true],
  ['the database system is starting up', '57P03', true],
  ['Connection terminated unexpectedly', undefined, true],
  ['Client has encountered a connection error and is not queryable', undefined, true],
  ['timeout exceeded when trying to connect', undefined, true],
  ['duplicate key value violates unique constraint', '23505', false],
  ['Connection terminated is no valid uuid', '22P02', false],
  ['Out of threads', undefined, false],
])('%j (%s) is an outage: %s', (message, code, expected) => {
  const error = Object.assign(new Error(message), { code });
  expect(isOutage(error)).toBe(expected);
  expect(isOutage(new DrizzleQueryError('select 1', [], error))).toBe(expected);
});
