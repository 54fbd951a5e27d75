import type {Sent} from '@saakh/core/api';
import {type FC, useState} from 'react';
import {useForm} from 'react-hook-form';

import {NewPasswordStep} from './NewPasswordStep';
import {UserIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {CardFields, NO_CARD_YET} from '../../../components/fields/CardFields';
import {Form} from '../../../components/fields/FormField';
import {UserNameField} from '../../../components/fields/LoginFields';
import {Placard} from '../../../components/messages/Placard';
import {RadioList} from '../../../components/rows/ChoiceRow';
import {Details} from '../../../components/views/Figures';
import {useCodeFlow} from '../../../hooks/useCodeFlow';
import {useSend} from '../../../hooks/useSend';
import {useSignedOutStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {CodeStep} from '../../parts/CodeStep';
import type {HeaderProps} from '../../parts/Header';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';

const FORGETTABLE = ['password', 'user_name'] as const;

export const ForgotScreen: FC = () => {
  const {t} = useWording();
  const {popTo} = useSignedOutStack();
  const send = useSend();
  const [forgot, setForgot] = useState<(typeof FORGETTABLE)[number]>('password');
  const form = useForm({defaultValues: {userName: '', ...NO_CARD_YET}});
  const flow = useCodeFlow({
    askForCode: (claim: Sent<'POST /auth/recover'>) => send('POST /auth/recover', claim),
    confirm: (claim, {confirmation}): Promise<{ticket: string} | {userName: string}> =>
      claim.forgot === 'password' ? send('POST /auth/recover/otp', confirmation) : send('POST /auth/recover/user-name', confirmation),
  });
  const step = (number: number): HeaderProps['step'] => ({flow: t('forgot.flow'), number, of: 3});

  if (flow.sentCode) return <CodeStep flow={flow} step={step(2)} text={t('forgot.codeSent')} />;
  if (flow.outcome && 'ticket' in flow.outcome)
    return <NewPasswordStep ticket={flow.outcome.ticket} userName={form.getValues('userName')} step={step(3)} onBack={flow.back} />;
  if (flow.outcome) {
    return (
      <Screen title={t('forgot.found')} hidesTitle step={step(3)} footer={<Button label={t('signIn.title')} onPress={() => popTo('SignIn')} />}>
        <Placard isScreenTitle icon={UserIcon} tone="good" title={t('forgot.found')} text={t('forgot.alsoMailed')} />
        <Details figures={[[t('signIn.userName'), flow.outcome.userName]]} />
      </Screen>
    );
  }

  const submit = form.handleSubmit(({userName, cardNumber, birthDate}) =>
    flow.start(forgot === 'password' ? {forgot, userName} : {forgot, cardNumber, birthDate}),
  );
  return (
    <Screen
      title={t('forgot.title')}
      step={step(1)}
      footer={<Button needsNetwork label={t('common.continue')} isBusy={flow.isBusy} onPress={submit} />}>
      <RadioList
        label={t('forgot.title')}
        values={FORGETTABLE}
        chosen={forgot}
        onChoose={setForgot}
        rowOf={what => ({title: t(`forgot.${what}`), detail: t(`forgot.needs.${what}`)})}
      />
      <RefusalNotice refusal={flow.refusal} />
      <Form form={form} onSubmit={submit}>
        {forgot === 'password' ? <UserNameField /> : <CardFields />}
      </Form>
    </Screen>
  );
};
