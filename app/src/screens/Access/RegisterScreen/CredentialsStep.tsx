import {parseUserName} from '@saakh/core';
import {type FC, useEffect} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {Form, FormField} from '../../../components/fields/FormField';
import {NewPasswordFields, NO_PASSWORD_YET} from '../../../components/fields/NewPasswordFields';
import {useAction} from '../../../hooks/useAction';
import {useSend} from '../../../hooks/useSend';
import type {TextKey} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';
import {useAppStore} from '../../../store';
import {beginSession} from '../../../store/session.actions';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen, type ScreenProps} from '../../parts/Screen';

const BLANK = {userName: '', ...NO_PASSWORD_YET};

const checkUserName = (text: string): TextKey | undefined => {
  const {problem} = parseUserName(text);
  return problem && `problems.userName.${problem}`;
};

export const CredentialsStep: FC<Pick<ScreenProps, 'step' | 'onBack'> & {ticket: string}> = ({ticket, ...screen}) => {
  const {t} = useWording();
  const [store, send] = [useAppStore(), useSend()];
  const form = useForm({defaultValues: BLANK});
  const {run, isBusy, refusal} = useAction(
    async ({userName, newPassword}: typeof BLANK) => {
      const deviceId = store.getState().device.biometrics?.deviceId;
      beginSession(store, await send('POST /register/complete', {ticket, userName, password: newPassword, deviceId}));
    },
    {showsRefusal: true},
  );
  const submit = form.handleSubmit(run);

  const isNameTaken = refusal?.code === 'user_name_taken';
  useEffect(() => {
    if (isNameTaken) form.setError('userName', {message: 'errors.user_name_taken' satisfies TextKey}, {shouldFocus: true});
  }, [isNameTaken, form]);

  return (
    <Screen
      {...screen}
      title={t('register.loginTitle')}
      subtitle={t('register.loginText')}
      footer={<Button needsNetwork label={t('register.finish')} isBusy={isBusy} onPress={submit} />}>
      {!isNameTaken && <RefusalNotice refusal={refusal} />}
      <Form form={form} onSubmit={submit}>
        <FormField
          name="userName"
          next="newPassword"
          label={t('signIn.userName')}
          hint={t('register.userNameHint')}
          check={checkUserName}
          autoComplete="username"
        />
        <NewPasswordFields label={t('signIn.password')} />
      </Form>
    </Screen>
  );
};
