import {formatRupees, isPaymentOpen} from '@saakh/core';
import type {Payment} from '@saakh/core/api';
import {type FC, useEffect} from 'react';

import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/messages/Notice';
import {Placard} from '../../../components/messages/Placard';
import {FigureBox} from '../../../components/views/Figures';
import {STATUS_LOOKS} from '../../../components/views/StatusPill';
import {useRead} from '../../../hooks/useRead';
import {isWorthPolling} from '../../../hooks/useSummary';
import type {TextKey} from '../../../localization/wording';
import {type RouteProps, useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {useAppStore, useStored} from '../../../store';
import {resultSeen} from '../../../store/checkout.slice';
import {Helpline} from '../../parts/Helpline';
import {Loaded} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';
import {OpenPaymentActions} from '../OpenPayment';

const storyOf = (payment: Payment): TextKey => {
  if (isPaymentOpen(payment.status)) return isWorthPolling(payment) ? 'payment.waiting' : 'payment.stillWaiting';
  return payment.status === 'failed' ? 'payment.failed' : 'payment.received';
};

const Result: FC<{payment: Payment; onCheck: () => void}> = ({payment, onCheck}) => {
  const {t, charge, moment} = useWording();
  const navigation = useStack();
  const {dispatch} = useAppStore();
  const isOpen = isPaymentOpen(payment.status);
  const isUncovered = useStored(state => !state.checkout?.page);

  // Until the payer has seen an outcome or walked away, the next sign-in comes back here.
  useEffect(() => navigation.addListener('blur', () => dispatch(resultSeen())), [navigation, dispatch]);
  useEffect(() => {
    if (!isOpen && isUncovered) dispatch(resultSeen());
  }, [isOpen, isUncovered, dispatch]);

  const title = t(`status.${payment.status}`);
  const hasFailed = payment.status === 'failed';
  const footer = (
    <>
      {hasFailed && <Button needsNetwork label={t('common.tryAgain')} onPress={() => navigation.popTo('Pay')} />}
      <Button isOutline={hasFailed} label={t('common.done')} onPress={() => navigation.popTo('Start')} />
    </>
  );
  return (
    <Screen title={title} hidesTitle footer={footer}>
      <Placard isScreenTitle {...STATUS_LOOKS[payment.status]} title={title} text={t(storyOf(payment), {lastFour: payment.lastFour})} />
      <FigureBox
        figures={[
          [t('common.amount'), formatRupees(payment.amount)],
          [t('pay.fee'), charge(payment.charge)],
          [t('payment.method'), t(`pay.${payment.method}`)],
          [t('common.date'), moment(payment.settledAt ?? payment.createdAt)],
        ]}
        total={[t('common.reference'), payment.reference]}
      />
      {isOpen && (
        <Notice tone="waiting" text={t('payment.doNotPayAgain')}>
          <OpenPaymentActions payment={payment} onCheck={onCheck} />
          {!isWorthPolling(payment) && <Helpline />}
        </Notice>
      )}
    </Screen>
  );
};

export const PaymentResultScreen: FC<RouteProps<'PaymentResult'>> = ({route}) => {
  const reading = useRead('GET /payments/:paymentId', {paymentId: route.params.paymentId}, isWorthPolling);
  return (
    <Loaded title={useWording().t('payment.title')} reading={reading}>
      {payment => <Result payment={payment} onCheck={reading.refresh} />}
    </Loaded>
  );
};
