import {combineSlices, configureStore, createDynamicMiddleware, type Store} from '@reduxjs/toolkit';
import {useSelector, useStore} from 'react-redux';

import {checkoutSlice} from './checkout.slice';
import {deviceSlice} from './device.slice';
import {sessionSlice} from './session.slice';
import {biometrics} from '../services/biometrics';
import {files} from '../services/files';
import {vault} from '../services/vault';

export const reducer = combineSlices(sessionSlice, deviceSlice, checkoutSlice);
export const laterMiddleware = createDynamicMiddleware();

export type State = ReturnType<typeof reducer>;
export type AppStore = Store<State>;

const keepOnDevice = (now: State, before?: State): void => {
  if (now.session.live !== before?.session.live) vault.write('session', now.session.live);
  for (const key of ['bank', 'summary', 'biometrics'] as const) if (now.device[key] !== before?.device[key]) vault.write(key, now.device[key]);
  if (before?.device.biometrics?.deviceId && !now.device.biometrics?.deviceId) void biometrics?.dropSecret();
  if (!before || now.session.live?.token !== before.session.live?.token) files.clear();
};

export const createStore = (): AppStore => {
  // The development checks would walk every loaded transaction on each action.
  const store = configureStore({
    reducer,
    middleware: usual => usual({immutableCheck: false, serializableCheck: false}).concat(laterMiddleware.middleware),
    devTools: __DEV__,
  });
  let kept = store.getState();
  keepOnDevice(kept);
  store.subscribe(() => {
    const before = kept;
    keepOnDevice((kept = store.getState()), before);
  });
  return store;
};

export const useAppStore = useStore.withTypes<AppStore>();
export const useStored = useSelector.withTypes<State>();
