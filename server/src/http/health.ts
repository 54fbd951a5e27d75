import {sql} from 'drizzle-orm';
import {Hono} from 'hono';

import type {Deps} from '../deps';

/** Readiness leaves the card system out: with the bank down, an instance still serves sign-in and stored summaries. */
export const healthRoutes = ({db}: Deps): Hono =>
  new Hono()
    .get('/live', c => c.json({}, 200, {'cache-control': 'no-store'}))
    .get('/ready', async c => {
      await db.execute(sql`select 1`);
      return c.json({}, 200, {'cache-control': 'no-store'});
    });
