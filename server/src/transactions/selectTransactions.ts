import {addMonths, type CalendarMonth, CYCLES_KEPT, monthOf, parseRupees} from '@saakh/core';
import type {TransactionFilters} from '@saakh/core/api';
import {and, between, desc, eq, gte, or, type SQL, sql} from 'drizzle-orm';

import {searchKey} from './searchKey';
import {type TransactionRow, transactions} from './tables';
import {commands, isUnresolved} from '../commands/tables';
import {batchedPerCaller} from '../database/batched';
import {given} from '../database/given';
import type {Queryable} from '../database/connection';
import type {Prepared} from '../database/prepared';
import type {CardAccount} from '../ports/cardSystem';

const {accountId, txnId, cardId, postedAt, merchant, merchantKey, amount, direction, category, statementDate, cycle, emiConverted, instalment} =
  transactions;

/** A conversion whose outcome is unknown counts as made, as the card system's own flag will if it went through. */
const isConverted = sql<boolean>`${emiConverted} or exists (
  select from ${commands} c where ${isUnresolved} and c.type = 'emi' and c.account_id = ${given('accountId')} and c.txn_id = transactions.txn_id)`;

const COLUMNS = {txnId, cardId, postedAt, merchant, amount, direction, category, statementDate, instalment, emiConverted};

export type ListedRow = Pick<TransactionRow, keyof typeof COLUMNS>;
export type Position = Pick<TransactionRow, 'postedAt' | 'txnId'>;
export type Selection = TransactionFilters & {txnId?: string; convertible?: true; before?: Position};

const CONDITIONS: Record<keyof Selection, {where: SQL | undefined; takes?: Record<string, string>}> = {
  txnId: {where: eq(txnId, given('txnId')), takes: {txnId: 'text'}},
  cycle: {where: eq(cycle, given('cycle')), takes: {cycle: 'text'}},
  category: {where: eq(category, given('category')), takes: {category: 'text'}},
  convertible: {where: sql`convertible`},
  search: {
    where: or(sql`strpos(${merchantKey}, ${given('key')}) > 0`, between(amount, given('least'), given('most'))),
    takes: {key: 'text', least: 'bigint', most: 'bigint'},
  },
  before: {
    where: sql`(${postedAt}, ${txnId}) < (${given('beforeTime')}, ${given('beforeId')})`,
    takes: {beforeTime: 'timestamptz', beforeId: 'text'},
  },
};

/** One prepared statement for each combination of conditions, so that each gets the index that suits it. */
const statements = new Map<string, Prepared<ListedRow[]>>();

const statementFor = (used: (keyof Selection)[]): Prepared<ListedRow[]> => {
  const name = ['txns', ...used].join('_');
  const statement =
    statements.get(name) ??
    batchedPerCaller<ListedRow>(
      name,
      Object.assign({accountId: 'text', oldest: 'text', limit: 'int'}, ...used.map(key => CONDITIONS[key].takes)),
      COLUMNS,
      db => {
        const rows = db
          .select({...COLUMNS, emiConverted: isConverted.as('emi_converted')})
          .from(transactions)
          .where(and(eq(accountId, given('accountId')), gte(cycle, given('oldest')), ...used.map(key => CONDITIONS[key].where)))
          .orderBy(...(used.includes('txnId') ? [] : [desc(postedAt), desc(txnId)]));
        return sql`${rows.getSQL()} limit ${given('limit')}`;
      },
    );
  statements.set(name, statement);
  return statement;
};

export const oldestCycle = ({lastStatementDate}: CardAccount): CalendarMonth =>
  lastStatementDate ? monthOf(addMonths(lastStatementDate, 1 - CYCLES_KEPT)) : 'unbilled';

/** Whole rupees match any paise: 499 finds ₹499.50. */
const searchValues = (search: string): Record<string, unknown> => {
  const {paise} = parseRupees(search);
  return {key: searchKey(search), least: paise, most: paise === undefined || /\d\.\d/.test(search) ? paise : paise + 99};
};

/** Newest first, within the unbilled cycle and the twelve before it. */
export const selectTransactions = (db: Queryable, account: CardAccount, selection: Selection, limit: number): Promise<ListedRow[]> => {
  const used = (Object.keys(CONDITIONS) as (keyof Selection)[]).filter(condition => selection[condition]);
  const {search, before} = selection;
  const values = {accountId: account.accountId, oldest: oldestCycle(account), limit, beforeTime: before?.postedAt, beforeId: before?.txnId};
  return statementFor(used)(db, Object.assign(values, selection, search ? searchValues(search) : {}));
};

const BATCH = 1000;

/** All of a selection, in batches small enough to leave the event loop free between them. */
export async function* allTransactions(db: Queryable, account: CardAccount, filters: TransactionFilters): AsyncGenerator<ListedRow[]> {
  let batch: ListedRow[] = [];
  do {
    batch = await selectTransactions(db, account, {...filters, before: batch.at(-1)}, BATCH);
    yield batch;
  } while (batch.length === BATCH);
}
