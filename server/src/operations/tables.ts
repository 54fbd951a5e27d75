import {bigint, index, integer, pgTable, text, varchar} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

/** A trigger refuses every update, delete and truncate. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    event: text().notNull(),
    cardholderId: text(),
    cardId: text(),
    reference: text(),
    address: text(),
  },
  table => [index('audit_by_holder').on(table.cardholderId, table.at)],
);

/** The tries made in a period that ends at `expire`, in milliseconds since 1970. */
export const budgets = pgTable('budgets', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
