import {chargeTotal, formatRupees, PAYMENT_METHODS, type PaymentMethod} from '@saakh/core';
import type {CardSummary, PayerBank, Reply, Sent} from '@saakh/core/api';
import {type FC, useRef, useState} from 'react';
import type {TextInput} from 'react-native';

import {LockIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {RadioList} from '../../../components/rows/ChoiceRow';
import {Heading} from '../../../components/text/Text';
import {FigureBox} from '../../../components/views/Figures';
import {useAction} from '../../../hooks/useAction';
import {useSend} from '../../../hooks/useSend';
import {Chooser} from '../../../modals/Chooser';
import {ConfirmSheet} from '../../../modals/ConfirmSheet';
import {useWording} from '../../../providers/WordingProvider';
import {DuesNotices} from '../../parts/CardNotices';
import {Screen} from '../../parts/Screen';
import {useOpenPaymentPage} from '../useOpenPaymentPage';
import {AmountChoice, amountOf, type Choice} from './AmountChoice';
import {CostOfPayingLess} from './CostOfPayingLess';

export const PayForm: FC<{summary: CardSummary; options: Reply<'GET /payments/options'>}> = ({summary, options}) => {
  const {t, day, charge: describeCharge} = useWording();
  const [send, openPage] = [useSend(), useOpenPaymentPage()];
  const amountField = useRef<TextInput>(null);
  const [choice, setChoice] = useState<Choice>({kind: 'totalDue', text: ''});
  const [bank, setBank] = useState<PayerBank>();
  const [stage, setStage] = useState<'choosing' | 'tried' | 'asked_to_pay_again'>('choosing');
  const pay = useAction((order: Sent<'POST /payments'>) => openPage(() => send('POST /payments', order)));

  const {cardId, lastFour, dueDate, totalDue, beingApplied} = summary;
  const method: PaymentMethod = bank ? 'netbanking' : 'debit_card';
  const charge = options.charges[method];
  const {amount} = amountOf(choice, summary);
  const total = amount && formatRupees(amount + chargeTotal(charge));

  const submit = (payAgain = false): void => {
    if (amount && beingApplied > 0 && !payAgain) return setStage('asked_to_pay_again');
    setStage('tried');
    if (amount) pay.run({cardId, amount, method, bankCode: bank?.code, charge, payAgain});
    else amountField.current?.focus();
  };

  return (
    <Screen
      title={t('pay.title')}
      subtitle={dueDate && totalDue > 0 ? t('pay.subtitle', {lastFour, date: day(dueDate)}) : t('common.cardEnding', {lastFour})}
      footer={
        <Button needsNetwork icon={LockIcon} label={total ? t('pay.button', {amount: total}) : t('home.pay')} isBusy={pay.isBusy} onPress={submit} />
      }>
      <DuesNotices summary={summary} />
      <AmountChoice
        ref={amountField}
        dues={summary}
        choice={choice}
        showsProblem={stage !== 'choosing'}
        onChange={setChoice}
        onSubmit={() => submit()}
      />
      {amount !== undefined && <CostOfPayingLess amount={amount} figures={summary} />}
      <Heading>{t('pay.payWith')}</Heading>
      <Chooser title={t('pay.about.netbanking')} values={options.banks} chosen={bank} labelOf={({name}) => name} onChoose={setBank}>
        {chooseBank => (
          <RadioList
            label={t('pay.payWith')}
            values={PAYMENT_METHODS}
            chosen={method}
            onChoose={chosen => (chosen === 'netbanking' ? chooseBank() : setBank(undefined))}
            rowOf={each => ({title: t(`pay.${each}`), detail: (each === 'netbanking' && bank?.name) || t(`pay.about.${each}`)})}
          />
        )}
      </Chooser>
      <FigureBox
        figures={[!!amount && [t('common.amount'), formatRupees(amount)], [t('pay.fee'), describeCharge(charge)]]}
        total={total ? [t('pay.youPay'), total] : undefined}
      />
      {stage === 'asked_to_pay_again' && (
        <ConfirmSheet
          title={t('pay.againTitle')}
          text={t('errors.payment_being_applied')}
          confirmLabel={t('pay.again')}
          onConfirm={() => submit(true)}
          onCancel={() => setStage('choosing')}
        />
      )}
    </Screen>
  );
};
