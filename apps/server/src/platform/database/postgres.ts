import type { Logger } from 'pino';
import { StartupError } from '../startup-error.ts';
import { createPool, type Engine } from './pool.ts';
import { createSilenceGuard } from './silence.ts';

export async function openPostgres(url: string, log: Logger, poolSize?: number): Promise<Engine> {
  const guard = createSilenceGuard(url, log);
  const pool = createPool(
    { connectionString: url, keepAlive: true, max: poolSize, stream: guard.openSocket },
    log,
  );
  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    // A host with several addresses fails with a code and an empty message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Check DATABASE_URL.`,
    );
  }
  void guard.watch(pool);
  return { pool, close: () => pool.end() };
}
