import {readFile} from 'node:fs/promises';

import {bankDesk} from '@saakh/dev/desk/routes';
import {serve} from '@saakh/dev/serve';

import {expect, test} from './fixtures';
import {userOf} from './user';
import {pdfPages} from '../support/pdfText';

test("three months of one cardholder's life agree on every screen and in every statement", async ({page, context, user, cardholder, system}) => {
  const me = await cardholder({due: 0});
  const served = await serve(() => bankDesk({standIns: system.standIns, deps: system, samples: []}));
  const deskPage = await context.newPage();
  const desk = userOf(deskPage);
  await deskPage.goto(`${served.url}/accounts/${me.account.accountId}`);
  const buy = async (Merchant, Amount) => {
    await desk.type({Merchant, Amount});
    await desk.press('Post');
    await desk.sees(Merchant);
  };
  const homeShows = async (total, minimum, available) => {
    await page.goto('/home');
    await user.sees(`Total due₹${total}`, `Minimum due₹${minimum}`, `Available limit₹${available}`);
  };
  const closeCycle = async () => {
    const closed = me.account.cycles.length;
    await desk.press('Close the cycle');
    await expect.poll(() => me.account.cycles).toHaveLength(closed + 1);
  };
  const pay = async amount => {
    await user.press('Pay');
    if (amount) await user.press(/^Custom amount/, 'radio').then(() => user.type({'Amount in rupees': amount}));
    const credits = Object.keys(me.account.credits).length;
    await (await user.openGateway()).choose('Succeed');
    await user.isOn('Success');
    await expect.poll(() => Object.keys(me.account.credits)).toHaveLength(credits + 1);
  };

  await buy('Lotus Electronics', '12,000');
  await buy('Tiffin Room', '3,000');
  await user.signIn(me, '/emi');
  await user.press(/^Lotus/);
  await user.press(/^6 months/, 'radio');
  await user.press('Confirm with SMS code');
  await user.enterCode(me, 'Convert to EMI');
  await user.isOn('EMI plan');
  await desk.sees(new RegExp(`^${me.code()} is your Saakh code`));
  await closeCycle();
  // 3,000 + an instalment of 2,076.51 + 23.40 GST on its interest + 283.20 for processing.
  await homeShows('5,383.11', '2,443.11', '1,84,563.40');
  await pay('3,000');
  await homeShows('2,383.11', '0.00', '1,87,563.40');

  await page.goto('/services/lost');
  await user.press('Lost', 'radio');
  await user.press('Send me a new card too', 'checkbox');
  await user.press('Hot-list card');
  await user.confirm('Send code');
  await user.enterCode(me, 'Hot-list card');
  await user.sees('Your new card is ordered');
  await closeCycle();
  // 2,383.11 carried + 105.46 finance charge + 118 for the card + 2,076.51 + 19.60.
  await homeShows('4,702.68', '2,367.23', '1,87,211.43');

  await desk.press('Complete');
  await desk.sees('The request is completed.');
  await user.press('Refresh');
  await user.press('Start using it');
  await user.press('I have the card');
  await user.confirm('Unblock card');
  await user.press('Change PIN');
  await user.sees(`Card ending ${me.account.cards[1].lastFour}`);
  await homeShows('4,702.68', '2,367.23', '1,87,211.43');
  await pay();
  await closeCycle();
  await homeShows('2,092.28', '2,092.28', '1,91,810.74');
  await user.openTab('EMI');
  await user.sees('3 of 6 instalments left', '₹6,096.98');

  await page.goto('/home/statements');
  await user.press('Last 3 months', 'radio');
  const pages = await pdfPages(await readFile(await (await user.download('Get statement')).path()));
  expect(
    pages.map(text =>
      /Total due ₹(\S+) Minimum due ₹(\S+) .* Available limit ₹(\S+) .* Closing balance ₹(\S+) .* Instalment (\d) of 6/.exec(text).slice(1),
    ),
  ).toEqual([
    ['5,383.11', '2,443.11', '1,84,563.40', '5,383.11', '1'],
    ['4,702.68', '2,367.23', '1,87,211.43', '4,702.68', '2'],
    ['2,092.28', '2,092.28', '1,91,810.74', '2,092.28', '3'],
  ]);
  await served.close();
});
