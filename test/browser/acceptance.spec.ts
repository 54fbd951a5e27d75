import {readFile} from 'node:fs/promises';

import {seededChance} from '@saakh/dev/samples/chance';
import {daysAgo, during, liveAYear, openingDate} from '@saakh/dev/samples/history';

import {expect, test} from './fixtures';
import {pdfPages} from '../support/pdfText';

test('check 1: a corporate card is refused, and no user is created', async ({page, user, stranger, sql}) => {
  const person = stranger({card: {isCorporate: true}});
  await page.goto('/');
  await user.press('Register');
  await user.enterCard(person);
  await expect(user.find('alert')).toHaveText('Corporate cards cannot register.');
  expect(await sql('select from users where cardholder_id = $1', person.holder.cardholderId)).toHaveLength(0);
});

test('check 2: three steps register a card, and Home shows it masked, with its limits', async ({page, user, stranger}) => {
  const person = stranger();
  await page.goto('/register');
  await user.enterCard(person);
  await user.sees('2 of 3', `+91 ••••• ••${person.holder.mobile.slice(-3)}`, 'h••••@example.com');
  await user.enterCode(person);
  await user.type({'User name': 'kiran.desai', Password: 'Peepal#2027', 'Type it again': 'Peepal#2027'});
  await user.press('Finish');
  await user.isOn('Home');
  await user.sees(
    `•••• •••• •••• ${person.card.lastFour}`,
    'Platinum',
    'Active',
    'Available limit₹1,95,000.00',
    'Credit limit₹2,00,000.00',
    'Cash limit₹40,000.00',
  );
});

test('check 3: after five wrong passwords, the right one is refused for 30 minutes', async ({page, user, me}) => {
  await page.goto('/sign-in');
  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left', 'locked']) {
    await user.enterLogin({...me, password: 'Wrong#1234'});
    await expect(user.find('alert')).toContainText(message);
  }
  await page.reload();
  await user.enterLogin(me);
  await expect(user.find('alert')).toContainText('Try again in 30 minutes.Call the helpline, 1800 000 0000');
});

test('check 4: of eight transactions, Home lists the five newest, newest first', async ({user, cardholder}) => {
  const me = await cardholder({due: 0});
  for (const days of [3, 8, 1, 6, 2, 7, 5, 4]) me.buy(100, {merchant: `Shop ${days}.`, postedAt: during(daysAgo(days))});
  await user.signIn(me);
  await expect(user.find('region', 'Last five transactions').getByRole('button', {name: /Shop/})).toContainText([
    'Shop 1.',
    'Shop 2.',
    'Shop 3.',
    'Shop 4.',
    'Shop 5.',
  ]);
});

test('check 5: of ₹4,999, ₹6,000 of jewellery and ₹6,000 of retail, only the last offers EMI', async ({page, user, me}) => {
  const purchases = [me.buy(4999, {merchant: 'Small'}), me.buy(6000, {merchant: 'Gold', category: 'jewellery'}), me.buy(6000, {merchant: 'Large'})];
  await user.signIn(me);
  for (const {merchant, txnId} of purchases) {
    await user.press(new RegExp(`^${merchant}`));
    await user.sees(txnId);
    await expect(user.find('button', 'Convert to EMI')).toHaveCount(merchant === 'Large' ? 1 : 0);
    await page.goBack();
  }
});

test('check 6: ₹12,000 over 6 months is 13% and ₹2,076.51, and 12 months is 14%', async ({user, me}) => {
  await user.signIn(me, `/home/transactions/${me.buy(12_000).txnId}`);
  await user.press('Convert to EMI');
  await user.press(/^6 months/, 'radio');
  await expect(user.find('radio', '6 months at 13% Interest ₹459.06 · charge ₹240.00 ₹2,076.51 a month')).toBeChecked();
  await user.sees('GST on both₹125.83', 'Extra you pay in all₹824.89', 'The same as 23.79% a year');
  await user.press(/^12 months at 14%/, 'radio');
  await user.sees('Total interest₹929.40');
});

test('check 7: a converted transaction no longer offers EMI', async ({user, me}) => {
  me.buy(12_000);
  await user.signIn(me);
  await user.press(/^Lotus/);
  await user.press('Convert to EMI');
  await user.press('Confirm with SMS code');
  await user.enterCode(me, 'Convert to EMI');
  await user.sees('3 of 3 instalments left');
  await user.press('Back');
  await user.isOn('Transaction');
  await user.press('Back');
  await user.press(/^Lotus/);
  await user.sees('See the EMI plan');
  await expect(user.find('button', 'Convert to EMI')).toBeHidden();
});

test('check 8: paying ₹5,000 by debit card shows Success, and Home then shows ₹0 due', async ({user, me}) => {
  await user.signIn(me);
  await user.sees('Total due₹5,000.00');
  await user.press('Pay');
  await (await user.openGateway('Pay ₹5,000.00')).choose('Succeed');
  await user.isOn('Success');
  await user.sees(/^PAY-\w{12}$/);
  await user.press('Done');
  await user.press('Refresh');
  await user.sees('Total due₹0.00');
});

test('check 9: closing the gateway leaves the payment Pending, until the gateway confirms it', async ({page, user, me, standIns}) => {
  await page.clock.install();
  await user.signIn(me, '/home/pay');
  await (await user.openGateway()).close();
  await expect(user.find('dialog')).toBeHidden();
  await user.isOn('Pending');
  await standIns.settle(await user.text(/^PAY-/).textContent(), 'success');
  await page.clock.fastForward(10_000);
  await user.isOn('Success');
});

test('check 10: blocking makes the chip read Blocked, and unblocking restores Active', async ({user, me}) => {
  await user.signIn(me, '/services');
  await user.press(/^Card usage is on/, 'switch');
  await user.sees(`Block card ending ${me.card.lastFour}?`, 'No charge');
  await user.confirm('Block card');
  await user.sees('Blocked');
  await user.press(/^Card usage is off/, 'switch');
  await user.confirm('Unblock card');
  await user.sees('Active');
});

test('check 11: a hot-listed card loses Block and Change PIN, keeps Pay, and has a request', async ({user, me}) => {
  await user.signIn(me, '/services');
  await user.press(/^Lost or stolen/);
  await user.press('Stolen', 'radio');
  await user.press('Hot-list card');
  await user.sees(/^This cannot be undone/);
  await user.confirm('Send code');
  await user.enterCode(me, 'Hot-list card');
  await user.press('Done');
  await user.sees('Hot-listed');
  await expect(user.find('switch').or(user.find('button', /^Change PIN/))).toHaveCount(0);
  await user.press(/^My requests/);
  await expect(user.find('button', /^Hot-listing .* SR-\w+ Completed$/)).toBeVisible();
  await user.press('Back');
  await user.openTab('Home');
  await expect(user.find('button', 'Pay')).toBeEnabled();
});

test('check 12: the last three months come as a PDF', async ({user, cardholder}) => {
  const me = await cardholder({due: undefined, openedOn: openingDate(12)});
  liveAYear(me.account, seededChance(1));
  await user.signIn(me);
  await user.press('Statements');
  await user.press('Last 3 months', 'radio');
  const download = await user.download('Get statement');
  expect(download.suggestedFilename()).toMatch(/^Saakh-statement-.*\.pdf$/);
  expect((await pdfPages(await readFile(await download.path()))).join().match(/Credit card statement/g)).toHaveLength(3);
});
