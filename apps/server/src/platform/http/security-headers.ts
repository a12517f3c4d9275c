import { embedOrigins } from '@lectern/core/rules/video-links';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Config } from '../config.ts';

export function securityHeaders(config: Config): RequestHandler {
  const overHttps = Boolean(config.PUBLIC_URL?.startsWith('https:'));
  const sentry = config.SENTRY_DSN ? [new URL(config.SENTRY_DSN).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...sentry],
        imgSrc: ["'self'", 'blob:', 'data:'],
        // A trainer may link a video file on any https site.
        mediaSrc: ["'self'", 'blob:', 'https:'],
        frameSrc: ["'self'", ...Object.values(embedOrigins)],
        fontSrc: ["'self'", 'data:'],
        // pdf.js decodes the JPEG 2000 pictures of scanned pages with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: overHttps ? [] : null,
      },
    },
    // In development the web app is served from another port of the same host.
    crossOriginResourcePolicy: { policy: 'same-site' },
    // The default, no-referrer, would make browsers hide the Origin of our own writes.
    referrerPolicy: { policy: 'same-origin' },
    strictTransportSecurity: overHttps && { includeSubDomains: false },
  });
}
