import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import type {CardSummary, RouteName, TransactionPage} from '@saakh/core/api';

import {laterMiddleware, reducer} from '.';
import {call, type StoreAccess} from './call';
import {remembered} from './device.slice';
import {cardShown, cardSwitched} from './session.slice';
import type {Problem} from '../services/api';
import {problemOf} from '../services/problemOf';

export type ReadName = Extract<RouteName, `GET ${string}`> | 'POST /emi/quote';

type Read = {name: ReadName; input?: object};

const rememberSummary = ({dispatch, getState}: StoreAccess, summary: CardSummary): void => {
  const {live} = getState().session;
  if (!live) return;
  // Without the list of cards, whose length could take it past what a secure store holds.
  dispatch(remembered({summary: {...summary, cards: [], userId: live.profile.userId}}));
  dispatch(cardShown(summary.cardId));
  // Reads sent alongside the first summary named no card, and with several may have been answered for another.
  if (!live.cardId && summary.cards.length > 1) dispatch(readsOutdated());
};

const baseQuery: BaseQueryFn<Read, unknown, Problem> = async ({name, input}, api) => {
  const store = api as StoreAccess;
  const {live, cardSwitches} = store.getState().session;
  try {
    const data = await call(store, name, {cardId: live?.cardId, ...input});
    if (name === 'GET /card' && cardSwitches === store.getState().session.cardSwitches) rememberSummary(store, data as CardSummary);
    return {data};
  } catch (error) {
    return {error: problemOf(error)};
  }
};

export const readsApi = createApi({
  baseQuery,
  reducerPath: 'reads',
  tagTypes: ['read'],
  keepUnusedDataFor: 300,
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    read: build.query<unknown, Read>({query: read => read, providesTags: ['read']}),
    pages: build.infiniteQuery<TransactionPage, Read, string>({
      query: ({queryArg: {name, input}, pageParam}) => ({name, input: {...input, cursor: pageParam || undefined}}),
      infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
      providesTags: ['read'],
    }),
  }),
});

// Joins the store when it loads, which in a browser is after Welcome.
reducer.inject(readsApi);
laterMiddleware.addMiddleware(readsApi.middleware);

/** What is on screen is read again now, and the rest when it is next shown. */
export const readsOutdated = (): {type: string} => readsApi.util.invalidateTags(['read']);

export const switchCard = ({dispatch}: StoreAccess, cardId: string): void => {
  dispatch(cardSwitched(cardId));
  dispatch(readsApi.util.resetApiState());
};
