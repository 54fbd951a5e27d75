import {rupees} from '@saakh/core';
import {setStatus} from '@saakh/dev/bank/ledger';
import {expect, test} from 'vitest';

import {atOnce, cardholder, ok, only, passTime, refusal, runJobs, standIns, tally} from './system';

const act = (me, action, {id}) => ok(me.call(`POST /payments/:paymentId/${action}`, {paymentId: id}));

test('a payment shows as open, then as being applied, then in the dues', async () => {
  const me = await cardholder();
  const {payment} = await ok(me.pay());
  expect(await me.summary()).toMatchObject({totalDue: rupees(5000), openPayment: {id: payment.id, status: 'pending'}});

  await standIns.settle(payment.reference, 'success');
  expect(await me.summary()).toMatchObject({totalDue: rupees(5000), openPayment: null, beingApplied: rupees(5000)});
  expect(await refusal(me.pay())).toBe('payment_being_applied');
  await act(me, 'cancel', (await ok(me.pay({payAgain: true}))).payment);

  await runJobs();
  passTime(1);
  expect(await me.summary()).toMatchObject({totalDue: 0, minimumDue: 0, beingApplied: 0, availableLimit: rupees(200_000)});
  expect(me.letters()).toMatchObject([{text: expect.stringContaining(`₹5,000.00 for your card ending ${me.card.lastFour}`)}]);
});

test.each([
  [5000, 99.99, false],
  [5000, 100, true],
  [5000, 105_000, true],
  [5000, 105_000.01, false],
  [42.5, 42.5, true],
  [0, 0, false],
])('with ₹%d due, ₹%d can be paid: %s', async (due, amount, allowed) => {
  const me = await cardholder({due: rupees(due)});
  expect(await refusal(me.pay({amount: rupees(amount)}))).toBe(allowed ? undefined : 'amount_out_of_range');
});

test('a credit balance uses up the ₹1 lakh excess', async () => {
  const me = await cardholder({due: 0});
  me.buy(60_000, {direction: 'credit', category: 'payment'});
  expect(await me.summary()).toMatchObject({totalDue: 0, creditBalance: rupees(60_000)});
  expect(await refusal(me.pay({amount: rupees(40_000.01)}))).toBe('amount_out_of_range');
  await ok(me.pay({amount: rupees(40_000)}));
});

test.each([
  ['hotlisted', 5000, undefined],
  ['closed', 5000, undefined],
  ['closed', 0, 'action_not_allowed'],
])('paying a %s card with ₹%d due is refused as %s', async (status, due, code) => {
  const me = await cardholder({due: rupees(due)});
  setStatus(me.account, me.card, status);
  expect(await refusal(me.pay())).toBe(code);
});

test.each(['debit_card', 'netbanking'])('the fee confirmed for %s is the fee charged, and it is not credited to the card', async method => {
  const me = await cardholder();
  me.account.tariff[method] = rupees(10);
  expect(await refusal(me.pay({method, bankCode: 'SBIN'}))).toBe('quote_changed');
  const {charges, banks} = await ok(me.call('GET /payments/options'));
  const {payment} = await ok(me.pay({method, bankCode: banks[0].code, charge: charges[method]}));
  expect(standIns.orders[payment.reference].amount).toBe(rupees(5011.8));
  await standIns.settle(payment.reference, 'success');
  await runJobs();
  expect(await me.summary()).toMatchObject({totalDue: 0, creditBalance: 0});
});

test("internet banking needs a bank from the gateway's list", async () => {
  const me = await cardholder();
  for (const bankCode of [undefined, 'NOPE']) expect((await me.pay({method: 'netbanking', bankCode})).body.details.field).toBe('bankCode');
});

test('twenty taps at once open one payment', async () => {
  const me = await cardholder();
  const before = Object.keys(standIns.orders).length;
  expect(tally(await atOnce(() => me.pay()))).toEqual({ok: 1, payment_open: 19});
  expect(Object.keys(standIns.orders)).toHaveLength(before + 1);
});

test.each(['hang', 'lose_reply'])('after the gateway does "%s" on create, a restarted app finds the payment and resumes it', async trouble => {
  const me = await cardholder();
  standIns.troubles.gateway = trouble;
  expect(await refusal(me.pay())).toBe('gateway_unavailable');
  delete standIns.troubles.gateway;

  await me.signIn();
  const {openPayment} = await me.summary();
  expect((await me.pay()).body).toMatchObject({code: 'payment_open', details: {paymentId: openPayment.id}});
  const {page} = await act(me, 'resume', openPayment);
  expect(page.url).toContain(openPayment.reference);
  expect((await act(me, 'resume', openPayment)).page.url).toBe(page.url);
});

test("Cancel fails a payment only on the gateway's word", async () => {
  const me = await cardholder();
  standIns.troubles.gateway = only('createOrder', 'down');
  await me.pay();
  expect(await act(me, 'cancel', (await me.summary()).openPayment)).toMatchObject({status: 'failed'});

  delete standIns.troubles.gateway;
  const {payment} = await ok(me.pay());
  await standIns.settle(payment.reference, 'pending');
  expect(await act(me, 'cancel', payment)).toMatchObject({status: 'pending'});
});

test('our own clock never fails a payment: it stays pending until the gateway says that it expired', async () => {
  const me = await cardholder();
  const {payment} = await ok(me.pay());
  const status = async () => (await ok(me.call('GET /payments/:paymentId', {paymentId: payment.id}))).status;
  passTime(3600);
  await me.signIn();
  standIns.troubles.gateway = 'down';
  expect(await status()).toBe('pending');
  delete standIns.troubles.gateway;
  expect(await status()).toBe('failed');
  expect(await act(me, 'resume', payment)).toMatchObject({page: null});
});

test('an order that was never created fails only once it is past its expiry', async () => {
  const me = await cardholder();
  standIns.troubles.gateway = only('createOrder', 'down');
  await me.pay();
  const paymentId = (await me.summary()).openPayment.id;
  expect(await ok(me.call('GET /payments/:paymentId', {paymentId}))).toMatchObject({status: 'initiated'});
  passTime(901);
  await me.signIn();
  expect(await ok(me.call('GET /payments/:paymentId', {paymentId}))).toMatchObject({status: 'failed'});
});
