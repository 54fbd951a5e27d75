import {type Charge, PAYMENT_METHODS, PAYMENT_STATUSES} from '@saakh/core';
import {type SQL, sql} from 'drizzle-orm';
import {index, jsonb, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {instant, paise} from '../database/columns';

// Literal SQL, since PostgreSQL uses a partial index only for a condition that it can see when it plans.
export const isOpen: SQL = sql`status in ('initiated', 'pending')`;
export const isUncredited: SQL = sql`status = 'success' and credited_at is null`;
export const isNotFailed: SQL = sql`status <> 'failed'`;

/** When the card system's figures began to include a payment, which for an uncredited one is yet to come. */
export const countedFrom: SQL = sql`coalesce(credited_at, 'infinity')`;

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    cardholderId: text().notNull(),
    accountId: text().notNull(),
    cardId: text().notNull(),
    lastFour: text().notNull(),
    amount: paise().notNull(),
    charge: jsonb().$type<Charge>().notNull(),
    method: text({enum: PAYMENT_METHODS}).notNull(),
    bankCode: text(),
    reference: text().notNull().unique('one_payment_per_reference'),
    gatewayRef: text(),
    status: text({enum: PAYMENT_STATUSES}).notNull(),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    /** When the money was captured, or when we learnt that it was not. */
    settledAt: instant(),
    creditedAt: instant(),
    nextEnquiryAt: instant(),
  },
  table => [
    uniqueIndex('one_open_payment_per_account').on(table.accountId).where(isOpen),
    index('payments_under_way').on(table.accountId, countedFrom).where(isNotFailed),
    index('payments_to_credit').on(table.settledAt).where(isUncredited),
    index('payments_to_enquire')
      .on(table.nextEnquiryAt)
      .where(sql`next_enquiry_at is not null`),
  ],
);
export type PaymentRow = typeof payments.$inferSelect;
