import { headers } from '@lectern/core/contract/system';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { assetUses, handlers } from './features.ts';
import { serveCertificateChecks } from './features/certificates/check-page.ts';
import { serveStorefront } from './features/storefront/site.ts';
import type { Context } from './platform/context.ts';
import { sendProblems } from './platform/http/errors.ts';
import { createRouter } from './platform/http/router.ts';
import { securityHeaders } from './platform/http/security-headers.ts';
import { serveWebApp } from './platform/http/web-app.ts';
import { logRequests } from './platform/log.ts';
import { createRateLimits } from './platform/rate-limits.ts';
import { ensureSecret } from './platform/secret.ts';

type Parts = Pick<Context, 'db' | 'clock' | 'adapters' | 'config' | 'log' | 'background'>;

export async function buildApp(parts: Parts): Promise<{ app: Express; context: Context }> {
  const { db, clock, config, log } = parts;
  const secret = await ensureSecret(db);
  const context: Context = {
    ...parts,
    secret,
    assetUses,
    limits: createRateLimits({ db, config, secret }),
  };

  const apiHeaders: RequestHandler = (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader(headers.serverTime, clock.now().toISOString());
    next();
  };
  const otherOrigins = cors({
    origin: config.CORS_ORIGINS,
    credentials: true,
    exposedHeaders: [headers.serverTime, 'Location', 'Upload-Offset', 'Upload-Length'],
  });

  const app = express()
    .set('trust proxy', config.TRUST_PROXY)
    .disable('etag')
    .use(securityHeaders(config))
    .use('/api', logRequests(log), otherOrigins, apiHeaders, createRouter(context, handlers))
    .use(serveStorefront(context))
    .use(serveCertificateChecks(context))
    .use(serveWebApp(config))
    .use(sendProblems(log));
  return { app, context };
}
