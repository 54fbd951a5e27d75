import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';

import type {Database} from './connection';

/** Instances that start together take turns, and all but the first find nothing to do. */
export const migrateDatabase = async (db: Database, migrationsFolder: string): Promise<void> => {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('saakh migrations'))");
    await runMigrations({pgPool: db.$client});
    await migrate(drizzle(client), {migrationsFolder});
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
};
