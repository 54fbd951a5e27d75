import type {CodeIntent} from '@saakh/core/api';
import {integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';

/** The one thing that a code is good for. */
export type Binding =
  {purpose: 'register'} | {purpose: 'recover'; forgot: 'user_name' | 'password'} | (CodeIntent & {cardholderId: string; cardId: string});

export const challenges = pgTable('challenges', {
  id: uuid().primaryKey(),
  /** Null for a decoy, whose code is sent nowhere and matches nothing. */
  cardholderId: text(),
  /** Whose budget each send comes from. */
  payer: text().notNull(),
  binding: jsonb().$type<Binding>().notNull(),
  /** Completes "your code to …" in the SMS. */
  action: text().notNull(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull(),
  resends: integer().notNull(),
  sentAt: instant().notNull(),
  expiresAt: instant().notNull(),
  usedAt: instant(),
});
export type ChallengeRow = typeof challenges.$inferSelect;
