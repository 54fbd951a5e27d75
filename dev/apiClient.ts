import {describeCall} from '@saakh/core';
import type {ApiError, Reply, RouteName, Sent} from '@saakh/core/api';

import type {Message} from './outside/mailServer';

export type Answer<Name extends RouteName> = {status: number; headers: Headers; body: Reply<Name> & Partial<ApiError>; file: Buffer};

export type Client = <Name extends RouteName>(name: Name, input?: Sent<Name>) => Promise<Answer<Name>>;

/** Calls the API as the app would, on whichever instance `url` gives each time. */
export const apiClient =
  (url: () => string, token?: string): Client =>
  async (name, input) => {
    const call = describeCall(name, input as object);
    const reply = await fetch(url() + call.url, {
      method: call.method,
      body: JSON.stringify(call.body),
      headers: {'content-type': 'application/json', ...(token && {authorization: `Bearer ${token}`})},
    });
    const {status, headers} = reply;
    const file = Buffer.from(await reply.arrayBuffer());
    return {status, headers, file, body: headers.get('content-type')?.includes('json') ? JSON.parse(file.toString()) : {}};
  };

export const latestCode = (inbox: Message[], mobile: string | null): string | undefined =>
  inbox.findLast(({to, text}) => to === mobile && /^\d{6} /.test(text))?.text.slice(0, 6);
