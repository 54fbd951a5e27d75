import {setStatus} from '@saakh/dev/bank/ledger';
import {expect, test} from 'vitest';

import {atOnce, cardholder, holdNext, ok, passTime, refusal, runJobs, standIns, stranger, tally, visitor} from './system';

const recover = claim => visitor('POST /auth/recover', claim);

const confirmed = async (me, claim) => {
  const {challengeId} = await ok(recover(claim));
  await expect.poll(me.code).toBeDefined();
  return {challengeId, code: me.code()};
};

const reset = async (me, password) => {
  const ticket = await ok(visitor('POST /auth/recover/otp', await confirmed(me, {forgot: 'password', userName: me.login.userName})));
  await ok(visitor('POST /auth/recover/password', {...ticket, password}));
};

test('a forgotten user name is shown and e-mailed, even from a hot-listed card', async () => {
  const me = await cardholder();
  setStatus(me.account, me.card, 'hotlisted');
  const confirmation = await confirmed(me, {forgot: 'user_name', ...me.cardDetails});
  expect(await refusal(visitor('POST /auth/recover/otp', confirmation))).toBe('code_void');
  expect(await ok(visitor('POST /auth/recover/user-name', confirmation))).toEqual({userName: me.login.userName});
  await runJobs();
  expect(me.letters()).toMatchObject([{text: expect.stringContaining(me.login.userName)}]);
});

test('a reset sets the password, and ends every session and biometric unlock', async () => {
  const me = await cardholder();
  const device = await ok(me.call('POST /auth/devices'));
  await reset(me, 'Banyan#4417');
  const ended = await Promise.all([me.call('GET /card'), visitor('POST /auth/unlock', device), visitor('POST /auth/login', me.login)]);
  expect(tally(ended)).toEqual({session_ended: 1, device_not_enrolled: 1, wrong_credentials: 1});
  await ok(visitor('POST /auth/login', {...me.login, password: 'Banyan#4417'}));
});

test('a reset does not lift a lock', async () => {
  const me = await cardholder();
  await atOnce(() => visitor('POST /auth/login', {...me.login, password: 'Wrong#1234'}));
  await reset(me, 'Banyan#4417');
  expect(await refusal(visitor('POST /auth/login', {...me.login, password: 'Banyan#4417'}))).toBe('locked');
});

test('a customer and a stranger hear the same, through wrong codes, resends and restarts', async () => {
  const conversation = async (claim, codeRoute) => {
    const first = await recover(claim);
    const {challengeId} = first.body;
    const answers = [first];
    for (let round = 0; round < 4; round++) {
      for (let tries = 0; tries < 4; tries++) answers.push(await visitor(codeRoute, {challengeId, code: '000000'}));
      answers.push(await visitor('POST /otp/resend', {challengeId}));
      passTime(30);
      answers.push(await visitor('POST /otp/resend', {challengeId}));
    }
    for (let restarts = 0; restarts < 10; restarts++) answers.push(await recover(claim));
    return answers.map(({status, body}) => ({status, ...body, challengeId: typeof body.challengeId}));
  };
  const me = await cardholder();
  const byName = userName => conversation({forgot: 'password', userName}, 'POST /auth/recover/otp');
  const byCard = details => conversation({forgot: 'user_name', ...details}, 'POST /auth/recover/user-name');

  expect(await byName('nobody.here')).toEqual(await byName(me.login.userName));
  const known = await byCard(me.cardDetails);
  expect(await byCard({...me.cardDetails, cardNumber: '4012888888881881'})).toEqual(known);
  expect(await byCard(stranger().cardDetails)).toEqual(known);
});

test('recovery replies without waiting for its SMS, and says nothing if that fails', async () => {
  const {login} = await cardholder();
  const sms = holdNext(standIns.ports.sms, 'send', {actsFirst: false});
  await ok(recover({forgot: 'password', ...login}));
  await sms.reached;
  sms.release();
  standIns.troubles.sms = 'down';
  await ok(recover({forgot: 'password', ...login}));
});

test('restarting recovery cannot flood a phone', async () => {
  const me = await cardholder();
  expect(tally(await atOnce(() => recover({forgot: 'password', ...me.login})))).toEqual({ok: 12, too_many_tries: 8});
  await expect.poll(me.texts).toHaveLength(12);
});
