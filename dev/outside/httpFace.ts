import type {Operations, Port} from '@saakh/server/ports/port';
import {Hono} from 'hono';

/** Serves a stand-in the way that the connectors expect a bank to. */
export const httpFace = <Table extends Operations>(operations: Table, port: Port<Table>, token: string): Hono => {
  const face = new Hono().onError((error, c) => c.text(error.message, 503));
  for (const [name, {input}] of Object.entries(operations)) {
    face.post(`/${name}`, async c => {
      if (c.req.header('authorization') !== `Bearer ${token}`) return c.text('Wrong token', 401);
      return c.json((await port[name]?.(input.parse(await c.req.json()) as never)) as object);
    });
  }
  return face;
};
