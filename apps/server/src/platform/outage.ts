import { DrizzleQueryError } from 'drizzle-orm';

const OUTAGE_CODES = new Set([
  // PostgreSQL has too many clients, or is stopping, has crashed or is starting.
  ...['53300', '57P01', '57P02', '57P03'],
  ...['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'],
  ...['EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN'],
]);

// pg and its pool give these no code.
const OUTAGE_MESSAGES = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** Whether the database, or another service, was out of reach, so that a later try may succeed. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isOutage(error.cause);
  if (!(error instanceof Error)) return false;
  const { code, message } = error as NodeJS.ErrnoException;
  return code ? OUTAGE_CODES.has(code) : OUTAGE_MESSAGES.test(message);
}
