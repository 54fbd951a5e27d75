import {rupees} from '@saakh/core';
import {moveRequest} from '@saakh/dev/bank/commands';
import {moveDateOn} from '@saakh/dev/bank/ledger';
import {seededChance} from '@saakh/dev/samples/chance';
import {liveAYear, openingDate} from '@saakh/dev/samples/history';

import {expect, test} from './fixtures';

const seasoned = async cardholder => {
  const me = await cardholder({due: undefined, openedOn: openingDate(12), holder: {name: 'Asha Rao'}});
  liveAYear(me.account, seededChance(7));
  return {...me, purchase: `/home/transactions/${me.account.postings.at(-1).txnId}`};
};

// Between them these reach every screen, dialog and state, and call `look` at each.
const TOURS = {
  async registering({page, user, stranger, look}) {
    const person = stranger();
    await page.goto('/');
    await look('welcome', 'Card lost? Call 1800 000 0000');
    await user.press('Register');
    await user.type({'Card number': '4111 1111 1111 1112', 'Date of birth': '31/02/1990'});
    await user.press('Continue');
    await look('card-errors', /^A digit is mistyped/);
    await user.enterCard(person);
    await user.type({'SMS code': '482'});
    await look('code', 'Enter the code');
    await user.enterCode(person);
    await user.type({Password: 'Peepal'});
    await look('login', 'Choose your login');
  },

  async recovering({page, user, me, look}) {
    await page.goto('/sign-in');
    await user.enterLogin({...me, password: 'wrong'});
    await look('sign-in', /4 tries left/);
    await user.press('Forgot user name or password?');
    await user.press(/^My user name/, 'radio');
    await user.type({'Card number': me.card.number, 'Date of birth': me.holder.birthDate});
    await look('forgot', 'What did you forget?');
    await user.press('Continue');
    await user.enterCode(me);
    await look('user-name', me.userName);

    const earlierCode = me.code();
    await page.goto('/forgot');
    await user.type({'User name': me.userName});
    await user.press('Continue');
    await expect.poll(me.code).not.toBe(earlierCode);
    await user.enterCode(me);
    await look('new-password', 'Choose a new password');
  },

  async reading({page, user, cardholder, standIns, look}) {
    await user.signIn(await seasoned(cardholder));
    await look('home', 'Lotus Electronics');
    await user.openTab('Activity');
    await look('activity', 'Sahyadri Railways');
    await user.press('Unbilled');
    await look('cycles', 'All cycles');
    await user.confirm('Cancel');
    await user.press(/^Lotus/);
    await look('transaction', 'Convert to EMI');
    await page.goto('/activity/spending');
    await look('spending', 'Top merchants');
    await page.goto('/profile');
    await look('profile', 'Security');
    await user.press('Change password');
    await look('change-password', 'Current password');
    await page.goto('/home/statements');
    await user.press('Last 3 months', 'radio');
    await user.download('Get statement');
    await look('statements', 'Your statement is ready');
    standIns.troubles.cardSystem = 'slow';
    await user.press('Get statement');
    await look('statement-loading', 'Preparing your statement');
  },

  async paying({user, cardholder, standIns, look}) {
    await user.signIn(await cardholder({due: rupees(50_000)}), '/home/pay');
    await look('pay', 'Pay with');
    await user.press(/^Minimum due/, 'radio');
    await user.press(/^Internet banking/, 'radio');
    await look('banks', 'Axis Bank');
    await user.press('Canara Bank', 'radio');
    await look('minimum', 'What paying less costs');
    const gateway = await user.openGateway();
    await look('gateway-open', 'Secure payment');
    await gateway.close();
    await expect(user.find('dialog')).toBeHidden();
    await look('pending', 'Pending');
    await user.press('Done');
    await look('home-pending', 'Resume');
    await (await user.openGateway('Resume')).choose('Fail');
    await look('failed', 'Failed');
    await user.press('Try again');
    standIns.troubles.cardSystem = operation => (operation === 'creditPayment' ? 'down' : undefined);
    await (await user.openGateway()).choose('Succeed');
    await look('success', 'Success');
    await user.press('Done');
    await look('being-applied', /being applied$/);
  },

  async converting({page, user, cardholder, look}) {
    const me = await seasoned(cardholder);
    await user.signIn(me, '/emi');
    await look('plans', 'Sagwan Furniture');
    await user.press(/^Lotus/);
    await user.press(/^6 months/, 'radio');
    await user.press('See the month-by-month schedule');
    await look('convert', 'Month 6');
    await user.press('Confirm with SMS code');
    await look('code', 'Enter the code');
    await user.enterCode(me, 'Convert to EMI');
    await look('plan', 'Outstanding principal');
    await page.goto(`${me.purchase}/report`);
    await user.press('Not mine', 'radio');
    await look('report', 'Call 1930');
  },

  async services({page, user, me, standIns, look}) {
    await user.signIn(me, '/services');
    await look('services', 'Card usage is on');
    await user.press(/^Card usage/, 'switch');
    await look('block', 'Block card');
    await page.goto('/services/controls');
    await look('controls', 'In India');
    await page.goto('/services/pin');
    await look('pin', 'New PIN');
    await page.goto('/services/replace');
    await user.press('Worn', 'radio');
    await look('replace', 'Delivery address');
    await user.press('Request a new card');
    await look('replace-confirm', 'Send it there');
    await page.goto('/services/lost');
    await user.press('Lost', 'radio');
    await user.press('Send me a new card too', 'checkbox');
    await look('lost', 'Delivery address');
    await user.press('Hot-list card');
    await look('lost-warning', 'Send code');
    await user.confirm('Send code');
    await user.enterCode(me, 'Hot-list card');
    await look('hot-listed', 'Your new card is ordered');
    moveDateOn(me.account, 9);
    await page.goto('/home');
    await look('home-hot-listed', /^Overdue/);
    await page.goto('/services/requests');
    await look('requests', /^Late/);
    await user.press(/^Replacement/);
    await look('request-late', 'Timeline');
    moveRequest(standIns.bank, me.account, Object.keys(me.account.commands).at(-1), 'completed');
    await page.goto('/home/new-card');
    await look('new-card', 'I have the card');
  },

  async states({page, context, user, cardholder, standIns, look}) {
    await page.clock.install();
    standIns.troubles.cardSystem = 'down';
    await user.signIn(await cardholder({due: undefined}));
    await look('error', 'This could not be loaded');
    standIns.troubles.cardSystem = 'slow';
    await user.press('Retry');
    await look('home-loading', 'Home');
    delete standIns.troubles.cardSystem;
    const empty = {
      activity: 'Nothing since your last statement.',
      emi: 'No EMI plans yet',
      'services/requests': 'No service requests yet.',
      'home/statements': 'No statements yet',
      home: 'No transactions yet',
    };
    for (const [path, words] of Object.entries(empty)) {
      await page.goto(`/${path}`);
      await look(`empty-${path.split('/').at(-1)}`, words);
    }
    standIns.troubles.cardSystem = 'down';
    await user.press('Refresh');
    await look('bank-down', 'The bank is not responding');
    await context.setOffline(true);
    await look('offline', "You're offline");
    await page.clock.fastForward(await page.evaluate(() => JSON.parse(sessionStorage.session).expiresAt - Date.now() - 59_000));
    await look('idle', 'Stay signed in');
  },

  async extremes({page, user, cardholder, look}) {
    const name = 'Venkatanarasimharajuvaripeta Lakshminarayana Subrahmanyam';
    const me = await cardholder({
      due: rupees(12_345_678.9),
      creditLimit: rupees(250_000_000),
      holder: {name},
      card: {variant: 'Signature Reserve Infinite'},
    });
    const {txnId} = me.buy(98_765_432.1, {merchant: 'SRI VENKATESWARA INTERNATIONAL HANDLOOMS AND HANDICRAFTS EMPORIUM PVT LTD THIRUVANANTHAPURAM'});
    await user.signIn(me);
    const screens = {
      home: 'Total due',
      'home/pay': 'Pay with',
      profile: name,
      [`home/transactions/${txnId}`]: 'Category',
      [`home/transactions/${txnId}/convert`]: 'Total interest',
    };
    for (const [index, [path, words]] of Object.entries(screens).entries()) {
      await page.goto(`/${path}`);
      await look(`long-${index + 1}`, words);
    }
  },

  async hindi({page, user, cardholder, look}) {
    const me = await seasoned(cardholder);
    await user.signIn(me, '/profile');
    await user.press(/^Language/);
    await user.press('हिन्दी', 'radio');
    const screens = {
      '/home': 'कुल बकाया',
      '/home/pay': 'अन्य राशि',
      [`${me.purchase}/convert`]: 'कुल ब्याज',
      '/services': 'मेरे अनुरोध',
      '/services/lost': 'क्या हुआ?',
      '/profile': 'सुरक्षा',
    };
    for (const [path, words] of Object.entries(screens)) {
      await page.goto(path);
      await look(path.split('/').at(-1), words);
    }
    await user.find('button', 'साइन आउट करें').last().click();
    await look('welcome', 'English');
  },
};

/** Makes a test of each tour. `inspect` is called with each scene once it has finished loading. */
export const tourEverything = (title, inspect) => {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name}: ${title}`, async ({page, context, user, me, stranger, cardholder, standIns}) => {
      let scenes = 0;
      const look = async (scene, words) => {
        await user.sees(words);
        if (!scene.endsWith('loading')) await expect(user.find('progressbar')).toHaveCount(0);
        await inspect(page, `${name}-${String(++scenes).padStart(2, '0')}-${scene}`);
      };
      await tour({page, context, user, me, stranger, cardholder, standIns, look});
    });
  }
};
