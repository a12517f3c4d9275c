import type { RequestOf } from '@lectern/core/client';
import type { Route, Routes } from '@lectern/core/contract/route';
import type { AxiosRequestConfig } from 'axios';
import type { Visitor } from '../../scenario/people.ts';
import type { Neighbour, World } from './world.ts';

/**
 * A request that succeeds for its owner. If it names a row by id, the sweep expects everyone else
 * to be refused: foreigners always, and neighbours unless they are in `sharedWith`.
 */
export interface Attempt<Request = Record<string, unknown>> {
  owner: Visitor;
  request: Request;
  /** Headers and a body, for a route that exchanges bytes. */
  config?: AxiosRequestConfig;
  sharedWith?: readonly Neighbour[];
  /** For a write that a repeat with its Idempotency-Key does not simply confirm. */
  repeat?: { status: number; because: string };
}

type Case<R extends Route> = (
  world: World,
) => Attempt<RequestOf<R>> | Promise<Attempt<RequestOf<R>>>;

/** A case for every route of a feature's contract. */
export type Cases<Feature extends Routes> = { [Name in keyof Feature]: Case<Feature[Name]> };
