import DataLoader from 'dataloader';
import {and, type Column, type SQL, sql} from 'drizzle-orm';

import type {Queryable} from './connection';
import {arg, type Preparable, prepared, perConnection} from './prepared';

/**
 * A lookup that requests arriving in the same turn of the event loop share, as one query. Nothing is cached.
 * `build` gets the condition that matches any of their `keys`, and every `arg` in it is an array with each caller's value.
 * Its rows include the keys, by which each caller is handed only its own.
 */
export const batched = <Key extends string, Row extends Record<Key, unknown>>(
  name: string,
  keys: Record<Key, Column>,
  build: (db: Queryable, matches: SQL | undefined) => Preparable<Row[]>,
): ((db: Queryable, values: Record<Key, string> & Record<string, unknown>) => Promise<Row[]>) => {
  const names = Object.keys(keys) as Key[];
  const select = prepared(name, db => build(db, and(...names.map(key => sql`${keys[key]} = any(${arg(key)})`))));

  const loaderFor = perConnection(db => {
    const load = async (batch: readonly Record<string, unknown>[]): Promise<Row[][]> => {
      const rows = await select(db, Object.fromEntries(Object.keys(batch[0] ?? {}).map(field => [field, batch.map(values => values[field])])));
      return batch.map(values => rows.filter(row => names.every(key => row[key] === values[key])));
    };
    return new DataLoader(load, {cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate});
  });
  return (db, values) => loaderFor(db).load(values);
};
