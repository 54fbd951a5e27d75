import type {FC} from 'react';
import {useForm} from 'react-hook-form';

import {CredentialsStep} from './CredentialsStep';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {CardFields, NO_CARD_YET} from '../../../components/fields/CardFields';
import {Form} from '../../../components/fields/FormField';
import {useCodeFlow} from '../../../hooks/useCodeFlow';
import {useSend} from '../../../hooks/useSend';
import {useSignedOutStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {CodeStep} from '../../parts/CodeStep';
import type {HeaderProps} from '../../parts/Header';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';

export const RegisterScreen: FC = () => {
  const {t} = useWording();
  const {replace} = useSignedOutStack();
  const send = useSend();
  const form = useForm({defaultValues: NO_CARD_YET});
  const flow = useCodeFlow({
    askForCode: (card: typeof NO_CARD_YET) => send('POST /register/verify-card', card),
    confirm: (_, {confirmation}) => send('POST /register/otp', confirmation),
  });
  const step = (number: number): HeaderProps['step'] => ({flow: t('register.title'), number, of: 3});

  if (flow.outcome) return <CredentialsStep ticket={flow.outcome.ticket} step={step(3)} onBack={flow.back} />;
  if (flow.sentCode) return <CodeStep flow={flow} step={step(2)} note={t('register.notYourNumber')} />;

  const submit = form.handleSubmit(flow.start);
  return (
    <Screen
      title={t('register.cardTitle')}
      subtitle={t('register.cardText')}
      step={step(1)}
      footer={<Button needsNetwork label={t('common.continue')} isBusy={flow.isBusy} onPress={submit} />}>
      <RefusalNotice refusal={flow.refusal}>
        {flow.refusal?.code === 'already_registered' && (
          <>
            <TextButton label={t('signIn.title')} onPress={() => replace('SignIn')} />
            <TextButton label={t('welcome.forgot')} onPress={() => replace('Forgot')} />
          </>
        )}
      </RefusalNotice>
      <Form form={form} onSubmit={submit}>
        <CardFields withExpiry />
      </Form>
    </Screen>
  );
};
