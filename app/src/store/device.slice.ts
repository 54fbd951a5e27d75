import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {cardSwitched, sessionBegan, sessionEnded, sessionSlice} from './session.slice';
import {biometrics} from '../services/biometrics';
import type {StoredItems} from '../services/storedItems';
import {vault} from '../services/vault';

type DeviceState = {[Key in 'bank' | 'summary' | 'biometrics']: StoredItems[Key] | null};

/** A summary outlives its session only where the device's own unlock can guard it. */
const canGuardSummary = biometrics !== undefined;

const restore = (): DeviceState => ({
  bank: vault.read('bank'),
  biometrics: vault.read('biometrics'),
  summary: canGuardSummary || sessionSlice.getInitialState().live ? vault.read('summary') : null,
});

/** What this device remembers for when there is no connection or no session. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: restore,
  reducers: {remembered: (state, {payload}: PayloadAction<Partial<DeviceState>>) => ({...state, ...payload})},
  extraReducers: builder =>
    builder
      .addCase(cardSwitched, state => ({...state, summary: null}))
      .addCase(sessionBegan, (state, {payload: {profile}}) => {
        if (state.summary?.userId !== profile.userId) state.summary = null;
        if (state.biometrics?.userId !== profile.userId) state.biometrics = null;
      })
      .addCase(sessionEnded, (state, {payload}) => {
        if (payload === 'signed_out' || !canGuardSummary) state.summary = null;
      }),
});

export const {remembered} = deviceSlice.actions;
