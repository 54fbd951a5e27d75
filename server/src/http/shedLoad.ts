import type {RouteName} from '@saakh/core/api';
import type {MiddlewareHandler} from 'hono';

import type {Deps} from '../deps';
import {refuse} from './errors';

/** All that a signed-in holder needs to block or hot-list a card. */
const URGENT: RouteName[] = [
  'GET /services',
  'POST /services/block',
  'POST /services/hotlist',
  'POST /otp/send',
  'POST /otp/resend',
  'POST /auth/activity',
  'POST /auth/logout',
];
const URGENT_PATHS = new Set(URGENT.map(name => name.replace(/^\w+ /, '/api')));

/** Past the limit a request gets a quick 503 instead of a place in an ever longer queue. */
export const shedLoad = ({settings, metrics}: Deps): MiddlewareHandler => {
  let inFlight = 0;
  return async (c, next) => {
    if (inFlight >= settings.MAX_REQUESTS_AT_ONCE && !URGENT_PATHS.has(c.req.path)) {
      metrics.shed.inc();
      return refuse(c, 'busy', {retryAfterSeconds: 2});
    }
    inFlight += 1;
    try {
      await next();
    } finally {
      inFlight -= 1;
    }
  };
};
