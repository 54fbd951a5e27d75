import {randomUUID} from 'node:crypto';

import {NO_CHARGE, rupees} from '@saakh/core';
import {apiClient, latestCode} from '@saakh/dev/apiClient';
import {post} from '@saakh/dev/bank/ledger';
import {createScratchDatabase, dropIfOurs, MIGRATIONS} from '@saakh/dev/database';
import {sendWebhook, startStandIns} from '@saakh/dev/outside/standIns';
import {addCustomer, SAMPLE_PASSWORD} from '@saakh/dev/samples/cardholders';
import {addLogins} from '@saakh/dev/samples/logins';
import {startSourceServer} from '@saakh/dev/sourceServer';
import {openDatabase} from '@saakh/server/database/connection';
import {migrateDatabase} from '@saakh/server/database/migrate';
import {workerOptions} from '@saakh/server/jobs/worker';
import {createLog} from '@saakh/server/operations/log';
import {runOnce} from 'graphile-worker';
import {afterAll, afterEach, beforeAll, expect, onTestFinished, vi} from 'vitest';

// Importing this gives a test file two instances on a database of its own, sharing one set of stand-ins. Only `Date` is faked.
export let standIns, deps, databaseUrl;
export const instances = [];
export const logged = [];

const log = createLog('info', {write: line => logged.push(line)});

const startInstance = async settings => {
  const db = openDatabase(databaseUrl, 5, log);
  await migrateDatabase(db, MIGRATIONS);
  const server = await startSourceServer({db, log, standIns, settings: {OUTSIDE_TIMEOUT_MS: '2000', ...settings}});
  return {...server, close: () => server.close().then(() => db.$client.end())};
};

/** A further instance with other settings, for one test. */
export const instanceWith = async settings => {
  const instance = await startInstance(settings);
  onTestFinished(instance.close);
  return {...instance, as: (token?) => apiClient(() => instance.url, token)};
};

let turn = 0;
export const anyUrl = () => instances[turn++ % instances.length].url;

beforeAll(async () => {
  vi.useFakeTimers({toFake: ['Date'], now: new Date('2027-01-08T10:00:00+05:30')});
  [databaseUrl, standIns] = await Promise.all([createScratchDatabase(), startStandIns()]);
  instances.push(...(await Promise.all([startInstance(), startInstance()])));
  deps = instances[0].deps;
  standIns.announce = order => sendWebhook(anyUrl(), order);
});

afterEach(() => {
  vi.restoreAllMocks();
  for (const system of Object.keys(standIns.troubles)) delete standIns.troubles[system];
  expect(logged.splice(0).filter(line => /"status":500|sweep item failed/.test(line))).toEqual([]);
});

afterAll(async () => {
  await Promise.all([...instances, standIns].map(each => each.close()));
  await dropIfOurs(databaseUrl);
});

export const sql = async (text, ...values) => (await deps.db.$client.query(text, values)).rows;

export const passTime = seconds => vi.setSystemTime(Date.now() + seconds * 1000);

/** Runs every queued job once, those waiting for a retry included. */
export const runJobs = async () => {
  await sql('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())');
  await runOnce({...workerOptions(deps), concurrency: 4});
};

export const atOnce = call => Promise.all(Array.from({length: 20}, (_, index) => call(index)));

/** How many answers had each error code, or `ok`. */
export const tally = answers => answers.reduce((counts, {body: {code = 'ok'}}) => ({...counts, [code]: (counts[code] ?? 0) + 1}), {});

export const ok = async answering => {
  const {status, body} = await answering;
  expect(status, JSON.stringify(body)).toBe(200);
  return body;
};

export const refusal = async answering => (await answering).body.code;

/** Holds the next call of an operation, before or after the stand-in acts, until it is released. */
export const holdNext = (port, operation, {actsFirst}) => {
  const original = port[operation];
  const hold = {};
  const released = new Promise(release => (hold.release = release));
  hold.reached = new Promise(reach =>
    vi.spyOn(port, operation).mockImplementationOnce(async input => {
      const early = actsFirst && (await original(input));
      reach(input);
      await released;
      return early || original(input);
    }),
  );
  return hold;
};

export const only = (operation, trouble) => called => (called === operation ? trouble : undefined);

export const visitor = apiClient(anyUrl);

export const stranger = details => {
  const customer = addCustomer(standIns.bank, details);
  const {holder, card} = customer;
  return {
    ...customer,
    cardId: card.cardId,
    cardDetails: {cardNumber: card.number, expiry: card.expiry, birthDate: holder.birthDate},
    code: () => latestCode(standIns.inbox, holder.mobile),
    texts: () => standIns.inbox.filter(({to}) => to === holder.mobile).map(({text}) => text),
    letters: () => standIns.inbox.filter(({to}) => to === holder.email),
  };
};

export const wrongCode = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

/** A registered, signed-in cardholder, by default with ₹5,000 due. */
export const cardholder = async (details?) => {
  const person = stranger({due: rupees(5000), ...details});
  const {cardId, account, holder} = person;
  const login = {userName: holder.cardholderId.replace('-', '.'), password: SAMPLE_PASSWORD};
  await addLogins(deps.db, [{holder, ...login}]);

  const me = {
    ...person,
    login,
    call: (name, input?) => apiClient(anyUrl, me.token)(name, input),
    signIn: async () => (me.token = (await ok(visitor('POST /auth/login', login))).token),
    summary: (query?) => ok(me.call('GET /card', query)),
    requests: async () => (await ok(me.call('GET /requests'))).requests,
    buy: (amount, entry?) => post(account, {merchant: 'Lotus Electronics', amount: rupees(amount), ...entry}),
    pay: (order?) => me.call('POST /payments', {cardId, amount: rupees(5000), method: 'debit_card', charge: NO_CHARGE, ...order}),
    command: (rest?) => ({cardId, idempotencyKey: randomUUID(), charge: NO_CHARGE, ...rest}),
    confirm: async (intent, forCard = cardId) => ({
      challengeId: (await ok(me.call('POST /otp/send', {cardId: forCard, intent}))).challengeId,
      code: me.code(),
    }),
    hotlisting: async (rest = {}) =>
      me.command({
        reason: 'lost',
        confirmation: await me.confirm({purpose: 'hotlist', reason: 'lost', withReplacement: 'replacementCharge' in rest}),
        ...rest,
      }),
    conversion: async ({txnId}, months = 6) => {
      const {charge, options} = await ok(me.call('POST /emi/quote', {txnId}));
      const {instalment} = options.find(option => option.months === months);
      return me.command({txnId, months, instalment, charge, confirmation: await me.confirm({purpose: 'emi', txnId, months})});
    },
  };
  await me.signIn();
  return me;
};
