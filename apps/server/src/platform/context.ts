import type { KeyObject } from 'node:crypto';
import type { Role } from '@lectern/core/contract/route';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';
import type { Channel, MailMessage, SmsMessage } from '../adapters/channels/channel.ts';
import type { LocalGateway } from '../adapters/payments/local-gateway.ts';
import type { Storage } from '../adapters/storage/storage.ts';
import type { Background } from './background.ts';
import type { Config } from './config.ts';
import type { Db } from './database/open.ts';
import type { Passwords } from './passwords.ts';
import type { RateLimits } from './rate-limits.ts';

export interface Clock {
  now(): Date;
}

export interface Adapters {
  mail: Channel<MailMessage>;
  sms: Channel<SmsMessage>;
  payments: LocalGateway;
  storage: Storage;
  passwords: Passwords;
  newOneTimeCode(): string;
}

/** Who is asking. The institution always comes from here, never from the request. */
export interface Caller {
  signInId: string;
  userId: string;
  memberId: string;
  institutionId: string;
  role: Role;
}

/** One place where files are attached. A file is kept, and readable, only through its uses. */
export interface AssetUse {
  column: PgColumn;
  isReadable(context: Context, caller: Caller, assetId: string): Promise<boolean>;
}

/** The first argument of every function that touches the world. */
export interface Context {
  /** Inside `inTransaction` this is the transaction, so the outer handle is out of reach. */
  db: Db;
  clock: Clock;
  adapters: Adapters;
  config: Config;
  log: Logger;
  secret: KeyObject;
  limits: RateLimits;
  assetUses: AssetUse[];
  background: Background;
}
