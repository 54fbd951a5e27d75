import {randomUUID} from 'node:crypto';

import type {MiddlewareHandler} from 'hono';
import {matchedRoutes} from 'hono/route';
import proxyAddress from 'proxy-addr';

import type {Deps} from '../deps';
import type {AppEnv} from './handlers';
import {guardPorts} from '../ports/guardPorts';

/** Gives a request its id, caller and deps, then logs and times it. Only the route's pattern is logged: a path or query can hold anything. */
export const observe =
  (deps: Deps): MiddlewareHandler<AppEnv> =>
  async (c, next) => {
    const started = performance.now();
    const requestId = randomUUID();
    const {incoming, outgoing} = c.env;
    outgoing.setHeader('x-request-id', requestId).setHeader('cache-control', 'no-store').setHeader('x-content-type-options', 'nosniff');
    c.set('requestId', requestId);
    c.set('deps', guardPorts(deps, requestId));
    c.set('visitor', {
      address: proxyAddress(incoming, deps.settings.TRUSTED_PROXIES) ?? 'gone',
      token: /^Bearer +(\S+)$/i.exec(incoming.headers.authorization ?? '')?.[1],
    });

    await next();

    const matched = matchedRoutes(c).find(({path}) => !path.endsWith('*'));
    const labels = {route: matched ? `${matched.method} ${matched.path}` : 'unknown', status: c.res.status};
    const ms = performance.now() - started;
    deps.metrics.requests.observe(labels, ms / 1000);
    deps.log.info({requestId, route: labels.route, status: labels.status, ms: Math.round(ms)}, 'request');
  };
