import {combineSlices, configureStore, createListenerMiddleware, isAnyOf, type Store} from '@reduxjs/toolkit';
import {useSelector, useStore} from 'react-redux';

import {checkoutSlice, paymentPageClosed} from './checkout.slice';
import {deviceSlice} from './device.slice';
import {readsApi, readsOutdated} from './reads.api';
import {cardSwitched, sessionBegan, sessionEnded, sessionSlice} from './session.slice';
import {biometrics} from '../services/biometrics';
import {files} from '../services/files';
import {vault} from '../services/vault';

const reducer = combineSlices(sessionSlice, deviceSlice, checkoutSlice, readsApi);

export type State = ReturnType<typeof reducer>;
export type AppStore = Store<State>;

const keepOnDevice = (now: State, before?: State): void => {
  if (now.session.live !== before?.session.live) vault.write('session', now.session.live);
  for (const key of ['bank', 'summary', 'biometrics'] as const) if (now.device[key] !== before?.device[key]) vault.write(key, now.device[key]);
  if (before?.device.biometrics?.deviceId && !now.device.biometrics?.deviceId) void biometrics?.dropSecret();
  if (!before || now.session.live?.token !== before.session.live?.token) files.clear();
};

export const createStore = (): AppStore => {
  const effects = createListenerMiddleware<State>();
  effects.startListening({
    predicate: (_, now, before) => now.session !== before.session || now.device !== before.device,
    effect: (_, {getState, getOriginalState}) => keepOnDevice(getState(), getOriginalState()),
  });
  effects.startListening({
    matcher: isAnyOf(sessionBegan, sessionEnded, cardSwitched),
    effect: (_, {dispatch}) => void dispatch(readsApi.util.resetApiState()),
  });
  effects.startListening({actionCreator: paymentPageClosed, effect: (_, {dispatch}) => void dispatch(readsOutdated())});

  // The development checks would walk every loaded transaction on each action.
  const store = configureStore({
    reducer,
    middleware: usual => usual({immutableCheck: false, serializableCheck: false}).prepend(effects.middleware).concat(readsApi.middleware),
    devTools: __DEV__,
  });
  keepOnDevice(store.getState());
  return store;
};

export const useAppStore = useStore.withTypes<AppStore>();
export const useStored = useSelector.withTypes<State>();
