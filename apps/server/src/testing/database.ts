import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { openDatabase, type Database } from '../platform/database/open.ts';

const log = pino({ level: 'silent' });

/** An empty database with a name of its own, on a PostgreSQL server. */
export async function createScratchDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `lectern_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(serverUrl);
  url.pathname = name;
  await runOnServer(serverUrl, `create database ${name}`);
  return { url: url.href, drop: () => runOnServer(serverUrl, `drop database if exists ${name}`) };
}

/** A migrated database of the test's own: in memory, or on the server at TEST_DATABASE_URL. */
export async function openTestDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return openDatabase({ memory: true }, log);

  const { url, drop } = await createScratchDatabase(serverUrl);
  try {
    const database = await openDatabase({ url }, log);
    return { ...database, close: () => database.close().finally(drop) };
  } catch (error) {
    await drop();
    throw error;
  }
}

async function runOnServer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
