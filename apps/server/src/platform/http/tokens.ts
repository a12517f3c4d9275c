import type { IncomingMessage } from 'node:http';
import { headers } from '@lectern/core/contract/system';
import { parse as parseCookies } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import jwt from 'jsonwebtoken';
import type { Context } from '../context.ts';
import { Problem } from '../problem.ts';

const COOKIE = 'lectern_token';
export const SIGN_IN_DAYS = 180;

/** A token names a sign-in, which can be ended, and the member that the user acts as. */
export type Claims = { signInId: string; memberId: string };

export interface Exchange {
  request: Request;
  response: Response;
}

function cookieOptions({ config }: Context, request: Request): CookieOptions {
  const secure = request.secure || Boolean(config.PUBLIC_URL?.startsWith('https:'));
  return { httpOnly: true, sameSite: 'lax', secure, path: '/api' };
}

/** Gives the token, or sets it as a cookie and gives nothing, so that no script can read it. */
export function issueToken(
  context: Context,
  { request, response }: Exchange,
  claims: Claims,
): string | undefined {
  const payload = { sid: claims.signInId, sub: claims.memberId };
  const token = jwt.sign(payload, context.secret, { algorithm: 'HS256', noTimestamp: true });
  const wantsCookie = request.get(headers.tokenTransport) === 'cookie' || cookieToken(request);
  if (!wantsCookie) return token;

  const maxAge = SIGN_IN_DAYS * 24 * 3600 * 1000;
  response.cookie(COOKIE, token, { ...cookieOptions(context, request), maxAge });
  return undefined;
}

export function clearTokenCookie(context: Context, { request, response }: Exchange): void {
  response.clearCookie(COOKIE, cookieOptions(context, request));
}

function cookieToken(request: IncomingMessage): string | undefined {
  return request.headers.authorization
    ? undefined
    : parseCookies(request.headers.cookie ?? '')[COOKIE];
}

/** Browsers send cookies whoever asks, so a write that carries one must come from our pages. */
export function assertOwnOrigin({ config }: Context, request: IncomingMessage): void {
  if (!cookieToken(request)) return;
  const origin = request.headers.origin ?? '';
  const sameHost = URL.canParse(origin) && new URL(origin).host === request.headers.host;
  if (sameHost || origin === config.PUBLIC_URL || config.CORS_ORIGINS.includes(origin)) return;
  throw new Problem('foreign_origin');
}

/** The claims of the request's token, if it has one that this server signed. */
export function readClaims(context: Context, request: IncomingMessage): Claims | undefined {
  const token = cookieToken(request) ?? request.headers.authorization?.replace(/^Bearer /i, '');
  if (!token) return undefined;
  try {
    const payload = jwt.verify(token, context.secret, { algorithms: ['HS256'] });
    const { sid, sub } = payload as { sid: string; sub: string };
    return { signInId: sid, memberId: sub };
  } catch {
    return undefined;
  }
}
