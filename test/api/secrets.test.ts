import {apiClient} from '@saakh/dev/apiClient';
import {expect, test, vi} from 'vitest';

import {anyUrl, cardholder, logged, ok, runJobs, sql, standIns, stranger, visitor} from './system';

test('no card number, birth date, PIN, code, password or token is logged or stored, whether flows succeed or fail', async () => {
  const person = stranger({holder: {birthDate: '1961-02-17'}});
  const login = {userName: 'marker.user', password: 'Marker#Pass1'};
  const secrets = [person.card.number, '1961-02-17', login.password, 'Marker#Pass2', 'Marker#Pass3', 'marker#pass1', '"7391"'];
  const keep = reply => {
    secrets.push(...[reply.ticket, reply.token, reply.secret].filter(Boolean));
    return reply;
  };
  const withCode = async (challenging, who = person) => {
    const sent = who.texts().length;
    const {challengeId} = await ok(challenging());
    await expect.poll(who.texts).toHaveLength(sent + 1);
    secrets.push(who.code());
    return {challengeId, code: who.code()};
  };

  const ticket = keep(await ok(visitor('POST /register/otp', await withCode(() => visitor('POST /register/verify-card', person.cardDetails)))));
  const call = apiClient(anyUrl, keep(await ok(visitor('POST /register/complete', {...ticket, ...login}))).token);
  keep(await ok(visitor('POST /auth/unlock', keep(await ok(call('POST /auth/devices'))))));
  await ok(call('POST /auth/password', {currentPassword: login.password, newPassword: 'Marker#Pass2'}));
  await ok(
    visitor('POST /auth/recover/user-name', await withCode(() => visitor('POST /auth/recover', {forgot: 'user_name', ...person.cardDetails}))),
  );
  const reset = keep(
    await ok(visitor('POST /auth/recover/otp', await withCode(() => visitor('POST /auth/recover', {forgot: 'password', ...login})))),
  );
  await visitor('POST /auth/login', {userName: login.password, password: login.password});
  await call('GET /transactions', {search: person.card.number});

  const me = await cardholder();
  keep(me);
  const confirmation = await withCode(() => me.call('POST /otp/send', {cardId: me.cardId, intent: {purpose: 'pin'}}), me);
  const echo = input => Promise.reject(new Error(`Cannot handle ${JSON.stringify(input)}\n    at ${JSON.stringify(input)}`));
  const sends = vi.spyOn(standIns.ports.cardSystem, 'sendCommand').mockImplementation(echo);
  await me.call('POST /services/pin', me.command({pin: '7391', confirmation}));
  secrets.push(sends.mock.calls[0][0].instruction.sealedPin);
  vi.spyOn(standIns.ports.cardSystem, 'findCard').mockImplementation(echo);
  await visitor('POST /register/verify-card', person.cardDetails);

  await sql('alter table users add constraint broken check (false) not valid');
  expect((await visitor('POST /auth/recover/password', {...reset, password: 'Marker#Pass3'})).body).toEqual({
    code: 'internal',
    message: expect.any(String),
  });
  standIns.troubles.mail = 'down';
  await runJobs();

  const tables = await sql("select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')");
  const logs = logged.splice(0).join();
  const everything = logs + JSON.stringify(await Promise.all(tables.map(({name}) => sql(`select * from ${name}`))));
  expect(everything).toContain('marker.user');
  expect(logs).toContain('DrizzleQueryError');
  expect(logs).not.toContain('argon2');
  expect(secrets.filter(secret => new RegExp(`(?<![\\da-f])${secret}(?![\\da-f])`).test(everything))).toEqual([]);
});
