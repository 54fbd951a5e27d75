import type {MiddlewareHandler} from 'hono';
import {bodyLimit} from 'hono/body-limit';

import {refuse} from './errors';

const maxSize = 16 * 1024;

const measureBody = bodyLimit({maxSize, onError: c => refuse(c, 'too_large')});

/** Node holds a body to its declared length. Hono's check would first turn it into a web stream, which costs as much as a query. */
export const limitBody: MiddlewareHandler = (c, next) => (Number(c.req.header('content-length')) <= maxSize ? next() : measureBody(c, next));
