import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {users} from '@saakh/server/accounts/tables';
import type {Database} from '@saakh/server/database/connection';

import {known} from './bank/state';
import {Advice} from './database';
import {newWorld, type World} from './outside/standIns';
import {addSamples, type Sample} from './samples/cardholders';
import {addLogins} from './samples/logins';

export type SampleWorld = World & {samples: Sample[]};

const FOLDER = join(import.meta.dirname, '.state');

const seedWorld = async (db: Database): Promise<SampleWorld> => {
  const world = newWorld();
  const samples = addSamples(world.bank);
  const logins = samples.flatMap(({cardholderId, userName}) => (userName ? {holder: known(world.bank.holders[cardholderId]), userName} : []));
  await addLogins(db, logins);
  return {...world, samples};
};

/** The stand-ins' state that goes with a database: the saved one or, for an empty database, the samples. */
export const openWorld = async (db: Database, databaseUrl: string): Promise<{world: SampleWorld; save: () => void}> => {
  const {port, pathname} = new URL(databaseUrl);
  const file = join(FOLDER, `${port || 5432}${pathname.replace(/\W/g, '-')}.json`);
  const isEmpty = (await db.$count(users)) === 0;
  if (!isEmpty && !existsSync(file))
    throw new Advice("The database has users but the stand-in bank's saved state is missing. Start afresh with: npm run dev -- --reset");
  const world: SampleWorld = isEmpty ? await seedWorld(db) : JSON.parse(readFileSync(file, 'utf8'));

  let saved = '';
  const save = (): void => {
    const state = JSON.stringify(world);
    if (state === saved) return;
    mkdirSync(FOLDER, {recursive: true});
    writeFileSync(`${file}.new`, (saved = state));
    renameSync(`${file}.new`, file);
  };
  save();
  return {world, save};
};
