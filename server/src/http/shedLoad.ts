import {performance} from 'node:perf_hooks';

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

/** Enough to keep the CPU fed. More would only lengthen each turn of the event loop, and Node accepts one new connection a turn. */
const WHEN_OUT_OF_CPU = 40;

const watchCpu = (): (() => boolean) => {
  let [sample, sampledAt, isSpent] = [performance.eventLoopUtilization(), performance.now(), false];
  return () => {
    if (performance.now() - sampledAt > 100) {
      isSpent = performance.eventLoopUtilization(sample).utilization > 0.9;
      [sample, sampledAt] = [performance.eventLoopUtilization(), performance.now()];
    }
    return isSpent;
  };
};

/** A request gets a quick 503 instead of a place in an ever longer queue. Many may wait on a slow bank, and only a few for the CPU. */
export const shedLoad = ({settings, metrics}: Deps): MiddlewareHandler => {
  const isOutOfCpu = watchCpu();
  let inFlight = 0;
  return async (c, next) => {
    const isFull = (isOutOfCpu() && inFlight >= WHEN_OUT_OF_CPU) || inFlight >= settings.MAX_REQUESTS_AT_ONCE;
    if (isFull && !URGENT_PATHS.has(c.req.path)) {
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
