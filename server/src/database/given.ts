import {type Column, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';

import {arg, type Values} from './prepared';

/** The fields of the rows that a statement is given, each typed by a column or by name. */
export type Shape = Record<string, Column | string>;

/** Rows from the program, as a table named `given`. They travel as one parameter, so the statement is the same for any number. */
export const givenRows = (shape: Shape, json: SQL = arg('given')): SQL => {
  const fields = Object.entries(shape).map(([name, type]) => `"${name}" ${typeof type === 'string' ? type : type.getSQLType()}`);
  return sql`json_to_recordset(${json}) as given(${sql.raw(fields.join())})`;
};

/** The values for a statement that reads `givenRows(shape)`. */
export const give = (shape: Shape, rows: readonly Values[]): Values => {
  const narrowed = (row: Values): Values => {
    const kept: Values = {};
    for (const name in shape) kept[name] = row[name];
    return kept;
  };
  return {given: JSON.stringify(rows.map(narrowed))};
};

export const given = (name: string): SQL => sql`given.${sql.identifier(name)}`;

/** What to select in order to insert given rows into `table`. */
export const givenColumns = (table: PgTable): SQL => sql.join(Object.keys(getTableColumns(table)).map(given), sql`, `);

/** For an update: these columns take their given values. */
export const asGiven = (columns: Shape): Record<string, SQL> => Object.fromEntries(Object.keys(columns).map(name => [name, given(name)]));

/** For an insert that finds its row there already: these columns take the new values. */
export const asInserted = (columns: Shape): Record<string, SQL> =>
  Object.fromEntries(Object.keys(columns).map(name => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]));
