import {isPaymentOpen, type Paise, sum} from '@saakh/core';
import type {Payment} from '@saakh/core/api';
import {and, sql} from 'drizzle-orm';

import {secondsSince} from '../clock';
import type {Queryable} from '../database/connection';
import {arg} from '../database/prepared';
import type {Owner} from '../deps';
import {Refusal} from '../refusal';
import {countedFrom, isNotFailed, type PaymentRow, payments} from './tables';
import {batched} from '../database/batched';

const byId = batched('payments_by_id', {id: payments.id, cardholderId: payments.cardholderId}, (db, matches) =>
  db.select().from(payments).where(matches),
);
const byReference = batched('payments_by_reference', {reference: payments.reference}, (db, matches) => db.select().from(payments).where(matches));
const underWay = batched('payments_under_way', {cardholderId: payments.cardholderId, accountId: payments.accountId}, (db, matches) =>
  db
    .select()
    .from(payments)
    .where(and(matches, isNotFailed, sql`${countedFrom} >= any(${arg('asOf')})`)),
);

export const ownPayment = async (db: Queryable, {cardholderId}: Owner, paymentId: string): Promise<PaymentRow> => {
  const [payment] = await byId(db, {cardholderId, id: paymentId.toLowerCase()});
  if (!payment) throw new Refusal('not_found');
  return payment;
};

export const findByReference = async (db: Queryable, reference: string): Promise<PaymentRow | undefined> => (await byReference(db, {reference}))[0];

/** The open payment, and the money received that figures dated `asOf` may not include. */
export const paymentsUnderWay = async (
  db: Queryable,
  {cardholderId}: Owner,
  accountId: string,
  asOf: Date,
): Promise<{open?: PaymentRow; beingApplied: Paise}> => {
  const rows = (await underWay(db, {cardholderId, accountId, asOf})).filter(({creditedAt}) => !creditedAt || creditedAt >= asOf);
  return {open: rows.find(row => isPaymentOpen(row.status)), beingApplied: sum(rows.map(row => (row.status === 'success' ? row.amount : 0)))};
};

export const describePayment = (row: PaymentRow): Payment => ({
  id: row.id,
  cardId: row.cardId,
  lastFour: row.lastFour,
  amount: row.amount,
  charge: row.charge,
  method: row.method,
  bankCode: row.bankCode,
  reference: row.reference,
  gatewayRef: row.gatewayRef,
  status: row.status,
  credited: row.creditedAt !== null,
  ageSeconds: secondsSince(row.createdAt),
  createdAt: row.createdAt.toISOString(),
  settledAt: row.settledAt?.toISOString() ?? null,
});
