import {rupees} from '@saakh/core';

import {expect, test} from './fixtures';

test('bad input is named beside its field and nothing typed is lost, and pasted input just works', async ({page, user, stranger, me}) => {
  const person = stranger({holder: {birthDate: '1990-09-07'}, card: {expiry: '2030-08'}});
  await page.goto('/register');
  await user.type({'Card number': '4111-1111-1111-1112', 'Date of birth': '31 February 1990'});
  await user.field('Expiry').pressSequentially('0830');
  await user.press('Continue');
  await expect(user.field('Card number')).toHaveAccessibleDescription(/mistyped/);
  await expect(user.field('Date of birth')).toHaveAccessibleDescription(/no such date/);
  await expect(user.field('Expiry')).toHaveValue('08/30');

  await user.type({'Card number': ` ${person.card.number.replace(/(.{4})(.{4})/g, '$1-$2 ')}`, 'Date of birth': ''});
  await user.field('Date of birth').pressSequentially('07091990');
  await page.keyboard.press('Enter');
  await user.type({'SMS code': '000000'});
  await user.press('Continue');
  await expect(user.field('SMS code')).toHaveAccessibleDescription('The code is wrong. 2 tries left.');
  await user.enterCode({code: () => ` ${person.code()} `});

  await user.type({'User name': me.userName, Password: 'password', 'Type it again': 'passwort'});
  await user.press('Finish');
  await expect(user.field('Password')).toHaveAccessibleDescription('Add a capital letter.');
  await expect(user.field('Type it again')).toHaveAccessibleDescription('The two passwords differ.');
  await user.type({Password: 'Peepal#2027', 'Type it again': 'Peepal#2027'});
  await user.press('Finish');
  await expect(user.field('User name')).toHaveAccessibleDescription('This user name is taken.');
  await user.type({'User name': ` New.${person.card.lastFour} `});
  await user.press('Finish');
  await user.isOn('Home');
});

test('an ambiguous amount is named, a pasted one works, and paying less shows what it costs', async ({page, user, cardholder}) => {
  await user.signIn(await cardholder({due: rupees(50_000)}), '/home/pay');
  await user.press(/^Minimum due/, 'radio');
  await user.sees('Interest and GST next month₹2,168.25', '165 payments to clear13 years 8 months', 'Interest and GST in all₹1,03,803.14');
  await user.press(/^Custom amount/, 'radio');
  for (const [text, problem] of Object.entries({
    '100,50': /comma is unclear/,
    99.99: 'The least is ₹100.00.',
    '1,50,001': 'The most is ₹1,50,000.00.',
  })) {
    await user.type({'Amount in rupees': text});
    await page.keyboard.press('Enter');
    await expect(user.field('Amount in rupees')).toHaveAccessibleDescription(problem);
  }
  await user.type({'Amount in rupees': '2000'});
  await user.sees('This amount never clears the bill');
  await user.type({'Amount in rupees': 'Rs 1,00,000'});
  await user.sees('You pay₹1,00,000.00');
});

test('a forgotten password is reset with a resent code, and then changed from Profile', async ({page, user, me, sql}) => {
  await page.clock.install();
  await page.goto('/forgot');
  await user.type({'User name': me.userName.toUpperCase()});
  await user.press('Continue');
  await expect.poll(me.code).toBeDefined();
  const firstCode = me.code();
  await user.sees(/^Resend in/);
  await sql("update challenges set sent_at = sent_at - interval '30 seconds'");
  await page.clock.fastForward(30_000);
  await user.press('Resend the code');
  await user.sees(/^Resend in/);
  await expect.poll(me.code).not.toBe(firstCode);
  await user.enterCode(me);
  await user.type({'New password': 'Banyan#4417', 'Type it again': 'Banyan#4417'});
  await user.press('Reset password');
  await user.sees('Your password is reset. Sign in with the new one.');

  await user.enterLogin({...me, password: 'Banyan#4417'});
  await user.openTab('Profile');
  await expect(user.find('switch')).toHaveText([/^Due reminders/]);
  await user.press('Change password');
  await user.type({'Current password': 'Banyan#4417', 'New password': 'Neem#44170', 'Type it again': 'Neem#44170'});
  await user.press('Change password');
  await user.sees('Your password is changed.');
});

test('a weak PIN is named, and a good one reaches the bank', async ({user, me}) => {
  await user.signIn(me, '/services/pin');
  await user.type({'New PIN': '1234', 'Type it again': '1234'});
  await user.press('Confirm with SMS code');
  await expect(user.field('New PIN')).toHaveAccessibleDescription(/straight/);
  await user.type({'New PIN': '0 4 7 2', 'Type it again': '0472'});
  await user.press('Confirm with SMS code');
  await user.enterCode(me, 'Change PIN');
  await user.isOn('Your PIN is changed');
  expect(me.card.pin).toBe('0472');
});

test.describe('on a device set to Hindi', () => {
  test.use({locale: 'hi-IN'});

  test('the app and its errors are in Hindi, until English is chosen', async ({page, user}) => {
    await page.goto('/sign-in');
    await user.type({'यूज़र नेम': 'nobody.here', पासवर्ड: 'x'});
    await user.press('साइन इन करें');
    await expect(user.find('alert')).toContainText('यूज़र नेम या पासवर्ड गलत है।');
    await expect(page.locator('html')).toHaveAttribute('lang', 'hi-IN');
    await user.press('वापस');
    await user.press('English');
    await page.reload();
    await user.sees('Register');
  });
});
