import {randomInt} from 'node:crypto';

import {openAccount} from '@saakh/dev/bank/issuing';
import {DEV_SETTINGS} from '@saakh/dev/settings';
import {expect, test, vi} from 'vitest';

import {atOnce, cardholder, instanceWith, ok, passTime, refusal, standIns, stranger, tally, visitor, wrongCode} from './system';

vi.mock('node:crypto', async importOriginal => {
  const crypto = await importOriginal();
  return {...crypto, randomInt: vi.fn(crypto.randomInt)};
});

const challenged = async () => {
  const person = stranger();
  const {challengeId} = await ok(visitor('POST /register/verify-card', person.cardDetails));
  return {
    ...person,
    challengeId,
    enter: (code = person.code()) => visitor('POST /register/otp', {challengeId, code}),
    resend: () => visitor('POST /otp/resend', {challengeId}),
  };
};

test('a code keeps its leading zeros', async () => {
  vi.mocked(randomInt).mockReturnValueOnce(4217);
  const {code, enter} = await challenged();
  expect(code()).toBe('004217');
  await ok(enter('004217'));
});

test('the right code, sent twenty times at once, works once', async () => {
  const {enter} = await challenged();
  expect(tally(await atOnce(() => enter()))).toEqual({ok: 1, code_void: 19});
});

test('twenty wrong codes at once get three tries, and the right one is then void', async () => {
  const {enter, code} = await challenged();
  expect(tally(await atOnce(() => enter(wrongCode(code()))))).toEqual({wrong_code: 3, code_void: 17});
  expect(await refusal(enter())).toBe('code_void');
});

test('the third try can still be right', async () => {
  const {enter, code} = await challenged();
  for (const triesLeft of [2, 1]) expect((await enter(wrongCode(code()))).body.details).toEqual({triesLeft});
  await ok(enter());
});

test('a code lasts five minutes', async () => {
  const [inTime, late] = [await challenged(), await challenged()];
  passTime(299);
  await ok(inTime.enter());
  passTime(1);
  expect(await refusal(late.enter())).toBe('code_expired');
});

test('a code is resent after 30 seconds, three times, each voiding the last and having its own time and tries', async () => {
  const {enter, resend, code, texts} = await challenged();
  passTime(29);
  expect((await resend()).body).toMatchObject({code: 'resend_too_soon', details: {retryAfterSeconds: 1}});
  passTime(1);
  expect(tally(await atOnce(resend))).toEqual({ok: 1, resend_too_soon: 19});
  await atOnce(() => enter(wrongCode(code())));
  passTime(400);
  expect(await ok(resend())).toMatchObject({resendsLeft: 1});
  const voided = code();
  passTime(30);
  await ok(resend());
  passTime(299);
  expect(await refusal(resend())).toBe('resend_limit');
  expect(texts()).toHaveLength(4);
  expect(await refusal(enter(voided))).toBe('wrong_code');
  await ok(enter());
});

test('each send goes to the number that the bank holds at that moment', async () => {
  const {holder, resend, texts, enter} = await challenged();
  holder.mobile = '+915550009999';
  passTime(30);
  await ok(resend());
  expect(texts()).toHaveLength(1);
  await ok(enter());
});

test.each(['down', 'hang'])('with the SMS service %s, the user is told and loses no resend', async trouble => {
  const {resend} = await challenged();
  passTime(30);
  standIns.troubles.sms = trouble;
  expect(await refusal(resend())).toBe('code_not_sent');
  delete standIns.troubles.sms;
  expect(await ok(resend())).toMatchObject({resendsLeft: 2});
});

test('codes that could not be sent do not use up the allowance', async () => {
  const me = await cardholder();
  standIns.troubles.sms = 'down';
  const send = () => me.call('POST /otp/send', {cardId: me.cardId, intent: {purpose: 'pin'}});
  expect(tally(await atOnce(send))).toEqual({code_not_sent: 20});
  delete standIns.troubles.sms;
  expect(tally([...(await atOnce(send)), await send()])).toEqual({ok: 20, too_many_tries: 1});
});

test('a code is good for one person, purpose, card, purchase and tenure', async () => {
  const [me, other] = [await cardholder(), await cardholder()];
  const [secondCard] = openAccount(standIns.bank, me.holder, {openedOn: '2020-01-01'}).cards;
  const conversion = await me.conversion(me.buy(12_000));
  const {confirmation} = conversion;
  const pinCode = await me.confirm({purpose: 'pin'});
  const misuses = [
    me.call('POST /emi/convert', {...conversion, months: 3, instalment: 408698}),
    me.call('POST /emi/convert', {...conversion, txnId: me.buy(12_000).txnId}),
    me.call('POST /services/pin', me.command({pin: '7890', confirmation})),
    me.call('POST /services/pin', me.command({pin: '7890', confirmation: pinCode, cardId: secondCard.cardId})),
    other.call('POST /services/pin', other.command({pin: '7890', confirmation: pinCode})),
    visitor('POST /auth/recover/otp', confirmation),
    visitor('POST /register/otp', confirmation),
  ];
  expect(tally(await Promise.all(misuses))).toEqual({code_void: 7});
  await ok(me.call('POST /emi/convert', conversion));
});

test("only its owner's session can resend the code for a card action", async () => {
  const [me, other] = [await cardholder(), await cardholder()];
  const {challengeId} = await me.confirm({purpose: 'pin'});
  passTime(30);
  expect([await refusal(visitor('POST /otp/resend', {challengeId})), await refusal(other.call('POST /otp/resend', {challengeId}))]).toEqual([
    'session_ended',
    'not_found',
  ]);
  await ok(me.call('POST /otp/resend', {challengeId}));
});

test('a code sent before the secret key was rotated works until the old key is removed', async () => {
  const {challengeId, code} = await challenged();
  const newKey = 'a-new-key-that-replaces-the-development-one';
  const [during, after] = [await instanceWith({SECRET_KEYS: `${newKey}, ${DEV_SETTINGS.SECRET_KEYS}`}), await instanceWith({SECRET_KEYS: newKey})];
  expect(await refusal(after.as()('POST /register/otp', {challengeId, code: code()}))).toBe('wrong_code');
  await ok(during.as()('POST /register/otp', {challengeId, code: code()}));
});
