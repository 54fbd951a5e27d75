import {useEffect} from 'react';

import {useIsOnline} from '../providers/ConnectionProvider';
import {callApi} from '../services/api';
import {useAppStore, useStored} from '../store';
import {remembered} from '../store/device.slice';

/** Fetches the helpline while there is a connection, for when there is none. */
export const useBankDetails = (): void => {
  const {dispatch} = useAppStore();
  const isOnline = useIsOnline();
  const isStillMissing = useStored(({device, session}) => !device.bank && session.change);
  useEffect(() => {
    if (isOnline)
      callApi('GET /bank', {}, undefined).then(
        bank => dispatch(remembered({bank})),
        () => undefined,
      );
  }, [isOnline, isStillMissing, dispatch]);
};
