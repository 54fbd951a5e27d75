import {useEffect, useLayoutEffect} from 'react';

import {useIsOnline} from '../providers/ConnectionProvider';
import {useAppStore, useStored} from '../store';
import {readsApi, readsOutdated} from '../store/reads.api';

/** Keeps what is read for one session, and reads afresh after a spell offline or on the gateway's page. True once it is set up. */
export const useReadCache = (): boolean => {
  const {dispatch} = useAppStore();
  const isOnline = useIsOnline();
  const isAway = useStored(state => !isOnline || Boolean(state.checkout?.page));

  useLayoutEffect(() => {
    const empty = (): void => void dispatch(readsApi.util.resetApiState());
    empty();
    return empty;
  }, [dispatch]);
  useEffect(() => (isAway ? () => void dispatch(readsOutdated()) : undefined), [isAway, dispatch]);

  return useStored(state => readsApi.reducerPath in state);
};
