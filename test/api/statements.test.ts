import {formatRupees, monthOf, rupees, sum, TENURES} from '@saakh/core';
import {closeCycle} from '@saakh/dev/bank/closeCycle';
import {seededChance} from '@saakh/dev/samples/chance';
import {liveCycle, openingDate} from '@saakh/dev/samples/history';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {cardholder, ok, only, refusal, runJobs, standIns} from './system';
import {pdfPages} from '../support/pdfText';

const ask = (me, fromMonth, toMonth = fromMonth) => me.call('POST /statements', {cardId: me.cardId, fromMonth, toMonth});

// Consecutive calls go to different instances, so each download comes from the one that did not draw it.
const pagesOf = async (me, ...period) => {
  const {id} = await ok(ask(me, ...period));
  return pdfPages((await me.call('GET /statements/:statementId/file', {statementId: id})).file);
};

test('a statement has the dues, the sum, every transaction, the instalment, the warning and the helpline, on numbered pages', async () => {
  const me = await cardholder();
  await ok(me.call('POST /emi/convert', await me.conversion(me.buy(12_000))));
  me.buy(5000, {merchant: 'Payment', direction: 'credit', category: 'payment'});
  for (let shop = 1; shop <= 70; shop++) me.buy(10, {merchant: `Shop (${shop}) <b>`});
  closeCycle(me.account);

  const pages = await pagesOf(me, '2027-01');
  expect(pages[0]).toContain('Total due ₹3,083.11 Minimum due ₹2,397.11 Due date 13 Feb 2027');
  expect(pages[0]).toContain('Previous balance ₹5,000.00 − Credits ₹17,000.00 + Purchases ₹14,776.51 + Charges ₹306.60 = Closing balance ₹3,083.11');
  expect(pages[0]).toContain('Paying only the minimum');
  expect(pages.join().match(/Shop \(\d+\) <b>/g)).toHaveLength(70);
  expect(pages.at(-1)).toContain('Instalment 1 of 6 Principal ₹1,946.51, interest ₹130.00');
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => expect(page).toMatch(new RegExp(`Date Description Category Amount.*1800 000 0000.*Page ${index + 1} of 3`)));
});

test('an empty period says "No transactions"', async () => {
  expect(await pagesOf(await cardholder({due: 0}), '2026-12')).toEqual([expect.stringContaining('No transactions')]);
});

test.each(['listChanges', 'listCycles'])('a bank that fails at %s gives an error, never an empty statement', async operation => {
  const me = await cardholder();
  standIns.troubles.cardSystem = only(operation, 'down');
  expect(await refusal(ask(me, '2026-12'))).toBe('bank_unavailable');
});

test("a cycle whose transactions do not make the bank's totals is not printed", async () => {
  const me = await cardholder();
  me.account.changes.length = 0;
  expect(await refusal(ask(me, '2026-12'))).toBe('history_loading');
});

test('a period is up to twelve of the last twelve closed cycles, the earlier first', async () => {
  const me = await cardholder({due: undefined, openedOn: openingDate(13)});
  for (let cyclesAgo = 12; cyclesAgo >= 0; cyclesAgo--) liveCycle(me.account, seededChance(cyclesAgo), 3, cyclesAgo);
  expect(await pagesOf(me, '2026-01', '2026-12')).toHaveLength(12);
  const refused = await Promise.all([ask(me, '2026-12', '2026-11'), ask(me, '2025-12', '2026-12'), ask(me, '2025-12'), ask(me, '2027-01')]);
  expect(refused.map(({body}) => body.details.problem)).toEqual(['reversed', 'too_long', 'no_such_cycle', 'no_such_cycle']);
});

test('after any run of purchases, refunds, payments, conversions and closes, each statement adds up and agrees with Home', async () => {
  const STEPS = {
    buy: (me, amount) => me.buy(amount / 100),
    refund: (me, amount) => me.buy(amount / 100, {direction: 'credit'}),
    close: me => closeCycle(me.account),
    convert: async (me, amount) => ok(me.call('POST /emi/convert', await me.conversion(me.buy(5000 + amount / 100), TENURES[amount % 6]))),
    pay: async (me, amount) => {
      await standIns.settle((await ok(me.pay({amount, payAgain: true}))).payment.reference, 'success');
      await runJobs();
    },
  };
  const anyRun = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.integer({min: rupees(100), max: rupees(9000)})), {
    minLength: 4,
    maxLength: 10,
  });

  const addsUp = async run => {
    const me = await cardholder();
    for (const [step, amount] of [...run, ['close']]) await STEPS[step](me, amount);
    const [home, {cycles}, {plans}] = await Promise.all([me.summary(), ok(me.call('GET /statements/cycles')), ok(me.call('GET /emi'))]);
    let balance = 0;
    for (const cycle of cycles.toReversed()) {
      const {transactions} = await ok(me.call('GET /transactions', {cycle: monthOf(cycle.statementDate), limit: 100}));
      expect(cycle.previousBalance).toBe(balance);
      balance += sum(transactions.map(({direction, amount}) => (direction === 'debit' ? amount : -amount)));
      expect([cycle.closingBalance, cycle.previousBalance - cycle.credits + cycle.purchases + cycle.charges]).toEqual([balance, balance]);
    }
    expect(home.totalDue - home.creditBalance).toBe(balance);
    expect(home.availableLimit).toBe(home.creditLimit - balance - sum(plans.map(plan => plan.outstandingPrincipal)));
    expect((await pagesOf(me, monthOf(home.lastStatementDate)))[0]).toContain(
      `Total due ${formatRupees(home.totalDue)} Minimum due ${formatRupees(home.minimumDue)}`,
    );
  };
  await fc.assert(fc.asyncProperty(anyRun, addsUp), {numRuns: 15});
});
