import {chargeTotal, formatRupees, isPaymentOpen, PAYMENT_STATUSES} from '@saakh/core';
import {and, eq, inArray, ne, type SQL} from 'drizzle-orm';

import {batchedWrite} from '../database/batched';
import type {Queryable} from '../database/connection';
import {asGiven, given} from '../database/given';
import type {Deps} from '../deps';
import {creditJob} from './creditPayment';
import {auditedUpdate, eventOf} from '../operations/events';
import type {GatewayOrder} from '../ports/gateway';
import {Refusal} from '../refusal';
import {ownPayment} from './paymentStore';
import {type PaymentRow, payments} from './tables';

const SETTLEMENT = {status: payments.status, gatewayRef: payments.gatewayRef, settledAt: payments.settledAt};

type Transition = (db: Queryable, after: PaymentRow) => Promise<unknown>;

const transition = (name: string, onlyIf: SQL): Transition =>
  batchedWrite(name, 'id', {id: payments.id, ...SETTLEMENT}, (db, changes) =>
    db
      .update(payments)
      .set(asGiven(SETTLEMENT))
      .from(changes)
      .where(and(eq(payments.id, given('id')), onlyIf))
      .returning({id: payments.id}),
  );

// Webhook, poll and sweep can all arrive together, so each transition is guarded where it is written.
const toPending = transition('payments_to_pending', eq(payments.status, 'initiated'));
const toFailed = transition('payments_to_failed', inArray(payments.status, PAYMENT_STATUSES.filter(isPaymentOpen)));
const toSuccess = auditedUpdate(
  'payments_to_success',
  payments,
  {...SETTLEMENT, nextEnquiryAt: payments.nextEnquiryAt},
  ne(payments.status, 'success'),
);

const succeed: Transition = (db, after) => {
  const text = `We received ${formatRupees(after.amount)} for your card ending ${after.lastFour}. The reference is ${after.reference}.`;
  return toSuccess(db, Object.assign(eventOf('payment_received', after, {subject: 'We received your payment', text}, creditJob(after.id)), after));
};

const nextStep = ({status}: PaymentRow, order: GatewayOrder | null): [Transition, Partial<PaymentRow>] | false => {
  if (order?.status === 'success')
    return status !== 'success' && [succeed, {status: 'success', settledAt: new Date(order.capturedAt ?? Date.now()), nextEnquiryAt: null}];
  if (order?.status === 'created' || order?.status === 'pending') return status === 'initiated' && [toPending, {status: 'pending'}];
  return isPaymentOpen(status) && [toFailed, {status: 'failed', settledAt: new Date()}];
};

/** Brings a payment into line with the gateway's word, where `null` is its word that there is no such order. */
export const settle = async (deps: Deps, payment: PaymentRow, order: GatewayOrder | null): Promise<PaymentRow> => {
  if (order && (order.reference !== payment.reference || order.amount !== payment.amount + chargeTotal(payment.charge))) {
    deps.log.error({reference: payment.reference}, "the gateway's order does not match the payment");
    deps.metrics.gatewayMismatches.inc({});
    throw new Refusal('gateway_unavailable');
  }
  const step = nextStep(payment, order);
  if (!step) return payment;
  const [write, change] = step;
  const after = {...payment, gatewayRef: order?.gatewayRef ?? payment.gatewayRef, ...change};
  return (await write(deps.db, after)) ? after : ownPayment(deps.db, payment, payment.id);
};

export const enquire = async (deps: Deps, payment: PaymentRow): Promise<PaymentRow> => {
  if (payment.status === 'success') return payment;
  const hasExpired = new Date() > payment.expiresAt;
  const {order} = await deps.gateway.findOrder({reference: payment.reference});
  // Until its expiry, a missing order may yet be created.
  return order || hasExpired ? settle(deps, payment, order) : payment;
};
