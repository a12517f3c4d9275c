import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { Db } from './database/open.ts';
import { only } from './database/queries.ts';
import { secrets } from './tables.ts';

/** Made at first start and kept in the database, so every process and every backup has it. */
export async function ensureSecret(db: Db): Promise<KeyObject> {
  const name = 'tokens';
  const { value } = only(
    await db
      .insert(secrets)
      .values({ name, value: randomBytes(32).toString('base64') })
      .onConflictDoUpdate({ target: secrets.name, set: { name } })
      .returning(),
  );
  return createSecretKey(value, 'base64');
}

export function keyedHash(secret: KeyObject, ...parts: unknown[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
