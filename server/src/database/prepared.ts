import {getTableColumns, getTableName, type SQL, sql} from 'drizzle-orm';
import type {PgInsertValue, PgTable} from 'drizzle-orm/pg-core';

import type {Queryable} from './connection';

type Values = Record<string, unknown>;
type Statement<Result> = {execute: (values: Values) => Promise<Result>};

export type Prepared<Result> = (db: Queryable, values: Values) => Promise<Result>;

/** A prepared statement's parameter. It goes to the driver as it is, so `null` suits any column and an array is a SQL array. */
export const arg = (name: string): SQL => sql`${sql.placeholder(name)}`;

/** A query that Drizzle builds, and PostgreSQL plans, once. */
export const prepared = <Result>(name: string, build: (db: Queryable) => {prepare: (name: string) => Statement<Result>}): Prepared<Result> => {
  const statements = new WeakMap<Queryable, Statement<Result>>();
  return (db, values) => {
    const known = statements.get(db);
    const statement = known ?? build(db).prepare(name);
    if (!known) statements.set(db, statement);
    return statement.execute(values);
  };
};

/** Inserts a whole row, and says false if a unique index already has one like it. */
export const preparedInsert = <Table extends PgTable>(table: Table): ((db: Queryable, row: Table['$inferSelect']) => Promise<boolean>) => {
  const values = Object.fromEntries(Object.keys(getTableColumns(table)).map(column => [column, arg(column)])) as PgInsertValue<Table>;
  const insert = prepared(`insert_${getTableName(table)}`, db => db.insert(table).values(values).onConflictDoNothing());
  return async (db, row) => (await insert(db, row)).rowCount === 1;
};
