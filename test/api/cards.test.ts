import {rupees} from '@saakh/core';
import {openAccount} from '@saakh/dev/bank/issuing';
import {setStatus} from '@saakh/dev/bank/ledger';
import {expect, test} from 'vitest';

import {cardholder, holdNext, ok, passTime, refusal, standIns} from './system';

test('Home opens on the newest usable card, and a corporate card never appears', async () => {
  const me = await cardholder();
  const newer = openAccount(standIns.bank, me.holder, {creditLimit: rupees(75_000)});
  const [corporate] = openAccount(standIns.bank, me.holder, {card: {isCorporate: true}}).cards;
  const summary = await me.summary();
  expect(summary).toMatchObject({cardId: newer.cards[0].cardId, creditLimit: rupees(75_000), totalDue: 0});
  expect(summary.cards.map(card => card.cardId)).toEqual([newer.cards[0].cardId, me.cardId]);
  expect(await me.summary({cardId: me.cardId})).toMatchObject({totalDue: rupees(5000), minimumDue: rupees(200), dueDate: '2027-01-13'});
  expect(await refusal(me.call('GET /card', {cardId: corporate.cardId}))).toBe('not_found');

  setStatus(newer, newer.cards[0], 'hotlisted');
  expect(await me.summary()).toMatchObject({cardId: me.cardId});
});

test.each(['down', 'hang', 'garble'])('when the bank does "%s", the stored summary comes with its true time', async trouble => {
  const me = await cardholder();
  const first = await me.summary();
  await ok(me.call('GET /transactions'));
  passTime(60);
  await me.summary();
  standIns.troubles.cardSystem = trouble;
  const [summary, list] = await Promise.all([me.summary(), ok(me.call('GET /transactions'))]);
  expect(summary).toEqual({...first, bankResponding: false});
  expect(list).toMatchObject({bankResponding: false, transactions: [{amount: rupees(5000)}]});
});

test('with nothing stored, a silent bank is an error and never a zero or an empty list', async () => {
  const me = await cardholder();
  standIns.troubles.cardSystem = 'down';
  expect(await refusal(me.call('GET /card'))).toBe('bank_unavailable');
  delete standIns.troubles.cardSystem;
  await me.summary();
  standIns.troubles.cardSystem = 'down';
  for (const read of ['GET /transactions', 'GET /transactions/unbilled', 'GET /spending', 'GET /emi'])
    expect(await refusal(me.call(read))).toBe('bank_unavailable');
});

test('a slow refresh that lands after a block does not show the card as active', async () => {
  const me = await cardholder();
  await me.summary();
  const slow = holdNext(standIns.ports.cardSystem, 'listAccounts', {actsFirst: true});
  const refreshing = me.summary();
  await slow.reached;
  await ok(me.call('POST /services/block', me.command()));
  slow.release();
  expect(await refreshing).toMatchObject({status: 'blocked'});
  standIns.troubles.cardSystem = 'down';
  expect(await me.summary()).toMatchObject({status: 'blocked'});
});

test('the profile shows the contacts that the bank holds now, masked', async () => {
  const me = await cardholder();
  me.holder.email = 'new.address@example.org';
  expect(await ok(me.call('GET /profile'))).toMatchObject({emailMasked: 'n••••@example.org'});
  standIns.troubles.cardSystem = 'down';
  expect(await ok(me.call('GET /profile'))).toMatchObject({emailMasked: 'n••••@example.org'});
});
