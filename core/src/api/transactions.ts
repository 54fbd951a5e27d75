import {z} from 'zod';

import {CATEGORIES, DIRECTIONS, SEARCH_MAX_LENGTH} from '../transactions';
import {cardChoice, count, date, id, instant, month, outsideId, paise, signedPaise, text} from './fields';
import type {RouteTable} from './route';

/** A transaction as the card system knows it. */
export const posting = z.object({
  txnId: outsideId,
  cardId: outsideId,
  postedAt: instant,
  merchant: text(200),
  amount: paise,
  direction: z.enum(DIRECTIONS),
  category: z.enum(CATEGORIES),
  statementDate: date.nullable().describe('Of the statement that billed it'),
  emiConverted: z.boolean(),
  instalment: z.object({number: count, of: count, principal: paise, interest: paise}).nullable(),
});
export type Posting = z.infer<typeof posting>;

export const transaction = posting.extend({billed: z.boolean(), emiEligible: z.boolean()}).meta({id: 'Transaction'});
export type Transaction = z.infer<typeof transaction>;

const transactionDetail = transaction.extend({
  planId: outsideId.nullable(),
  disputeId: id.nullable().describe('The open request that reports it'),
});
export type TransactionDetail = z.infer<typeof transactionDetail>;

const cycle = z.union([month, z.literal('unbilled')]);
export type CycleChoice = z.infer<typeof cycle>;

const freshness = z.object({
  complete: z.boolean().describe('False while the history is still coming from the bank'),
  bankResponding: z.boolean(),
});

const page = freshness.extend({transactions: z.array(transaction), nextCursor: z.string().nullable()}).meta({id: 'TransactionPage'});
export type TransactionPage = z.infer<typeof page>;

const paging = cardChoice.extend({limit: z.coerce.number<number>().int().min(1).max(100).default(50), cursor: text(200).optional()});

const filters = z.object({
  search: text(SEARCH_MAX_LENGTH).optional().describe("Part of a merchant's name, or an amount in rupees"),
  cycle: cycle.optional().describe('Without it: the unbilled cycle and the twelve before'),
  category: z.enum(CATEGORIES).optional(),
});
export type TransactionFilters = z.infer<typeof filters>;

const spending = freshness.extend({
  cycles: z.array(z.object({cycle, amount: signedPaise})).describe('Oldest first, ending with the unbilled one'),
  merchants: z.array(z.object({merchant: z.string(), amount: paise, purchases: count})).describe('The top five of the chosen cycle, or of all'),
});
export type Spending = z.infer<typeof spending>;

export const transactionRoutes = {
  'GET /transactions': {summary: 'Transactions, newest first', query: paging.extend(filters.shape), reply: page},
  'GET /transactions/unbilled': {summary: 'Transactions since the last statement', query: paging, reply: page},
  'GET /transactions/convertible': {summary: 'Purchases that can become an EMI plan', query: paging, reply: page},
  'GET /transactions/export': {summary: 'Transactions as a spreadsheet', query: cardChoice.extend(filters.shape), file: 'text/csv'},
  'GET /transactions/:txnId': {summary: 'One transaction', params: z.object({txnId: outsideId}), query: cardChoice, reply: transactionDetail},
  'GET /spending': {summary: 'Spending by cycle and by merchant', query: cardChoice.extend({cycle: cycle.optional()}), reply: spending},
} satisfies RouteTable;
