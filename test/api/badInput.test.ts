import {describeCall, ERRORS} from '@saakh/core';
import {ROUTES} from '@saakh/core/api';
import {sendWebhook} from '@saakh/dev/outside/standIns';
import {expect, test, vi} from 'vitest';

import {fieldsOf, ownerOfEverything} from './everyRoute';
import {anyUrl, sql, standIns} from './system';

const routes = Object.entries(ROUTES).filter(([name]) => name !== 'POST /auth/logout');
const DEEP = `${'['.repeat(3000)}${']'.repeat(3000)}`;
const AWKWARD = [
  'null',
  'true',
  '-1',
  '1.5',
  '1e308',
  '1e999',
  '99999999999999999999',
  '""',
  '"a\\u0000b"',
  '"\\ud800"',
  '"%"',
  `"${'9'.repeat(5000)}"`,
  '{}',
  '{"__proto__":{"x":1}}',
  DEEP,
];

const send = async ({method, url}, token, body, type = 'application/json') => {
  const reply = await fetch(anyUrl() + url, {method, body, duplex: 'half', headers: {authorization: `Bearer ${token}`, 'content-type': type}});
  return {status: reply.status, text: await reply.text()};
};

const expectOrderly = ({status, text}, what) => {
  if (status < 300) return undefined;
  const {code, message} = JSON.parse(text);
  expect([status, message], what).toEqual(ERRORS[code]);
  expect(code, what).not.toMatch(/internal|busy/);
  return code;
};

test('every field of every route meets wrong types, NUL bytes, huge numbers and deep nesting with a named error', async () => {
  const {me, inputFor} = await ownerOfEverything();
  const attempts = routes.flatMap(([name, {params, query, body}]) => [params, query, body].flatMap(fieldsOf).map(field => [name, field]));
  expect(attempts.length).toBeGreaterThan(100);

  for (const [name, field] of attempts) {
    const call = describeCall(name, {...inputFor(name), [field]: 'AWKWARD'});
    const attempt = async value => {
      const inUrl = value === '"a\\u0000b"' ? 'a%00b' : encodeURIComponent(value.replaceAll('"', '').slice(0, 2000));
      const answer = await send({...call, url: call.url.replace('AWKWARD', inUrl)}, me.token, JSON.stringify(call.body)?.replace('"AWKWARD"', value));
      expectOrderly(answer, `${name} with ${field} = ${value.slice(0, 20)}`);
    };
    await Promise.all(AWKWARD.map(attempt));
  }
});

test('every body that is missing, malformed, not JSON or past 16 kB is refused by name', async () => {
  const {me, inputFor} = await ownerOfEverything();
  const large = JSON.stringify({padding: 'x'.repeat(16 * 1024)});
  for (const [name] of routes.filter(([, route]) => route.body)) {
    const call = describeCall(name, inputFor(name));
    const bodies = [[undefined], ['{"a":'], ['null'], [DEEP], ['a=1', 'text/plain'], [large], [new Blob([large]).stream()]];
    const codes = await Promise.all(bodies.map(async body => expectOrderly(await send(call, me.token, ...body), name)));
    expect(codes, name).toEqual([...Array(4).fill('invalid_request'), 'unsupported_type', 'too_large', 'too_large']);
  }
});

test('an unknown route and a well-signed webhook that makes no sense get named errors too', async () => {
  const {me} = await ownerOfEverything();
  expect(expectOrderly(await send({method: 'DELETE', url: '/api/nothing/%E0%A4%A'}, me.token))).toBe('not_found');
  for (const nonsense of [undefined, null, {reference: 'a\0b'}])
    expect(await (await sendWebhook(anyUrl(), nonsense ?? String(nonsense))).json()).toMatchObject({code: 'invalid_request'});
});

const spoil = (value, spoiler) =>
  value && typeof value === 'object'
    ? Object.assign(Array.isArray(value) ? [] : {}, Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, spoil(inner, spoiler)])))
    : spoiler(value);

test.each([
  ['NUL bytes', value => (typeof value === 'string' ? `${value}\0` : value)],
  ['huge numbers', value => (typeof value === 'number' ? 1e30 : value)],
  ['the year 0000', value => (typeof value === 'string' ? value.replace(/^20\d\d-/, '0000-') : value)],
  ['nulls', () => null],
  ['text for everything', String],
])('replies from the bank and the gateway with %s never make a 500 or reach the database', async (_, spoiler) => {
  const {me, inputFor} = await ownerOfEverything();
  for (const port of [standIns.ports.cardSystem, standIns.ports.gateway]) {
    for (const [operation, original] of Object.entries(port))
      vi.spyOn(port, operation).mockImplementation(async input => spoil(await original(input), spoiler));
  }
  for (const [name] of routes) {
    const {status, file} = await me.call(name, inputFor(name));
    expectOrderly({status, text: file.toString()}, name);
  }
  const [{summary}] = await sql('select summary from card_accounts where account_id = $1', me.account.accountId);
  expect(summary).toMatchObject({totalDue: 500_000, cards: [{variant: 'Platinum'}]});
});
