import type {OpenAPIHono} from '@hono/zod-openapi';
import {type Route, type RouteName, ROUTES} from '@saakh/core/api';
import type {Context} from 'hono';

import type {Deps} from '../deps';
import {describeRoute} from './describeRoute';
import type {AppEnv, Download, OpenHandlers, SignedInHandlers} from './handlers';

type Checked = Context<AppEnv, string, {out: Record<'param' | 'query' | 'json', object | undefined>}>;
type AnyHandler = (deps: Deps, caller: unknown, input: unknown) => Promise<{confirming?: boolean}>;

const download = (c: Checked, type: string, {fileName, content}: Download): Response =>
  c.body(content, 200, {'content-type': type, 'content-disposition': `attachment; filename="${fileName}"`});

export const mount = (app: OpenAPIHono<AppEnv>, handlers: OpenHandlers | SignedInHandlers): void => {
  for (const [name, handler] of Object.entries(handlers) as [RouteName, AnyHandler][]) {
    const {open, file}: Route = ROUTES[name];
    const answer = async (c: Checked): Promise<Response> => {
      const input = {...c.req.valid('query'), ...c.req.valid('json'), ...c.req.valid('param')};
      const reply = await handler(c.get('deps'), open ? c.get('visitor') : c.get('session'), input);
      return file ? download(c, file, reply as Download) : c.json(reply, reply.confirming ? 202 : 200);
    };
    // `Handler` has already tied each operation's types to its route's schemas.
    app.openapi(describeRoute(name), answer as never);
  }
};
