import {ROUTES} from '@saakh/core/api';
import {expect, test} from 'vitest';

import {fieldsOf, ownerOfEverything} from './everyRoute';
import {cardholder, refusal, visitor} from './system';

const guarded = Object.entries(ROUTES).filter(([, route]) => !route.open);

test('only signing in, registering and recovering are open, and every other route refuses a caller with no session', async () => {
  const {inputFor} = await ownerOfEverything();
  for (const [name] of guarded) expect(await refusal(visitor(name, inputFor(name))), name).toBe('session_ended');
  const open = Object.keys(ROUTES).filter(name => ROUTES[name].open);
  expect(open.filter(name => !/ \/(bank$|register\/|otp\/resend|auth\/(login|unlock|recover))/.test(name))).toEqual([]);
});

test("no route gives or changes another cardholder's card, transaction, payment or statement", async () => {
  const {me, inputFor} = await ownerOfEverything();
  const intruder = await cardholder();
  const before = structuredClone(me.account);

  for (const [name, {params, query, body}] of guarded.filter(([name]) => name !== 'POST /auth/logout')) {
    const ids = [params, query, body].flatMap(fieldsOf).filter(field => /^(card|txn|payment|statement)Id$/.test(field));
    if (ids.length > 0) expect(await refusal(intruder.call(name, inputFor(name))), name).toBe('not_found');

    const {file, headers, status} = await intruder.call(name, {...inputFor(name), cardId: intruder.cardId});
    if (ids.some(id => id !== 'cardId')) expect(status, name).toBe(404);
    expect(file.toString(), name).not.toMatch(new RegExp(`Private|"${me.cardId}"|"${me.login.userName}"`));
    expect(headers.get('cache-control'), name).toBe('no-store');
  }
  expect(me.account).toEqual(before);
  expect((await me.summary()).openPayment).toMatchObject({status: 'pending'});
});
