import {and, eq, sql} from 'drizzle-orm';

import {batched} from '../database/batched';
import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';
import type {Deps, Owner} from '../deps';
import {type AccountRow, cardAccounts} from './tables';
import type {CardAccount} from '../ports/cardSystem';

const isOwners = eq(cardAccounts.cardholderId, arg('cardholderId'));
const latest = {cardholderId: arg('cardholderId'), version: arg('version'), summary: arg('summary'), asOf: arg('asOf')};

const byHolder = {cardholderId: cardAccounts.cardholderId};

const selectAccounts = batched('select_accounts', byHolder, (db, matches) => db.select().from(cardAccounts).where(matches));
const selectVersions = batched('select_account_versions', byHolder, (db, matches) =>
  db
    .select({...byHolder, accountId: cardAccounts.accountId, version: cardAccounts.version})
    .from(cardAccounts)
    .where(matches),
);
const upsertAccount = prepared('upsert_account', db =>
  db
    .insert(cardAccounts)
    .values({accountId: arg('accountId'), ...latest})
    .onConflictDoUpdate({target: cardAccounts.accountId, set: latest, setWhere: sql`${cardAccounts.version} <= excluded.version`}),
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
