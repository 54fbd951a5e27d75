import {isPaymentOpen} from '@saakh/core';

import {storedCard} from '../cards/heldCard';
import type {Handler, SignedInHandlers} from '../http/handlers';
import {ifUnavailable} from '../refusal';
import {checkOut} from './checkOut';
import {describePayment, ownPayment} from './paymentStore';
import {enquire, settle} from './settle';
import {startPayment} from './startPayment';

const readOptions: Handler<'GET /payments/options'> = async (deps, session, {cardId}) => {
  const {accountId} = (await storedCard(deps, session, cardId)).account;
  const [{banks}, {debit_card, netbanking}] = await Promise.all([deps.gateway.listBanks({}), deps.cardSystem.quoteCharges({accountId})]);
  return {banks, charges: {debit_card, netbanking}};
};

const readPayment: Handler<'GET /payments/:paymentId'> = async (deps, session, {paymentId}) => {
  const payment = await ownPayment(deps.db, session, paymentId);
  return describePayment((await enquire(deps, payment).catch(ifUnavailable)) ?? payment);
};

const resumePayment: Handler<'POST /payments/:paymentId/resume'> = async (deps, session, {paymentId}) =>
  checkOut(deps, await ownPayment(deps.db, session, paymentId));

const cancelPayment: Handler<'POST /payments/:paymentId/cancel'> = async (deps, session, {paymentId}) => {
  const payment = await ownPayment(deps.db, session, paymentId);
  if (!isPaymentOpen(payment.status)) return describePayment(payment);
  const {order} = await deps.gateway.cancelOrder({reference: payment.reference});
  return describePayment(await settle(deps, payment, order));
};

export const paymentRoutes = {
  'GET /payments/options': readOptions,
  'POST /payments': startPayment,
  'GET /payments/:paymentId': readPayment,
  'POST /payments/:paymentId/resume': resumePayment,
  'POST /payments/:paymentId/cancel': cancelPayment,
} satisfies Partial<SignedInHandlers>;
