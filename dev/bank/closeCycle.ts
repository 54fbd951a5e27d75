import {addDays, addMonths, type CalendarDate, indiaInstant, minimumDueOf, type Paise, percentOf, sum} from '@saakh/core';
import type {ClosedCycle, Posting} from '@saakh/core/api';

import {amend, availableLimit, businessDate, postCharge, totalDue} from './ledger';
import {billInstalment} from './plans';
import type {Account} from './state';
import {termsOf, withGst} from './tariff';

const DAYS_TO_PAY = 20;

/** A month after the last, so that no month has two statements. */
const nextStatementDate = (account: Account): CalendarDate => {
  const last = account.cycles.at(-1)?.statementDate;
  const [usual, today] = [last && addMonths(last, 1), businessDate(account)];
  return usual && usual > today ? usual : today;
};

export const closeCycle = (account: Account, statementDate = nextStatementDate(account)): ClosedCycle => {
  const postedAt = indiaInstant(statementDate, '23:59:59').toISOString();
  const terms = termsOf(account.tariff);
  postCharge(account, 'Finance charge', withGst(percentOf(totalDue(account), terms.monthlyInterestPercent)), {postedAt});
  for (const plan of account.plans) if (plan.status === 'active') billInstalment(account, plan, postedAt);

  const billed = account.postings.filter(posting => posting.statementDate === null);
  const total = (counts: (posting: Posting) => boolean): Paise => sum(billed.filter(counts).map(posting => posting.amount));
  const charges = total(({direction, category}) => direction === 'debit' && category === 'fee');
  const owed = Math.max(0, account.balance);
  const dueInFull = Math.min(owed, charges + total(posting => posting.instalment !== null));
  const cycle: ClosedCycle = {
    fromDate: account.cycleFrom,
    statementDate,
    dueDate: addDays(statementDate, DAYS_TO_PAY),
    previousBalance: account.cycles.at(-1)?.closingBalance ?? 0,
    credits: total(({direction}) => direction === 'credit'),
    purchases: total(({direction}) => direction === 'debit') - charges,
    charges,
    closingBalance: account.balance,
    totalDue: owed,
    minimumDue: minimumDueOf(dueInFull, owed - dueInFull, terms),
    creditLimit: account.creditLimit,
    availableLimit: availableLimit(account),
    cashLimit: account.cashLimit,
  };

  for (const {txnId} of billed) amend(account, txnId, {statementDate});
  account.cycles.push(cycle);
  const cycleFrom = addDays(statementDate, 1);
  Object.assign(account, {cycleFrom, movedTo: cycleFrom, repaidSinceStatement: 0, version: account.version + 1});
  return cycle;
};
