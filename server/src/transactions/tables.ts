import {CATEGORIES, DIRECTIONS} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import {sql} from 'drizzle-orm';
import {boolean, date, index, jsonb, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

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
  },
  ({accountId, txnId, postedAt, cycle, category}) => [
    primaryKey({columns: [accountId, txnId]}),
    index('transactions_by_time').on(accountId, postedAt, txnId),
    index('transactions_by_cycle').on(accountId, cycle, postedAt, txnId),
    index('transactions_by_category').on(accountId, category, postedAt, txnId),
    index('transactions_convertible')
      .on(accountId, postedAt, txnId)
      .where(sql`convertible`),
  ],
);
export type TransactionRow = typeof transactions.$inferSelect;
