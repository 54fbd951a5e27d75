import {and, eq, lte, ne} from 'drizzle-orm';

import {DAY, HOUR, inSeconds, secondsSince} from '../clock';
import type {Deps} from '../deps';
import {creditJob} from './creditPayment';
import {enquire} from './settle';
import {isUncredited, type PaymentRow, payments} from './tables';
import {enqueue} from '../jobs/enqueue';
import {forEach, SWEEP_SIZE} from '../jobs/forEach';

/** How long a gateway may still turn a failure into a success. */
const LATE_SUCCESS_SECONDS = 5 * DAY;

const enquireAgainAt = async ({db}: Deps, {id}: PaymentRow, nextEnquiryAt: Date | null): Promise<void> => {
  await db
    .update(payments)
    .set({nextEnquiryAt})
    .where(and(eq(payments.id, id), ne(payments.status, 'success')));
};

const followUp = async (deps: Deps, due: PaymentRow): Promise<void> => {
  await enquireAgainAt(deps, due, inSeconds(Math.min(secondsSince(due.createdAt) / 4, 6 * HOUR)));
  const {status, settledAt} = await enquire(deps, due);
  if (status === 'failed' && settledAt && secondsSince(settledAt) > LATE_SUCCESS_SECONDS) await enquireAgainAt(deps, due, null);
};

/** Catches what webhooks and workers miss: re-queues every credit that has not landed, and asks about unsettled orders, ever less often. */
export const sweepPayments = async (deps: Deps): Promise<void> => {
  const {db} = deps;
  const uncredited = await db.select({id: payments.id}).from(payments).where(isUncredited).orderBy(payments.settledAt).limit(SWEEP_SIZE);
  for (const {id} of uncredited) await enqueue(db, creditJob(id));

  const due = await db.select().from(payments).where(lte(payments.nextEnquiryAt, new Date())).orderBy(payments.nextEnquiryAt).limit(SWEEP_SIZE);
  await forEach(deps, due, followUp);
};
