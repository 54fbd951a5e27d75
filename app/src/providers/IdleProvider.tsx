import {type FC, type PropsWithChildren, useEffect, useState} from 'react';

import {PresenceContext} from './presence';
import {useWording} from './WordingProvider';
import {Ground} from '../components/containers/Layout';
import {createIdleWatch} from '../handlers/idleWatch';
import {ConfirmSheet} from '../modals/ConfirmSheet';
import {useAppStore, useStored} from '../store';
import {reportActivity, signOut} from '../store/session.actions';

export const IdleProvider: FC<PropsWithChildren> = ({children}) => {
  const {t} = useWording();
  const store = useAppStore();
  const isSignedIn = useStored(state => state.session.live !== null);
  const [secondsLeft, setSecondsLeft] = useState<number>();
  const [watch] = useState(() => createIdleWatch(store, setSecondsLeft));
  useEffect(() => watch.start(), [watch]);

  // If the server cannot be told, the warning stays up to be tried again.
  const stay = (): void =>
    void reportActivity(store).then(
      () => setSecondsLeft(undefined),
      () => undefined,
    );

  return (
    <PresenceContext value={watch.notePresence}>
      <Ground onTouchStart={watch.notePresence}>{children}</Ground>
      {isSignedIn && secondsLeft !== undefined && (
        <ConfirmSheet
          title={t('idle.title')}
          text={t('idle.text', {count: secondsLeft})}
          confirmLabel={t('idle.stay')}
          cancelLabel={t('profile.signOut')}
          onConfirm={stay}
          onCancel={() => signOut(store)}
          onDismiss={stay}
        />
      )}
    </PresenceContext>
  );
};
