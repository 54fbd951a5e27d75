import {CATEGORIES, DIRECTIONS} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import {sql} from 'drizzle-orm';
import {boolean, date, index, integer, jsonb, pgTable, primaryKey, text, unique} from 'drizzle-orm/pg-core';

import {instant, paise} from '../database/columns';

/** A copy of the card system's transactions, which every list, search and statement reads. */
export const transactions = pgTable(
  'transactions',
  {
    accountId: text().notNull(),
    txnId: text().notNull(),
    cardId: text().notNull(),
    postedAt: instant().notNull(),
    merchant: text().notNull(),
    /** The merchant as a search matches it. */
    merchantKey: text().notNull(),
    amount: paise().notNull(),
    direction: text({enum: DIRECTIONS}).notNull(),
    category: text({enum: CATEGORIES}).notNull(),
    statementDate: date(),
    /** The statement's month, or `unbilled`, which sorts after every month. */
    cycle: text().notNull(),
    emiConverted: boolean().notNull(),
    /** Eligible for EMI when it was synced. Time can only take that away, so this narrows the search for what is eligible now. */
    convertible: boolean().notNull(),
    instalment: jsonb().$type<Posting['instalment']>(),
    /** What it adds to spending. */
    spent: paise().notNull().default(0),
  },
  ({accountId, txnId, postedAt, cycle, category, merchantKey, amount}) => [
    primaryKey({columns: [accountId, txnId]}),
    index('transactions_by_time').on(accountId, postedAt, txnId),
    index('transactions_by_cycle').on(accountId, cycle, postedAt, txnId),
    index('transactions_by_category').on(accountId, category, postedAt, txnId),
    index('transactions_by_merchant').on(accountId, merchantKey, postedAt, txnId),
    index('transactions_by_amount').on(accountId, amount),
    index('transactions_convertible')
      .on(accountId, postedAt, txnId)
      .where(sql`convertible`),
  ],
);
export type TransactionRow = typeof transactions.$inferSelect;

/** Every `merchantKey` that an account's transactions have had, in one row, which a search reads instead of them. */
export const merchants = pgTable('merchants', {accountId: text().primaryKey(), keys: text().array().notNull()});

/** Running totals of spending, which a trigger on `transactions` keeps. A row with no merchant is its whole cycle's. */
export const totals = pgTable(
  'totals',
  {accountId: text().notNull(), cycle: text().notNull(), merchant: text(), spent: paise().notNull(), purchases: integer().notNull()},
  ({accountId, cycle, merchant, spent}) => [
    unique('one_total_per_merchant').on(accountId, cycle, merchant).nullsNotDistinct(),
    index('totals_by_size')
      .on(accountId, cycle, spent.desc().nullsFirst(), merchant)
      .where(sql`merchant is not null`),
  ],
);
export type TotalRow = typeof totals.$inferSelect;
