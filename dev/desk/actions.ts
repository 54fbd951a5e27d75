import {
  CARD_STATUSES,
  CATEGORIES,
  CHANNELS,
  CHARGED_SERVICES,
  DIRECTIONS,
  formatDate,
  parseRupees,
  PAYMENT_METHODS,
  REGIONS,
  REQUEST_STATUSES,
} from '@saakh/core';
import {clearTries} from '@saakh/server/accounts/lockout';
import {findUserOf} from '@saakh/server/accounts/users';
import type {Deps} from '@saakh/server/deps';
import {sendReminders} from '@saakh/server/notices/sendReminders';
import {budgets} from '@saakh/server/operations/tables';
import {z} from 'zod';

import {authorise} from '../bank/authorise';
import {closeCycle} from '../bank/closeCycle';
import {moveRequest} from '../bank/commands';
import {businessDate, moveDateOn, post, setStatus} from '../bank/ledger';
import {type Account, cardOf, known} from '../bank/state';
import type {StandIns} from '../outside/standIns';
import {TROUBLES} from '../outside/troubles';
import type {Sample} from '../samples/cardholders';

export type Desk = {standIns: StandIns; deps: Deps; samples: Sample[]};

/** Does what a form asks, and says what happened. `account` is the one whose page the form was on. */
type Action = (form: unknown, desk: Desk & {account: () => Account}) => string | Promise<string>;

export const FLAT_FEES = [...PAYMENT_METHODS, ...CHARGED_SERVICES, 'emiFloor'] as const;

const amount = z
  .string()
  .transform(text => parseRupees(text).paise)
  .pipe(z.number('is not an amount in rupees'));
const percent = z.coerce.number().min(0).max(50);
const trouble = z.enum(TROUBLES).optional().catch(undefined);

const swipe = z.object({
  merchant: z.string().trim().min(1).max(200),
  amount: amount.pipe(z.number().positive()),
  category: z.enum(CATEGORIES),
  direction: z.enum(DIRECTIONS),
  region: z.enum(REGIONS),
  channel: z.enum(CHANNELS),
  lastFour: z.string(),
});

export const ACTIONS: Record<string, Action> = {
  postTransaction: (form, {account}) => {
    const {region, channel, lastFour, ...details} = swipe.parse(form);
    const entry = {...details, cardId: known(account().cards.find(card => card.lastFour === lastFour)).cardId};
    const declined = entry.direction === 'debit' ? authorise(account(), {...entry, region, channel}) : void post(account(), entry);
    return declined ? `Declined: ${declined}.` : 'Posted.';
  },
  closeCycle: (_, {account}) => `Closed the cycle on ${formatDate(closeCycle(account()).statementDate)}.`,
  moveDate: (form, {account}) => {
    moveDateOn(account(), z.object({days: z.coerce.number().int().min(1).max(31)}).parse(form).days);
    return `The business date is ${formatDate(businessDate(account()))}.`;
  },
  setStatus: (form, {account}) => {
    const {cardId, status} = z.object({cardId: z.string(), status: z.enum(CARD_STATUSES)}).parse(form);
    setStatus(account(), cardOf(account(), cardId), status, status === 'blocked' ? 'bank' : null);
    return `The card is ${status}.`;
  },
  moveRequest: (form, {standIns, account}) => {
    const {commandId, status, note} = z
      .object({commandId: z.string(), status: z.enum(REQUEST_STATUSES), note: z.string().trim().max(500)})
      .parse(form);
    moveRequest(standIns.bank, account(), commandId, status, note || null);
    return `The request is ${status.replace('_', ' ')}.`;
  },
  setTariff: (form, {account}) => {
    const {plans, ...rates} = z.object({emiPercent: percent, monthlyInterestPercent: percent, plans: z.string()}).parse(form);
    const fees = z.object(Object.fromEntries(FLAT_FEES.map(fee => [fee, amount]))).parse(form);
    Object.assign(account(), {tariff: {...fees, ...rates}, reviewsPlans: plans === 'after_review', version: account().version + 1});
    return 'Saved the charges.';
  },
  clearLock: async (_, {deps, account}) => {
    const user = await findUserOf(deps.db, account());
    if (user) await clearTries(deps.db, user.id);
    await deps.db.delete(budgets);
    return "Cleared this holder's sign-in lock, and everyone's limits on tries.";
  },
  settleOrder: async (form, {standIns}) => {
    const {reference, status} = z.object({reference: z.string(), status: z.enum(['success', 'failed'])}).parse(form);
    await standIns.settle(reference, status);
    return `${reference}: ${status}.`;
  },
  setTroubles: (form, {standIns}) => {
    Object.assign(standIns.troubles, z.object({cardSystem: trouble, gateway: trouble, sms: trouble, mail: trouble}).parse(form));
    return 'Saved.';
  },
  sendReminders: async (_, {deps}) => {
    await sendReminders(deps);
    return 'Looked for reminders to send. They go from 09:00 to 19:00 India time, three days before the due date and on it.';
  },
};
