import {foldUserName} from '@saakh/core';
import type {FC} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {Form} from '../../../components/fields/FormField';
import {NewPasswordFields, NO_PASSWORD_YET} from '../../../components/fields/NewPasswordFields';
import {toast} from '../../../components/messages/Toasts';
import {useAction} from '../../../hooks/useAction';
import {useSend} from '../../../hooks/useSend';
import {useSignedOutStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {useAppStore} from '../../../store';
import {forgetBiometrics} from '../../../store/biometrics.actions';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen, type ScreenProps} from '../../parts/Screen';

export const NewPasswordStep: FC<Pick<ScreenProps, 'step' | 'onBack'> & {ticket: string; userName: string}> = ({ticket, userName, ...screen}) => {
  const {t} = useWording();
  const {popTo} = useSignedOutStack();
  const [store, send] = [useAppStore(), useSend()];
  const form = useForm({defaultValues: NO_PASSWORD_YET});
  const reset = useAction(
    async ({newPassword}: typeof NO_PASSWORD_YET) => {
      await send('POST /auth/recover/password', {ticket, password: newPassword});
      if (store.getState().device.biometrics?.userName === foldUserName(userName)) forgetBiometrics(store);
      popTo('SignIn');
      toast({text: t('forgot.resetDone')});
    },
    {showsRefusal: true},
  );
  const submit = form.handleSubmit(reset.run);

  return (
    <Screen
      {...screen}
      title={t('forgot.newTitle')}
      subtitle={t('forgot.newText')}
      footer={<Button needsNetwork label={t('forgot.reset')} isBusy={reset.isBusy} onPress={submit} />}>
      <RefusalNotice refusal={reset.refusal} />
      <Form form={form} onSubmit={submit}>
        <NewPasswordFields label={t('password.new')} />
      </Form>
    </Screen>
  );
};
