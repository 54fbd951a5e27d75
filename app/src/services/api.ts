import {describeCall} from '@saakh/core';
import type {ApiError, Reply, RouteName, Sent} from '@saakh/core/api';
import axios, {type AxiosError, type AxiosRequestConfig} from 'axios';

import {API_URL, REQUEST_TIMEOUT_MS} from '../@config/constants';

export type Problem = {code: ApiError['code'] | 'timed_out' | 'unreachable' | 'download_failed'; details?: ApiError['details']};

/** Carries nothing of the request, which may hold a password or a code. */
export class ApiFailure extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.code);
    this.problem = problem;
  }
}

const PASSING: Problem['code'][] = [
  'timed_out',
  'unreachable',
  'download_failed',
  'internal',
  'busy',
  'bank_unavailable',
  'gateway_unavailable',
  'code_not_sent',
  'history_loading',
];

/** Whether the same request might work if the user tries it again. */
export const isPassing = ({code}: Problem): boolean => PASSING.includes(code);

const problemIn = ({response, code}: AxiosError<Partial<ApiError> | null>): Problem => {
  if (!response) return {code: code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timed_out' : 'unreachable'};
  return {code: response.data?.code ?? 'internal', details: response.data?.details};
};

export const authorised = (token: string | undefined): Record<string, string> => (token ? {Authorization: `Bearer ${token}`} : {});

export const request = <Data>(config: AxiosRequestConfig, token: string | undefined): Promise<Data> =>
  axios<Data>({baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS, headers: authorised(token), ...config}).then(
    response => response.data,
    error => Promise.reject(new ApiFailure(problemIn(error))),
  );

export const callApi = <Name extends RouteName>(name: Name, input: Sent<Name>, token: string | undefined): Promise<Reply<Name>> => {
  const {method, url, body} = describeCall(name, input as object);
  return request({method, url, data: body}, token);
};
