import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { isOutage } from '../outage.ts';
import { Problem } from '../problem.ts';

const DATA_EXCEPTION_CLASS = '22';

function asProblem(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;

  // PostgreSQL could not read a value that a schema let through, such as a made-up cursor.
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  if (cause instanceof pg.DatabaseError && cause.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new Problem('unreadable_request');
  }

  // Express and its body parser mark the client's mistakes with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new Problem('not_found');
  if (status === 413) return new Problem('too_large');
  if (status === 416) return new Problem('bad_range');
  return status < 500 ? new Problem('unreadable_request') : undefined;
}

export function sendProblems(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const problem = asProblem(error);
    if (!problem) log.error({ err: error, route: response.locals.route }, 'Request failed');
    if (response.headersSent) return request.socket.destroy();

    const { document } = problem ?? new Problem(isOutage(error) ? 'unavailable' : 'server_error');
    const minutes = document.status === 429 && Number(document.values?.minutes);
    if (minutes) response.set('Retry-After', String(minutes * 60));
    response.removeHeader('Content-Disposition');
    return response.status(document.status).type('application/problem+json').json(document);
  };
}
