import {createScratchDatabase, dropIfOurs, MIGRATIONS} from '@saakh/dev/database';
import {openDatabase} from '@saakh/server/database/connection';
import {migrateDatabase} from '@saakh/server/database/migrate';
import {freeAbandoned} from '@saakh/server/jobs/freeAbandoned';
import {cleanUp} from '@saakh/server/operations/cleanUp';
import {runMigrations} from 'graphile-worker';
import {expect, onTestFinished, test, vi} from 'vitest';

import {cardholder, deps, holdNext, instanceWith, logged, ok, passTime, runJobs, sql, standIns, visitor} from './system';

test('instances that start together apply each migration once', async () => {
  const url = await createScratchDatabase();
  const pools = Array.from({length: 4}, () => openDatabase(url, 2, deps.log));
  onTestFinished(() => Promise.all(pools.map(db => db.$client.end())).then(() => dropIfOurs(url)));
  // The queue's own migration would stagger them.
  await runMigrations({pgPool: pools[0].$client});
  await Promise.all(pools.map(db => migrateDatabase(db, MIGRATIONS)));
  const applied = 'select hash from drizzle.__drizzle_migrations order by id';
  expect((await pools[0].$client.query(applied)).rows).toEqual(await sql(applied));
});

test('an instance that has lost its database is live and not ready', async () => {
  const {url, deps: own} = await instanceWith({});
  const health = () => Promise.all(['live', 'ready'].map(async check => (await fetch(`${url}/api/health/${check}`)).status));
  expect(await health()).toEqual([200, 200]);
  vi.spyOn(own.db.$client, 'query').mockRejectedValue(Object.assign(new Error(), {code: 'ECONNREFUSED'}));
  expect(await health()).toEqual([200, 503]);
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

test('a notice held by an instance that died goes within minutes, and one that is being sent is left alone', async () => {
  const me = await cardholder();
  await ok(me.call('POST /services/block', me.command()));
  for (const [heldFor, letters] of [
    ['1 minute', 0],
    ['3 minutes', 1],
  ]) {
    await sql("update graphile_worker._private_jobs set locked_at = now() - $1::interval, locked_by = 'other', attempts = 1", heldFor);
    await freeAbandoned(deps);
    await runJobs();
    expect(me.letters()).toHaveLength(letters);
  }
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
