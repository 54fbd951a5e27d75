import {chargeTotal, isPaymentOpen} from '@saakh/core';
import type {Checkout} from '@saakh/core/api';

import type {Deps} from '../deps';
import {describePayment} from './paymentStore';
import {enquire, settle} from './settle';
import type {PaymentRow} from './tables';

export const RETURN_PATH = '/api/gateway/return';

/** Creates the payment's order, or finds it again, and gives the page to pay it on. */
export const checkOut = async (deps: Deps, payment: PaymentRow): Promise<Checkout> => {
  if (!isPaymentOpen(payment.status) || new Date() > payment.expiresAt) return {payment: describePayment(await enquire(deps, payment)), page: null};
  const {reference, method, bankCode} = payment;
  const returnUrl = `${deps.settings.PUBLIC_URL}${RETURN_PATH}/${reference}`;
  const amount = payment.amount + chargeTotal(payment.charge);
  const {order, pageUrl} = await deps.gateway.createOrder({
    reference,
    amount,
    method,
    bankCode,
    returnUrl,
    expiresAt: payment.expiresAt.toISOString(),
  });
  const settled = await settle(deps, payment, order);
  return {payment: describePayment(settled), page: isPaymentOpen(settled.status) ? {url: pageUrl, returnUrl} : null};
};
