import {useEffect} from 'react';

import {useIsOnline} from '../providers/ConnectionProvider';
import {callApi} from '../services/api';
import {useAppStore} from '../store';
import {remembered} from '../store/device.slice';
import {readsOutdated} from '../store/reads.api';

/** Whenever there is a connection again: fetches the helpline for the next time there is none, and reads the screen afresh. */
export const useCatchUp = (): void => {
  const {dispatch} = useAppStore();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return () => void dispatch(readsOutdated());
    callApi('GET /bank', {}, undefined).then(
      bank => dispatch(remembered({bank})),
      () => undefined,
    );
    return undefined;
  }, [isOnline, dispatch]);
};
