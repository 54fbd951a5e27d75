import {useRoute} from '@react-navigation/native';
import type {Checkout} from '@saakh/core/api';

import {useStack} from '../../navigation/routes';
import {paymentWindow} from '../../services/paymentWindow';
import {useAppStore} from '../../store';
import {checkoutBegan} from '../../store/checkout.slice';

/** Puts the gateway's page over the payment's result screen. Call it straight from the tap, before any `await`. */
export const useOpenPaymentPage = (): ((checkOut: () => Promise<Checkout>) => Promise<void>) => {
  const {navigate, replace} = useStack();
  const store = useAppStore();
  const isOnPay = useRoute().name === 'Pay';

  return async checkOut => {
    const userId = store.getState().session.live?.profile.userId ?? '';
    paymentWindow?.reserve();
    const {payment, page} = await checkOut().catch((error: unknown) => {
      paymentWindow?.close();
      throw error;
    });
    if (!page) paymentWindow?.close();
    store.dispatch(checkoutBegan({userId, paymentId: payment.id, page}));
    if (isOnPay) replace('PaymentResult', {paymentId: payment.id});
    else navigate('PaymentResult', {paymentId: payment.id});
  };
};
