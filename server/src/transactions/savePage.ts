import {isEmiEligible, monthOf, spentOn} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {searchKey} from './searchKey';
import {merchants, type TransactionRow, transactions} from './tables';
import {type AccountRow, cardAccounts} from '../cards/tables';
import {batchedWrite} from '../database/batched';
import type {Queryable} from '../database/connection';
import {asGiven, asInserted, given, givenRows} from '../database/given';

type Changes = {transactions: Posting[]; cursor: string; more: boolean};

const ROW = getTableColumns(transactions);
const PROGRESS = {syncCursor: cardAccounts.syncCursor, syncComplete: cardAccounts.syncComplete};

const advanceAndUpsert = batchedWrite('save_pages', 'accountId', {accountId: 'text', cursorWas: 'text', rows: 'json', ...PROGRESS}, (db, pages) => {
  const advanced = db.$with('advanced').as(
    db
      .update(cardAccounts)
      .set(asGiven(PROGRESS))
      .from(pages)
      .where(and(eq(cardAccounts.accountId, given('accountId')), sql`${cardAccounts.syncCursor} is not distinct from ${given('cursorWas')}`))
      .returning({accountId: cardAccounts.accountId, rows: given('rows').as('rows')}),
  );
  const rows = sql`advanced, ${givenRows(ROW, sql`advanced.rows`)}`;
  const upserted = db.$with('upserted').as(
    db
      .insert(transactions)
      .select(sql`select given.* from ${rows}`)
      .onConflictDoUpdate({target: [transactions.accountId, transactions.txnId], set: asInserted(ROW)}),
  );
  const named = db.$with('named').as(
    db
      .insert(merchants)
      .select(sql`select ${given('accountId')}, array_agg(distinct ${given('merchantKey')}) from ${rows} group by 1`)
      .onConflictDoUpdate({
        target: merchants.accountId,
        set: {keys: sql`array(select distinct unnest(${merchants.keys} || excluded.keys))`},
        setWhere: sql`not ${merchants.keys} @> excluded.keys`,
      }),
  );
  return db.with(advanced, upserted, named).select({accountId: advanced.accountId}).from(advanced);
});

const toRow = (accountId: string, posting: Posting): TransactionRow => ({
  accountId,
  merchantKey: searchKey(posting.merchant),
  cycle: posting.statementDate ? monthOf(posting.statementDate) : 'unbilled',
  convertible: isEmiEligible({billed: posting.statementDate !== null, ...posting}, posting.statementDate),
  spent: spentOn(posting),
  ...posting,
  postedAt: new Date(posting.postedAt),
});

/** Only whoever moves the cursor writes its page, so a slow sync cannot put old rows over new ones. */
export const savePage = async (db: Queryable, {accountId, syncCursor}: AccountRow, page: Changes): Promise<boolean> => {
  const rows = [...new Map(page.transactions.map(posting => [posting.txnId, toRow(accountId, posting)])).values()];
  return (await advanceAndUpsert(db, {accountId, rows, cursorWas: syncCursor, syncCursor: page.cursor, syncComplete: !page.more})) !== undefined;
};
