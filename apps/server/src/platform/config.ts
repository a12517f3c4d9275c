import path from 'node:path';
import { iceServer } from '@lectern/core/contract/live';
import * as z from 'zod';
import { serverRoot } from './paths.ts';
import { StartupError } from './startup-error.ts';

const webUrl = z.url({ protocol: /^https?$/ });
const origin = webUrl.transform((url) => new URL(url).origin);
const port = z.coerce.number().int().min(0).max(65_535);
const folder = z.string().transform((name) => path.resolve(name));

const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
const json = z.string().transform((text, { issues }): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    issues.push({ code: 'custom', message: 'Expected JSON', input: text });
    return z.NEVER;
  }
});

const settings = z.object({
  PORT: port.default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  MONITOR_PORT: port.optional(),
  MONITOR_HOST: z.string().default('127.0.0.1'),
  ALLOW_NEW_INSTITUTIONS: z.stringbool().default(true),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  DATA_DIR: folder.prefault('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(1000).default(10),
  S3_ENDPOINT: webUrl.optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]{3,63}$/, 'Expected the name of a bucket')
    .optional(),
  S3_REGION: z
    .string()
    .regex(/^[\w-]+$/, 'Expected the name of a region')
    .default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WEB_DIR: folder.prefault(path.join(serverRoot, '../mobile/dist')),
  STORAGE_LIMIT_GB: z.coerce.number().positive().default(50),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(20_000),
  /** Of public pages, their files and calendar feeds, from one network address. */
  PUBLIC_READS_PER_MINUTE: z.coerce.number().int().positive().default(2000),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  SMS_GATEWAY_URL: webUrl.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  DAILY_SENDING_CAP: z.coerce.number().int().min(0).default(500),
  UNCAPPED_INSTITUTIONS: commaList.pipe(z.array(z.uuid().toLowerCase())).default([]),
  ALLOW_TEST_CARDS: z.stringbool().default(false),
  ICE_SERVERS: json.pipe(z.array(iceServer)).default([]),
  SENTRY_DSN: webUrl.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof settings>;
export type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settings.safeParse(given);
  if (!parsed.success) {
    throw new StartupError(`Some settings are wrong:\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
}
