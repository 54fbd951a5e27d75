import {type Charge, type Controls, type Paise, REQUEST_STATUSES, REQUEST_TYPES, type Tenure} from '@saakh/core';
import type {RequestStep, ServiceRequest} from '@saakh/core/api';
import {type SQL, sql} from 'drizzle-orm';
import {date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';

import {instant} from '../database/columns';
import type {CommandRecord} from '../ports/cardCommands';

/** What the holder chose. A retry has to bring the same. A PIN is never part of it. */
export type Choices = {
  reason?: NonNullable<ServiceRequest['reason']>;
  withReplacement?: boolean;
  note?: string;
  months?: Tenure;
  controls?: Controls;
};

/** The purchase that a conversion or report is about. */
export type Purchase = {merchant: string; amount: Paise; gstPercent?: number};

/** The card system has not answered, and we have not given up on it. */
export const isUnresolved: SQL = sql`bank_version is null and status = 'submitted'`;

export const isStillOpen: SQL = sql`status in ('submitted', 'in_progress')`;

/** Every service request and EMI conversion, stored before it is sent. */
export const commands = pgTable(
  'commands',
  {
    id: uuid().primaryKey(),
    idempotencyKey: text().notNull(),
    type: text({enum: [...REQUEST_TYPES, 'emi']}).notNull(),
    reference: text().notNull(),
    cardholderId: text().notNull(),
    accountId: text().notNull(),
    cardId: text().notNull(),
    lastFour: text().notNull(),
    txnId: text(),
    purchase: jsonb().$type<Purchase>(),
    choices: jsonb().$type<Choices>().notNull(),
    charge: jsonb().$type<Charge>().notNull(),
    deadline: instant().notNull(),
    bankVersion: integer(),
    status: text({enum: REQUEST_STATUSES}).notNull(),
    rejection: jsonb().$type<CommandRecord['rejection']>(),
    promisedBy: date(),
    timeline: jsonb().$type<RequestStep[]>(),
    nextReadAt: instant(),
    createdAt: instant().notNull(),
  },
  ({cardholderId, idempotencyKey, accountId, txnId, createdAt, nextReadAt}) => [
    uniqueIndex('one_command_per_key').on(cardholderId, idempotencyKey),
    uniqueIndex('one_plan_per_transaction')
      .on(accountId, txnId)
      .where(sql`type = 'emi' and status <> 'rejected'`),
    uniqueIndex('one_open_dispute_per_transaction')
      .on(accountId, txnId)
      .where(sql`type = 'dispute' and ${isStillOpen}`),
    uniqueIndex('one_open_replacement_per_account')
      .on(accountId)
      .where(sql`type = 'replacement' and ${isStillOpen}`),
    index('commands_by_account').on(accountId, createdAt),
    index('commands_unresolved').on(accountId).where(isUnresolved),
    index('commands_to_read_back')
      .on(nextReadAt)
      .where(sql`next_read_at is not null`),
  ],
);
export type CommandRow = typeof commands.$inferSelect;

export const isConfirming = ({bankVersion, status}: CommandRow): boolean => bankVersion === null && status === 'submitted';

export const BY_OWN_ACCOUNT = {cardholderId: commands.cardholderId, accountId: commands.accountId};
