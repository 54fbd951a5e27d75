import {formatRupees, isPaymentOpen} from '@saakh/core';
import type {Payment} from '@saakh/core/api';
import type {FC} from 'react';

import {useOpenPaymentPage} from './useOpenPaymentPage';
import {TextButton} from '../../components/buttons/TextButton';
import {Notice} from '../../components/messages/Notice';
import {toast} from '../../components/messages/Toasts';
import {useAction} from '../../hooks/useAction';
import {useSend} from '../../hooks/useSend';
import {isWorthPolling} from '../../hooks/useSummary';
import {useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';

export const OpenPaymentActions: FC<{payment: Payment; onCheck: () => void}> = ({payment, onCheck}) => {
  const {t} = useWording();
  const [send, openPage] = [useSend(), useOpenPaymentPage()];
  const paymentId = payment.id;
  const resume = useAction(() => openPage(() => send('POST /payments/:paymentId/resume', {paymentId})));
  const cancel = useAction(async () => {
    const {status} = await send('POST /payments/:paymentId/cancel', {paymentId});
    toast(
      isPaymentOpen(status)
        ? {text: t('payment.tooLateToCancel'), isBad: true}
        : {text: t(status === 'success' ? 'payment.alreadyPaid' : 'payment.cancelled')},
    );
  });
  return (
    <>
      {isWorthPolling(payment) && <TextButton needsNetwork label={t('payment.resume')} onPress={resume.run} />}
      <TextButton needsNetwork label={t('payment.checkStatus')} onPress={onCheck} />
      <TextButton needsNetwork label={t('common.cancel')} onPress={cancel.run} />
    </>
  );
};

export const OpenPaymentNotice: FC<{payment: Payment}> = ({payment}) => {
  const {t} = useWording();
  const {navigate} = useStack();
  return (
    <Notice tone="waiting" title={t('payment.open', {amount: formatRupees(payment.amount)})} text={t('payment.doNotPayAgain')}>
      <OpenPaymentActions payment={payment} onCheck={() => navigate('PaymentResult', {paymentId: payment.id})} />
    </Notice>
  );
};
