// Two built instances on one database serve 200 cardholders while everything around them fails. Then the books are compared.
import {setTimeout as sleep} from 'node:timers/promises';

import {rupees} from '@saakh/core';
import {startBuiltServer} from '@saakh/dev/builtServer';
import {createScratchDatabase, dropIfOurs} from '@saakh/dev/database';
import {startStandIns} from '@saakh/dev/outside/standIns';
import {addCustomer} from '@saakh/dev/samples/cardholders';
import {seededChance} from '@saakh/dev/samples/chance';
import {addLogins} from '@saakh/dev/samples/logins';
import {openDatabase} from '@saakh/server/database/connection';
import {createLog} from '@saakh/server/operations/log';

import {actAs} from './cardholder';
import {startHavoc} from './havoc';
import {reconcile} from './reconcile';

const CARDHOLDERS = 200;
const LEAST_ACTIONS = 2000;

/** Sweeps run each minute, and a payment may need two: one to find its money and one to credit it. */
const SETTLING_SECONDS = 200;

const seed = Number(process.env.SEED ?? 4417);
const [databaseUrl, standIns] = await Promise.all([createScratchDatabase(), startStandIns()]);
const start = () => startBuiltServer({databaseUrl, standIns, settings: {OUTSIDE_TIMEOUT_MS: '2000'}});
const db = openDatabase(databaseUrl, 1, createLog('silent'));
const sql = async text => (await db.$client.query(text)).rows;

const run = async () => {
  const instances = await Promise.all([start(), start()]);
  const people = Array.from({length: CARDHOLDERS}, (_, index) => ({
    ...addCustomer(standIns.bank, {due: rupees(50_000)}),
    userName: `person.${index}`,
  }));
  await addLogins(db, people);

  console.log(`Seed ${seed}: ${CARDHOLDERS} cardholders at work…`);
  const havoc = startHavoc({chance: seededChance(seed), standIns, instances, start, sql});
  const heard = await Promise.all(
    people.map((person, index) => actAs(person, {chance: seededChance(seed + 1 + index), standIns, instances})),
  ).finally(havoc.stop);
  console.table(havoc.counts);

  const deadline = Date.now() + SETTLING_SECONDS * 1000;
  let books;
  do books = await sleep(2000).then(() => reconcile({standIns, sql, heard: heard.flat()}));
  while (Object.values(books.faults).some(faults => faults.length > 0) && Date.now() < deadline);

  console.table(books.counts);
  const actions = books.counts.payments + books.counts.conversions + books.counts['card commands'];
  return {
    ...books.faults,
    'no instance ended unless it was killed': havoc.crashes,
    [`at least ${LEAST_ACTIONS} actions were made`]: actions < LEAST_ACTIONS ? [actions] : [],
  };
};

const checks = Object.entries(await run().finally(() => dropIfOurs(databaseUrl)));
for (const [check, faults] of checks)
  console.log(faults.length > 0 ? `FAILED  ${check}: ${faults.length}, such as ${faults.slice(0, 3).join(', ')}` : `ok      ${check}`);
const failed = checks.filter(([, faults]) => faults.length > 0).length;
console.log(`${checks.length - failed} passed, ${failed} failed`);
process.exit(failed > 0 ? 1 : 0);
