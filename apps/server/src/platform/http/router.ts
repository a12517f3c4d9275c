import { contract, type Contract } from '@lectern/core/contract';
import { id } from '@lectern/core/contract/fields';
import {
  isByAudience,
  isStaff,
  takesQuery,
  type OutputSchemaOf,
  type ParamsOf,
  type Route,
  type Routes,
} from '@lectern/core/contract/route';
import { headers } from '@lectern/core/contract/system';
import express, { type Request, type Response, type Router } from 'express';
import type * as z from 'zod';
import type { Caller, Context } from '../context.ts';
import { onceFor, type Once } from '../once.ts';
import { Problem } from '../problem.ts';
import { admitCaller } from './caller.ts';
import { readJson } from './json-body.ts';
import { networkOf } from './network.ts';
import { shapeReply } from './replies.ts';
import { assertOwnOrigin } from './tokens.ts';

export type InputOf<R extends Route> = R extends { input: infer Input } ? z.output<Input> : never;

/** What a handler gives; the route's output schema then keeps only what it names. */
export type ResultOf<R extends Route> = z.input<OutputSchemaOf<R>>;

/** A request that has passed its route's access rule and validation. */
export interface Call<R extends Route> {
  caller: R['access'] extends 'public' ? undefined : Caller;
  params: ParamsOf<R>;
  input: InputOf<R>;
  once: Once;
  request: Request;
  response: Response;
}

/** A handler for every route of a feature's contract. */
export type Handlers<Feature extends Routes> = {
  [Name in keyof Feature]: (
    context: Context,
    call: Call<Feature[Name]>,
  ) => Promise<ResultOf<Feature[Name]>>;
};

export type AllHandlers = { [Name in keyof Contract]: Handlers<Contract[Name]> };

type AnyHandler = (context: Context, call: object) => Promise<unknown>;

async function readInput(route: Route, request: Request, response: Response): Promise<unknown> {
  if (!route.input) return undefined;
  const parsed = route.input.safeParse(
    takesQuery(route) ? request.query : await readJson(request, response),
  );
  if (parsed.success) return parsed.data;

  // Reversed, so that a field's first complaint is the one that stays.
  const complaints = parsed.error.issues.slice(0, 50).reverse();
  const fields = Object.fromEntries(
    complaints.map(({ path, message }) => [path.join('.'), message]),
  );
  throw new Problem('invalid_input', { fields });
}

function assertIdsAreUuids(params: Request['params']): void {
  for (const [name, value] of Object.entries(params)) {
    if (/^id$|Id$/.test(name) && !id.safeParse(value).success) throw new Problem('not_found');
  }
}

function sendReply(route: Route, caller: Caller | undefined, result: unknown, response: Response) {
  if (!route.output) return response.status(204).end();
  const audience = caller && isStaff(caller.role) ? 'staff' : 'participant';
  const schema = isByAudience(route.output) ? route.output[audience] : route.output;
  return response.status(route.status ?? 200).json(shapeReply(schema, result));
}

function serve(context: Context, route: Route, handler: AnyHandler): express.RequestHandler {
  return async (request, response) => {
    response.locals.route = route.path;
    const isWrite = route.method !== 'GET' && route.method !== 'HEAD';
    if (isWrite) assertOwnOrigin(context, request);
    const caller =
      route.access === 'public' ? undefined : await admitCaller(context, request, route.access);
    response.locals.memberId = caller?.memberId;
    if (!caller && isWrite) {
      await context.limits.signedOutWritesByAddress.spend(networkOf(request));
    }

    const { params } = request;
    assertIdsAreUuids(params);
    const input = await readInput(route, request, response);
    const once = onceFor(context, {
      key: request.get(headers.idempotencyKey),
      callerId: caller?.userId,
      content: [route.method, request.path, input],
    });

    const result = await handler(context, { caller, params, input, once, request, response });
    const repliesItself = route.bytes && !route.output;
    if (!repliesItself && !response.headersSent) sendReply(route, caller, result, response);
  };
}

const firstWordOf = (path: string) => path.split('/', 2)[1]?.toLowerCase();

/** Mounts the whole contract. Express tries routes one by one, so each first word has its own router. */
export function createRouter(context: Context, handlers: AllHandlers): express.RequestHandler {
  const routers = new Map<string | undefined, Router>();
  const handlersByName = handlers as unknown as Record<string, Record<string, AnyHandler>>;
  for (const [feature, routes] of Object.entries<Routes>(contract)) {
    for (const [name, route] of Object.entries(routes)) {
      const handler = handlersByName[feature]?.[name];
      if (!handler) throw new Error(`The route ${feature}.${name} has no handler.`);
      const method = route.method.toLowerCase() as Lowercase<Route['method']>;
      const router = routers.get(firstWordOf(route.path)) ?? express.Router();
      routers.set(firstWordOf(route.path), router);
      router[method](route.path, serve(context, route, handler));
    }
  }
  return (request, response, next) => {
    const router = routers.get(firstWordOf(request.path));
    const refuse = (error?: unknown) => next(error ?? new Problem('not_found'));
    return router ? router(request, response, refuse) : refuse();
  };
}
