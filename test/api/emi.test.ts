import {rupees, TENURES} from '@saakh/core';
import {closeCycle} from '@saakh/dev/bank/closeCycle';
import {moveRequest} from '@saakh/dev/bank/commands';
import {expect, test} from 'vitest';

import {atOnce, cardholder, ok, only, passTime, refusal, runJobs, sql, standIns, tally} from './system';

const convert = (me, conversion) => me.call('POST /emi/convert', conversion);
const detail = (me, {txnId}) => ok(me.call('GET /transactions/:txnId', {txnId}));
const plans = async me => (await ok(me.call('GET /emi'))).plans;

test('only a purchase above ₹5,000 that is neither cash nor jewellery is offered, and the bank may still refuse', async () => {
  const me = await cardholder();
  const eligible = me.buy(5000.01);
  for (const {txnId} of [
    me.buy(5000),
    me.buy(6000, {category: 'jewellery'}),
    me.buy(6000, {category: 'cash_withdrawal'}),
    me.buy(6000, {direction: 'credit'}),
  ]) {
    expect(await refusal(me.call('POST /emi/quote', {txnId}))).toBe('not_eligible');
  }
  expect(await ok(me.call('GET /transactions/convertible'))).toMatchObject({transactions: [{txnId: eligible.txnId}]});
  const {txnId} = me.buy(6000, {category: 'fee'});
  expect((await me.call('POST /emi/quote', {txnId})).body.details).toEqual({reason: 'Only purchases can be converted.'});
});

test('a plan keeps its principal blocked, and each cycle bills an instalment and frees its share', async () => {
  const me = await cardholder({due: 0});
  const purchase = me.buy(12_000);
  const plan = await ok(convert(me, await me.conversion(purchase)));
  expect(plan).toMatchObject({status: 'active', annualRate: 13, monthlyInstalment: 207651, processingCharge: {fee: 24000, gst: 4320}});
  expect(await detail(me, purchase)).toMatchObject({emiEligible: false, emiConverted: true, planId: plan.id});
  expect(await refusal(me.call('POST /emi/quote', {txnId: purchase.txnId}))).toBe('already_converted');
  expect((await me.summary()).availableLimit).toBe(rupees(200_000 - 12_000 - 283.2));

  const payBill = () => me.buy(closeCycle(me.account).totalDue / 100, {direction: 'credit', category: 'payment'});
  expect(payBill().amount).toBe(rupees(2076.51 + 23.4 + 283.2));
  expect(await plans(me)).toMatchObject([{paidInstalments: 1, outstandingPrincipal: rupees(10_053.49)}]);
  expect((await me.summary()).availableLimit).toBe(rupees(200_000 - 10_053.49));
  for (let month = 2; month <= 6; month++) payBill();
  expect(await plans(me)).toMatchObject([{status: 'closed', outstandingPrincipal: 0}]);
  await runJobs();
  expect(me.letters()).toMatchObject([{subject: 'Your EMI plan has started'}]);
});

test('twenty conversions at once, with different tenures, make one plan', async () => {
  const me = await cardholder();
  const purchase = me.buy(12_000);
  const conversions = [];
  while (conversions.length < 20) conversions.push(await me.conversion(purchase, TENURES[conversions.length % 6]));
  expect(tally(await atOnce(index => convert(me, conversions[index])))).toEqual({ok: 1, already_converted: 19});
  expect(Object.keys(me.account.commands)).toHaveLength(1);
});

test('a changed charge or a different sum stops the conversion, and the code is still good for the new quote', async () => {
  const me = await cardholder();
  const conversion = await me.conversion(me.buy(12_000));
  expect(await refusal(convert(me, {...conversion, instalment: 208829}))).toBe('quote_changed');
  me.account.tariff.emiPercent = 3;
  expect(await refusal(convert(me, conversion))).toBe('quote_changed');
  expect(me.account.plans).toEqual([]);
  await ok(convert(me, {...conversion, charge: {fee: 36000, gst: 6480}}));
});

test('a requested plan hides Convert, and its rejection restores it', async () => {
  const me = await cardholder();
  me.account.reviewsPlans = true;
  const purchase = me.buy(12_000);
  const requested = await ok(convert(me, await me.conversion(purchase)));
  expect([requested.status, (await detail(me, purchase)).emiEligible]).toEqual(['requested', false]);

  moveRequest(standIns.bank, me.account, requested.id, 'rejected', 'Account under review');
  me.account.reviewsPlans = false;
  await ok(convert(me, await me.conversion(purchase, 12)));
  expect(await plans(me)).toMatchObject([
    {status: 'active', annualRate: 14},
    {status: 'rejected', rejectionNote: 'Account under review'},
  ]);
});

test('a conversion that never reached the bank hides Convert until that is certain', async () => {
  const me = await cardholder();
  const purchase = me.buy(12_000);
  const conversion = await me.conversion(purchase);
  standIns.troubles.cardSystem = only('sendCommand', 'down');
  expect((await convert(me, conversion)).status).toBe(202);
  expect([await plans(me), await detail(me, purchase)]).toMatchObject([[{confirming: true}], {emiEligible: false}]);
  passTime(31);
  expect([await plans(me), await detail(me, purchase)]).toMatchObject([[{status: 'rejected'}], {emiEligible: true, planId: null}]);
  expect(await sql('select from commands where account_id = $1', me.account.accountId)).toHaveLength(1);
});
