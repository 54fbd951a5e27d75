import {rupees, sum} from '@saakh/core';
import {closeCycle} from '@saakh/dev/bank/closeCycle';
import {seededChance} from '@saakh/dev/samples/chance';
import {daysAgo, during, liveCycle, openingDate} from '@saakh/dev/samples/history';
import fc from 'fast-check';
import {expect, test} from 'vitest';

import {atOnce, cardholder, holdNext, ok, refusal, runJobs, standIns} from './system';

const merchants = async (me, query, route = 'GET /transactions') => (await ok(me.call(route, query))).transactions.map(({merchant}) => merchant);

const everyPage = async (me, query?) => {
  const {transactions, nextCursor: cursor} = await ok(me.call('GET /transactions', {...query, limit: 100}));
  return cursor ? [...transactions, ...(await everyPage(me, {...query, cursor}))] : transactions;
};

const idsOf = transactions => transactions.map(({txnId}) => txnId);

test('the last five of eight are the newest, newest first, whatever order the bank posted them in', async () => {
  const me = await cardholder({due: 0});
  for (const days of [3, 8, 1, 6, 2, 7, 5, 4]) me.buy(100, {merchant: `Day ${days}`, postedAt: during(daysAgo(days))});
  expect(await merchants(me, {limit: 5})).toEqual(['Day 1', 'Day 2', 'Day 3', 'Day 4', 'Day 5']);
});

test('unbilled is everything since the last statement, and empties when the cycle closes', async () => {
  const me = await cardholder();
  me.account.tariff.monthlyInterestPercent = 0;
  me.buy(12_000);
  expect(await merchants(me, {}, 'GET /transactions/unbilled')).toEqual(['Lotus Electronics']);
  closeCycle(me.account);
  expect(await merchants(me, {}, 'GET /transactions/unbilled')).toEqual([]);
  expect(await ok(me.call('GET /transactions', {cycle: '2027-01'}))).toMatchObject({transactions: [{billed: true, emiEligible: false}]});
});

test('a long history is never shown as complete, finishes as a job, and pages without a gap or a repeat', async () => {
  const me = await cardholder({due: 0});
  for (let count = 0; count < 1234; count++) me.buy(1);
  expect(await ok(me.call('GET /transactions'))).toMatchObject({complete: false});
  standIns.troubles.cardSystem = 'down';
  expect(await refusal(me.call('GET /transactions'))).toBe('bank_unavailable');
  delete standIns.troubles.cardSystem;
  await runJobs();
  expect(await ok(me.call('GET /transactions'))).toMatchObject({complete: true});
  expect(idsOf(await everyPage(me))).toEqual(idsOf(me.account.postings).reverse());
});

test('a slow sync cannot put old rows over new ones', async () => {
  const me = await cardholder();
  me.buy(100);
  const slow = holdNext(standIns.ports.cardSystem, 'listChanges', {actsFirst: true});
  const syncing = me.call('GET /transactions');
  await slow.reached;
  closeCycle(me.account);
  await atOnce(() => me.call('GET /transactions'));
  standIns.troubles.cardSystem = 'down';
  slow.release();
  await syncing;
  expect(await merchants(me, {cycle: 'unbilled'})).toEqual([]);
});

test('activity and its charts reach back twelve cycles', async () => {
  const me = await cardholder({due: undefined, openedOn: openingDate(14)});
  for (let cyclesAgo = 13; cyclesAgo >= 0; cyclesAgo--) liveCycle(me.account, seededChance(cyclesAgo), 2, cyclesAgo);
  const months = [...new Set((await everyPage(me)).map(({statementDate}) => statementDate.slice(0, 7)))];
  expect([months.length, months.at(-1)]).toEqual([12, '2026-01']);

  const charts = await ok(me.call('GET /spending'));
  me.buy(90_000, {statementDate: me.account.cycles[1].statementDate});
  expect(await ok(me.call('GET /spending'))).toEqual(charts);
});

test('search finds a merchant or an amount however it is typed, and its wildcards are plain text', async () => {
  const me = await cardholder({due: 0});
  me.buy(1499.5, {merchant: 'Café D’Souza'});
  me.buy(120_000, {merchant: '100% Cotton', category: 'jewellery'});
  me.buy(75, {merchant: 'शर्मा मिष्ठान'});
  for (const search of [' CAFE  dsouza ', "d'souza", '1499', '₹1,499.50']) expect(await merchants(me, {search})).toEqual(['Café D’Souza']);
  for (const search of ['%', 'Rs 1,20,000', '120,000']) expect(await merchants(me, {search})).toEqual(['100% Cotton']);
  for (const search of ['_', '1499.00', "' or 1=1 --"]) expect(await merchants(me, {search})).toEqual([]);
  expect(await merchants(me, {search: 'मिष्ठान'})).toEqual(['शर्मा मिष्ठान']);
  expect(await merchants(me, {search: 'o', category: 'jewellery', cycle: 'unbilled'})).toEqual(['100% Cotton']);
});

test('spending counts a converted purchase once, takes refunds off, and leaves out payments and fees', async () => {
  const me = await cardholder();
  await ok(me.call('POST /emi/convert', await me.conversion(me.buy(12_000))));
  me.buy(900, {merchant: 'Neem Pharmacy'});
  me.buy(400, {merchant: 'Neem Pharmacy', direction: 'credit'});
  me.buy(5000, {merchant: 'Payment', direction: 'credit', category: 'payment'});
  closeCycle(me.account);
  closeCycle(me.account);
  const {cycles, merchants: top} = await ok(me.call('GET /spending', {cycle: '2027-01'}));
  expect(Object.fromEntries(cycles.map(({cycle, amount}) => [cycle, amount / 100]))).toEqual({
    '2026-12': 5000,
    '2027-01': 12_500,
    '2027-02': 0,
    unbilled: 0,
  });
  expect(top).toEqual([
    {merchant: 'Lotus Electronics', amount: rupees(12_000), purchases: 1},
    {merchant: 'Neem Pharmacy', amount: rupees(500), purchases: 1},
  ]);
});

test('a search pages through all that it matches, whether that is a few merchants or very many', async () => {
  const me = await cardholder({due: 0});
  for (let count = 0; count < 450; count++) me.buy(count % 7 ? 10 : 12, {merchant: count % 3 ? `Shop ${count}` : 'Tiffin Room'});
  for (const [search, matches] of [
    ['tiffin', ({merchant}) => merchant === 'Tiffin Room'],
    ['shop', ({merchant}) => merchant !== 'Tiffin Room'],
    ['12', ({merchant, amount}) => merchant.includes('12') || amount === 1200],
  ]) {
    expect(idsOf(await everyPage(me, {search})), search).toEqual(idsOf(me.account.postings.filter(matches)).reverse());
  }
});

test('after any run of purchases, refunds, fees and closed cycles, the charts and searches agree with the list', async () => {
  const entry = fc.record({
    merchant: fc.constantFrom(...'ABCDEFG'),
    amount: fc.integer({min: 1, max: 90_000}),
    direction: fc.constantFrom('debit', 'debit', 'credit'),
    category: fc.constantFrom('retail', 'retail', 'jewellery', 'fee'),
  });
  const anyRun = fc.array(fc.record({entries: fc.array(entry), closes: fc.nat(6)}), {minLength: 3, maxLength: 7});
  const spent = rows => sum(rows.map(({direction, amount}) => (direction === 'debit' ? amount : -amount)));
  const topOf = rows =>
    [...'ABCDEFG']
      .map(merchant => ({merchant, own: rows.filter(row => row.merchant === merchant)}))
      .map(({merchant, own}) => ({merchant, amount: spent(own), purchases: own.filter(row => row.direction === 'debit').length}))
      .filter(({amount}) => amount > 0)
      .sort((a, b) => b.amount - a.amount)
      .slice(0, 5);

  const agree = async run => {
    const me = await cardholder({due: undefined});
    for (const {entries, closes} of run) {
      for (const each of entries) me.buy(0, each);
      await Promise.all([merchants(me), merchants(me)]);
      for (let closed = 0; closed < closes; closed++) closeCycle(me.account);
      const [listed, all] = await Promise.all([everyPage(me), ok(me.call('GET /spending'))]);
      const spending = listed.filter(({category}) => category !== 'fee');
      const within = cycle => spending.filter(({statementDate}) => (statementDate ?? 'unbilled').startsWith(cycle));
      expect(all.merchants).toEqual(topOf(spending));
      expect(all.cycles.flatMap(({cycle}) => within(cycle))).toHaveLength(spending.length);
      for (const {cycle, amount} of all.cycles) expect(amount).toBe(spent(within(cycle)));
      const [{cycle}] = all.cycles;
      expect((await ok(me.call('GET /spending', {cycle}))).merchants).toEqual(topOf(within(cycle)));
      expect(await everyPage(me, {search: 'b'})).toEqual(listed.filter(({merchant}) => /b/i.test(merchant)));
    }
  };
  await fc.assert(fc.asyncProperty(anyRun, agree), {numRuns: 15});
});

test('the export is UTF-8 with a byte order mark, has numbers for amounts, and keeps every merchant as text', async () => {
  const me = await cardholder({due: 0});
  for (const merchant of ['=1+1', ' @SUM(A1)', '7-11', 'Shah, "Sons"\n& Co', 'शर्मा']) me.buy(123_456.7, {merchant});
  me.buy(499, {merchant: 'Refund', direction: 'credit'});
  const {file, headers} = await me.call('GET /transactions/export');
  expect(headers.get('content-disposition')).toBe(`attachment; filename="Saakh-transactions-${me.card.lastFour}.csv"`);
  expect(
    file
      .toString()
      .replace(/2027-01-08,\d\d:\d\d,|,Unbilled,T[\d-]+/g, '')
      .split('\r\n'),
  ).toEqual([
    '\ufeffDate,Time (IST),Merchant,Category,Debit (INR),Credit (INR),Statement date,Transaction ID',
    'Refund,Retail,,499.00',
    'शर्मा,Retail,123456.70,',
    '"Shah, ""Sons""\n& Co",Retail,123456.70,',
    "'7-11,Retail,123456.70,",
    "' @SUM(A1),Retail,123456.70,",
    "'=1+1,Retail,123456.70,",
    '',
  ]);
});
