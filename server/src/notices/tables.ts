import {date, index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

/** Whichever instance inserts the row sends the reminder. */
export const reminders = pgTable(
  'reminders',
  {accountId: text().notNull(), businessDate: date().notNull(), channel: text({enum: ['mail', 'sms']}).notNull(), sentAt: instant().notNull()},
  table => [primaryKey({columns: [table.accountId, table.businessDate, table.channel]}), index('reminders_by_age').on(table.sentAt)],
);
