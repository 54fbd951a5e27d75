import {type SQL, sql} from 'drizzle-orm';

import type {Queryable} from './connection';

export type Values = Record<string, unknown>;
export type Preparable<Result> = {prepare: (name: string) => {execute: (values: Values) => Promise<Result>}};

export type Prepared<Result> = (db: Queryable, values: Values) => Promise<Result>;

/** A prepared statement's parameter. It goes to the driver as it is, so `null` suits any column and an array is a SQL array. */
export const arg = (name: string): SQL => sql`${sql.placeholder(name)}`;

export const perConnection = <Made>(make: (db: Queryable) => Made): ((db: Queryable) => Made) => {
  const made = new WeakMap<Queryable, Made>();
  return db => made.get(db) ?? (made.set(db, make(db)).get(db) as Made);
};

/** A query that Drizzle builds, and PostgreSQL plans, once. */
export const prepared = <Result>(name: string, build: (db: Queryable) => Preparable<Result>): Prepared<Result> => {
  const statementFor = perConnection(db => build(db).prepare(name));
  return (db, values) => statementFor(db).execute(values);
};
