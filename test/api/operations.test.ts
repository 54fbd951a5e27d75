import {cleanUp} from '@saakh/server/operations/cleanUp';
import {expect, test} from 'vitest';

import {anyUrl, cardholder, deps, holdNext, instanceWith, logged, ok, passTime, sql, standIns, visitor} from './system';

test('two instances that started together applied each migration once', async () => {
  expect(await sql('select hash from drizzle.__drizzle_migrations group by hash having count(*) > 1')).toEqual([]);
  expect((await fetch(`${anyUrl()}/api/health/ready`)).status).toBe(200);
});

test("a request is logged by its route's pattern, under the id that its reply carries", async () => {
  const me = await cardholder();
  const {headers} = await me.call('GET /transactions/:txnId', {txnId: 'T-private'});
  expect(JSON.parse(logged.at(-1))).toMatchObject({requestId: headers.get('x-request-id'), route: 'GET /api/transactions/:txnId', status: 404});
});

test('sign-ins and card actions leave a trail that cannot be changed', async () => {
  const me = await cardholder();
  await visitor('POST /auth/login', {...me.login, password: 'Wrong#1234'});
  const {reference} = await ok(me.call('POST /services/block', me.command()));
  expect(await sql('select * from audit_events where cardholder_id = $1 order by id', me.holder.cardholderId)).toMatchObject([
    {event: 'signed_in', address: '127.0.0.1'},
    {event: 'sign_in_failed'},
    {event: 'block_asked', card_id: me.cardId, reference},
    {event: 'block_completed', reference},
  ]);
  for (const tampering of ["update audit_events set event = ''", 'delete from audit_events', 'truncate audit_events'])
    await expect(sql(tampering)).rejects.toThrow('append-only');
});

test('a full instance sheds ordinary requests, lets Block and Lost/Stolen through, and recovers by itself', async () => {
  const me = await cardholder();
  await me.summary();
  const call = (await instanceWith({MAX_REQUESTS_AT_ONCE: '1'})).as(me.token);
  const slow = holdNext(standIns.ports.cardSystem, 'listAccounts', {actsFirst: false});
  const occupying = call('GET /card');
  await slow.reached;

  expect(await call('GET /card')).toMatchObject({status: 503, body: {code: 'busy'}});
  await ok(call('POST /services/block', me.command()));
  const {challengeId} = await ok(call('POST /otp/send', {cardId: me.cardId, intent: {purpose: 'hotlist', reason: 'lost', withReplacement: false}}));
  await ok(call('POST /services/hotlist', me.command({reason: 'lost', confirmation: {challengeId, code: me.code()}})));
  slow.release();
  await occupying;
  await ok(call('GET /card'));
});

test('clean-up removes what has expired and nothing that is live', async () => {
  const counts = () =>
    Promise.all(['sessions', 'challenges', 'statements', 'budgets', 'sign_in_tries'].map(async table => (await sql(`select from ${table}`)).length));
  const me = await cardholder();
  await me.confirm({purpose: 'pin'});
  await ok(me.call('POST /statements', {cardId: me.cardId, fromMonth: '2026-12', toMonth: '2026-12'}));
  await visitor('POST /auth/login', {...me.login, password: 'Wrong#1234'});
  const live = await counts();
  await cleanUp(deps);
  expect([await counts(), live.includes(0)]).toEqual([live, false]);
  passTime(31 * 86_400);
  await cleanUp(deps);
  expect(await counts()).toEqual([0, 0, 0, 0, 0]);
});
