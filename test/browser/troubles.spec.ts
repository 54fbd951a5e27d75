import {rupees} from '@saakh/core';

import {expect, test} from './fixtures';

const stored = page => page.evaluate(() => Object.keys({...sessionStorage, ...localStorage}));

test('an idle user is warned, can stay, and is otherwise signed out with nothing left behind', async ({page, user, me}) => {
  await page.clock.install();
  await user.signIn(me);
  await user.sees('Total due');
  await page.clock.fastForward('04:01');
  await user.confirm('Stay signed in');
  await expect(user.find('dialog')).toBeHidden();

  await page.clock.fastForward('03:00');
  await Promise.all([page.waitForResponse('**/auth/activity'), page.keyboard.press('Shift')]);
  await expect.poll(() => page.evaluate(() => JSON.parse(sessionStorage.session).expiresAt - Date.now())).toBeGreaterThan(200_000);
  await page.clock.fastForward('05:00');
  await user.sees('Your session has ended. Sign in again.');
  expect(await stored(page)).toEqual(['bank']);
});

test('the next user of the browser sees nothing of the last, not even a late reply or by going Back', async ({page, user, me, cardholder}) => {
  await user.signIn(me);
  await user.sees('Total due₹5,000.00');
  const held = new Promise(hold =>
    page.route('**/api/card*', async route => hold({route, response: await route.fetch()}), {times: 1}).then(() => user.press('Refresh')),
  );
  const {route, response} = await held;
  await user.openTab('Profile');
  await user.find('main').getByRole('button', {name: 'Sign out'}).click();
  await user.isOn('Saakh');
  expect(await stored(page)).toEqual(['bank']);
  await page.goBack();

  await user.enterLogin(await cardholder({due: rupees(777)}));
  await user.sees('Total due₹777.00');
  await Promise.all([page.waitForResponse('**/api/card*'), route.fulfill({response})]);
  await user.press('Statements');
  expect(await page.evaluate(() => document.body.textContent + JSON.stringify(sessionStorage))).not.toContain(`•••• ${me.card.lastFour}`);
});

test('offline, the summary stays with its time and nothing can be done, and no third party is ever called', async ({
  page,
  context,
  user,
  me,
  baseURL,
}) => {
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await user.signIn(me);
  await user.sees('Taaza Basket');
  await context.setOffline(true);
  await user.sees("You're offline", 'Total due₹5,000.00', /^Last updated \d\d:\d\d$/, 'Call the helpline, 1800 000 0000');
  await expect(user.find('button', 'Pay')).toBeDisabled();
  await user.openTab('Services');
  await expect(user.find('switch')).toBeDisabled();
  await user.openTab('Home');

  me.buy(1200);
  await context.setOffline(false);
  await user.sees('Lotus Electronics');
  await expect(user.find('button', 'Pay')).toBeEnabled();
  expect([...origins]).toEqual([baseURL]);
});

test('a failed action waits for Retry, which repeats it under the same key, and a double tap sends it once', async ({page, user, me}) => {
  const keys = [];
  await page.route('**/services/hotlist', async route => {
    keys.push(route.request().postDataJSON().idempotencyKey);
    const response = await route.fetch();
    await route.fulfill(keys.length === 1 ? {status: 503, body: '<html>Bad gateway</html>'} : {response});
  });
  await user.signIn(me, '/services/lost');
  await user.press('Lost', 'radio');
  await user.press('Hot-list card');
  await user.confirm('Send code');
  await user.isOn('Enter the code');
  await user.type({'SMS code': me.code()});
  await user.find('button', 'Hot-list card').evaluate(button => [button.click(), button.click()]);
  await user.sees('Something went wrong on our side.');
  expect(keys).toHaveLength(1);
  await user.press('Retry');
  await user.isOn('Your card is hot-listed');
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('a request that gets no answer gives up after 20 seconds, with Retry', async ({page, user, me}) => {
  await page.route('**/auth/login', () => undefined, {times: 1});
  await page.goto('/sign-in');
  await user.enterLogin(me);
  await expect(user.find('alert')).toContainText('There was no answer in 20 seconds.', {timeout: 40_000});
  await user.press('Retry');
  await user.isOn('Home');
});

test("when the bank's reply is lost, the request is confirmed by reading it back", async ({page, user, me, standIns}) => {
  await page.clock.install();
  await user.signIn(me, '/services/replace');
  await user.press('Worn', 'radio');
  await user.press('Request a new card');
  standIns.troubles.cardSystem = operation => ({sendCommand: 'lose_reply', findCommands: 'down'})[operation];
  await user.confirm('Send it there');
  await user.isOn('Confirming with the bank');
  delete standIns.troubles.cardSystem;
  await page.clock.fastForward(10_000);
  await user.isOn('We have your request');
});

test('a charge that changes before the code is entered is shown again, and nothing is converted', async ({user, me}) => {
  await user.signIn(me, `/home/transactions/${me.buy(12_000).txnId}/convert`);
  await user.press(/^9 months/, 'radio');
  await user.press('Confirm with SMS code');
  me.account.tariff.emiPercent = 3;
  await user.enterCode(me, 'Convert to EMI');
  await user.sees(/^The charge has changed/, 'Processing charge₹360.00');
  await expect(user.find('radio', /^9 months/)).toBeChecked();
  expect(me.account.plans).toEqual([]);
});

test("a quote that differs from the app's own sum cannot be confirmed", async ({page, user, me}) => {
  await page.route('**/emi/quote', async route => route.fulfill({body: (await (await route.fetch()).text()).replace('408698', '408699')}));
  await user.signIn(me, `/home/transactions/${me.buy(12_000).txnId}/convert`);
  await user.sees('₹4,086.99', /differs from this app's own sum/);
  await expect(user.find('button', 'Confirm with SMS code')).toBeDisabled();
});

test('a card blocked without the phone stays blocked until the bank lifts it', async ({user, me}) => {
  await user.signIn(me, '/services/lost');
  await user.press('No phone? Block this card now');
  await user.confirm('Block card');
  await user.press(/^Card usage is off/, 'switch');
  await user.confirm('Unblock card');
  await expect(user.find('alert')).toHaveText('Only the bank can lift this block.');
});

test("the gateway's window outlasts the session, and the result follows the next sign-in", async ({page, user, me}) => {
  await page.clock.install();
  await user.signIn(me, '/home/pay');
  const gateway = await user.openGateway();
  await page.clock.fastForward('06:00');
  await user.sees('Sign in again to see how your payment went.');
  await gateway.choose('Succeed');
  await expect(user.find('dialog')).toBeHidden();
  await user.enterLogin(me);
  await user.isOn('Success');
});

test('a payment still pending after 15 minutes says not to pay again, and paying while one is being applied asks first', async ({
  user,
  me,
  sql,
  standIns,
}) => {
  await user.signIn(me, '/home/pay');
  await (await user.openGateway()).choose('Leave pending');
  await user.press('Cancel');
  await user.sees(/cannot be cancelled/);
  const [{reference}] = await sql(
    "update payments set created_at = created_at - interval '15 minutes' where card_id = $1 returning reference",
    me.card.cardId,
  );
  await user.press('Check status');
  await user.sees(/has not answered in 15 minutes/, reference, 'Do not pay again if your account was debited.', 'Call the helpline, 1800 000 0000');

  standIns.troubles.cardSystem = operation => (operation === 'creditPayment' ? 'down' : undefined);
  await standIns.settle(reference, 'success');
  await user.press('Done');
  await user.press('Pay');
  await user.sees('₹5,000.00 received, being applied');
  await user.press('Pay ₹5,000.00');
  await user.sees('Pay again?');
});

test('an error in place of the PDF is not saved as one', async ({page, user, me}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await page.route('**/file', route => route.fulfill({status: 503, json: {code: 'busy'}}), {times: 1});
  await user.signIn(me, '/home/statements');
  await user.press('Get statement');
  await user.sees('The file could not be downloaded.');
  await user.download('Retry');
  expect(downloads).toHaveLength(1);
});

test('a screen that crashes offers to restart the app', async ({page, user, me}) => {
  await page.route('**/api/emi*', route => route.fulfill({json: {plans: 'nonsense'}}), {times: 1});
  await user.signIn(me, '/emi');
  await user.press('Restart the app');
  await user.sees('No EMI plans yet');
  expect(user.errors.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
