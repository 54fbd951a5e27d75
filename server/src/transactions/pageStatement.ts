import {and, between, eq, gte, or, type SQL, sql} from 'drizzle-orm';

import {type TransactionRow, transactions} from './tables';
import {commands, isUnresolved} from '../commands/tables';
import {batchedPerCaller} from '../database/batched';
import {given, type Shape} from '../database/given';
import type {Prepared, Values} from '../database/prepared';

const {accountId, txnId, cardId, postedAt, merchant, merchantKey, amount, direction, category, statementDate, cycle, emiConverted, instalment} =
  transactions;

const AS_STORED = {txnId, cardId, postedAt, merchant, amount, direction, category, statementDate, instalment};

export type ListedRow = Pick<TransactionRow, keyof typeof AS_STORED | 'emiConverted'>;

/** A conversion whose outcome is unknown counts as made, as the card system's own flag will if it went through. */
const isConverted = sql`${emiConverted} or exists (
  select from ${commands} c where ${isUnresolved} and c.type = 'emi' and c.account_id = ${given('accountId')} and c.txn_id = ${txnId})`;

const hasAmount = between(amount, given('least'), given('most'));

const CONDITIONS: Record<string, {where?: SQL; takes?: Shape}> = {
  txnId: {where: eq(txnId, given('txnId')), takes: {txnId}},
  cycle: {where: eq(cycle, given('cycle')), takes: {cycle}},
  category: {where: eq(category, given('category')), takes: {category}},
  convertible: {where: sql`convertible`},
  broad: {where: or(sql`strpos(${merchantKey}, ${given('key')}) > 0`, hasAmount), takes: {key: merchantKey, least: amount, most: amount}},
  narrow: {takes: {keys: 'text[]', least: amount, most: amount}},
  before: {where: sql`(${postedAt}, ${txnId}) < (${given('beforeTime')}, ${given('beforeId')})`, takes: {beforeTime: postedAt, beforeId: txnId}},
};

const NEWEST = sql`order by ${postedAt} desc, ${txnId} desc limit ${given('limit')}`;

const isCallers = eq(accountId, given('accountId'));

/** Checked on each row, and never chosen to find rows by. PostgreSQL plans for the usual card, on which any index will do. */
const asFilter = (condition: SQL | undefined): SQL => sql`(${condition}) is true`;

/** Each merchant's newest rows and those of the amount, by their own indexes, so that the rest of the history is never read. */
const lookedUp = (where: SQL): SQL => sql`(
  select found.* from unnest(${given('keys')}) key, lateral (select * from ${transactions} where ${where} and ${merchantKey} = key ${NEWEST}) found
  union select * from ${transactions} where ${isCallers} and ${hasAmount} and ${asFilter(where)}) transactions`;

const build = (name: string, used: string[]): Prepared<ListedRow[]> => {
  const where = sql`${and(isCallers, asFilter(gte(cycle, given('oldest'))), ...used.map(key => CONDITIONS[key]?.where))}`;
  const rows = used.includes('narrow') ? lookedUp(where) : sql`${transactions} where ${where}`;
  return batchedPerCaller<ListedRow>(
    name,
    Object.assign({accountId, oldest: cycle, limit: 'int'}, ...used.map(key => CONDITIONS[key]?.takes)),
    {...AS_STORED, emiConverted},
    () =>
      sql`select ${sql.join(Object.values(AS_STORED), sql`, `)}, ${isConverted} as emi_converted from ${rows} ${NEWEST.if(!used.includes('txnId'))}`,
  );
};

const statements = new Map<string, Prepared<ListedRow[]>>();

/** The statement for the conditions that `values` sets. Each combination has its own, so that each gets the index that suits it. */
export const pageStatement = (values: Values): Prepared<ListedRow[]> => {
  const used = Object.keys(CONDITIONS).filter(condition => values[condition]);
  const name = ['txns', ...used].join('_');
  const statement = statements.get(name) ?? build(name, used);
  statements.set(name, statement);
  return statement;
};
