import { DrizzleQueryError } from 'drizzle-orm';
import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';

/** Names only what is safe: failed queries and requests carry their values in other properties. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), sql: error.query };
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}

/** One line a request. It has the route's pattern, as a path or a query string can hold a secret. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now();
    response.once('close', () => {
      const { route, memberId } = response.locals;
      const ms = Math.round(performance.now() - started);
      log.info({ method: request.method, route, status: response.statusCode, ms, memberId });
    });
    next();
  };
}
