import {rupees} from '@saakh/core';
import {authorise} from '@saakh/dev/bank/authorise';
import {expect, test} from 'vitest';

import {cardholder, ok, refusal} from './system';

const changed = async (me, region, channel, change) => {
  const {controls, version} = await ok(me.call('GET /services/controls'));
  Object.assign(controls[region][channel], change);
  return me.command({controls, version});
};
const save = (me, change) => me.call('POST /services/controls', change);
const swipe = (me, amount, where) => authorise(me.account, {merchant: 'Shop', amount: rupees(amount), ...where});

test('tightening needs no code, and the bank then declines what is forbidden', async () => {
  const me = await cardholder();
  await ok(save(me, await changed(me, 'domestic', 'atm', {on: false})));
  await ok(save(me, await changed(me, 'domestic', 'online', {limit: rupees(1000)})));
  expect(swipe(me, 100, {channel: 'atm'})).toContain('switched this use off');
  expect([swipe(me, 1000, {channel: 'online'}), swipe(me, 0.01, {channel: 'online'})]).toEqual([undefined, expect.stringContaining('daily limit')]);
});

test('loosening needs a code that was sent for exactly those controls', async () => {
  const me = await cardholder();
  const change = await changed(me, 'international', 'online', {on: true});
  expect(await refusal(save(me, change))).toBe('code_required');
  const confirmation = await me.confirm({purpose: 'controls', controls: change.controls});
  expect(await refusal(save(me, {...(await changed(me, 'international', 'atm', {on: true})), confirmation}))).toBe('code_void');
  await ok(save(me, {...change, confirmation}));
  expect(swipe(me, 100, {region: 'international', channel: 'online'})).toBeUndefined();
});

test('controls edited on a stale screen do not undo a newer change', async () => {
  const me = await cardholder();
  const stale = await changed(me, 'domestic', 'online', {on: false});
  await ok(save(me, await changed(me, 'domestic', 'atm', {on: false})));
  expect(await refusal(save(me, stale))).toBe('card_changed');
});

test('the ATM limit cannot pass the cash limit', async () => {
  const me = await cardholder();
  const {body} = await save(me, await changed(me, 'domestic', 'atm', {limit: me.account.cashLimit + 1}));
  expect(body.details).toEqual({field: 'controls.domestic.atm.limit', problem: 'too_big'});
});
