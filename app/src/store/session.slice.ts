import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {StoredItems} from '../services/storedItems';
import {vault} from '../services/vault';

type LiveSession = StoredItems['session'];

export type SessionState = {
  live: LiveSession | null;
  /** What last happened to it since the app started. */
  change: 'none' | 'signed_in' | 'signed_out' | 'expired';
  /** Rises each time the holder switches cards. */
  cardSwitches: number;
};

const restore = (): SessionState => {
  const stored = vault.read('session');
  return {live: stored && stored.expiresAt > Date.now() ? stored : null, change: 'none', cardSwitches: 0};
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: restore,
  reducers: {
    sessionBegan: (state, {payload}: PayloadAction<LiveSession>) => ({...state, live: payload, change: 'signed_in'}),
    sessionEnded: (state, {payload}: PayloadAction<'signed_out' | 'expired'>) => ({...state, live: null, change: payload}),
    sessionExtended: (state, {payload}: PayloadAction<number>) => {
      if (state.live) state.live.expiresAt = payload;
    },
    /** Stays with the card first shown, even if hot-listing it makes another the server's default. */
    cardShown: (state, {payload}: PayloadAction<string>) => {
      if (state.live) state.live.cardId ??= payload;
    },
    cardSwitched: (state, {payload}: PayloadAction<string>) => {
      if (state.live) state.live.cardId = payload;
      state.cardSwitches += 1;
    },
  },
});

export const {sessionBegan, sessionEnded, sessionExtended, cardShown, cardSwitched} = sessionSlice.actions;
