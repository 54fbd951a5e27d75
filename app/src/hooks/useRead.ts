import {useIsFocused} from '@react-navigation/native';
import {PAYMENT_POLLING} from '@saakh/core';
import type {Reply, Sent} from '@saakh/core/api';
import {useEffect, useEffectEvent} from 'react';

import {useProblemToast} from './useProblemToast';
import {isToastShowing} from '../components/messages/Toasts';
import {useIsOnline} from '../providers/ConnectionProvider';
import {isPassing, type Problem} from '../services/api';
import {useAppStore} from '../store';
import {type ReadName, readsApi, readsOutdated} from '../store/reads.api';

export type Reading<Data> = {data: Data | undefined; problem: Problem | undefined; isFetching: boolean; refresh: () => void};

type Query = {data?: unknown; currentData?: unknown; error?: unknown; isFetching: boolean};

/** What every read shares: its failure as a toast with Retry, and asking again while `isUnsettled` says that the answer is not final. */
export const useReading = <Data>(
  query: Query,
  isUnsettled?: (data: Data) => boolean,
  everySeconds: number = PAYMENT_POLLING.everySeconds,
): Reading<Data> => {
  const {dispatch} = useAppStore();
  const toastProblem = useProblemToast();
  const [isFocused, isOnline] = [useIsFocused(), useIsOnline()];
  const problem = query.isFetching ? undefined : (query.error as Problem | undefined);
  // While a new question is on its way the last answer stays up, but it must not stand in for one that failed.
  const data = (problem ? query.currentData : query.data) as Data | undefined;
  const isWatched = isFocused && isOnline;
  const isPolling = isWatched && data !== undefined && isUnsettled?.(data) === true;
  const refresh = (): void => void dispatch(readsOutdated());

  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(() => dispatch(readsOutdated()), everySeconds * 1000);
    return () => clearInterval(timer);
  }, [isPolling, everySeconds, dispatch]);

  // A toast that is already up may hold the Retry for something that the user did, which matters more.
  const report = useEffectEvent(
    (failure: Problem) => isPassing(failure) && isWatched && !isPolling && !isToastShowing() && toastProblem(failure, refresh),
  );
  useEffect(() => {
    if (problem) report(problem);
  }, [problem]);

  return {data, problem, refresh, isFetching: query.isFetching};
};

/** Reads about the chosen card each time the screen comes into view, showing the last answer meanwhile. */
export const useRead = <Name extends ReadName>(name: Name, input?: Sent<Name>, isUnsettled?: (reply: Reply<Name>) => boolean): Reading<Reply<Name>> =>
  useReading(readsApi.useReadQuery({name, input: input as object}, {skip: !useIsFocused()}), isUnsettled);

/** Two reads that a screen needs both of. They are sent together, so they cost one round trip. */
export const together = <A, B>(a: Reading<A>, b: Reading<B>): Reading<[A, B]> => ({
  data: a.data !== undefined && b.data !== undefined ? [a.data, b.data] : undefined,
  problem: a.problem ?? b.problem,
  isFetching: a.isFetching || b.isFetching,
  refresh: a.refresh,
});

/** One item out of a list that has been read. */
export const pickOut = <Data, Item>(reading: Reading<Data>, find: (data: Data) => Item | undefined): Reading<Item> => {
  const data = reading.data === undefined ? undefined : find(reading.data);
  const isMissing = reading.data !== undefined && data === undefined && !reading.isFetching;
  return {...reading, data, problem: reading.problem ?? (isMissing ? {code: 'not_found'} : undefined)};
};
