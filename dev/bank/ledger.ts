import {addDays, type CalendarDate, type Charge, daysBetween, indiaDate, type Paise, sum} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import type {CardAccount} from '@saakh/server/ports/cardSystem';

import {type Account, type BankCard, known, newestCard} from './state';
import {termsOf} from './tariff';

/** Today, unless the account has been moved ahead of the calendar. */
export const businessDate = ({movedTo}: Account): CalendarDate => {
  const today = indiaDate(Date.now());
  return movedTo > today ? movedTo : today;
};

export const moveDateOn = (account: Account, days: number): void => {
  Object.assign(account, {movedTo: addDays(businessDate(account), days), version: account.version + 1});
};

/** A moment as the account's books date it. */
export const bankTime = (account: Account, at = new Date()): string =>
  new Date(at.getTime() + daysBetween(indiaDate(Date.now()), businessDate(account)) * 86_400_000).toISOString();

export type Entry = Pick<Posting, 'merchant' | 'amount'> & Partial<Omit<Posting, 'txnId'>>;

export const post = (account: Account, entry: Entry): Posting => {
  const posting: Posting = {
    txnId: `T${account.accountId.replace(/\D/g, '')}-${String(account.postings.length).padStart(6, '0')}`,
    cardId: newestCard(account).cardId,
    direction: 'debit',
    category: 'retail',
    statementDate: null,
    emiConverted: false,
    instalment: null,
    ...entry,
    postedAt: entry.postedAt ?? bankTime(account),
  };
  account.changes.push(account.postings.push(posting) - 1);
  account.balance += posting.direction === 'debit' ? posting.amount : -posting.amount;
  // A conversion's credit takes an unbilled purchase off the balance. It repays nothing of the last bill.
  if (posting.direction === 'credit' && posting.category !== 'emi') account.repaidSinceStatement += posting.amount;
  account.version += 1;
  return posting;
};

const placeOf = (txnId: string): number => Number(txnId.split('-')[1]);

export const findPosting = (account: Account, txnId: string): Posting | undefined => {
  const posting = account.postings[placeOf(txnId)];
  return posting?.txnId === txnId ? posting : undefined;
};

export const amend = (account: Account, txnId: string, change: Partial<Pick<Posting, 'statementDate' | 'emiConverted'>>): void => {
  Object.assign(known(findPosting(account, txnId)), change);
  account.changes.push(placeOf(txnId));
};

export const postCharge = (account: Account, name: string, {fee, gst}: Charge, entry: Partial<Entry> = {}): void => {
  if (fee > 0) post(account, {merchant: name, amount: fee, category: 'fee', ...entry});
  if (gst > 0) post(account, {merchant: `GST: ${name}`, amount: gst, category: 'fee', ...entry});
};

export const setStatus = (account: Account, card: BankCard, status: BankCard['status'], blockedBy: BankCard['blockedBy'] = null): void => {
  Object.assign(card, {status, blockedBy, statusVersion: card.statusVersion + 1});
  account.version += 1;
};

export const totalDue = (account: Account): Paise => Math.max(0, (account.cycles.at(-1)?.totalDue ?? 0) - account.repaidSinceStatement);

/** A plan's principal stays blocked until it is billed. */
export const availableLimit = ({creditLimit, balance, plans}: Account): Paise =>
  creditLimit - balance - sum(plans.map(plan => (plan.status === 'active' ? plan.outstandingPrincipal : 0)));

export const describeAccount = (account: Account): CardAccount => {
  const {accountId, version, creditLimit, cashLimit} = account;
  const statement = account.cycles.at(-1);
  return {
    accountId,
    version,
    creditLimit,
    cashLimit,
    availableLimit: availableLimit(account),
    totalDue: totalDue(account),
    minimumDue: Math.max(0, (statement?.minimumDue ?? 0) - account.repaidSinceStatement),
    creditBalance: Math.max(0, -account.balance),
    dueDate: statement?.dueDate ?? null,
    lastStatementDate: statement?.statementDate ?? null,
    businessDate: businessDate(account),
    terms: termsOf(account.tariff),
    cards: account.cards.map(({number, expiry, pin, controls, controlsVersion, spent, ...card}) => card),
  };
};
