import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {apiClient} from '@saakh/dev/apiClient';
import {createScratchDatabase, dropIfOurs, MIGRATIONS} from '@saakh/dev/database';
import {startSourceServer} from '@saakh/dev/sourceServer';
import {openDatabase} from '@saakh/server/database/connection';
import {migrateDatabase} from '@saakh/server/database/migrate';
import {expect, onTestFinished, test} from 'vitest';

import {cardholder, deps, ok, sql, standIns} from './system';

const databaseBefore = async migration => {
  const [url, folder] = await Promise.all([createScratchDatabase(), mkdtemp(join(tmpdir(), 'saakh-'))]);
  const db = openDatabase(url, 3, deps.log);
  onTestFinished(() => db.$client.end().then(() => Promise.all([dropIfOurs(url), rm(folder, {recursive: true})])));

  await cp(MIGRATIONS, folder, {recursive: true});
  const journalFile = join(folder, 'meta/_journal.json');
  const {entries} = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({entries: entries.filter(({tag}) => tag < migration)}));
  await migrateDatabase(db, folder);
  return db;
};

test('transactions that were stored before there were totals are charted and found after the upgrade', async () => {
  const me = await cardholder();
  me.buy(900, {merchant: 'Neem Pharmacy'});
  me.buy(400, {merchant: 'Neem Pharmacy', direction: 'credit'});
  me.buy(50, {merchant: 'Late fee', category: 'fee'});
  const read = call => Promise.all([ok(call('GET /spending')), ok(call('GET /transactions', {search: 'ee'}))]);
  const expected = await read(me.call);
  expect(expected).toMatchObject([{cycles: [{amount: 500_000}, {amount: 50_000}]}, {transactions: {length: 3}}]);

  const db = await databaseBefore('0003');
  for (const table of ['users', 'sessions', 'card_accounts', 'transactions']) {
    const [{rows}] = await sql(`select json_agg(${table})::text as rows from ${table}`);
    await db.$client.query(`insert into ${table} select * from json_populate_recordset(null::${table}, $1)`, [rows]);
  }
  await migrateDatabase(db, MIGRATIONS);
  const upgraded = await startSourceServer({db, log: deps.log, standIns});
  onTestFinished(upgraded.close);
  expect(await read(apiClient(() => upgraded.url, me.token))).toEqual(expected);
});
