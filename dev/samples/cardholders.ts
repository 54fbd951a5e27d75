import {type Paise, rupees} from '@saakh/core';

import {seededChance} from './chance';
import {during, liveAYear, openingDate, spendRecently, statementDate} from './history';
import {closeCycle} from '../bank/closeCycle';
import {enrolHolder, openAccount, type Opening} from '../bank/issuing';
import {post} from '../bank/ledger';
import {type Account, type Bank, type BankCard, type BankHolder, newestCard} from '../bank/state';

/** Every sample login, and every login that a test makes, has this password. */
export const SAMPLE_PASSWORD = 'Monsoon#2027';

export const READY_TO_REGISTER = {number: '4111111111111111', expiry: '2031-08', birthDate: '1992-03-14'};

export type Customer = {holder: BankHolder; account: Account; card: BankCard};

export type CustomerDetails = Opening & {holder?: Partial<BankHolder>; due?: Paise};

/** A cardholder with one card and, given `due`, one statement for that amount. */
export const addCustomer = (bank: Bank, {holder: details, due, ...opening}: CustomerDetails = {}): Customer => {
  const serial = String(bank.issued).padStart(7, '0');
  const holder = enrolHolder(bank, {
    name: 'Kiran Desai',
    birthDate: '1988-07-09',
    // India gives out no mobile numbers that start with 5.
    mobile: `+91555${serial}`,
    email: `holder${serial}@example.com`,
    address: '14 Gulmohar Lane, Kothrud\nPune 411038',
    ...details,
  });
  const account = openAccount(bank, holder, {openedOn: openingDate(1), ...opening});
  if (due) post(account, {merchant: 'Taaza Basket', amount: due, postedAt: during(account.cycleFrom)});
  if (due !== undefined) closeCycle(account, statementDate(0));
  return {holder, account, card: newestCard(account)};
};

export type Sample = {cardholderId: string; about: string; userName?: string};

export const addSamples = (bank: Bank): Sample[] => {
  const add = (name: string, details: CustomerDetails = {}): Customer =>
    addCustomer(bank, {...details, holder: {name, email: `${name.toLowerCase().replace(' ', '.')}@example.com`, ...details.holder}});
  const sample = ({holder}: Customer, about: string, userName?: string): Sample => ({cardholderId: holder.cardholderId, about, userName});

  const asha = add('Asha Rao', {openedOn: openingDate(12), holder: {mobile: '+915556543210'}});
  liveAYear(asha.account, seededChance(7));
  const {birthDate, ...card} = READY_TO_REGISTER;
  // The recent refund of ₹499 brings this to ₹5,000.
  const vikram = add('Vikram Singh', {due: rupees(5499), holder: {birthDate}, card: {...card, variant: 'Gold'}});
  spendRecently(vikram.account);
  const farah = add('Farah Khan', {due: rupees(50_000)});
  spendRecently(openAccount(bank, farah.holder, {openedOn: openingDate(3), creditLimit: rupees(75_000), card: {variant: 'Classic'}}));

  return [
    sample(asha, 'Registered, with a year of spending', 'asha.rao'),
    sample(vikram, 'Ready to register, with ₹5,000 due'),
    sample(farah, 'Registered, with two cards', 'farah.khan'),
    sample(add('Nikhil Menon', {card: {isCorporate: true, variant: 'Corporate'}}), 'Refused: corporate'),
    sample(add('Pooja Iyer', {card: {status: 'closed'}}), 'Refused: closed'),
    sample(add('Imran Shaikh', {card: {status: 'blocked', blockedBy: 'bank'}}), 'Refused: blocked'),
    sample(add('Tenzin Dolma', {card: {status: 'hotlisted'}}), 'Refused: hot-listed'),
    sample(add('Gurpreet Kaur', {holder: {mobile: null}}), 'Refused: no mobile number'),
    sample(add('Joseph Mathew', {holder: {email: null}}), 'Refused: no e-mail address'),
  ];
};
