import {apiClient} from '@saakh/dev/apiClient';
import {expect, test} from 'vitest';

import {anyUrl, atOnce, cardholder, ok, passTime, refusal, runJobs, sql, stranger, tally, visitor} from './system';

const password = ' Peepal tree 9! ';
const verify = details => visitor('POST /register/verify-card', details);
const enterCode = async person => visitor('POST /register/otp', {...(await ok(verify(person.cardDetails))), code: person.code()});
const complete = (ticket, userName) => visitor('POST /register/complete', {...ticket, userName, password});
const usersOf = ({holder}) => sql('select from users where cardholder_id = $1', holder.cardholderId);

test('a retail cardholder registers with details typed any which way, and is told by e-mail', async () => {
  const person = stranger({holder: {mobile: '+915556543210', email: 'chitra@example.com', birthDate: '1990-09-07'}, card: {expiry: '2030-08'}});
  const step1 = await ok(verify({cardNumber: person.card.number.replace(/(.{4})/g, '$1- '), expiry: '08 / 30', birthDate: '7th Sept 1990'}));
  expect(step1).toMatchObject({mobileMasked: '+91 ••••• ••210', emailMasked: 'c••••@example.com'});
  expect(person.texts()).toEqual([expect.stringContaining('code to register your card')]);
  const ticket = await ok(visitor('POST /register/otp', {...step1, code: ` ${person.code()} `}));
  expect(await usersOf(person)).toHaveLength(0);

  const {token, profile} = await ok(complete(ticket, ' Chitra.N '));
  expect(profile.userName).toBe('chitra.n');
  expect(await ok(apiClient(anyUrl, token)('GET /card'))).toMatchObject({maskedNumber: `•••• •••• •••• ${person.card.lastFour}`});
  expect(await refusal(visitor('POST /auth/login', {userName: 'chitra.n', password: password.trim()}))).toBe('wrong_credentials');
  await ok(visitor('POST /auth/login', {userName: 'CHITRA.N ', password}));
  await runJobs();
  expect(person.letters()).toMatchObject([{subject: 'You are registered on Saakh'}]);
});

test.each([
  [{card: {isCorporate: true, status: 'closed'}, holder: {mobile: null}}, 'Corporate cards cannot register.'],
  [{card: {status: 'closed'}, holder: {mobile: null}}, 'This card is not active.'],
  [{card: {status: 'blocked'}}, 'This card is not active.'],
  [{card: {status: 'hotlisted'}}, 'This card is not active.'],
  [{holder: {mobile: null}}, 'Update your contact details with the bank.'],
  [{holder: {email: null}}, 'Update your contact details with the bank.'],
])('%j is told "%s", but only once every detail matches', async (details, message) => {
  const person = stranger(details);
  for (const slip of [{birthDate: '1970-01-01'}, {expiry: '01/40'}, {cardNumber: '4012888888881881'}]) {
    expect(await refusal(verify({...person.cardDetails, ...slip}))).toBe('card_mismatch');
  }
  expect((await verify(person.cardDetails)).body.message).toContain(message);
  expect([await usersOf(person), person.texts()]).toEqual([[], []]);
});

test('a taken user name or a weak password does not cost a new code', async () => {
  const {login} = await cardholder();
  const ticket = await ok(enterCode(stranger()));
  expect(await refusal(complete(ticket, login.userName.toUpperCase()))).toBe('user_name_taken');
  const weak = await visitor('POST /register/complete', {...ticket, userName: 'still.free', password: 'password1!'});
  expect(weak.body.details).toEqual({field: 'password', problem: 'upper'});
  await ok(complete(ticket, 'still.free'));
});

test('someone already registered learns it only after the code', async () => {
  expect(await refusal(enterCode(await cardholder()))).toBe('already_registered');
});

test('the code step cannot be skipped, and its proof serves one registration for 15 minutes', async () => {
  const person = stranger();
  const {challengeId} = await ok(verify(person.cardDetails));
  expect(await refusal(complete({ticket: challengeId}, 'skipped.step'))).toBe('ticket_expired');

  const stale = await ok(enterCode(person));
  expect(await refusal(visitor('POST /auth/recover/password', {...stale, password}))).toBe('ticket_expired');
  passTime(15 * 60);
  expect(await refusal(complete(stale, 'too.slow'))).toBe('ticket_expired');

  const ticket = await ok(enterCode(person));
  expect(tally(await atOnce(index => complete(ticket, `racer.${index}`)))).toEqual({ok: 1, ticket_expired: 19});
});

test('walking through birth dates stops after ten, even with the right one next', async () => {
  const {cardDetails} = stranger();
  expect(tally(await atOnce(index => verify({...cardDetails, birthDate: `${index + 1}/1/1980`})))).toEqual({card_mismatch: 10, too_many_tries: 10});
  expect(await refusal(verify(cardDetails))).toBe('too_many_tries');
  expect(await refusal(visitor('POST /auth/recover', {forgot: 'user_name', ...cardDetails}))).toBe('too_many_tries');
  passTime(24 * 60 * 60);
  await ok(verify(cardDetails));
});
