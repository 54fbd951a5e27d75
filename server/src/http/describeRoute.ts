import type {RouteConfig} from '@hono/zod-openapi';
import {fields, type Route, type RouteName, ROUTES} from '@saakh/core/api';
import type {z} from 'zod';

type JsonContent = {description: string; content: {'application/json': {schema: z.ZodType}}};

export const json = (description: string, schema: z.ZodType): JsonContent => ({description, content: {'application/json': {schema}}});

/** A route of core's table as OpenAPI has it, which drives both the checking of requests and the published document. */
export const describeRoute = (name: RouteName): RouteConfig => {
  const route: Route = ROUTES[name];
  return {
    method: name.startsWith('GET') ? 'get' : 'post',
    path: name.replace(/^\w+ /, '/api').replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.open ? [] : [{bearer: []}],
    request: {params: route.params, query: route.query, body: route.body && {required: true, ...json('At most 16 kB', route.body)}},
    responses: {
      200: route.reply ? json('Done', route.reply) : {description: 'The file', content: {[route.file]: {schema: {type: 'string', format: 'binary'}}}},
      ...(route.confirms && route.reply && {202: json('Confirming with the bank', route.reply)}),
      default: json('Refused', fields.apiError),
    },
  };
};
