import type {OpenAPIHono} from '@hono/zod-openapi';
import {type Route, type RouteName, ROUTES} from '@saakh/core/api';
import type {Context} from 'hono';

import type {Deps} from '../deps';
import {describeRoute} from './describeRoute';
import type {AppEnv, Download, OpenHandlers, SignedInHandlers} from './handlers';
import {reply} from './replies';

type Checked = Context<AppEnv, string, {out: Record<'param' | 'query' | 'json', object | undefined>}>;
type AnyHandler = (deps: Deps, caller: unknown, input: unknown) => Promise<{confirming?: boolean}>;

export const mount = (app: OpenAPIHono<AppEnv>, handlers: OpenHandlers | SignedInHandlers): void => {
  for (const [name, handler] of Object.entries(handlers) as [RouteName, AnyHandler][]) {
    const {open, file}: Route = ROUTES[name];
    const answer = async (c: Checked): Promise<Response> => {
      const input = Object.assign({}, c.req.valid('query'), c.req.valid('json'), c.req.valid('param'));
      const result = await handler(c.get('deps'), open ? c.get('visitor') : c.get('session'), input);
      if (!file) return reply(c, result.confirming ? 202 : 200, 'application/json', JSON.stringify(result));
      const {fileName, content} = result as Download;
      c.env.outgoing.setHeader('content-disposition', `attachment; filename="${fileName}"`);
      return reply(c, 200, file, content);
    };
    // `Handler` has already tied each operation's types to its route's schemas.
    app.openapi(describeRoute(name), answer as never);
  }
};
