import {type FC, useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';

import {LockIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {Stack} from '../../../components/containers/Layout';
import {Placard} from '../../../components/messages/Placard';
import {CardFace} from '../../../components/views/CardFace';
import {Dues, Limits} from '../../../components/views/Dues';
import {useWording} from '../../../providers/WordingProvider';
import {biometrics} from '../../../services/biometrics';
import {useStored} from '../../../store';
import {Screen} from '../../parts/Screen';

/** The last summary, for a phone with neither a connection nor a session. The device's own unlock guards it, and leaving the app locks it again. */
export const SavedSummaryScreen: FC = () => {
  const {t, time} = useWording();
  const summary = useStored(state => state.device.summary);
  const [isUnlocked, setIsUnlocked] = useState(false);
  const unlock = (): void => void biometrics?.confirmOwner(t('saved.prompt')).then(setIsUnlocked);
  const unlockOnArrival = useEffectEvent(unlock);

  useEffect(() => {
    unlockOnArrival();
    const leaving = AppState.addEventListener('change', state => state === 'background' && setIsUnlocked(false));
    return () => leaving.remove();
  }, []);

  if (!summary || !isUnlocked) {
    return (
      <Screen title={t('saved.title')} footer={summary && <Button label={t('saved.unlock')} onPress={unlock} />}>
        <Placard icon={LockIcon} title={t(summary ? 'saved.prompt' : 'saved.none')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('saved.title')} subtitle={t('home.lastUpdated', {time: time(summary.asOf)})}>
      <CardFace card={summary} />
      <Stack>
        <Dues figures={summary}>
          <Limits figures={summary} />
        </Dues>
      </Stack>
    </Screen>
  );
};
