import {randomUUID} from 'node:crypto';

import {addDays, addMonths, type CalendarDate, daysBetween, indiaDate, indiaInstant, rupees} from '@saakh/core';

import type {Chance} from './chance';
import {closeCycle} from '../bank/closeCycle';
import {type Entry, post, totalDue} from '../bank/ledger';
import {requestPlan, startPlan} from '../bank/plans';
import type {Account} from '../bank/state';

/** Made-up merchants, with the least and most that one visit costs in rupees. */
const MERCHANTS: [name: string, least: number, most: number][] = [
  ['Annapurna Kirana', 180, 2400],
  ['Taaza Basket', 350, 3200],
  ['Tiffin Room', 160, 1400],
  ['Café Mogra', 140, 720],
  ['Sahyadri Fuels', 500, 3000],
  ['Neem Pharmacy', 90, 1600],
  ['Metro Card Top-up', 200, 1000],
  ['Savaari Cabs', 110, 890],
  ['Monsoon Outfitters', 900, 4800],
  ['Chitra Talkies', 380, 1500],
  ['Deccan Power', 1100, 3400],
  ['Tarang Broadband', 699, 1199],
  ['Pustak Ghar', 250, 1900],
  ['शर्मा मिष्ठान भंडार', 120, 1500],
];

export const daysAgo = (days: number): CalendarDate => addDays(indiaDate(Date.now()), -days);

export const during = (date: CalendarDate, minute = 720): string => new Date(indiaInstant(date).getTime() + minute * 60_000).toISOString();

/** The last statement was 15 days ago, so its bill is due in five. */
export const statementDate = (cyclesAgo: number): CalendarDate => addMonths(daysAgo(15), -cyclesAgo);

/** When an account has to open to have this many closed cycles by now. */
export const openingDate = (cycles: number): CalendarDate => addDays(statementDate(cycles), 1);

export const spendUntil = (account: Account, chance: Chance, purchases: number, until: CalendarDate): void => {
  const days = Array.from({length: daysBetween(account.cycleFrom, until) + 1}, (_, day) => addDays(account.cycleFrom, day));
  const entries = Array.from({length: purchases}, (): Entry & {postedAt: string} => {
    const [merchant, least, most] = chance.pick(MERCHANTS);
    return {
      merchant,
      amount: rupees(chance.between(least, most)) + (chance.oneIn(5) ? 50 : 0),
      postedAt: during(chance.pick(days), chance.between(480, 1350)),
    };
  });
  for (const entry of entries.sort((a, b) => a.postedAt.localeCompare(b.postedAt))) post(account, entry);
};

/** Closes one past cycle of everyday spending, in which the bill before it was paid in full. */
export const liveCycle = (account: Account, chance: Chance, purchases: number, cyclesAgo: number): void => {
  const postedAt = during(addDays(account.cycleFrom, chance.between(8, 18)));
  if (totalDue(account) > 0)
    post(account, {merchant: 'Payment received', amount: totalDue(account), direction: 'credit', category: 'payment', postedAt});
  spendUntil(account, chance, purchases, statementDate(cyclesAgo));
  closeCycle(account, statementDate(cyclesAgo));
};

/** Purchases since the last statement, on both sides of every EMI rule. */
export const spendRecently = (account: Account): void => {
  const recent: [days: number, merchant: string, amount: number, rest?: Partial<Entry>][] = [
    [13, 'Sahyadri Railways', 6000],
    [12, 'Tiffin Room', 1388],
    [9, 'Monsoon Outfitters', 4999],
    [6, 'Neem Pharmacy', 499, {direction: 'credit'}],
    [4, 'Kanak Jewellers', 6000, {category: 'jewellery'}],
    [2, 'Lotus Electronics', 12_000],
  ];
  for (const [days, merchant, amount, rest] of recent)
    post(account, {merchant, amount: rupees(amount), postedAt: during(daysAgo(days), 600 + 37 * days), ...rest});
};

export const liveAYear = (account: Account, chance: Chance): void => {
  for (let cyclesAgo = 11; cyclesAgo >= 0; cyclesAgo--) {
    const postedAt = during(addDays(account.cycleFrom, 5));
    if (cyclesAgo === 8) post(account, {merchant: 'ATM, Station Road', amount: rupees(8000), category: 'cash_withdrawal', postedAt});
    if (cyclesAgo === 6) post(account, {merchant: 'Konkan Air', amount: rupees(18_640), postedAt});
    if (cyclesAgo === 2) {
      const purchase = post(account, {merchant: 'Sagwan Furniture', amount: rupees(27_000), postedAt});
      startPlan(account, requestPlan(account, randomUUID(), purchase, 9, postedAt), postedAt);
    }
    liveCycle(account, chance, chance.between(14, 24), cyclesAgo);
  }
  spendRecently(account);
};
