import {once} from 'node:events';
import {createServer, type Server} from 'node:http';

import {getRequestListener} from '@hono/node-server';

export type App = {fetch: Parameters<typeof getRequestListener>[0]};

/** Longer than a load balancer keeps an idle connection, or it would send requests down one that we are closing. */
const KEEP_ALIVE_MS = 75_000;

export const listen = async (app: App, host: string, port: number): Promise<Server> => {
  const server = createServer({keepAliveTimeout: KEEP_ALIVE_MS, headersTimeout: 20_000, requestTimeout: 20_000}, getRequestListener(app.fetch));
  await once(server.listen({port, host, backlog: 4096}), 'listening');
  return server;
};

/** Takes no more connections, and resolves once the requests in flight are answered. */
export const drain = async (server: Server): Promise<void> => {
  server.prependListener('request', (_, response) => response.setHeader('connection', 'close'));
  const closing = setInterval(() => server.closeIdleConnections(), 50);
  await once(server.close(), 'close');
  clearInterval(closing);
};
