import type {Dispatch} from '@reduxjs/toolkit';
import type {Reply, RouteName, Sent} from '@saakh/core/api';

import {sessionEnded, type SessionState} from './session.slice';
import {ApiFailure, callApi} from '../services/api';

export type StoreAccess = {dispatch: Dispatch; getState: () => {session: SessionState}};

/** Does something with the session's token. If the session changes meanwhile, the answer belongs to the user who left, and is dropped. */
export const inSession = async <Result>({dispatch, getState}: StoreAccess, work: (token: string | undefined) => Promise<Result>): Promise<Result> => {
  const currentToken = (): string | undefined => getState().session.live?.token;
  const token = currentToken();
  const [outcome] = await Promise.allSettled([work(token)]);
  if (currentToken() !== token) throw new ApiFailure({code: 'session_ended'});
  if (outcome.status === 'fulfilled') return outcome.value;
  if (outcome.reason instanceof ApiFailure && outcome.reason.problem.code === 'session_ended' && token) dispatch(sessionEnded('expired'));
  throw outcome.reason;
};

/** Not an action, so the passwords, PINs and codes that it carries never pass through the store. */
export const call = <Name extends RouteName>(store: StoreAccess, name: Name, input: Sent<Name>): Promise<Reply<Name>> =>
  inSession(store, token => callApi(name, input, token));
