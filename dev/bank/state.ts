import type {CalendarDate, CalendarMonth, ChargedService, Controls, Paise, PaymentMethod} from '@saakh/core';
import type {ClosedCycle, PlanFigures, Posting} from '@saakh/core/api';
import type {CardCommand, CommandRecord} from '@saakh/server/ports/cardCommands';
import type {Holder, IssuedCard} from '@saakh/server/ports/cardSystem';

/** Fees before GST. */
export type Tariff = Record<PaymentMethod | ChargedService | 'emiFloor', Paise> & {emiPercent: number; monthlyInterestPercent: number};

export type BankCard = IssuedCard & {
  number: string;
  expiry: CalendarMonth;
  pin: string | null;
  controls: Controls;
  controlsVersion: number;
  /** By date, region and channel. */
  spent: Record<string, Paise>;
};

export type Filed = {command: CardCommand; record: CommandRecord};

export type Account = {
  accountId: string;
  cardholderId: string;
  version: number;
  creditLimit: Paise;
  cashLimit: Paise;
  tariff: Tariff;
  /** Whether an EMI plan waits for staff instead of starting at once. */
  reviewsPlans: boolean;
  /** The first day of the open cycle. */
  cycleFrom: CalendarDate;
  /** The business date is never earlier than this. */
  movedTo: CalendarDate;
  balance: Paise;
  repaidSinceStatement: Paise;
  cards: BankCard[];
  postings: Posting[];
  /** Each change to a posting, as its place in `postings`. A cursor is a place in this. */
  changes: number[];
  cycles: ClosedCycle[];
  plans: PlanFigures[];
  commands: Record<string, Filed>;
  /** The transaction that each payment id made. */
  credits: Record<string, string>;
};

export type BankHolder = Holder & {cardholderId: string; birthDate: CalendarDate; accountIds: string[]};

/** All that the stand-in bank knows, as plain data that can be saved. */
export type Bank = {holders: Record<string, BankHolder>; accounts: Record<string, Account>; accountOfCard: Record<string, string>; issued: number};

export const newBank = (): Bank => ({holders: {}, accounts: {}, accountOfCard: {}, issued: 0});

export const known = <Found>(found: Found | undefined): Found => {
  if (found === undefined) throw new Error('No such record');
  return found;
};

export const cardOf = (account: Account, cardId: string): BankCard => known(account.cards.find(card => card.cardId === cardId));

export const newestCard = (account: Account): BankCard => known(account.cards.at(-1));
