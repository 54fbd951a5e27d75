import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {batched, batchedWrite} from '../database/batched';
import type {Queryable} from '../database/connection';
import {asInserted} from '../database/given';
import {arg, prepared} from '../database/prepared';
import type {Deps, Owner} from '../deps';
import {type AccountRow, cardAccounts} from './tables';
import type {CardAccount} from '../ports/cardSystem';

const isOwners = eq(cardAccounts.cardholderId, arg('cardholderId'));
const byHolder = {cardholderId: cardAccounts.cardholderId};
const REPLACED = {...byHolder, version: cardAccounts.version, summary: cardAccounts.summary, asOf: cardAccounts.asOf};

const selectAccounts = batched('select_accounts', byHolder, (db, matches) => db.select().from(cardAccounts).where(matches));
const selectVersions = batched('select_account_versions', byHolder, (db, matches) =>
  db
    .select({...byHolder, accountId: cardAccounts.accountId, version: cardAccounts.version})
    .from(cardAccounts)
    .where(matches),
);
const upsertAccount = batchedWrite('upsert_accounts', 'accountId', getTableColumns(cardAccounts), (db, accounts) =>
  db
    .insert(cardAccounts)
    .select(sql`select * from ${accounts}`)
    .onConflictDoUpdate({target: cardAccounts.accountId, set: asInserted(REPLACED), setWhere: sql`${cardAccounts.version} <= excluded.version`})
    .returning({accountId: cardAccounts.accountId}),
);
const deleteAccount = prepared('delete_account', db => db.delete(cardAccounts).where(and(isOwners, eq(cardAccounts.accountId, arg('accountId')))));

const withRetailCards = (account: CardAccount): CardAccount => ({...account, cards: account.cards.filter(card => !card.isCorporate)});

export const storedAccounts = (db: Queryable, {cardholderId}: Owner): Promise<AccountRow[]> => selectAccounts(db, {cardholderId});

/** An older version never replaces a newer one. */
export const storeAccount = async (db: Queryable, {cardholderId}: Owner, account: CardAccount): Promise<void> => {
  await upsertAccount(db, {
    cardholderId,
    accountId: account.accountId,
    version: account.version,
    summary: withRetailCards(account),
    asOf: new Date(),
    syncComplete: false,
  });
};

/** Asks the card system, and writes only what changed. If its answer was overtaken on the way, the newer stored one is returned. */
export const refreshAccounts = async ({db, cardSystem}: Deps, {cardholderId}: Owner): Promise<CardAccount[]> => {
  const owner = {cardholderId};
  const accounts = (await cardSystem.listAccounts(owner)).accounts.map(withRetailCards).filter(account => account.cards.length > 0);
  const stored = await selectVersions(db, owner);
  const isStored = (account: CardAccount): boolean =>
    stored.some(({accountId, version}) => accountId === account.accountId && version === account.version);
  if (stored.length === accounts.length && accounts.every(isStored)) return accounts;

  const gone = stored.filter(({accountId}) => !accounts.some(account => account.accountId === accountId));
  await Promise.all([
    ...accounts.map(account => storeAccount(db, owner, account)),
    ...gone.map(({accountId}) => deleteAccount(db, {...owner, accountId})),
  ]);
  return (await storedAccounts(db, owner)).map(row => row.summary);
};
