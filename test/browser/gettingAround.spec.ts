import {rupees} from '@saakh/core';
import {openAccount} from '@saakh/dev/bank/issuing';

import {expect, test} from './fixtures';

test('a link followed while signed out lands there, each screen has a title, and reload, Back and Forward keep the place', async ({
  page,
  user,
  me,
}) => {
  await user.signIn(me, '/services/requests');
  await page.reload();
  await expect(page).toHaveTitle('My requests · Saakh');
  await user.press('Back');
  await user.openTab('Home');
  await user.press('Pay');
  await expect(page).toHaveURL('/home/pay');
  for (const [move, title] of [
    ['goBack', 'Home'],
    ['goBack', 'Services'],
    ['goForward', 'Home'],
    ['goForward', 'Pay bill'],
  ]) {
    await page[move]();
    await user.isOn(title);
    await expect(page).toHaveTitle(`${title} · Saakh`);
  }
  await page.goto('/home/transactions/no-such-thing');
  await user.sees('Nothing was found here.');
  await page.goto('/no/such/screen');
  await user.isOn('Home');
});

test("the browser's Back steps back through a flow with what was typed, and then leaves it", async ({page, user, stranger}) => {
  await page.goto('/');
  await user.press('Register');
  await user.enterCard(stranger());
  await user.isOn('Enter the code');
  await page.goBack();
  await expect(user.field('Date of birth')).toHaveValue('09/07/1988');
  await expect(page).toHaveURL('/register');
  await page.goBack();
  await user.isOn('Saakh');
});

test('a card can be blocked by keyboard alone, with the focus visible, held by the dialog and given back on Escape', async ({page, user, me}) => {
  const focused = page.locator(':focus');
  const tabTo = async target => {
    await target.waitFor();
    for (let presses = 0; presses < 30 && !(await target.and(focused).count()); presses++) await page.keyboard.press('Tab');
    await expect(target).toBeFocused();
  };
  await page.goto('/sign-in');
  await tabTo(user.field('User name'));
  await page.keyboard.type(me.userName);
  await tabTo(user.field('Password'));
  await page.keyboard.type(`${me.password}\n`);
  await expect(user.find('heading', 'Home')).toBeFocused();
  await tabTo(user.find('main').getByRole('button', {name: 'Services'}));
  await page.keyboard.press('Enter');
  await tabTo(user.find('switch'));
  await expect(focused).toHaveCSS('outline', 'rgb(169, 158, 248) solid 2px');

  await page.keyboard.press('Space');
  await user.sees('Block card');
  for (const key of ['Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    await expect(user.find('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(user.find('switch')).toBeFocused();
  await page.keyboard.press('Space');
  await tabTo(user.find('button', 'Block card'));
  await page.keyboard.press('Enter');
  await user.sees('Blocked');
});

test('a holder of two cards switches between them, and each screen follows', async ({page, user, me, standIns}) => {
  const [newer] = openAccount(standIns.bank, me.holder, {creditLimit: rupees(75_000)}).cards;
  await user.signIn(me);
  await user.sees('Credit limit₹75,000.00', 'No transactions yet');
  await user.press(`Card ending ${newer.lastFour}`);
  await user.press(new RegExp(me.card.lastFour), 'radio');
  await user.sees('Total due₹5,000.00', 'Taaza Basket');
  await user.openTab('Services');
  await page.reload();
  await user.sees(`•••• •••• •••• ${me.card.lastFour}`);
});
