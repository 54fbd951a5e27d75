import type {AddressInfo} from 'node:net';

import {type App, listen} from '@saakh/server/http/listen';
import {Hono} from 'hono';

/** Where to listen, and the name that others reach it by. Port 0 takes a free one. */
export type Place = {bind: string; host: string; port: number};

export type Served = {url: string; close: () => Promise<void>};

/** Listens first, since an app may need to know its own address. */
export const serve = async (
  makeApp: (url: string) => App,
  {bind, host, port}: Place = {bind: '127.0.0.1', host: '127.0.0.1', port: 0},
): Promise<Served> => {
  const server = await listen({fetch: (...request) => app.fetch(...request)}, bind, port);
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  const app = makeApp(url);
  return {url, close: () => new Promise(closed => server.close(() => closed()).closeAllConnections())};
};

export const freePort = async (place?: Place): Promise<number> => {
  const {url, close} = await serve(() => new Hono(), place);
  await close();
  return Number(new URL(url).port);
};
