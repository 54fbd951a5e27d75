import {parseRupees} from '@saakh/core';
import type {TransactionFilters} from '@saakh/core/api';
import {sql} from 'drizzle-orm';

import {oldestCycle} from './cycles';
import {type ListedRow, pageStatement} from './pageStatement';
import {searchKey} from './searchKey';
import {merchants, transactions} from './tables';
import {batchedPerCaller} from '../database/batched';
import type {Queryable} from '../database/connection';
import {given} from '../database/given';
import type {Values} from '../database/prepared';
import type {CardAccount} from '../ports/cardSystem';

export type Position = Pick<ListedRow, 'postedAt' | 'txnId'>;
type Selection = TransactionFilters & {txnId?: string; convertible?: true; before?: Position};

/** Up to this many matching merchants are each looked up. With more, reading from the newest soon fills a page. */
const FEW_MERCHANTS = 100;

const merchantsMatching = batchedPerCaller<{found: string}>(
  'merchants_matching',
  {accountId: 'text', key: 'text'},
  {found: transactions.merchantKey},
  () =>
    sql`select found from ${merchants}, unnest(${merchants.keys}) found
      where ${merchants.accountId} = ${given('accountId')} and strpos(found, ${given('key')}) > 0 limit ${FEW_MERCHANTS + 1}`,
);

const searchFor = async (db: Queryable, {accountId}: CardAccount, search: string): Promise<Values> => {
  const [key, {paise}] = [searchKey(search), parseRupees(search)];
  const keys = (await merchantsMatching(db, {accountId, key})).map(({found}) => found);
  // Whole rupees match any paise: 499 finds ₹499.50.
  const most = paise === undefined || /\d\.\d/.test(search) ? paise : paise + 99;
  return keys.length > FEW_MERCHANTS ? {broad: true, key, least: paise, most} : {narrow: true, keys, least: paise, most};
};

/** Newest first, within the unbilled cycle and the twelve before it. */
export const selectTransactions = async (db: Queryable, account: CardAccount, selection: Selection, limit: number): Promise<ListedRow[]> => {
  const {search, before} = selection;
  const values = Object.assign(
    {accountId: account.accountId, oldest: oldestCycle(account), limit, beforeTime: before?.postedAt, beforeId: before?.txnId},
    selection,
    search ? await searchFor(db, account, search) : {},
  );
  return pageStatement(values)(db, values);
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
