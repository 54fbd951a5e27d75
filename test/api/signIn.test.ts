import {apiClient} from '@saakh/dev/apiClient';
import {expect, test} from 'vitest';

import {anyUrl, atOnce, cardholder, instanceWith, ok, passTime, refusal, runJobs, sql, tally, visitor} from './system';

const signIn = login => visitor('POST /auth/login', login);
const guess = ({userName}) => signIn({userName, password: 'Wrong#1234'});
const guesses = async (login, times) => {
  const answers = [];
  while (answers.length < times) answers.push(await guess(login));
  return answers.map(({status, body}) => ({status, ...body}));
};

test('the fifth wrong password locks sign-in for 30 minutes, which further tries do not extend and live sessions survive', async () => {
  const me = await cardholder();
  expect((await guesses(me.login, 5)).slice(3)).toMatchObject([
    {status: 401, details: {triesLeft: 1}},
    {status: 423, details: {retryAfterSeconds: 1800}},
  ]);
  await me.summary();
  passTime(1799);
  expect((await signIn(me.login)).body).toMatchObject({code: 'locked', details: {retryAfterSeconds: 1}});
  passTime(1);
  expect((await guess(me.login)).body.details).toEqual({triesLeft: 4});
  await ok(signIn(me.login));
});

test('the right password on the fifth try signs in and zeroes the count', async () => {
  const {login} = await cardholder();
  await guesses(login, 4);
  await ok(signIn(login));
  expect((await guess(login)).body.details).toEqual({triesLeft: 4});
});

test('of twenty wrong passwords at once, five are checked', async () => {
  const {login, holder} = await cardholder();
  expect(tally(await atOnce(() => guess(login)))).toEqual({wrong_credentials: 4, locked: 16});
  expect(await sql("select from audit_events where cardholder_id = $1 and event like 'sign_in_%'", holder.cardholderId)).toHaveLength(5);
});

test('a user name that nobody has is answered, counted and locked just the same', async () => {
  expect(await guesses({userName: 'nobody.here'}, 6)).toEqual(await guesses((await cardholder()).login, 6));
});

test('a session ends after five idle minutes, and polling is not activity', async () => {
  const me = await cardholder();
  passTime(299);
  expect(await ok(me.call('POST /auth/activity'))).toEqual({expiresInSeconds: 300});
  passTime(299);
  await me.summary();
  passTime(1);
  expect([await refusal(me.call('GET /card')), await refusal(me.call('POST /auth/activity'))]).toEqual(['session_ended', 'session_ended']);
});

test('a busy session still ends after twelve hours', async () => {
  const me = await cardholder();
  for (let minutes = 4; minutes < 12 * 60; minutes += 4) {
    passTime(240);
    await ok(me.call('POST /auth/activity'));
  }
  passTime(240);
  expect(await refusal(me.call('GET /card'))).toBe('session_ended');
});

test('a token is useless after sign-out', async () => {
  const me = await cardholder();
  await ok(me.call('POST /auth/logout'));
  expect(await refusal(me.call('GET /card'))).toBe('session_ended');
});

test('changing the password needs the current one, and ends other sessions and biometric unlock', async () => {
  const me = await cardholder();
  const elsewhere = apiClient(anyUrl, me.token);
  await me.signIn();
  const device = await ok(me.call('POST /auth/devices'));
  const newPassword = 'Banyan#4417';
  expect(await refusal(me.call('POST /auth/password', {currentPassword: 'Wrong#1234', newPassword}))).toBe('wrong_password');
  await ok(me.call('POST /auth/password', {currentPassword: me.login.password, newPassword}));

  await me.summary();
  const ended = await Promise.all([elsewhere('GET /card'), visitor('POST /auth/unlock', device), signIn(me.login)]);
  expect(tally(ended)).toEqual({session_ended: 1, device_not_enrolled: 1, wrong_credentials: 1});
  await ok(signIn({...me.login, password: newPassword}));
  await runJobs();
  expect(
    me
      .letters()
      .map(({subject}) => subject)
      .sort(),
  ).toEqual(['Biometric unlock is on', 'Your Saakh password was changed']);
});

test('a stolen session cannot go on guessing the current password', async () => {
  const me = await cardholder();
  const answers = await atOnce(index => me.call('POST /auth/password', {currentPassword: `Guess#${index}`, newPassword: 'Banyan#4417'}));
  expect(tally(answers)).toEqual({wrong_password: 5, too_many_tries: 15});
});

test("a device's secret outlasts sign-out, and does not lift a lock", async () => {
  const me = await cardholder();
  const device = await ok(me.call('POST /auth/devices'));
  await ok(me.call('POST /auth/logout'));
  expect((await ok(visitor('POST /auth/unlock', device))).profile.userName).toBe(me.login.userName);
  expect(await refusal(visitor('POST /auth/unlock', {...device, secret: 'x'.repeat(43)}))).toBe('device_not_enrolled');
  await guesses(me.login, 5);
  expect(await refusal(visitor('POST /auth/unlock', device))).toBe('locked');
});

test("a device's secret ends when its owner removes it or someone else signs in there", async () => {
  const [me, other] = [await cardholder(), await cardholder()];
  const [phone, tablet] = [await ok(me.call('POST /auth/devices')), await ok(me.call('POST /auth/devices'))];
  await ok(other.call('POST /auth/devices/:deviceId/remove', phone));
  await ok(signIn({...me.login, deviceId: phone.deviceId}));
  await ok(visitor('POST /auth/unlock', phone));

  await ok(me.call('POST /auth/devices/:deviceId/remove', phone));
  await ok(signIn({...other.login, deviceId: tablet.deviceId}));
  expect(tally([await visitor('POST /auth/unlock', phone), await visitor('POST /auth/unlock', tablet)])).toEqual({device_not_enrolled: 2});
});

test('one address has a budget, and only a trusted proxy can say which address that is', async () => {
  const tryFrom = async ({url}, addresses) => {
    const statuses = [];
    passTime(600);
    for (const [index, address] of addresses.entries()) {
      const headers = {'content-type': 'application/json', 'x-forwarded-for': address};
      statuses.push(
        (await fetch(`${url}/api/auth/login`, {method: 'POST', headers, body: JSON.stringify({userName: `spray.${index}`, password: 'x'})})).status,
      );
    }
    return statuses;
  };
  const [direct, proxied] = [await instanceWith({ADDRESS_BUDGET: '1'}), await instanceWith({ADDRESS_BUDGET: '1', TRUSTED_PROXIES: 'loopback'})];
  expect(await tryFrom(direct, ['192.0.2.1', '192.0.2.2'])).toEqual([401, 429]);
  expect(await tryFrom(proxied, ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.2', '2001:db8::1', '2001:db8::2'])).toEqual([401, 401, 429, 401, 429]);
});
