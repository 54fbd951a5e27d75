import type {FC} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {Form} from '../../../components/fields/FormField';
import {CurrentPasswordField} from '../../../components/fields/LoginFields';
import {NewPasswordFields, NO_PASSWORD_YET} from '../../../components/fields/NewPasswordFields';
import {toast} from '../../../components/messages/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useSend} from '../../../hooks/useSend';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {useAppStore} from '../../../store';
import {forgetBiometrics} from '../../../store/biometrics.actions';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';

const BLANK = {currentPassword: '', ...NO_PASSWORD_YET};

export const ChangePasswordScreen: FC = () => {
  const {t} = useWording();
  const {popTo} = useStack();
  const [store, send] = [useAppStore(), useSend()];
  const form = useForm({defaultValues: BLANK});
  const change = useAction(
    async ({currentPassword, newPassword}: typeof BLANK) => {
      await send('POST /auth/password', {currentPassword, newPassword});
      forgetBiometrics(store);
      popTo('Start');
      toast({text: t('password.changed')});
    },
    {showsRefusal: true},
  );
  const submit = form.handleSubmit(change.run);

  return (
    <Screen
      title={t('password.change')}
      subtitle={t('password.changeText')}
      footer={<Button needsNetwork label={t('password.change')} isBusy={change.isBusy} onPress={submit} />}>
      <RefusalNotice refusal={change.refusal} />
      <Form form={form} onSubmit={submit}>
        <CurrentPasswordField name="currentPassword" next="newPassword" label={t('password.current')} />
        <NewPasswordFields label={t('password.new')} />
      </Form>
    </Screen>
  );
};
