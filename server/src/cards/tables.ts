import {boolean, index, integer, jsonb, pgTable, text} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';
import type {CardAccount} from '../ports/cardSystem';

/** What the card system last said of each card account, and how far its transactions are synced. */
export const cardAccounts = pgTable(
  'card_accounts',
  {
    accountId: text().primaryKey(),
    cardholderId: text().notNull(),
    version: integer().notNull(),
    summary: jsonb().$type<CardAccount>().notNull(),
    asOf: instant().notNull(),
    syncCursor: text(),
    syncComplete: boolean().notNull().default(false),
    /** The oldest cycle that the totals of all cycles include. */
    totalsFrom: text(),
  },
  table => [index('card_accounts_by_holder').on(table.cardholderId)],
);
export type AccountRow = typeof cardAccounts.$inferSelect;
