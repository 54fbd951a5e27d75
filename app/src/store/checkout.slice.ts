import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Checkout} from '@saakh/core/api';

import {sessionBegan} from './session.slice';

type CheckoutState = {userId: string; paymentId: string; page: Checkout['page']} | null;

/** A payment whose result its payer has yet to see. It outlives the session, as a slow bank's page may. */
export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState: null as CheckoutState,
  reducers: {
    checkoutBegan: (_, {payload}: PayloadAction<CheckoutState>) => payload,
    paymentPageClosed: state => state && {...state, page: null},
    resultSeen: () => null,
  },
  extraReducers: builder => builder.addCase(sessionBegan, (state, {payload}) => (state?.userId === payload.profile.userId ? state : null)),
});

export const {checkoutBegan, paymentPageClosed, resultSeen} = checkoutSlice.actions;
