import {LANGUAGES} from '@saakh/core';
import {boolean, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  userName: text().notNull().unique('one_user_per_name'),
  cardholderId: text().notNull().unique('one_user_per_cardholder'),
  passwordHash: text().notNull(),
  /** Sessions and devices count only while they carry this, so a new password also ends one that was being opened at that moment. */
  passwordVersion: integer().notNull(),
  name: text().notNull(),
  mobileMasked: text().notNull(),
  emailMasked: text().notNull(),
  remindersOn: boolean().notNull(),
  language: text({enum: LANGUAGES}).notNull(),
  createdAt: instant().notNull(),
});
export type User = typeof users.$inferSelect;

export const sessions = pgTable('sessions', {
  tokenHash: text().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  passwordVersion: integer().notNull(),
  createdAt: instant().notNull(),
  expiresAt: instant().notNull(),
});

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    secretHash: text().notNull(),
    passwordVersion: integer().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    enrolledAt: instant().notNull(),
  },
  table => [index('devices_by_user').on(table.userId)],
);

/** `subject` is a user's id, or the keyed hash of a user name that nobody has. */
export const signInTries = pgTable('sign_in_tries', {
  subject: text().primaryKey(),
  failures: integer().notNull(),
  lockedUntil: instant(),
  lastTryAt: instant().notNull(),
});

export const tickets = pgTable('tickets', {
  ticketHash: text().primaryKey(),
  purpose: text({enum: ['register', 'reset_password']}).notNull(),
  cardholderId: text().notNull(),
  expiresAt: instant().notNull(),
});
