import {useEffect, useRef} from 'react';

import {useIsOnline} from '../providers/ConnectionProvider';
import {useWording} from '../providers/WordingProvider';
import {useAppStore} from '../store';
import {call} from '../store/call';

/** Tells the server the app's language, which due reminders follow. If that fails, it is told at the next chance. */
export const useReminderLanguage = (): void => {
  const store = useAppStore();
  const [{language}, isOnline] = [useWording(), useIsOnline()];
  const {live, change} = store.getState().session;
  // A profile restored from the device may be older than the last change of language.
  const told = useRef(change === 'signed_in' ? live?.profile.language : undefined);
  useEffect(() => {
    if (isOnline && language !== told.current)
      call(store, 'POST /profile/reminders', {language}).then(
        () => (told.current = language),
        () => undefined,
      );
  }, [store, language, isOnline]);
};
