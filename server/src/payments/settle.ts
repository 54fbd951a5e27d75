import {chargeTotal, formatRupees, isPaymentOpen} from '@saakh/core';
import {and, eq, getTableColumns, ne} from 'drizzle-orm';

import {arg, prepared} from '../database/prepared';
import type {Deps} from '../deps';
import {creditJob} from './creditPayment';
import {EVENT_RECORDED, eventOf} from '../operations/events';
import type {GatewayOrder} from '../ports/gateway';
import {Refusal} from '../refusal';
import {ownPayment} from './paymentStore';
import {isOpen, type PaymentRow, payments} from './tables';

const isThis = eq(payments.id, arg('id'));
const [gatewayRef, settledAt] = [arg('gatewayRef'), arg('settledAt')];

// Webhook, poll and sweep can all arrive together, so each transition is guarded where it is written.
const toPending = prepared('payment_to_pending', db =>
  db
    .update(payments)
    .set({status: 'pending', gatewayRef})
    .where(and(isThis, eq(payments.status, 'initiated')))
    .returning(),
);
const toFailed = prepared('payment_to_failed', db =>
  db.update(payments).set({status: 'failed', gatewayRef, settledAt}).where(and(isThis, isOpen)).returning(),
);
const toSuccess = prepared('payment_to_success', db =>
  db
    .update(payments)
    .set({status: 'success', gatewayRef, settledAt, nextEnquiryAt: null})
    .where(and(isThis, ne(payments.status, 'success')))
    .returning({...getTableColumns(payments), EVENT_RECORDED}),
);

const succeed = async ({db}: Deps, payment: PaymentRow, order: GatewayOrder): Promise<PaymentRow | undefined> => {
  const {id, amount, lastFour, reference} = payment;
  const text = `We received ${formatRupees(amount)} for your card ending ${lastFour}. The reference is ${reference}.`;
  const {event} = eventOf('payment_received', payment, {subject: 'We received your payment', text}, creditJob(id));
  return (await toSuccess(db, {id, event, gatewayRef: order.gatewayRef, settledAt: new Date(order.capturedAt ?? Date.now())}))[0];
};

const move = async (deps: Deps, payment: PaymentRow, order: GatewayOrder | null): Promise<PaymentRow | undefined> => {
  if (order?.status === 'success') return payment.status === 'success' ? payment : succeed(deps, payment, order);
  const change = {id: payment.id, gatewayRef: order?.gatewayRef ?? payment.gatewayRef, settledAt: new Date()};
  if (order?.status === 'created' || order?.status === 'pending')
    return payment.status === 'initiated' ? (await toPending(deps.db, change))[0] : payment;
  return isPaymentOpen(payment.status) ? (await toFailed(deps.db, change))[0] : payment;
};

/** Brings a payment into line with the gateway's word, where `null` is its word that there is no such order. */
export const settle = async (deps: Deps, payment: PaymentRow, order: GatewayOrder | null): Promise<PaymentRow> => {
  if (order && (order.reference !== payment.reference || order.amount !== payment.amount + chargeTotal(payment.charge))) {
    deps.log.error({reference: payment.reference}, "the gateway's order does not match the payment");
    deps.metrics.gatewayMismatches.inc({});
    throw new Refusal('gateway_unavailable');
  }
  return (await move(deps, payment, order)) ?? ownPayment(deps.db, payment, payment.id);
};

export const enquire = async (deps: Deps, payment: PaymentRow): Promise<PaymentRow> => {
  if (payment.status === 'success') return payment;
  const hasExpired = new Date() > payment.expiresAt;
  const {order} = await deps.gateway.findOrder({reference: payment.reference});
  // Until its expiry, a missing order may yet be created.
  return order || hasExpired ? settle(deps, payment, order) : payment;
};
