import {cardAllows, isEmiEligible} from '@saakh/core';
import type {Received, Transaction, TransactionPage} from '@saakh/core/api';

import type {HeldCard} from '../cards/heldCard';
import type {Deps, Owner} from '../deps';
import {Refusal} from '../refusal';
import type {ListedRow} from './pageStatement';
import {type Position, selectTransactions} from './selectTransactions';
import {syncedCard} from './sync';

const describeTransaction = (row: ListedRow, {card, account}: HeldCard): Transaction => {
  const transaction = {billed: row.statementDate !== null, emiEligible: false, ...row, postedAt: row.postedAt.toISOString()};
  transaction.emiEligible = cardAllows(card.status, 'emi') && isEmiEligible(transaction, account.lastStatementDate);
  return transaction;
};

const writeCursor = ({postedAt, txnId}: Position): string => `${postedAt.getTime()}~${txnId}`;

const readCursor = (cursor: string): Position => {
  const [, time, txnId] = /^(\d{1,14})~(.+)$/.exec(cursor) ?? [];
  if (!txnId) throw new Refusal('invalid_request', {field: 'cursor', problem: 'invalid_format'});
  return {postedAt: new Date(Number(time)), txnId};
};

export const listTransactions = async (
  deps: Deps,
  owner: Owner,
  query: Received<'GET /transactions'> & {convertible?: true},
): Promise<TransactionPage> => {
  const {cardId, cursor, limit, ...filters} = query;
  const before = cursor ? readCursor(cursor) : undefined;
  const held = await syncedCard(deps, owner, cardId);
  const rows = await selectTransactions(deps.db, held.account, {before, ...filters}, limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const page = rows.slice(0, limit).map(row => describeTransaction(row, held));
  return {
    transactions: filters.convertible ? page.filter(each => each.emiEligible) : page,
    nextCursor: last ? writeCursor(last) : null,
    ...held.freshness,
  };
};

export const ownTransaction = async ({db}: Deps, held: HeldCard, txnId: string): Promise<Transaction> => {
  const [row] = await selectTransactions(db, held.account, {txnId}, 1);
  if (!row) throw new Refusal('not_found');
  return describeTransaction(row, held);
};
