import {test as base, expect} from '@playwright/test';
import {rupees} from '@saakh/core';
import {latestCode} from '@saakh/dev/apiClient';
import {post} from '@saakh/dev/bank/ledger';
import {startBuiltServer} from '@saakh/dev/builtServer';
import {createScratchDatabase, dropIfOurs} from '@saakh/dev/database';
import {sendWebhook, startStandIns} from '@saakh/dev/outside/standIns';
import {addCustomer, SAMPLE_PASSWORD} from '@saakh/dev/samples/cardholders';
import {addLogins} from '@saakh/dev/samples/logins';
import {openDatabase} from '@saakh/server/database/connection';
import {createLog} from '@saakh/server/operations/log';

import {userOf} from './user';

export {expect};

/** Chromium itself logs every refusal by the API, and every request made offline. */
const EXPECTED_BY_THE_APP = /^Failed to load resource: .*(status of (4\d\d|503).*\/api\/|ERR_INTERNET_DISCONNECTED)/;

// Each worker runs the production build, as `npm start` does, with the stand-ins reached over HTTP.
export const test = base.extend({
  system: [
    async ({}, use) => {
      const [databaseUrl, standIns] = await Promise.all([createScratchDatabase(), startStandIns()]);
      const server = await startBuiltServer({databaseUrl, standIns});
      const db = openDatabase(databaseUrl, 2, createLog('silent'));
      standIns.announce = order => sendWebhook(server.url, order);
      await use({server, standIns, db, databaseUrl});
      await Promise.all([server.stop(), db.$client.end()]);
      await Promise.all([standIns.close(), dropIfOurs(databaseUrl)]);
    },
    {scope: 'worker'},
  ],
  baseURL: ({system}, use) => use(system.server.url),
  sql: ({system}, use) => use(async (text, ...values) => (await system.db.$client.query(text, values)).rows),
  standIns: async ({system: {standIns}}, use) => {
    await use(standIns);
    for (const name of Object.keys(standIns.troubles)) delete standIns.troubles[name];
  },
  stranger: ({standIns}, use) =>
    use(details => {
      const customer = addCustomer(standIns.bank, {due: rupees(5000), ...details});
      const buy = (amount, entry?) => post(customer.account, {merchant: 'Lotus Electronics', amount: rupees(amount), ...entry});
      return {...customer, buy, code: () => latestCode(standIns.inbox, customer.holder.mobile)};
    }),
  cardholder: ({stranger, system}, use) =>
    use(async details => {
      const person = stranger(details);
      const login = {userName: person.holder.cardholderId.replace('-', '.'), password: SAMPLE_PASSWORD};
      await addLogins(system.db, [{...person, ...login}]);
      return {...person, ...login};
    }),
  me: async ({cardholder}, use) => use(await cardholder()),
  user: async ({page}, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      const line = `${message.text()} ${message.location().url}`;
      if (message.type() === 'error' && !EXPECTED_BY_THE_APP.test(line)) errors.push(line);
    });
    await use({...userOf(page), errors});
    expect(errors).toEqual([]);
  },
});
