import {and, eq} from 'drizzle-orm';

import {arg, prepared} from '../database/prepared';
import type {Deps} from '../deps';
import {isUncredited, payments} from './tables';
import {type Job, job, type JobPayloads} from '../jobs/enqueue';

const isWaiting = and(eq(payments.id, arg('paymentId')), isUncredited);
const findWaiting = prepared('find_uncredited', db => db.select().from(payments).where(isWaiting));
const markCredited = prepared('mark_credited', db =>
  db
    .update(payments)
    .set({creditedAt: arg('now')})
    .where(isWaiting),
);

export const creditJob = (paymentId: string): Job => job('creditPayment', {paymentId}, paymentId);

/** Safe to repeat: the card system credits each payment id once. */
export const creditPayment = async ({db, cardSystem}: Deps, {paymentId}: JobPayloads['creditPayment']): Promise<void> => {
  const [payment] = await findWaiting(db, {paymentId});
  if (!payment?.settledAt) return;
  const {accountId, reference, amount} = payment;
  await cardSystem.creditPayment({accountId, paymentId, reference, amount, capturedAt: payment.settledAt.toISOString()});
  await markCredited(db, {paymentId, now: new Date()});
};
