import {type Charge, parsePin, withoutSeparators} from '@saakh/core';
import type {FC} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {Form, FormField} from '../../../components/fields/FormField';
import {RuleList} from '../../../components/fields/RuleList';
import {FigureBox} from '../../../components/views/Figures';
import {useCodeFlow} from '../../../hooks/useCodeFlow';
import {useSend} from '../../../hooks/useSend';
import type {TextKey} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';
import {CodeStep} from '../../parts/CodeStep';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {RequestOutcome} from '../RequestOutcome';
import {type ServiceProps, ServiceScreen} from '../ServiceScreen';

const RULES = ['digits', 'all_equal', 'sequence'] as const;
const ENTRY = {isSecret: true, inputMode: 'numeric', autoComplete: 'off'} as const;

const ruleBrokenBy = (text: string): (typeof RULES)[number] | undefined => {
  const {problem} = parsePin(text);
  return problem && (RULES.find(rule => rule === problem) ?? 'digits');
};

const checkPin = (text: string): TextKey | undefined => {
  const rule = ruleBrokenBy(text);
  return rule && `problems.pin.${rule}`;
};

const PinForm: FC<ServiceProps> = ({summary: {cardId, lastFour}, services: {charges}}) => {
  const {t, charge} = useWording();
  const send = useSend();
  const form = useForm({defaultValues: {pin: '', repeated: ''}});
  const broken = ruleBrokenBy(useWatch({control: form.control, name: 'pin'}));
  const flow = useCodeFlow({
    askForCode: () => send('POST /otp/send', {cardId, intent: {purpose: 'pin'}}),
    confirm: (change: {pin: string; charge: Charge}, proof) => send('POST /services/pin', {cardId, ...change, ...proof}),
  });

  if (flow.outcome) return <RequestOutcome request={flow.outcome} />;
  if (flow.sentCode) return <CodeStep flow={flow} lastFour={lastFour} confirmLabel={t('pin.title')} />;

  const submit = form.handleSubmit(({pin}) => flow.start({pin, charge: charges.pin_change}));
  return (
    <Screen
      title={t('pin.title')}
      subtitle={t('common.cardEnding', {lastFour})}
      footer={<Button needsNetwork label={t('code.confirmWith')} isBusy={flow.isBusy} onPress={submit} />}>
      <RefusalNotice refusal={flow.refusal} />
      <Form form={form} onSubmit={submit}>
        <FormField {...ENTRY} name="pin" next="repeated" label={t('pin.new')} check={checkPin} />
        <RuleList rules={RULES.map(rule => ({rule: t(`pin.rules.${rule}`), isMet: broken !== 'digits' && broken !== rule}))} />
        <FormField
          {...ENTRY}
          name="repeated"
          label={t('pin.again')}
          check={(text, {pin}) => withoutSeparators(text) !== withoutSeparators(pin) && 'problems.pin.differs'}
        />
      </Form>
      <FigureBox figures={[[t('common.charge'), charge(charges.pin_change)]]} />
    </Screen>
  );
};

export const ChangePinScreen: FC = () => <ServiceScreen title="pin.title" action="pin_change" form={PinForm} />;
