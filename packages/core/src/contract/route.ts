import type * as z from 'zod';

export const roles = ['admin', 'trainer', 'participant'] as const;
export type Role = (typeof roles)[number];

/** The roles that each access rule admits. A `public` route needs no token. */
export const admittedRoles = {
  member: roles,
  participant: ['participant'],
  staff: ['admin', 'trainer'],
  admin: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Access = 'public' | keyof typeof admittedRoles;

/** Staff and participants get separate schemas, so that a staff field cannot leak by accident. */
export interface OutputByAudience {
  staff: z.ZodType;
  participant: z.ZodType;
}

export interface Route {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. Parameters named `id` or `…Id` must be UUIDs. */
  path: `/${string}`;
  summary: string;
  access: Access;
  /** The query string of a GET or DELETE, and the JSON body of anything else. */
  input?: z.ZodObject;
  /** A reply carries only what this names. With neither `output` nor `bytes` it is a 204. */
  output?: z.ZodType | OutputByAudience;
  /** The media type of a route that exchanges bytes. Without `output`, its handler replies. */
  bytes?: string;
  /** With `format=csv`, its handler writes the reply as a table itself. */
  csv?: true;
  status?: 201;
}

export type Routes = Record<string, Route>;

/** What can go wrong, by stable code: the HTTP status and a sentence, with `{{values}}`. */
export type Problems = Record<string, readonly [status: number, detail: string]>;

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

export type OutputSchemaOf<R extends Route> = R extends { output: infer Output }
  ? Output extends OutputByAudience
    ? Output['staff'] | Output['participant']
    : Output
  : z.ZodVoid;

export function isStaff(role: Role): boolean {
  return role !== 'participant';
}

export function takesQuery(route: Route): boolean {
  return route.method === 'GET' || route.method === 'DELETE' || route.bytes !== undefined;
}

export function isByAudience(output: z.ZodType | OutputByAudience): output is OutputByAudience {
  return 'staff' in output;
}

export function fillPath(route: Route, valueOf: (name: string) => string): string {
  return route.path.replace(/:(\w+)/g, (_match, name: string) => valueOf(name));
}

export function paramNames(route: Route): string[] {
  return route.path.match(/(?<=:)\w+/g) ?? [];
}
