import {useIsFocused} from '@react-navigation/native';
import type {Sent, TransactionPage} from '@saakh/core/api';
import {useMemo} from 'react';

import {type Reading, useReading} from './useRead';
import {readsApi} from '../store/reads.api';

type Listing = 'GET /transactions' | 'GET /transactions/unbilled' | 'GET /transactions/convertible';

export type TransactionPages = Reading<TransactionPage> & {readMore: () => void};

const isPartial = ({pages}: {pages: TransactionPage[]}): boolean => pages.some(page => !page.complete);

/** The pages read so far, as one. Nothing is shown of a history that is still coming from the bank. */
export const useTransactionPages = (name: Listing, input: Sent<'GET /transactions'>): TransactionPages => {
  const isFocused = useIsFocused();
  const query = readsApi.usePagesInfiniteQuery({name, input}, {skip: !isFocused});
  const {data: read, ...reading} = useReading(query, isPartial, 2);
  const data = useMemo(() => {
    const last = read?.pages.at(-1);
    return read && last && !isPartial(read) ? {...last, transactions: read.pages.flatMap(page => page.transactions)} : undefined;
  }, [read]);
  return {...reading, data, readMore: () => void (isFocused && data?.nextCursor && !reading.isFetching && !reading.problem && query.fetchNextPage())};
};
