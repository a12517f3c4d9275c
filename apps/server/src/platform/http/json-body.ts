import express, { type Request, type Response } from 'express';
import { invalidField } from '../problem.ts';

/** Far more than any route needs, and far less than would overflow the stack of what walks it. */
const MAX_DEPTH = 32;

// Whatever type the client names, the body of a JSON route is read as JSON or refused.
const parseJson = express.json({ limit: '1mb', type: () => true });

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner));
}

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await new Promise<void>((resolve, reject) => {
    parseJson(request, response, (error?: Error) => (error ? reject(error) : resolve()));
  });
  const body: unknown = request.body ?? {};
  if (isDeeperThan(MAX_DEPTH, body))
    throw invalidField('body', `Nest at most ${MAX_DEPTH} levels deep.`);
  return body;
}
