import {and, type Column, getTableColumns, getTableName, type SQL, sql, type SQLWrapper} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

import type {Queryable} from './connection';
import {give, givenRows, type Shape} from './given';
import {arg, type Preparable, prepared, type Prepared, type Values} from './prepared';
import {orEachAlone, together} from './together';

/** A lookup by key that requests share. `build` gets the condition that matches any caller's `keys`, and its rows include them. Every `arg` is an array of the callers' values. */
export const batched = <Key extends string, Row extends Record<Key, unknown>>(
  name: string,
  keys: Record<Key, Column>,
  build: (db: Queryable, matches: SQL | undefined) => Preparable<Row[]>,
): ((db: Queryable, values: Record<Key, string> & Values) => Promise<Row[]>) => {
  const names = Object.keys(keys) as Key[];
  const statement = prepared(name, db => build(db, and(...names.map(key => sql`${keys[key]} = any(${arg(key)})`))));
  return together(
    orEachAlone(async (db, callers) => {
      const arrays = Object.keys(callers[0] ?? {}).map(field => [field, callers.map(values => values[field])]);
      const rows = await statement(db, Object.fromEntries(arrays));
      return callers.map(values => rows.filter(row => names.every(key => row[key] === values[key])));
    }),
  );
};

/** A read that requests share, where each has its own limit or filters. `page` is one caller's query over its `given` values, and gives the `fields` by their column names. */
export const batchedPerCaller = <Row>(
  name: string,
  shape: Shape,
  fields: Record<keyof Row, Column>,
  page: (db: Queryable) => SQLWrapper,
): Prepared<Row[]> => {
  const columns = Object.entries<Column>(fields);
  const cells = columns.map(([field]) => sql`page.${sql.identifier(toSnakeCase(field))}`);
  // A page comes back as one JSON value, which is far cheaper to decode than its cells one by one.
  const statement = prepared(name, db =>
    db.select({rows: sql<unknown[][]>`to_json(array(select json_build_array${cells} from (${page(db).getSQL()}) page))`}).from(givenRows(shape)),
  );
  const decode = (values: unknown[]): Row => {
    const row: Values = {};
    columns.forEach(([field, column], index) => (row[field] = values[index] === null ? null : column.mapFromDriverValue(values[index])));
    return row as Row;
  };
  return together(orEachAlone(async (db, callers) => (await statement(db, give(shape, callers))).map(({rows}) => rows.map(decode))));
};

/**
 * A change that requests share, and so commit together. `build` gets their values as `givenRows`, and returns at most one row for each,
 * with its `key`. `arg('now')` is the time in milliseconds.
 * Callers with the same key take turns, exactly as if each had a statement of its own. The rest go in key order, so that two statements cannot deadlock.
 */
export const batchedWrite = <Key extends string, Row extends Record<Key, unknown>>(
  name: string,
  key: Key,
  shape: Shape,
  build: (db: Queryable, callers: SQL) => Preparable<Row[]>,
): ((db: Queryable, values: Record<Key, string> & Values) => Promise<Row | undefined>) => {
  const statement = prepared(name, db => build(db, givenRows(shape)));
  const keyOf = (values: Values): string => values[key] as string;
  const write = orEachAlone(async (db, callers) => {
    const rows = await statement(db, {now: Date.now(), ...give(shape, callers)});
    return callers.map(values => rows.find(row => row[key] === values[key]));
  });

  return together(async (db, callers) => {
    const results = new Map<Values, Row | Error | undefined>();
    let waiting = callers.toSorted((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
    while (waiting.length > 0) {
      const turn = waiting.filter((values, index, all) => values[key] !== all[index - 1]?.[key]);
      (await write(db, turn)).forEach((result, index) => results.set(turn[index] as Values, result));
      waiting = waiting.filter(values => !results.has(values));
    }
    return callers.map(values => results.get(values));
  });
};

/** Inserts a whole row, and says false if a unique index already has one like it. */
export const batchedInsert = <Table extends PgTable>(
  table: Table,
  key: keyof Table['$inferSelect'] & string,
): ((db: Queryable, row: Table['$inferSelect']) => Promise<boolean>) => {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const insert = batchedWrite(`insert_${getTableName(table)}`, key as string, columns, (db, rows) =>
    db
      .insert(table)
      .select(sql`select * from ${rows}`)
      .onConflictDoNothing()
      .returning({[key]: columns[key] as PgColumn}),
  );
  return async (db, row) => (await insert(db, row as Record<string, string>)) !== undefined;
};
