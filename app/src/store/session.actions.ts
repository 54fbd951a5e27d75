import type {SessionGrant} from '@saakh/core/api';

import type {AppStore} from '.';
import {call} from './call';
import {sessionBegan, sessionEnded, sessionExtended} from './session.slice';
import {callApi} from '../services/api';

export const beginSession = (store: AppStore, {token, profile, expiresInSeconds}: SessionGrant): void => {
  store.dispatch(sessionBegan({token, profile, expiresAt: Date.now() + expiresInSeconds * 1000}));
};

export const reportActivity = async (store: AppStore): Promise<void> => {
  const askedAt = Date.now();
  const {expiresInSeconds} = await call(store, 'POST /auth/activity', {});
  store.dispatch(sessionExtended(askedAt + expiresInSeconds * 1000));
};

/** The device is cleared at once, whether or not the server can be told. Untold, it ends the session within five minutes. */
export const signOut = (store: AppStore): void => {
  callApi('POST /auth/logout', {}, store.getState().session.live?.token).catch(() => undefined);
  store.dispatch(sessionEnded('signed_out'));
};
