import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform, RefreshControl} from 'react-native';

import {device} from './device';
import {chooseAtGateway, enterCode, enterLogin, gone, launch, nativeView, outside, sees, signIn, tap, type} from './user';

const startRegistering = async ({card, holder}) => {
  launch();
  await tap('Register');
  await type({'Card number': card.number, Expiry: card.expiry});
  await tap('Pick from a calendar');
  const picker = await nativeView('DateTimePicker');
  act(() => picker.props.onValueChange({}, new Date(`${holder.birthDate}T00:00:00Z`)));
  if (Platform.OS === 'ios') await tap('Done');
  await tap('Continue');
};

test('check 1: a corporate card is refused, and no user is created', async () => {
  const person = await outside.stranger({card: {isCorporate: true}});
  await startRegistering(person);
  await sees('Corporate cards cannot register.');
  expect(await outside.isRegistered(person)).toBe(false);
  expect(device.announced).toEqual([
    'Saakh',
    'Your card',
    ...(Platform.OS === 'ios' ? ['Pick from a calendar'] : []),
    'Corporate cards cannot register.',
  ]);
});

test('check 2: three steps register a card, and Home shows it masked, with its limits', async () => {
  const person = await outside.stranger();
  await startRegistering(person);
  await enterCode(person, 'Continue');
  await type({'User name': `kiran.${Platform.OS}`, Password: 'Peepal#2027', 'Type it again': 'Peepal#2027'});
  await tap('Finish');
  await sees(`•••• •••• •••• ${person.card.lastFour}`, '₹1,95,000.00', '₹2,00,000.00', '₹40,000.00');
  expect(screen.getByText('₹1,95,000.00')).toHaveAccessibleName('195000 rupees');
  expect(device.isHiddenInSwitcher).toBe(true);
});

test('check 3: after five wrong passwords, the right one is refused for 30 minutes', async () => {
  const me = await outside.cardholder();
  launch();
  await tap('Sign in');
  for (const message of [/4 tries left/, /3 tries left/, /2 tries left/, /1 try left/, /locked/]) {
    await enterLogin({...me, password: 'Wrong#1234'});
    await sees(message);
  }
  await tap('Back');
  await tap('Sign in');
  await enterLogin(me);
  await sees(/Try again in 30 minutes/);
});

test('check 4: of eight transactions, Home lists the five newest, newest first', async () => {
  const me = await outside.cardholder({due: 0});
  for (const days of [3, 8, 1, 6, 2, 7, 5, 4])
    await outside.buy(me, 100, {merchant: `Shop ${days}`, postedAt: new Date(Date.now() - days * 86_400_000)});
  await signIn(me);
  expect((await screen.findAllByText(/^Shop/)).map(row => row.props.children)).toEqual(['Shop 1', 'Shop 2', 'Shop 3', 'Shop 4', 'Shop 5']);
});

test('check 5: of ₹4,999, ₹6,000 of jewellery and ₹6,000 of retail, only the last offers EMI', async () => {
  const me = await outside.cardholder();
  const purchases = [
    await outside.buy(me, 4999, {merchant: 'Small'}),
    await outside.buy(me, 6000, {merchant: 'Gold', category: 'jewellery'}),
    await outside.buy(me, 6000, {merchant: 'Large'}),
  ];
  await signIn(me);
  for (const {merchant, txnId} of purchases) {
    await tap(merchant);
    await sees(txnId);
    expect(screen.queryAllByText('Convert to EMI')).toHaveLength(merchant === 'Large' ? 1 : 0);
    await tap('Back');
  }
});

const startConverting = async () => {
  const me = await outside.cardholder();
  await outside.buy(me, 12_000);
  await signIn(me);
  await tap('Lotus Electronics');
  await tap('Convert to EMI');
  return me;
};

test('check 6: ₹12,000 over 6 months is 13% and ₹2,076.51, and 12 months is 14%', async () => {
  await startConverting();
  await tap(/^6 months/, 'radio');
  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(/^6 months at 13%.*₹2,076\.51/);
  await tap(/^12 months/, 'radio');
  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(/^12 months at 14%/);
});

test('check 7: a converted transaction no longer offers EMI', async () => {
  const me = await startConverting();
  await tap('Confirm with SMS code');
  await enterCode(me, 'Convert to EMI');
  await sees('3 of 3 instalments left');
  await tap('Back');
  await tap('Back');
  await tap('Lotus Electronics');
  await sees('See the EMI plan');
  await gone('Convert to EMI');
});

test('check 8: paying ₹5,000 by debit card shows Success, and a pull on Home then shows ₹0 due', async () => {
  const me = await signIn(await outside.cardholder());
  await tap('Pay');
  await tap('Pay ₹5,000.00');
  await chooseAtGateway('success');
  await sees('Success');
  await tap('Done');
  await sees('Nothing to pay', '₹0.00');
  await outside.buy(me, 100, {merchant: 'Just now'});
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await sees('Just now', '₹0.00');
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
});

test('check 9: closing the web view leaves the payment Pending, until the gateway confirms it', async () => {
  await signIn(await outside.cardholder());
  await tap('Pay');
  await tap('Pay ₹5,000.00');
  await tap('Close the payment page');
  await tap('Leave');
  await sees('Pending');
  await outside.settle(screen.getByText(/^PAY-/).props.children, 'success');
  await sees('Success');
});

test('check 10: blocking makes the chip read Blocked, and unblocking restores Active', async () => {
  await signIn(await outside.cardholder());
  await tap('Services');
  await tap('Card usage is on', 'switch');
  await tap('Block card');
  await sees('Blocked');
  await tap('Card usage is off', 'switch');
  await tap('Unblock card');
  await sees('Active');
});

test('check 11: a hot-listed card loses Block and Change PIN, and has a request', async () => {
  const me = await signIn(await outside.cardholder());
  await tap('Services');
  await tap('Lost or stolen');
  await tap('Stolen', 'radio');
  await tap('Hot-list card');
  await tap('Send code');
  await enterCode(me, 'Hot-list card');
  await tap('Done');
  await sees('Hot-listed');
  await gone(/Card usage|Change PIN/);
  await tap('My requests');
  await sees('Hot-listing', 'Completed');
});

test('check 12: the last three months come as a PDF in the share sheet, and signing out clears it', async () => {
  const me = await outside.cardholder();
  await outside.closeCycle(me);
  await outside.closeCycle(me);
  await signIn(me);
  await tap('Statements');
  await tap('Last 3 months', 'radio');
  await tap('Get statement');
  await sees('Preparing your statement', 'Your statement is ready');
  expect(device.shared.map(({mimeType, content}) => [mimeType, /^%PDF-[^]*\/Count (\d+)/.exec(content)[1]])).toEqual([['application/pdf', '3']]);

  if (Platform.OS === 'android') await tap('Save to phone').then(() => sees('Saved to your phone.'));
  else await gone('Save to phone');
  await tap('Back');
  await tap('Profile');
  await tap('Sign out');
  expect([...device.files.keys()]).toEqual(Platform.OS === 'android' ? [expect.stringMatching(/^content:.*\.pdf$/)] : []);
});
