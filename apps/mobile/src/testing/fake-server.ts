import { problems, type ProblemCode } from '@lectern/core/contract';
import { fillPath, type Route } from '@lectern/core/contract/route';
import type { ProblemDocument } from '@lectern/core/contract/system';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { network } from './device';

interface Received {
  url: string;
  /** The body, or the query's parameters. */
  input: unknown;
  headers: Record<string, unknown>;
}

class Problem {
  constructor(readonly document: ProblemDocument) {}
}

let served: { route: Route; reply: unknown; received: Received[] }[] = [];

/** A reply that refuses the request, as in `serve(route, problem('not_allowed'))`. */
export function problem(code: ProblemCode, more?: Partial<ProblemDocument>) {
  const [status, detail] = problems[code];
  return new Problem({ type: 'about:blank', title: code, status, code, detail, ...more });
}

/**
 * Answers a route with `reply`, or with what it gives if it is a function, from now on.
 * Gives the list to which the route's requests are added. A route not served is `not_found`.
 */
export function serve(route: Route, reply?: unknown): Received[] {
  const received: Received[] = [];
  served.unshift({ route, reply, received });
  return received;
}

export function resetServer() {
  served = [];
}

async function answer(config: InternalAxiosRequestConfig): Promise<unknown> {
  const { url = '', method, data, params, headers } = config;
  const match = served.find(
    ({ route }) =>
      route.method.toLowerCase() === method &&
      new RegExp(`^${fillPath(route, () => '[^/]+')}$`).test(url),
  );
  if (!match) return problem('not_found');
  const input = data && !match.route.bytes ? JSON.parse(data) : params;
  const request = { url, input, headers: headers.toJSON() };
  match.received.push(request);
  return typeof match.reply === 'function' ? match.reply(request) : match.reply;
}

axios.defaults.adapter = async (config) => {
  const { isConnected } = await network.getNetworkStateAsync();
  if (!isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const reply = await answer(config);
  const response = { config, headers: {}, statusText: '', status: 200, data: reply };
  if (!(reply instanceof Problem)) return response;
  const refusal = { ...response, status: reply.document.status, data: reply.document };
  throw new AxiosError(reply.document.detail, undefined, config, undefined, refusal);
};
