import {NO_CHARGE, rupees} from '@saakh/core';
import {moveRequest} from '@saakh/dev/bank/commands';
import {setStatus} from '@saakh/dev/bank/ledger';
import {sweepCommands} from '@saakh/server/commands/readBack';
import {expect, test} from 'vitest';

import {atOnce, cardholder, deps, ok, passTime, refusal, runJobs, standIns, tally} from './system';

const replacementCharge = {fee: rupees(100), gst: rupees(18)};
const replace = me => me.call('POST /services/replace', me.command({reason: 'worn', charge: replacementCharge}));
const asStaff = (me, {id}, status, note?) => moveRequest(standIns.bank, me.account, id, status, note);

test('Block and Unblock move the card between blocked and active, and each makes a request', async () => {
  const me = await cardholder();
  expect(await refusal(me.call('POST /services/unblock', me.command()))).toBe('action_not_allowed');
  await ok(me.call('POST /services/block', me.command()));
  expect(await me.summary()).toMatchObject({status: 'blocked', blockedBy: 'holder'});
  passTime(1);
  await ok(me.call('POST /services/unblock', me.command()));
  expect(await me.summary()).toMatchObject({status: 'active'});
  expect(await me.requests()).toMatchObject([{type: 'unblock'}, {type: 'block', status: 'completed', lastFour: me.card.lastFour}]);
});

test("the holder can lift neither the bank's block nor one set without the phone, even by blocking again", async () => {
  const [byBank, noPhone] = [await cardholder(), await cardholder()];
  setStatus(byBank.account, byBank.card, 'blocked', 'bank');
  await ok(noPhone.call('POST /services/block', noPhone.command()));
  await ok(noPhone.call('POST /services/block', noPhone.command({noPhone: true})));
  for (const me of [byBank, noPhone]) {
    await ok(me.call('POST /services/block', me.command()));
    expect(await refusal(me.call('POST /services/unblock', me.command()))).toBe('blocked_by_bank');
  }
});

test('a hot-listed card takes no block, unblock, PIN or conversion', async () => {
  const me = await cardholder();
  const [conversion, confirmation] = [await me.conversion(me.buy(12_000)), await me.confirm({purpose: 'pin'})];
  await ok(me.call('POST /services/hotlist', await me.hotlisting()));
  const attempts = [
    me.call('POST /services/block', me.command()),
    me.call('POST /services/unblock', me.command()),
    me.call('POST /services/pin', me.command({pin: '7890', confirmation})),
    me.call('POST /emi/convert', conversion),
  ];
  expect(tally(await Promise.all(attempts))).toEqual({action_not_allowed: 4});
});

test('one code hot-lists a card and orders the next, and trouble with the order refuses only that', async () => {
  const [me, unlucky] = [await cardholder(), await cardholder()];
  expect(await ok(me.call('POST /services/hotlist', await me.hotlisting({replacementCharge})))).toMatchObject({replacement: {status: 'submitted'}});
  expect((await me.requests()).map(({type}) => type).sort()).toEqual(['hotlist', 'replacement']);

  const outcome = await ok(unlucky.call('POST /services/hotlist', await unlucky.hotlisting({replacementCharge: NO_CHARGE})));
  expect([outcome, unlucky.card]).toMatchObject([{replacement: null, replacementRefusal: {code: 'quote_changed'}}, {status: 'hotlisted'}]);
});

test('a replacement arrives blocked, takes over the account, and closes the worn card once unblocked', async () => {
  const me = await cardholder();
  const {payment} = await ok(me.pay());
  expect(tally(await atOnce(() => replace(me)))).toEqual({ok: 1, replacement_open: 19});
  asStaff(me, (await me.requests())[0], 'completed');

  const {cardId, cards} = await me.summary();
  expect([cardId, cards[0]]).toMatchObject([me.cardId, {status: 'blocked', blockedBy: 'issue', replacesCardId: me.cardId}]);
  await ok(me.call('POST /services/unblock', me.command({cardId: cards[0].cardId})));
  expect(await me.summary()).toMatchObject({
    cardId: cards[0].cardId,
    totalDue: rupees(5000),
    openPayment: {id: payment.id},
    cards: [{status: 'active'}, {status: 'closed'}],
  });
  expect(await me.requests()).toHaveLength(2);
});

test('a request shows what staff last set, is late after its promised date, and can be made again once rejected', async () => {
  const me = await cardholder();
  const request = await ok(replace(me));
  asStaff(me, request, 'in_progress', 'Printing');
  for (const [days, late] of [
    [7, false],
    [1, true],
  ]) {
    passTime(days * 86_400);
    await me.signIn();
    expect(await me.requests()).toMatchObject([
      {status: 'in_progress', promisedBy: '2027-01-15', late, timeline: [{status: 'submitted'}, {note: 'Printing'}]},
    ]);
  }

  asStaff(me, request, 'rejected', 'Address not confirmed');
  await sweepCommands(deps);
  await runJobs();
  expect(me.letters().map(({text}) => text)).toContainEqual(expect.stringContaining('Address not confirmed'));
  expect(await me.requests()).toMatchObject([{status: 'rejected', late: false, rejection: {note: 'Address not confirmed'}}]);
  await ok(replace(me));
});

test('a new PIN reaches the bank with its leading zero, and a weak one is named', async () => {
  const me = await cardholder();
  const confirmation = await me.confirm({purpose: 'pin'});
  expect((await me.call('POST /services/pin', me.command({pin: '4321', confirmation}))).body.details).toEqual({field: 'pin', problem: 'sequence'});
  await ok(me.call('POST /services/pin', me.command({pin: '0472', confirmation})));
  expect(me.card.pin).toBe('0472');
});

test.each([
  ['block', 'POST /services/block', async () => ({})],
  ['unblock', 'POST /services/unblock', async me => setStatus(me.account, me.card, 'blocked', 'holder')],
  ['replacement', 'POST /services/replace', async () => ({reason: 'damaged'})],
  ['hotlist', 'POST /services/hotlist', me => me.hotlisting()],
  ['pin_change', 'POST /services/pin', async me => ({pin: '7890', confirmation: await me.confirm({purpose: 'pin'})})],
])('the charge confirmed for %s is the charge made', async (service, route, prepare) => {
  const me = await cardholder({due: 0});
  const rest = await prepare(me);
  const quote = async () => (await ok(me.call('GET /services'))).charges[service];
  const shown = await quote();
  me.account.tariff[service] = rupees(50);
  expect([await refusal(me.call(route, me.command({...rest, charge: shown}))), me.account.balance]).toEqual(['quote_changed', 0]);
  await ok(me.call(route, me.command({...rest, charge: await quote()})));
  expect(me.account.balance).toBe(rupees(59));
});

test('a transaction has one open report at a time', async () => {
  const me = await cardholder();
  const {txnId} = me.buy(899);
  const report = () => me.call('POST /services/dispute', me.command({txnId, reason: 'not_mine', note: ' I was in <Pune> '}));
  expect(tally(await atOnce(report))).toEqual({ok: 1, dispute_open: 19});
  const [request] = await me.requests();
  expect(request).toMatchObject({type: 'dispute', reason: 'not_mine', disputed: {amount: rupees(899), note: 'I was in <Pune>'}});
  expect(await ok(me.call('GET /transactions/:txnId', {txnId}))).toMatchObject({disputeId: request.id});
  asStaff(me, request, 'rejected');
  await ok(report());
});
