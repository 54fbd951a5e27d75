import {type ErrorCode, ERRORS} from '@saakh/core';
import type {ApiError} from '@saakh/core/api';
import type {Context, ErrorHandler} from 'hono';
import {HTTPException} from 'hono/http-exception';
import type {Logger} from 'pino';
import type {z} from 'zod';

import {isDatabaseTrouble} from '../database/connection';
import {describeError} from '../operations/log';
import {errorBody, Refusal} from '../refusal';
import type {AppEnv} from './handlers';

export const refuse = (c: Context, code: ErrorCode, details?: ApiError['details']): Response => {
  if (details?.retryAfterSeconds) c.header('retry-after', String(details.retryAfterSeconds));
  return c.json(errorBody(code, details), ERRORS[code][0]);
};

/** Names the field and its problem, and never repeats the value. */
export const invalidRequest = ({issues: [issue]}: z.ZodError): Refusal =>
  new Refusal('invalid_request', {field: issue?.path.join('.'), problem: issue?.code === 'custom' ? issue.message : issue?.code});

export const answerError =
  (log: Logger): ErrorHandler<AppEnv> =>
  (error, c) => {
    if (error instanceof Refusal) return refuse(c, error.code, error.details);
    if (error instanceof HTTPException)
      return error.status === 415 ? refuse(c, 'unsupported_type') : refuse(c, 'invalid_request', {problem: 'malformed_json'});
    log.error({requestId: c.get('requestId'), error: describeError(error)}, 'request failed');
    return refuse(c, isDatabaseTrouble(error) ? 'busy' : 'internal');
  };
