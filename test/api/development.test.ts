import {NO_CHARGE} from '@saakh/core';
import {apiClient} from '@saakh/dev/apiClient';
import {createIfMissing, dropIfOurs} from '@saakh/dev/database';
import {bankDesk} from '@saakh/dev/desk/routes';
import {expoCommand} from '@saakh/dev/expo';
import {startStandIns} from '@saakh/dev/outside/standIns';
import {choosePlaces, refuseTakenPorts} from '@saakh/dev/places';
import {addSamples} from '@saakh/dev/samples/cardholders';
import {startSourceServer} from '@saakh/dev/sourceServer';
import {expect, onTestFinished, test} from 'vitest';

import {anyUrl, atOnce, cardholder, databaseUrl, deps, ok, refusal, sql, standIns, visitor} from './system';

test("with --lan, the machine's address goes into the API, gateway and return addresses, and the desk stays private", async () => {
  const places = choosePlaces('192.0.2.7', {});
  expect(expoCommand(places)).toMatchObject({args: expect.arrayContaining(['--lan']), env: {EXPO_PUBLIC_API_URL: 'http://192.0.2.7:4000'}});
  expect([places.api.bind, places.desk.bind, choosePlaces(undefined, {}).api.bind]).toEqual(['0.0.0.0', '127.0.0.1', '127.0.0.1']);

  const onLoopback = place => ({...place, bind: '127.0.0.1', port: 0});
  const outside = await startStandIns({world: standIns, place: onLoopback(places.gateway)});
  const server = await startSourceServer({db: deps.db, log: deps.log, standIns: outside, place: onLoopback(places.api)});
  onTestFinished(() => Promise.all([outside.close(), server.close()]));
  const {token, cardId} = await cardholder();
  const call = apiClient(() => server.url.replace('192.0.2.7', '127.0.0.1'), token);
  const {page} = await ok(call('POST /payments', {cardId, amount: 10_000, method: 'debit_card', charge: NO_CHARGE}));
  expect([page.url, page.returnUrl].map(url => new URL(url).hostname)).toEqual(['192.0.2.7', '192.0.2.7']);
});

test('a taken port, a silent PostgreSQL and a refused role each get one line that says what to do', async () => {
  const {port} = new URL(anyUrl());
  await expect(refuseTakenPorts(choosePlaces(undefined, {APP_PORT: port}))).rejects.toThrow(
    `Port ${port} is taken. Stop what is using it, or set APP_PORT to another.`,
  );
  await expect(createIfMissing(`postgres://me@127.0.0.1:${port}/saakh`)).rejects.toThrow(/^PostgreSQL is not answering at .* Start it, .*$/);
  await expect(createIfMissing(Object.assign(new URL(databaseUrl), {username: 'no_such_role'}).href)).rejects.toThrow(
    /^.* refused "no_such_role". Put .*$/,
  );
});

test('--reset never drops a database that it did not create', async () => {
  const name = new URL(databaseUrl).pathname.slice(1);
  const [{mark}] = await sql("select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1", name);
  await sql(`comment on database ${name} is null`);
  await expect(dropIfOurs(databaseUrl)).rejects.toThrow('will not drop it');
  await sql(`comment on database ${name} is '${mark}'`);
});

test('the sample cards meet every refusal', async () => {
  const {holders, accounts} = standIns.bank;
  const outcomes = addSamples(standIns.bank).map(({cardholderId}) => {
    const {birthDate, accountIds} = holders[cardholderId];
    const [{number, expiry}] = accounts[accountIds[0]].cards;
    return refusal(visitor('POST /register/verify-card', {cardNumber: number, expiry, birthDate}));
  });
  expect([...new Set(await Promise.all(outcomes))]).toEqual([undefined, 'corporate_card', 'card_not_active', 'contact_missing']);
});

test('the bank desk clears a lock, changes a charge, settles a payment, declines what controls forbid and takes the bank down', async () => {
  const me = await cardholder();
  const desk = bankDesk({standIns, deps, samples: []});
  const submit = async form => {
    const reply = await desk.request(`/accounts/${me.account.accountId}`, {
      method: 'POST',
      body: new URLSearchParams(form),
      headers: {origin: 'http://localhost'},
    });
    return (await desk.request(reply.headers.get('location'))).text();
  };
  await atOnce(() => visitor('POST /auth/login', {...me.login, password: 'wrong'}));
  await submit({action: 'clearLock'});
  await me.signIn();
  await submit({action: 'setTariff', ...me.account.tariff, plans: 'at_once', block: 'Rs 50'});
  expect((await ok(me.call('GET /services'))).charges.block).toEqual({fee: 5000, gst: 900});
  await submit({action: 'settleOrder', reference: (await ok(me.pay())).payment.reference, status: 'success'});

  const swipe = {
    action: 'postTransaction',
    merchant: '<b>Shop',
    amount: '10',
    category: 'retail',
    direction: 'debit',
    channel: 'online',
    lastFour: me.card.lastFour,
  };
  expect(await submit({...swipe, region: 'international'})).toContain('Declined');
  expect(await submit({...swipe, region: 'domestic'})).toContain('&lt;b&gt;Shop');
  await submit({action: 'setTroubles', cardSystem: 'down'});
  expect(await me.summary()).toMatchObject({bankResponding: false, beingApplied: 500_000});
});
