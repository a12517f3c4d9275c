import { randomUUID } from 'node:crypto';
import { request as httpRequest } from 'node:http';
import { inspect } from 'node:util';
import { fillPath, paramNames, takesQuery, type Route } from '@lectern/core/contract/route';
import { headers } from '@lectern/core/contract/system';
import {
  BROKEN_ENCODINGS,
  oddBodies,
  ODD_HEADERS,
  ODD_QUERIES,
  oddTusHeaders,
} from './odd-http.ts';
import { edgeValues, toJson } from './odd-values.ts';
import { describeInput, vary } from './variations.ts';

export const TIME_LIMIT_MS = 10_000;
/** Node itself hangs up on a head of 16 kB, and the server would never see it. */
const MAX_QUERY_LENGTH = 15_000;

/** A request as it goes on the wire, but for `params` and `input`, which are still values. */
export interface RawRequest {
  params: Record<string, string>;
  input: unknown;
  headers: Record<string, string>;
  /** Appended to the query as it is. */
  query?: string;
  /** In place of the input's JSON. */
  body?: string | Uint8Array;
}

/** A valid request, and the ids of some rows around it. */
export interface Arranged {
  valid: RawRequest;
  ids: string[];
}

interface Mischief {
  place: string;
  put: unknown;
  request: RawRequest;
}

export type Target = Pick<Route, 'method' | 'path' | 'input' | 'bytes'>;

export function labelOf(place: string, value: unknown): string {
  return `${place} = ${inspect(value, { maxStringLength: 60, maxArrayLength: 2, breakLength: Infinity })}`;
}

export function toQuery(input: unknown): string {
  const pairs = Object.entries(typeof input === 'object' ? (input ?? {}) : {}).flatMap(
    ([name, value]) =>
      [value]
        .flat()
        .flatMap((item) =>
          item === undefined ? [] : [[name, typeof item === 'string' ? item : toJson(item)]],
        ),
  );
  return new URLSearchParams(pairs as [string, string][]).toString().slice(0, MAX_QUERY_LENGTH);
}

const encodeSegment = (text: unknown): string => toQuery({ '': text }).slice(1);

/** All the mischief for one route, in groups that each get an equal share of a short run. */
export function mischiefFor(route: Target, { valid, ids }: Arranged): Mischief[][] {
  const change = (place: string, put: unknown, changes: Partial<RawRequest>): Mischief => ({
    place,
    put,
    request: { ...valid, ...changes },
  });

  const inputs = route.input ? vary(describeInput(route.input), valid.input, ids) : [];
  const inputsWhere = (isEdge: boolean) =>
    inputs
      .filter((variation) => variation.isEdge === isEdge)
      .map(({ place, put, whole }) => change(place, put, { input: whole }));

  const params = paramNames(route as Route).flatMap((name) => {
    const format = /^id$|Id$/.test(name) ? 'uuid' : undefined;
    const own = valid.params[name] ?? '';
    const texts = edgeValues({ type: 'string', format }, name, ids).map(encodeSegment);
    return [...texts, ...BROKEN_ENCODINGS.flatMap((bytes) => [bytes, bytes + own])].map((put) =>
      change(`:${name}`, put, { params: { ...valid.params, [name]: put } }),
    );
  });

  const headersFrom = (odd: Record<string, string[]>) =>
    Object.entries(odd).flatMap(([name, values]) =>
      values.map((put) => change(name, put, { headers: { ...valid.headers, [name]: put } })),
    );
  const bodies = ['GET', 'HEAD'].includes(route.method) ? [] : oddBodies(valid.body);
  const envelopes = [
    ...headersFrom(ODD_HEADERS),
    ...ODD_QUERIES.map((query) => change('query', query, { query })),
    ...bodies.map((body) => change('body', body, { body })),
  ];
  const uploads = 'Tus-Resumable' in valid.headers ? headersFrom(oddTusHeaders) : [];

  return [inputsWhere(true), inputsWhere(false), params, envelopes, uploads];
}

/** Gives the status, once the whole reply is in. Node's client sends what others would mend. */
export function sendRaw(baseUrl: string, target: Target, raw: RawRequest): Promise<number> {
  const route = target as Route;
  const { hostname, port, pathname } = new URL(baseUrl);
  const inQuery = takesQuery(route);
  const query = [inQuery && toQuery(raw.input), raw.query].filter(Boolean).join('&');
  const filled = pathname.replace(/\/$/, '') + fillPath(route, (name) => raw.params[name] ?? '');
  const body = raw.body ?? (inQuery || !route.input ? '' : toJson(raw.input));

  return new Promise((resolve, reject) => {
    const request = httpRequest({
      hostname,
      port,
      method: route.method,
      path: query ? `${filled}?${query}` : filled,
      headers: {
        'Content-Length': Buffer.byteLength(body),
        Connection: 'close',
        [headers.idempotencyKey]: randomUUID(),
        ...raw.headers,
      },
      signal: AbortSignal.timeout(TIME_LIMIT_MS),
    });
    request.on('error', reject).on('response', (response) => {
      response.on('error', reject).on('end', () => resolve(Number(response.statusCode)));
      response.resume();
    });
    request.end(body);
  });
}
