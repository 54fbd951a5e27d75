import DataLoader from 'dataloader';
import {and, type Column, type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';

import type {Queryable} from './connection';
import {arg, perConnection, type Preparable, prepared, type Prepared, type Values} from './prepared';

/** Requests that arrive in the same turn of the event loop share one query, whose every `arg` is an array of their values. Nothing is cached. */
const shared = <Row>(select: Prepared<Row[]>, isFor: (row: Row, values: Values, index: number) => boolean): Prepared<Row[]> => {
  const loaderFor = perConnection(db => {
    const load = async (batch: readonly Values[]): Promise<Row[][]> => {
      const rows = await select(db, Object.fromEntries(Object.keys(batch[0] ?? {}).map(field => [field, batch.map(values => values[field])])));
      return batch.map((values, index) => rows.filter(row => isFor(row, values, index)));
    };
    return new DataLoader(load, {cache: false, maxBatchSize: 50, batchScheduleFn: setImmediate});
  });
  return (db, values) => loaderFor(db).load(values);
};

/** A shared lookup by key. `build` gets the condition that matches any caller's `keys`, and its rows include them. */
export const batched = <Key extends string, Row extends Record<Key, unknown>>(
  name: string,
  keys: Record<Key, Column>,
  build: (db: Queryable, matches: SQL | undefined) => Preparable<Row[]>,
): ((db: Queryable, values: Record<Key, string> & Values) => Promise<Row[]>) => {
  const names = Object.keys(keys) as Key[];
  const matches = and(...names.map(key => sql`${keys[key]} = any(${arg(key)})`));
  return shared(
    prepared(name, db => build(db, matches)),
    (row, values) => names.every(key => row[key] === values[key]),
  );
};

/** One caller's value, in a query built for `batchedPerCaller`. */
export const given = (name: string): SQL => sql`given.${sql.identifier(name)}`;

/** The same, where each caller has its own limit or filters. `page` is one caller's query, which gives the `fields` by their column names. It runs once for each, so its order holds. */
export const batchedPerCaller = <Row>(
  name: string,
  sqlTypes: Record<string, string>,
  fields: Record<keyof Row, Column>,
  page: (db: Queryable) => SQLWrapper,
): Prepared<Row[]> => {
  const arrays = Object.entries(sqlTypes).map(([field, type]) => sql`${arg(field)}::${sql.raw(type)}[]`);
  const names = [...Object.keys(sqlTypes), 'caller'].map(field => sql.identifier(field));
  const row = Object.fromEntries(
    Object.entries<Column>(fields).map(([field, column]) => [field, sql`page.${sql.identifier(toSnakeCase(field))}`.mapWith(column)]),
  );
  const statement = prepared(name, db =>
    db
      .select({caller: sql<number>`given.caller::int`, row})
      .from(sql`unnest${arrays} with ordinality as given${names}, lateral (${page(db).getSQL()}) page`),
  );
  const select = shared(statement, ({caller}, _, index) => caller === index + 1);
  return async (db, values) => (await select(db, values)).map(found => found.row as Row);
};
