import {type ErrorCode, ERRORS} from '@saakh/core';
import type {ApiError} from '@saakh/core/api';

export const errorBody = (code: ErrorCode, details?: ApiError['details']): ApiError => ({code, message: ERRORS[code][1], details});

/** Thrown by an operation to answer with one of the API's errors. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: ApiError['details'],
  ) {
    super(code);
  }
}

/** For `.catch`: a silent card system or gateway gives `undefined`, and any other failure stands. */
export const ifUnavailable = (error: unknown): undefined => {
  if (error instanceof Refusal && (error.code === 'bank_unavailable' || error.code === 'gateway_unavailable')) return undefined;
  throw error;
};
