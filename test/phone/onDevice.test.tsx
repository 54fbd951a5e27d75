import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {device} from './device';
import {
  chooseAtGateway,
  enterCode,
  enterLogin,
  gone,
  launch,
  leaveFor,
  nativeView,
  outside,
  pressBack,
  sees,
  setConnected,
  signIn,
  tap,
  type,
} from './user';

const signOut = async () => {
  await tap('Profile');
  await tap('Sign out');
};

describe('biometric unlock', () => {
  const enrolled = async () => {
    device.hasBiometrics = true;
    const me = await signIn(await outside.cardholder());
    await tap('Turn on');
    await waitFor(() => expect(device.keychain.get('biometrics').value).toContain('deviceId'));
    return me;
  };

  test('granted, it signs in after a sign-out, from a guarded secret that is not the password', async () => {
    const me = await enrolled();
    await signOut();
    expect([...device.keychain].filter(([, item]) => item.requireAuthentication).map(([key]) => key)).toEqual(['device-secret']);
    expect(JSON.stringify([...device.keychain])).not.toMatch(new RegExp(`${me.password}|totalDue|token`));
    await tap('Sign in');
    await sees('Total due');
  });

  test('denied, it falls back to the password and is not offered again', async () => {
    const me = await enrolled();
    await signOut();
    device.recognisesOwner = false;
    await tap('Sign in');
    await sees('Unlock with biometrics');
    await enterLogin(me);
    await sees('Total due');
    await gone('Turn on');
  });

  test('a newly enrolled fingerprint turns it off', async () => {
    await enrolled();
    await signOut();
    device.keychain.delete('device-secret');
    await tap('Sign in');
    await sees(/^Biometric unlock is now off/);
    await gone('Unlock with biometrics');
  });

  test("another user's sign-in removes it, and they can decline it and switch it in Profile", async () => {
    await enrolled();
    await signOut();
    device.recognisesOwner = false;
    await tap('Sign in');
    await enterLogin(await outside.cardholder());
    await tap('Not now');
    expect(device.keychain.has('device-secret')).toBe(false);

    device.recognisesOwner = true;
    await tap('Profile');
    for (const checked of [true, false]) {
      await tap('Biometric unlock', 'switch');
      await screen.findByRole('switch', {name: 'Biometric unlock', checked});
      expect(device.keychain.has('device-secret')).toBe(checked);
    }
  });
});

describe('the web view', () => {
  const paying = async () => {
    const me = await signIn(await outside.cardholder());
    await tap('Pay');
    await tap('Pay ₹5,000.00');
    return {me, webView: await nativeView('WebView')};
  };

  test("hands a bank app's link to the phone, and keeps web pages", async () => {
    const {webView} = await paying();
    const links = ['https://bank.example/3ds', 'bankapp://approve?id=1', 'intent://pay?id=2#Intent;package=a.b;scheme=upi;end'];
    expect(links.map(url => webView.props.onShouldStartLoadWithRequest({url}))).toEqual([true, false, false]);
    expect(device.openedLinks).toEqual(['bankapp://approve?id=1', 'upi://pay?id=2']);
  });

  test('that fails to load leads to the payment, which can be cancelled', async () => {
    const {webView} = await paying();
    act(webView.props.failToLoad);
    await sees('The payment page did not load');
    await tap('Check status');
    await tap('Cancel');
    await sees('Failed');
  });

  test("outlasts the session, asks before Android's Back closes it, and its result follows the next sign-in", async () => {
    const {me, webView} = await paying();
    leaveFor(301);
    await screen.findByText(/^Sign in again/, {includeHiddenElements: true});
    expect(await nativeView('WebView')).toBe(webView);
    if (Platform.OS === 'android') await pressBack().then(() => tap('Stay'));
    await chooseAtGateway('success');
    await enterLogin(me);
    await sees('Success');
  });
});

test('reading the SMS keeps the screen and what was typed, and five minutes in the background ends the session', async () => {
  await signIn(await outside.cardholder());
  await tap('Services');
  await tap('Change PIN');
  await type({'New PIN': '7890', 'Type it again': '7890'});
  await tap('Confirm with SMS code');
  await type({'SMS code': '123'});
  leaveFor(40);
  await sees('Resend the code');
  expect(screen.getByLabelText('SMS code')).toHaveDisplayValue('123');
  leaveFor(301);
  await sees('Your session has ended. Sign in again.');
});

test("Back goes through a flow's steps and then the screens, and Android's button does the same", async () => {
  const back = () => (Platform.OS === 'android' ? pressBack() : tap('Back'));
  await signIn(await outside.cardholder());
  await tap('Services');
  await tap('Change PIN');
  await type({'New PIN': '7890', 'Type it again': '7890'});
  await tap('Confirm with SMS code');
  await sees('Enter the code');
  await back();
  expect(await screen.findByLabelText('New PIN')).toHaveDisplayValue('7890');
  await back();
  await sees('Card usage is on');
  if (Platform.OS === 'android') expect([await pressBack(), await pressBack()]).toEqual([true, false]);
});

test("offline, the saved summary shows read-only, and once the session has ended the phone's own unlock guards it", async () => {
  await signIn(await outside.cardholder());
  setConnected(false);
  await sees("You're offline", '₹5,000.00', /^Last updated/);
  expect(screen.getByRole('button', {name: 'Pay'})).toBeDisabled();

  leaveFor(301);
  screen.unmount();
  launch();
  device.recognisesOwner = false;
  await tap('See the saved summary');
  await sees('Unlock your device to see it');
  await gone('₹5,000.00');
  device.recognisesOwner = true;
  await tap('Unlock');
  await sees('₹5,000.00');
  leaveFor(1);
  await gone('₹5,000.00');
});

test('paying less shows its cost, and activity is searched, charted and shared as a spreadsheet', async () => {
  await signIn(await outside.cardholder({due: 5_000_000}));
  await tap('Pay');
  await tap('Minimum due', 'radio');
  await sees('165 payments to clear', '₹1,03,803.14');
  await tap('Back');
  await tap('Activity');
  await sees('Nothing since your last statement.');
  await type({'Search by merchant or amount': 'taaza'});
  await sees('Taaza Basket');
  await tap('Export CSV');
  await waitFor(() => expect(String(device.shared[0]?.content)).toContain('Taaza Basket,Retail,50000.00'));
  await tap('Spending');
  await screen.findByRole('button', {name: /^\w+ \d{4}: 50000 rupees$/});
});

test('a report becomes a request with a date, which shows the grievance officer once it is late', async () => {
  const me = await signIn(await outside.cardholder());
  await tap('Taaza Basket');
  await tap('Report this transaction');
  await tap('Not mine', 'radio');
  await tap('Call 1930');
  await tap('Send report');
  await sees('Promised by');
  await outside.moveDateOn(me, 31);
  await tap('Done');
  await tap('Back');
  await sees(/^Overdue/);
  await tap('Services');
  await tap('My requests');
  await tap(/^Late/);
  await tap('1800 000 0001');
  expect(device.openedLinks).toEqual(['tel:1930', 'tel:18000000001']);
});

test('a control is loosened with a code, reminders are switched off, and the language is changed', async () => {
  const me = await signIn(await outside.cardholder());
  await tap('Services');
  await tap('Card controls');
  await tap('Online', 'switch');
  await tap('Confirm with SMS code');
  await enterCode(me, 'Save');
  await tap('Done');
  expect(await outside.swipe(me, {region: 'international', channel: 'online'})).toBe('approved');

  await tap('Profile');
  await tap('Due reminders', 'switch');
  await screen.findByRole('switch', {name: 'Due reminders', checked: false});
  await tap('Language');
  await tap('हिन्दी', 'radio');
  await sees('भुगतान रिमाइंडर');
});

test('a link that opens the app lands on its screen after sign-in', async () => {
  device.launchedBy = 'saakh://home/pay';
  launch();
  await enterLogin(await outside.cardholder());
  await sees('Pay ₹5,000.00');
});
