import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { contract } from '@lectern/core/contract';
import {
  fillPath,
  isByAudience,
  paramNames,
  takesQuery,
  type Route,
  type Routes,
} from '@lectern/core/contract/route';
import { problemDocument } from '@lectern/core/contract/system';
import * as z from 'zod';

const problemReply = {
  description: 'A problem document',
  content: { 'application/problem+json': { schema: problemDocument.meta({ id: 'Problem' }) } },
};

function successReply({ method, output, bytes, csv, status }: Route): RouteConfig['responses'] {
  if (bytes && method === 'GET') {
    return { 200: { description: 'The content', content: { [bytes]: { schema: {} } } } };
  }
  if (!output) return { [status ?? (method === 'HEAD' ? 200 : 204)]: { description: 'Done' } };
  const schema = isByAudience(output) ? z.union([output.staff, output.participant]) : output;
  const content = { 'application/json': { schema }, ...(csv && { 'text/csv': { schema: {} } }) };
  return { [status ?? 200]: { description: 'Done', content } };
}

function describeRoute(feature: string, name: string, route: Route): RouteConfig {
  const { input, access } = route;
  const inBody = input && !takesQuery(route);
  return {
    operationId: `${feature}.${name}`,
    tags: [feature],
    method: route.method.toLowerCase() as RouteConfig['method'],
    path: fillPath(route, (param) => `{${param}}`),
    summary: route.summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ token: [] }],
    request: {
      params: z.object(Object.fromEntries(paramNames(route).map((param) => [param, z.string()]))),
      query: inBody ? undefined : input,
      body: inBody ? { content: { 'application/json': { schema: input } } } : undefined,
    },
    responses: { ...successReply(route), default: problemReply },
  };
}

export function describeApi(): object {
  const routes = Object.entries<Routes>(contract).flatMap(([feature, featureRoutes]) =>
    Object.entries(featureRoutes).map(([name, route]) => describeRoute(feature, name, route)),
  );
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'token',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({ type: 'route' as const, route })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Lectern', version: '1' },
    servers: [{ url: '/api' }],
  });
}
