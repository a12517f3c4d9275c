import { subDays } from 'date-fns/subDays';
import { eq, lt } from 'drizzle-orm';
import type { Context } from './context.ts';
import { prepared } from './database/queries.ts';
import { inTransaction } from './database/transaction.ts';
import { Problem } from './problem.ts';
import { keyedHash } from './secret.ts';
import { idempotencyKeys } from './tables.ts';

type Json = string | number | boolean | null | Json[] | { [key: string]: Json | undefined };

/**
 * Runs a write in one transaction, and not again when the request is repeated with the same
 * Idempotency-Key: the first result is given instead. Return ids, and read the reply afterwards,
 * so that nothing personal is stored and a repeat passes today's access checks.
 *
 * A Problem that `work` returns is thrown after the commit, for refusals that must leave a trace.
 */
export type Once = <Result extends Json | void>(
  work: (context: Context) => Promise<Result | Problem>,
) => Promise<Result>;

interface KeyedRequest {
  key: string | undefined;
  callerId: string | undefined;
  /** Everything that makes this request what it is. */
  content: unknown;
}

export function onceFor(outer: Context, request: KeyedRequest): Once {
  return async (work) => {
    const outcome = await inTransaction(outer, (context) =>
      request.key ? runOrRecall(context, request, work) : work(context),
    );
    if (outcome instanceof Problem) throw outcome;
    return outcome;
  };
}

const claimKey = prepared<{ keyHash: string; requestHash: string; createdAt: Date }>()(
  (db, values) =>
    db
      .insert(idempotencyKeys)
      .values({
        keyHash: values.keyHash,
        requestHash: values.requestHash,
        createdAt: values.createdAt,
      })
      .onConflictDoNothing(),
);

async function runOrRecall<Result>(
  context: Context,
  request: KeyedRequest,
  work: (context: Context) => Promise<Result | Problem>,
): Promise<Result | Problem> {
  const { db, secret, clock } = context;
  const keyHash = keyedHash(secret, request.callerId, request.key);
  const requestHash = keyedHash(secret, request.content);
  const thisKey = eq(idempotencyKeys.keyHash, keyHash);

  // A repeat that arrives while the first is running waits here, on the primary key.
  const claimed = await claimKey(db, { keyHash, requestHash, createdAt: clock.now() });
  if (claimed.rowCount === 0) {
    const [first] = await db.select().from(idempotencyKeys).where(thisKey);
    if (first?.requestHash !== requestHash) throw new Problem('idempotency_key_reused');
    return first.outcome?.result as Result;
  }

  const result = await work(context);
  if (result instanceof Problem) {
    await db.delete(idempotencyKeys).where(thisKey);
  } else if (result !== undefined) {
    await db.update(idempotencyKeys).set({ outcome: { result } }).where(thisKey);
  }
  return result;
}

export async function forgetOldKeys({ db, clock }: Context): Promise<void> {
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, subDays(clock.now(), 1)));
}
