import type {AppStore} from '.';
import {call} from './call';
import {remembered} from './device.slice';
import {beginSession} from './session.actions';
import {ApiFailure} from '../services/api';
import {biometrics} from '../services/biometrics';

/** Records that the signed-in user has had the offer, and what came of it. */
export const noteBiometricChoice = (store: AppStore, deviceId?: string): void => {
  const profile = store.getState().session.live?.profile;
  if (profile) store.dispatch(remembered({biometrics: {userId: profile.userId, userName: profile.userName, deviceId}}));
};

/** For when the server has already revoked the secret, or the device has lost it. The next sign-in offers it afresh. */
export const forgetBiometrics = (store: AppStore): void => {
  if (store.getState().device.biometrics?.deviceId) store.dispatch(remembered({biometrics: null}));
};

export const turnBiometricsOn = async (store: AppStore, prompt: string): Promise<void> => {
  const {deviceId, secret} = await call(store, 'POST /auth/devices', {});
  if (await biometrics?.keepSecret(secret, prompt)) noteBiometricChoice(store, deviceId);
  else await call(store, 'POST /auth/devices/:deviceId/remove', {deviceId});
};

export const turnBiometricsOff = async (store: AppStore): Promise<void> => {
  const deviceId = store.getState().device.biometrics?.deviceId;
  if (deviceId) await call(store, 'POST /auth/devices/:deviceId/remove', {deviceId});
  noteBiometricChoice(store);
};

/** False if the user was not recognised or chose the password. */
export const unlockWithBiometrics = async (store: AppStore, prompt: string): Promise<boolean> => {
  const deviceId = store.getState().device.biometrics?.deviceId;
  const read = deviceId && (await biometrics?.readSecret(prompt));
  if (!deviceId || !read || read === 'denied') return false;
  try {
    if (read === 'lost') throw new ApiFailure({code: 'device_not_enrolled'});
    beginSession(store, await call(store, 'POST /auth/unlock', {deviceId, ...read}));
    return true;
  } catch (failure) {
    if (failure instanceof ApiFailure && failure.problem.code === 'device_not_enrolled') forgetBiometrics(store);
    throw failure;
  }
};
