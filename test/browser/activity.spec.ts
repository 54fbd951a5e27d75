import {readFile} from 'node:fs/promises';

import {rupees} from '@saakh/core';
import {authorise} from '@saakh/dev/bank/authorise';
import {moveRequest} from '@saakh/dev/bank/commands';

import {expect, test} from './fixtures';

test('a long list pages as it scrolls, and is searched, filtered and exported', async ({page, user, me}) => {
  me.buy(777, {merchant: '=1+1 <b>bold</b>', category: 'jewellery'});
  for (let shop = 1; shop <= 70; shop++) me.buy(10, {merchant: `Shop ${shop}`});
  await user.signIn(me, '/activity');
  await user.text('Shop 68').hover();
  await expect.poll(() => page.mouse.wheel(0, 2000).then(() => user.text('=1+1 <b>bold</b>').count()), {intervals: [100]}).toBe(1);

  await user.type({'Search by merchant or amount': '₹5,000'});
  await user.sees('Taaza Basket', 'All cycles');
  await user.press('Clear the search');
  await user.sees('Unbilled');
  await user.press('All categories');
  await user.press('Jewellery', 'radio');
  await expect(user.find('button', /Debit$/)).toHaveCount(1);
  const csv = await readFile(await (await user.download('Export CSV')).path(), 'utf8');
  expect(csv.split('\r\n').slice(1)).toEqual([expect.stringContaining(",'=1+1 <b>bold</b>,Jewellery,777.00,"), '']);

  await user.press('Spending');
  await user.press('Now: 1477 rupees');
  await user.sees('Unbilled₹1,477.00', '₹777.00');
});

test('with the bank silent, the list and the charts show what is stored and say so', async ({user, me, standIns}) => {
  me.buy(777);
  await user.signIn(me);
  await user.sees('Lotus Electronics');
  standIns.troubles.cardSystem = operation => (operation === 'listChanges' ? 'down' : undefined);
  await user.openTab('Activity');
  await user.isOn('Activity');
  await user.sees('The bank is not responding', '₹777.00');
  await user.press('Spending');
  await user.sees('₹5,777.00', 'The bank is not responding');
});

test('"Not mine" blocks the card at once and becomes a request that staff can answer', async ({page, user, me, standIns}) => {
  await user.signIn(me, `/home/transactions/${me.buy(899).txnId}`);
  await user.press('Report this transaction');
  await user.press('Send report');
  await user.sees('Choose a reason.');
  await user.press('Not mine', 'radio');
  await user.press('Block card');
  await user.confirm('Block card');
  await user.sees(/^New spends on this card are being declined/, 'Call 1930');
  await user.press('Send report');
  await user.press('Done');
  await user.press('Reported: see the request');
  await user.sees('Promised by');

  moveRequest(standIns.bank, me.account, page.url().split('/').at(-1), 'rejected', 'The PIN was used');
  await user.press('Refresh');
  await user.sees('Rejected', 'The PIN was used');
});

test('a control is tightened without a code and loosened with one', async ({user, me}) => {
  const swipe = where => authorise(me.account, {merchant: 'Shop', amount: rupees(2000), channel: 'online', ...where});
  await user.signIn(me, '/services/controls');
  await user.type({'Online: Daily limit in rupees': 'Rs 1,500'});
  await user.press('Save');
  await user.press('Done');
  expect(swipe()).toContain('daily limit');

  await user.press(/^Card controls/);
  await user.find('group', 'International').getByRole('switch', {name: 'Online'}).click();
  await user.press('Confirm with SMS code');
  await user.enterCode(me, 'Save');
  await user.isOn('Your controls are saved');
  expect([swipe({region: 'international'}), swipe()]).toEqual([undefined, expect.stringContaining('daily limit')]);
});

test("due reminders can be switched off, and follow the app's language", async ({page, user, me, sql}) => {
  await user.signIn(me, '/profile');
  await user.press(/^Due reminders/, 'switch');
  await expect(user.find('switch')).not.toBeChecked();
  await page.reload();
  await expect(user.find('switch')).not.toBeChecked();
  await user.press(/^Language/);
  await user.press('हिन्दी', 'radio');
  await expect
    .poll(() => sql('select language, reminders_on from users where user_name = $1', me.userName))
    .toEqual([{language: 'hi', reminders_on: false}]);
});
