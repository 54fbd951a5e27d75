import {CHARGED_SERVICES, CYCLES_KEPT, PAYMENT_METHODS} from '@saakh/core';
import {accountFigures, card, closedCycle, fields, planFigures, posting, versionedControls} from '@saakh/core/api';
import {z} from 'zod';

import {cardCommand, commandRecord} from './cardCommands';
import type {Operations, Port} from './port';

const {charge, count, date, id, instant, lastFour, month, nothing, outsideId, paise, percent, text} = fields;

export const PAGE_LIMIT = 100;

const holder = z.object({
  name: text(100),
  mobile: z.e164().nullable(),
  email: z.email().nullable(),
  address: text(500),
});
export type Holder = z.infer<typeof holder>;

const issuedCard = card.extend({isCorporate: z.boolean(), statusVersion: count, issuedAt: instant});
export type IssuedCard = z.infer<typeof issuedCard>;

const cardAccount = accountFigures
  .extend({
    accountId: outsideId,
    version: count.describe('Rises whenever a figure or a card here changes'),
    cards: z.array(issuedCard).min(1),
  })
  .meta({id: 'CardAccount'});
export type CardAccount = z.infer<typeof cardAccount>;

const dueAccount = z.object({
  cardholderId: outsideId,
  accountId: outsideId,
  lastFour,
  businessDate: date,
  dueDate: date,
  totalDue: paise,
  minimumDue: paise,
});
export type DueAccount = z.infer<typeof dueAccount>;

const oneHolder = z.object({cardholderId: outsideId});
const oneAccount = z.object({accountId: outsideId});
const cursor = text(500);

export const cardSystemOperations = {
  findCard: {
    summary: 'The card, in any status, that matches every detail given',
    input: z.object({cardNumber: z.string().regex(/^\d{16}$/), birthDate: date, expiry: month.optional()}),
    output: z.object({match: oneHolder.extend(issuedCard.pick({cardId: true, status: true, isCorporate: true}).shape).nullable()}),
  },
  getHolder: {summary: "A cardholder's name and contacts", input: oneHolder, output: holder},
  listAccounts: {summary: "A cardholder's accounts with their cards", input: oneHolder, output: z.object({accounts: z.array(cardAccount)})},
  listChanges: {
    summary: 'Transactions posted or changed since the cursor, in the order of their changes. A null cursor starts at the beginning',
    input: oneAccount.extend({cursor: cursor.nullable()}),
    output: z.object({transactions: z.array(posting).max(PAGE_LIMIT), cursor, more: z.boolean()}),
  },
  listCycles: {
    summary: 'The last twelve closed cycles, newest first',
    input: oneAccount,
    output: z.object({cycles: z.array(closedCycle).max(CYCLES_KEPT)}),
  },
  listPlans: {summary: "An account's EMI plans, in every status", input: oneAccount, output: z.object({plans: z.array(planFigures)})},
  listDueAccounts: {
    summary: 'Retail accounts with money due on their business date or up to withinDays after it',
    input: z.object({withinDays: count, cursor: cursor.nullable()}),
    output: z.object({accounts: z.array(dueAccount).max(PAGE_LIMIT), nextCursor: cursor.nullable()}),
  },
  getControls: {summary: "A card's switches and daily limits", input: oneAccount.extend({cardId: outsideId}), output: versionedControls},
  quoteCharges: {
    summary: 'The charge for each payment method and service',
    input: oneAccount,
    output: z.record(z.enum([...PAYMENT_METHODS, ...CHARGED_SERVICES]), charge),
  },
  quoteEmi: {
    summary: 'The charge for converting a purchase, or why it cannot be converted',
    input: oneAccount.extend({txnId: outsideId}),
    output: z.discriminatedUnion('offered', [
      z.object({offered: z.literal(true), charge, gstPercent: percent}),
      z.object({offered: z.literal(false), code: z.enum(['not_eligible', 'already_converted']), note: text(500).nullable()}),
    ]),
  },
  getPinKey: {
    summary: 'The public JWK that PINs are sealed for, with RSA-OAEP-256 and A256GCM',
    input: nothing,
    output: z.object({kty: z.literal('RSA'), kid: outsideId, n: z.base64url(), e: z.base64url()}),
  },
  sendCommand: {
    summary: 'Carry out a command once. The same commandId again returns its record',
    input: cardCommand,
    output: z.object({record: commandRecord, account: cardAccount.describe('As it stands afterwards')}),
  },
  findCommands: {
    summary: 'The present records of these commands. One that is missing after its deadline will never be carried out',
    input: z.object({commands: z.array(oneAccount.extend({commandId: id})).max(PAGE_LIMIT)}),
    output: z.object({records: z.array(commandRecord)}),
  },
  creditPayment: {
    summary: 'Credit a payment as of its capture, whatever the status of the cards. The same paymentId again credits nothing more',
    input: oneAccount.extend({paymentId: id, reference: outsideId, amount: paise, capturedAt: instant}),
    output: z.object({txnId: outsideId}),
  },
} satisfies Operations;

export type CardSystem = Port<typeof cardSystemOperations>;
