import {LANGUAGES} from '@saakh/core';
import type {FC} from 'react';

import {BellIcon, FingerprintPatternIcon, KeyRoundIcon, LanguagesIcon, LogOutIcon, MailIcon, SmartphoneIcon, UserIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {Column, Columns} from '../../../components/containers/Layout';
import {SwitchRow} from '../../../components/rows/ChoiceRow';
import {Group} from '../../../components/rows/List';
import {ListRow} from '../../../components/rows/ListRow';
import {useAction} from '../../../hooks/useAction';
import {useRead} from '../../../hooks/useRead';
import {useSend} from '../../../hooks/useSend';
import {LANGUAGE_NAMES} from '../../../localization/wording';
import {Chooser} from '../../../modals/Chooser';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {biometrics} from '../../../services/biometrics';
import {useAppStore, useStored} from '../../../store';
import {turnBiometricsOff, turnBiometricsOn} from '../../../store/biometrics.actions';
import {signOut} from '../../../store/session.actions';
import {Screen} from '../../parts/Screen';

export const ProfileScreen: FC = () => {
  const {t, language, chooseLanguage} = useWording();
  const {navigate} = useStack();
  const [store, send] = [useAppStore(), useSend()];
  const reading = useRead('GET /profile');
  const atSignIn = useStored(state => state.session.live?.profile);
  const profile = reading.data ?? atSignIn;
  const isEnrolled = useStored(state => state.device.biometrics?.deviceId !== undefined);
  const switchReminders = useAction((on: boolean) => send('POST /profile/reminders', {on}));
  const switchBiometrics = useAction((on: boolean) => (on ? turnBiometricsOn(store, t('biometrics.prompt')) : turnBiometricsOff(store)));
  if (!profile) return null;

  return (
    <Screen isBroad title={t('tabs.Profile')} reading={reading}>
      <Columns>
        <Column>
          <Group title={t('profile.details')}>
            <ListRow icon={UserIcon} title={profile.name} detail={profile.userName} />
            <ListRow icon={SmartphoneIcon} title={profile.mobileMasked || t('profile.notOnFile')} detail={t('profile.mobile')} />
            <ListRow icon={MailIcon} title={profile.emailMasked || t('profile.notOnFile')} detail={t('profile.email')} />
          </Group>
        </Column>
        <Column>
          <Group title={t('profile.security')}>
            <ListRow needsNetwork icon={KeyRoundIcon} title={t('password.change')} onPress={() => navigate('ChangePassword')} />
            {(isEnrolled || biometrics?.isAvailable()) && (
              <SwitchRow
                needsNetwork
                icon={FingerprintPatternIcon}
                title={t('biometrics.title')}
                isOn={isEnrolled}
                onPress={() => switchBiometrics.run(!isEnrolled)}
              />
            )}
          </Group>
          <Group title={t('profile.preferences')}>
            <SwitchRow
              needsNetwork
              icon={BellIcon}
              title={t('profile.reminders')}
              detail={t('profile.remindersAbout')}
              isOn={profile.remindersOn}
              onPress={() => switchReminders.run(!profile.remindersOn)}
            />
            <Chooser
              title={t('profile.language')}
              values={LANGUAGES}
              chosen={language}
              labelOf={code => LANGUAGE_NAMES[code]}
              onChoose={chooseLanguage}>
              {open => <ListRow icon={LanguagesIcon} title={t('profile.language')} detail={LANGUAGE_NAMES[language]} onPress={open} />}
            </Chooser>
          </Group>
          <Button isOutline icon={LogOutIcon} label={t('profile.signOut')} onPress={() => signOut(store)} />
        </Column>
      </Columns>
    </Screen>
  );
};
