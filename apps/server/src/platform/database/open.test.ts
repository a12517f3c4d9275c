import { sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { openTestDatabase } from '../../testing/database.ts';
import { createRecordingLog } from '../../testing/recording-log.ts';
import { StartupError } from '../startup-error.ts';
import { openDatabase, type Database } from './open.ts';

const notes = pgTable('test_notes', { id: integer().primaryKey(), bodyText: text() });

describe('on either engine', () => {
  let database: Database;
  const ids = async () =>
    (await database.db.select().from(notes).orderBy(notes.id)).map((note) => note.id);

  beforeAll(async () => {
    database = await openTestDatabase();
    await database.pool.query('create table test_notes (id integer primary key, body_text text)');
  });
  beforeEach(() => database.db.delete(notes).execute());
  afterAll(() => database.close());

  it('keeps time in UTC', async () => {
    const { rows } = await database.pool.query(
      `select '2027-04-05 12:00+03'::timestamptz::text as at`,
    );
    expect(rows).toEqual([{ at: '2027-04-05 09:00:00+00' }]);
  });

  it('stays usable after errors outside a transaction', async () => {
    await database.db.insert(notes).values({ id: 1 });
    for (let round = 0; round < 20; round++) {
      await expect(database.db.insert(notes).values({ id: 1 })).rejects.toMatchObject({
        cause: { code: '23505', constraint: 'test_notes_pkey' },
      });
      await expect(database.pool.query('not sql')).rejects.toMatchObject({ code: '42601' });
      expect(await ids()).toEqual([1]);
    }
  });

  it('gives each query its own answer after errors at every stage on one connection', async () => {
    const client = await database.pool.connect();
    const failures = [
      ['not sql', []],
      ['not sql $1', [1]],
      ['select $1::int', ['one']],
      ['select 1 / (n - $1) from generate_series(1, 9000) n', [8000]],
    ] as const;
    for (const [statement, values] of failures) {
      const failing = client.query(statement, [...values]);
      await expect(failing).rejects.toMatchObject({ severity: 'ERROR' });
      expect((await client.query('select $1::text as echo', [statement])).rows).toEqual([
        { echo: statement },
      ]);
    }
    client.release();
  });

  it('rolls back a failed transaction, and only the failed part of a nested one', async () => {
    const failing = database.db.transaction(async (tx) => {
      await tx.insert(notes).values({ id: 1 });
      await tx.insert(notes).values({ id: 1 });
    });
    await expect(failing).rejects.toThrow();

    await database.db.transaction(async (tx) => {
      await tx.insert(notes).values({ id: 2 });
      await expect(
        tx.transaction((inner) => inner.insert(notes).values({ id: 2 })),
      ).rejects.toThrow();
      await tx.insert(notes).values({ id: 3 });
    });
    expect(await ids()).toEqual([2, 3]);
  });

  it('forgets the open transaction of a connection that was dropped', async () => {
    const client = await database.pool.connect();
    await client.query('begin; insert into test_notes values (1)');
    client.release(true);
    expect(await ids()).toEqual([]);
  });

  it('runs a named prepared statement, also after it failed', async () => {
    const insert = database.db
      .insert(notes)
      .values({ id: sql.placeholder('id') })
      .prepare('add_note');
    await insert.execute({ id: 1 });
    await insert.execute({ id: 2 });
    await expect(insert.execute({ id: 2 })).rejects.toThrow();
    await insert.execute({ id: 3 });
    expect(await ids()).toEqual([1, 2, 3]);
  });

  it('carries large parameters and results', async () => {
    const bodyText = 'ş😀a'.repeat(2_000_000);
    await database.db.insert(notes).values({ id: 0, bodyText });
    const [stored] = await database.db.select().from(notes);
    expect(stored.bodyText === bodyText).toBe(true);

    const many = Array.from({ length: 20_000 }, (_, index) => ({ id: index + 1, bodyText: 'x' }));
    await database.db.insert(notes).values(many);
    expect(await ids()).toHaveLength(20_001);
  });

  it('refuses a query that is nested too deeply, and carries on', async () => {
    const deepSum = database.pool.query(`select ${'1+'.repeat(50_000)}1`);
    await expect(deepSum).rejects.toThrow('stack depth');
    const deepJson = database.pool.query('select $1::jsonb', ['['.repeat(500_000)]);
    // The engines word this refusal differently: PGlite's JSON parser escapes the depth check.
    await expect(deepJson).rejects.toMatchObject({ severity: 'ERROR' });
    expect(await ids()).toEqual([]);
  });

  it('serves a burst of 200 transactions, keeping each apart', async () => {
    const numbers = Array.from({ length: 200 }, (_, index) => index);
    await Promise.allSettled(
      numbers.map((id) =>
        database.db.transaction(async (tx) => {
          await tx.insert(notes).values({ id });
          if (id % 2 === 1) tx.rollback();
        }),
      ),
    );
    expect(await ids()).toEqual(numbers.filter((id) => id % 2 === 0));
  });

  it('leaves the event loop free during a slow query', async () => {
    let ticks = 0;
    const timer = setInterval(() => ticks++, 1);
    await database.pool.query('select count(*) from generate_series(1, 2000000)');
    clearInterval(timer);
    expect(ticks).toBeGreaterThan(10);
  });

  it('ends a hopeless wait for a connection with an error', async () => {
    const { pool } = database;
    const held = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const waiting = pool.query('select 1');
    vi.advanceTimersByTime(30_000);
    vi.useRealTimers();
    await expect(waiting).rejects.toThrow('timeout');
    held.forEach((client) => client.release());
  });
});

it('logs a lost idle connection and makes another', async () => {
  const { log, lines } = createRecordingLog();
  const { pool, close } = await openDatabase({ memory: true }, log);
  const client = await pool.connect();
  client.release();

  client.connection.stream.destroy();

  await vi.waitFor(() => expect(lines).toMatchObject([{ msg: 'Database connection lost' }]));
  expect((await pool.query('select 1 as n')).rows).toEqual([{ n: 1 }]);
  await close();
});

it('says that PostgreSQL cannot be reached, without the password', async () => {
  const url = `postgres://lectern:hunter2@/lectern?host=${import.meta.dirname}`;
  const error = await openDatabase({ url }, createRecordingLog().log).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toContain('DATABASE_URL');
  expect(error.message).not.toContain('hunter2');
});
