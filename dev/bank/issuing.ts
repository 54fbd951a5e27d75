import {addMonths, type CalendarDate, checkDigit, type Controls, indiaDate, indiaInstant, monthOf, type Paise, rupees} from '@saakh/core';

import {type Account, type Bank, type BankCard, type BankHolder, known} from './state';
import {USUAL_TARIFF} from './tariff';

const usualControls = ({creditLimit, cashLimit}: Account): Controls => {
  const channels = (on: boolean): Controls['domestic'] => ({
    atm: {on, limit: cashLimit / 2},
    in_store: {on, limit: creditLimit},
    online: {on, limit: creditLimit / 2},
    contactless: {on, limit: rupees(5000)},
  });
  return {domestic: channels(true), international: channels(false)};
};

export const issueCard = (bank: Bank, account: Account, details: Partial<BankCard> = {}): BankCard => {
  const serial = ++bank.issued;
  // Spread out, so that neighbouring cards end differently.
  const digits = `411111${String(111_000_000 + serial * 137).slice(-9)}`;
  const card: BankCard = {
    cardId: `card-${serial}`,
    number: digits + checkDigit(digits),
    lastFour: '',
    expiry: monthOf(addMonths(account.cycleFrom, 48)),
    variant: 'Platinum',
    nameOnCard: known(bank.holders[account.cardholderId]).name.toUpperCase(),
    isCorporate: false,
    status: 'active',
    blockedBy: null,
    statusVersion: 1,
    replacesCardId: null,
    issuedAt: indiaInstant(account.cycleFrom).toISOString(),
    pin: null,
    controls: usualControls(account),
    controlsVersion: 1,
    spent: {},
    ...details,
  };
  card.lastFour = card.number.slice(-4);
  account.cards.push(card);
  account.version += 1;
  bank.accountOfCard[card.number] = account.accountId;
  return card;
};

export const enrolHolder = (bank: Bank, details: Omit<BankHolder, 'cardholderId' | 'accountIds'>): BankHolder => {
  const cardholderId = `holder-${++bank.issued}`;
  return (bank.holders[cardholderId] = {...details, cardholderId, accountIds: []});
};

export type Opening = {openedOn?: CalendarDate; creditLimit?: Paise; card?: Partial<BankCard>};

export const openAccount = (
  bank: Bank,
  holder: BankHolder,
  {openedOn = indiaDate(Date.now()), creditLimit = rupees(200_000), card}: Opening = {},
): Account => {
  const account: Account = {
    accountId: `account-${++bank.issued}`,
    cardholderId: holder.cardholderId,
    version: 0,
    creditLimit,
    cashLimit: creditLimit / 5,
    tariff: {...USUAL_TARIFF},
    reviewsPlans: false,
    cycleFrom: openedOn,
    movedTo: openedOn,
    balance: 0,
    repaidSinceStatement: 0,
    cards: [],
    postings: [],
    changes: [],
    cycles: [],
    plans: [],
    commands: {},
    credits: {},
  };
  bank.accounts[account.accountId] = account;
  holder.accountIds.push(account.accountId);
  issueCard(bank, account, card);
  return account;
};
