import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type * as z from 'zod';
import { contract, type Contract } from './contract/index.ts';
import {
  fillPath,
  paramNames,
  takesQuery,
  type OutputSchemaOf,
  type ParamsOf,
  type Route,
  type Routes,
} from './contract/route.ts';

/** A call's path parameters and input, in one object. */
export type RequestOf<R extends Route> = ParamsOf<R> &
  (R extends { input: infer Input } ? z.input<Input> : unknown);

export type ReplyOf<R extends Route> = z.output<OutputSchemaOf<R>>;

type Call<R extends Route> =
  Record<never, never> extends RequestOf<R>
    ? (request?: RequestOf<R>, config?: AxiosRequestConfig) => Promise<ReplyOf<R>>
    : (request: RequestOf<R>, config?: AxiosRequestConfig) => Promise<ReplyOf<R>>;

type FeatureClient<Feature> = {
  [
    Name in keyof Feature as Feature[Name] extends { bytes: string; output?: undefined }
      ? never
      : Name
  ]: Feature[Name] extends Route ? Call<Feature[Name]> : never;
};

/** One function per JSON route, as in `client.courses.update({ id, title })`. */
export type Client = { [Feature in keyof Contract]: FeatureClient<Contract[Feature]> };

/** The HTTP request for a call to a route. */
export function describeCall(route: Route, request: Record<string, unknown>): AxiosRequestConfig {
  const url = fillPath(route, (name) => encodeURIComponent(String(request[name])));
  const inPath = paramNames(route);
  const input = Object.fromEntries(
    Object.entries(request).filter(([name]) => !inPath.includes(name)),
  );
  return {
    method: route.method,
    url,
    ...(takesQuery(route) ? { params: input } : { data: input }),
  };
}

/** `http` has the API's address as its base URL, and adds the token. */
export function createClient(http: AxiosInstance): Client {
  const callOf =
    (route: Route) =>
    async (request: Record<string, unknown> = {}, config?: AxiosRequestConfig) => {
      const reply = await http.request<unknown>({ ...describeCall(route, request), ...config });
      return route.output ? reply.data : undefined;
    };

  const client = mapValues<Routes, unknown>(contract, (routes) => mapValues(routes, callOf));
  return client as Client;
}

function mapValues<From, To>(
  record: Record<string, From>,
  convert: (value: From) => To,
): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}
