// A process for tests to kill: it commits rows to the database in the folder it is given, for
// ever, and tells its parent the number of each one that was acknowledged.
import { pino } from 'pino';
import { openDatabase } from '../platform/database/open.ts';

const { pool } = await openDatabase({ folder: String(process.argv[2]) }, pino());
await pool.query('create table if not exists written (n serial primary key)');
for (;;) {
  const { rows } = await pool.query('insert into written default values returning n');
  process.send?.(rows[0].n);
}
