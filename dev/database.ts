import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {join} from 'node:path';

import {config} from 'dotenv';
import pg from 'pg';

const USUAL_ADDRESS = 'postgres://localhost:5432/saakh';
const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/saakh';

/** Set as the comment of each database made here. No other is ever dropped. */
const OUR_MARK = 'Created by Saakh for development';

export const MIGRATIONS = join(import.meta.dirname, '../server/migrations');

/** A failure whose message is all that the developer needs to see. */
export class Advice extends Error {}

export const databaseUrl = (): string => {
  const saved = config({path: join(import.meta.dirname, '../.env'), processEnv: {}, quiet: true}).parsed;
  const address = (process.env.DATABASE_URL || saved?.DATABASE_URL || USUAL_ADDRESS).trim();
  if (!/^postgres(ql)?:\/\/.*\/[^/?]/.test(address) || !URL.canParse(address))
    throw new Advice(`DATABASE_URL is not a PostgreSQL address. Write it as ${EXAMPLE}`);
  const url = new URL(address);
  // Left to itself, pg reads $USER, which containers often lack.
  url.username ||= userInfo().username;
  return url.href;
};

const adviceFor = ({host, username}: URL, {code = '', message}: NodeJS.ErrnoException): string => {
  if (code === '42501') return `The PostgreSQL role "${username}" may not create databases. Grant it CREATEDB, or name another in .env: ${EXAMPLE}`;
  if (code.startsWith('28') || message.includes('password'))
    return `PostgreSQL at ${host} refused "${username}". Put a role and its password in .env: ${EXAMPLE}`;
  return `PostgreSQL is not answering at ${host} (${code || message}). Start it, or put its address in .env: ${EXAMPLE}`;
};

const withName = (url: string, name: string): string => Object.assign(new URL(url), {pathname: `/${name}`}).href;

const administer = async <Result>(url: string, work: (client: pg.Client, name: string) => Promise<Result>): Promise<Result> => {
  const client = new pg.Client({connectionString: withName(url, 'postgres'), connectionTimeoutMillis: 5000});
  try {
    await client.connect();
    return await work(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } catch (error) {
    throw error instanceof Advice ? error : new Advice(adviceFor(new URL(url), error as NodeJS.ErrnoException));
  } finally {
    await client.end();
  }
};

const findMark = async (client: pg.Client, name: string): Promise<{mark: string | null} | undefined> =>
  (await client.query("select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1", [name])).rows[0];

export const createIfMissing = (url: string): Promise<void> =>
  administer(url, async (client, name) => {
    if (await findMark(client, name)) return;
    await client.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
    await client.query(`comment on database ${pg.escapeIdentifier(name)} is ${pg.escapeLiteral(OUR_MARK)}`);
  });

export const dropIfOurs = (url: string): Promise<void> =>
  administer(url, async (client, name) => {
    const found = await findMark(client, name);
    if (found && found.mark !== OUR_MARK)
      throw new Advice(`Saakh did not create the database "${name}", so it will not drop it. Name a new one in DATABASE_URL.`);
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
  });

/** An empty database beside the development one, for a test or benchmark to use and drop. */
export const createScratchDatabase = async (): Promise<string> => {
  const url = withName(databaseUrl(), `saakh_scratch_${randomBytes(6).toString('hex')}`);
  await createIfMissing(url);
  return url;
};
