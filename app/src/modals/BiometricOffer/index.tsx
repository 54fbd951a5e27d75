import type {FC} from 'react';

import {useAction} from '../../hooks/useAction';
import {useWording} from '../../providers/WordingProvider';
import {biometrics} from '../../services/biometrics';
import {useAppStore, useStored} from '../../store';
import {noteBiometricChoice, turnBiometricsOn} from '../../store/biometrics.actions';
import {ConfirmSheet} from '../ConfirmSheet';

/** Shown once to each user of a device that can do it. */
export const BiometricOffer: FC = () => {
  const {t} = useWording();
  const store = useAppStore();
  const wasOffered = useStored(state => state.device.biometrics !== null);
  const enrol = useAction(() => {
    noteBiometricChoice(store);
    return turnBiometricsOn(store, t('biometrics.prompt'));
  });
  if (wasOffered || !biometrics?.isAvailable()) return null;
  return (
    <ConfirmSheet
      title={t('biometrics.offerTitle')}
      text={t('biometrics.offerText')}
      confirmLabel={t('biometrics.turnOn')}
      cancelLabel={t('common.notNow')}
      onConfirm={enrol.run}
      onCancel={() => noteBiometricChoice(store)}
    />
  );
};
