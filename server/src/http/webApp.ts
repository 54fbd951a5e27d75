import {serveStatic} from '@hono/node-server/serve-static';
import {Hono, type MiddlewareHandler} from 'hono';

import {pageHeaders} from './pageHeaders';

const files = (root: string, cacheControl: string, path?: string): MiddlewareHandler =>
  serveStatic({root, path, precompressed: true, onFound: (_, c) => c.header('cache-control', cacheControl)});

/** Serves the web build. Any address that is not a file is one of the app's screens. */
export const webApp = (root: string): Hono =>
  new Hono()
    .use(pageHeaders)
    .on('GET', ['/_expo/static/*', '/assets/*'], files(root, 'public, max-age=31536000, immutable'), c => c.notFound())
    .get('*', files(root, 'no-cache'), files(root, 'no-cache', 'index.html'));
