import {customType, date, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

const bytes = customType<{data: Uint8Array<ArrayBuffer>}>({dataType: () => 'bytea'});

/** Kept for an hour, in the database so that any instance can serve the download. */
export const statements = pgTable('statements', {
  id: uuid().primaryKey(),
  cardholderId: text().notNull(),
  cardId: text().notNull(),
  fromDate: date().notNull(),
  toDate: date().notNull(),
  fileName: text().notNull(),
  content: bytes().notNull(),
  generatedAt: instant().notNull(),
});
