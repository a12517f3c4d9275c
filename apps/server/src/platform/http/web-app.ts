import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express, { type Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import type { Config } from '../config.ts';

/** Expo names the files in these folders after their content. */
const NEVER_CHANGING = /^\/(_expo|assets)\//;

/** Serves the web build. Any other address gets the app's page, so that its URLs survive a reload. */
export function serveWebApp({ WEB_DIR, SENTRY_DSN }: Config): Router {
  const sentryTag = SENTRY_DSN ? `<meta name="sentry-dsn" content="${encodeURI(SENTRY_DSN)}">` : '';

  const files = expressStaticGzip(WEB_DIR, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      setHeaders(response) {
        const lasting = NEVER_CHANGING.test(response.req.url ?? '');
        response.setHeader('Cache-Control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
      },
    },
  });

  return express
    .Router()
    .use(files)
    .get('/{*page}', async (request, response, next) => {
      if (NEVER_CHANGING.test(request.path)) return next();
      const page = await readFile(path.join(WEB_DIR, 'index.html'), 'utf8');
      response.set('Cache-Control', 'no-cache');
      response.type('html').send(page.replace('</head>', () => `${sentryTag}</head>`));
    });
}
