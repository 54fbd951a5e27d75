import {type FC, useEffect, useEffectEvent} from 'react';
import {useForm} from 'react-hook-form';

import {FingerprintPatternIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {Form} from '../../../components/fields/FormField';
import {CurrentPasswordField, UserNameField} from '../../../components/fields/LoginFields';
import {Notice} from '../../../components/messages/Notice';
import {useAction} from '../../../hooks/useAction';
import {useSend} from '../../../hooks/useSend';
import {useSignedOutStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {biometrics} from '../../../services/biometrics';
import {useAppStore, useStored} from '../../../store';
import {unlockWithBiometrics} from '../../../store/biometrics.actions';
import {beginSession} from '../../../store/session.actions';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {SavedSummaryButton} from '../SavedSummaryButton';

type Login = {userName: string; password: string};

export const SignInScreen: FC = () => {
  const {t} = useWording();
  const {navigate} = useSignedOutStack();
  const [store, send] = [useAppStore(), useSend()];
  const hasExpired = useStored(state => state.session.change === 'expired');
  const isPaying = useStored(state => state.checkout !== null);
  const {deviceId, userName = ''} = useStored(state => state.device.biometrics) ?? {};
  const canUnlock = deviceId !== undefined && biometrics?.isAvailable();
  const form = useForm<Login>({defaultValues: {userName: deviceId ? userName : '', password: ''}});

  const signIn = useAction(
    async (login?: Login) => {
      if (login) beginSession(store, await send('POST /auth/login', {...login, deviceId}));
      else if (!(await unlockWithBiometrics(store, t('biometrics.prompt')))) form.setFocus('password');
    },
    {showsRefusal: true},
  );
  const submit = form.handleSubmit(login => signIn.run(login));

  // Not after an expiry, which brings this screen up with nobody there.
  const unlockOnArrival = useEffectEvent(() => canUnlock && !hasExpired && signIn.run());
  useEffect(() => void unlockOnArrival(), []);

  const footer = (
    <>
      <SavedSummaryButton />
      {canUnlock && <Button needsNetwork isOutline icon={FingerprintPatternIcon} label={t('biometrics.unlock')} onPress={() => signIn.run()} />}
      <Button needsNetwork label={t('signIn.title')} isBusy={signIn.isBusy} onPress={submit} />
    </>
  );

  return (
    <Screen title={t('signIn.title')} subtitle={t('signIn.text')} footer={footer}>
      {hasExpired && !signIn.refusal && <Notice text={t(isPaying ? 'signIn.toSeePayment' : 'errors.session_ended')} />}
      <RefusalNotice refusal={signIn.refusal} />
      <Form form={form} onSubmit={submit}>
        <UserNameField next="password" />
        <CurrentPasswordField name="password" label={t('signIn.password')} />
      </Form>
      <TextButton label={t('welcome.forgot')} onPress={() => navigate('Forgot')} />
    </Screen>
  );
};
