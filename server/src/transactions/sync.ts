import {isEmiEligible, monthOf} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {refreshAccounts} from '../cards/accountStore';
import {type StoredCard, storedCard} from '../cards/heldCard';
import {type AccountRow, cardAccounts} from '../cards/tables';
import {transaction} from '../database/connection';
import {asInserted, give, givenRows} from '../database/given';
import {arg, prepared} from '../database/prepared';
import type {Deps, Owner} from '../deps';
import {enqueue, job, type JobPayloads} from '../jobs/enqueue';
import {ifUnavailable, Refusal} from '../refusal';
import {searchKey} from './searchKey';
import {type TransactionRow, transactions} from './tables';

export type SyncedCard = StoredCard & {freshness: {complete: boolean; bankResponding: boolean}};

type Changes = {transactions: Posting[]; cursor: string; more: boolean};

const PAGES_FOR_A_LIST = 5;
const PAGES_FOR_A_JOB = 20;

const advanceCursor = prepared('advance_cursor', db =>
  db
    .update(cardAccounts)
    .set({syncCursor: arg('cursor'), syncComplete: arg('complete')})
    .where(and(eq(cardAccounts.accountId, arg('accountId')), sql`${cardAccounts.syncCursor} is not distinct from ${arg('syncCursor')}`)),
);

const ROW = getTableColumns(transactions);

const upsertRows = prepared('upsert_transactions', db =>
  db
    .insert(transactions)
    .select(sql`select * from ${givenRows(ROW)}`)
    .onConflictDoUpdate({target: [transactions.accountId, transactions.txnId], set: asInserted(ROW)}),
);

const toRow = (accountId: string, posting: Posting): TransactionRow => ({
  ...posting,
  accountId,
  postedAt: new Date(posting.postedAt),
  merchantKey: searchKey(posting.merchant),
  cycle: posting.statementDate ? monthOf(posting.statementDate) : 'unbilled',
  convertible: isEmiEligible({...posting, billed: posting.statementDate !== null}, posting.statementDate),
});

/** Only whoever moves the cursor writes its page, so a slow sync cannot put old rows over new ones. */
const savePage = ({db}: Deps, {accountId, syncCursor}: AccountRow, page: Changes): Promise<boolean> =>
  transaction(db, async tx => {
    const {rowCount} = await advanceCursor(tx, {accountId, syncCursor, cursor: page.cursor, complete: !page.more});
    const latest = [...new Map(page.transactions.map(posting => [posting.txnId, toRow(accountId, posting)])).values()];
    if (rowCount) await upsertRows(tx, give(ROW, latest));
    return rowCount === 1;
  });

const pull = async (deps: Deps, owner: Owner, held: StoredCard, pagesLeft: number): Promise<SyncedCard> => {
  const {stored, account, card} = held;
  if (pagesLeft === 0) {
    await enqueue(deps.db, job('syncHistory', {cardholderId: owner.cardholderId, cardId: card.cardId}, account.accountId));
    return {freshness: {complete: false, bankResponding: true}, ...held};
  }
  const page = await deps.cardSystem.listChanges({accountId: account.accountId, cursor: stored.syncCursor});
  // Lists go by the stored statement date, so it has to learn of a closed cycle no later than its rows do.
  const cycleClosed = page.transactions.some(({statementDate}) => (statementDate ?? '') > (account.lastStatementDate ?? ''));
  if (cycleClosed) await refreshAccounts(deps, owner);

  const isSaved = (page.transactions.length === 0 && !page.more && stored.syncComplete) || (await savePage(deps, stored, page));
  if (isSaved && !page.more && !cycleClosed) return {freshness: {complete: true, bankResponding: true}, ...held};
  return pull(deps, owner, await storedCard(deps, owner, card.cardId), pagesLeft - 1);
};

/** A card whose stored transactions are as fresh as can be had now. A long history carries on as a job. */
export const syncedCard = async (deps: Deps, owner: Owner, cardId: string | undefined): Promise<SyncedCard> => {
  const synced = await pull(deps, owner, await storedCard(deps, owner, cardId), PAGES_FOR_A_LIST).catch(ifUnavailable);
  if (synced) return synced;
  const held = await storedCard(deps, owner, cardId);
  // Part of a history would pass for the whole.
  if (!held.stored.syncComplete) throw new Refusal('bank_unavailable');
  return {freshness: {complete: true, bankResponding: false}, ...held};
};

/** For what must not be made from a stale or partial history: a file, a conversion or a report. */
export const fullySyncedCard = async (deps: Deps, owner: Owner, cardId: string | undefined): Promise<StoredCard> => {
  const synced = await pull(deps, owner, await storedCard(deps, owner, cardId), PAGES_FOR_A_JOB);
  if (!synced.freshness.complete) throw new Refusal('history_loading', {retryAfterSeconds: 5});
  return synced;
};

export const syncHistory = async (deps: Deps, {cardholderId, cardId}: JobPayloads['syncHistory']): Promise<void> => {
  await pull(deps, {cardholderId}, await storedCard(deps, {cardholderId}, cardId), PAGES_FOR_A_JOB);
};
