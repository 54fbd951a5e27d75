import {savePage} from './savePage';
import {refreshAccounts} from '../cards/accountStore';
import {type StoredCard, storedCard} from '../cards/heldCard';
import type {Deps, Owner} from '../deps';
import {enqueue, job, type JobPayloads} from '../jobs/enqueue';
import {ifUnavailable, Refusal} from '../refusal';

type SyncedCard = StoredCard & {freshness: {complete: boolean; bankResponding: boolean}};

const PAGES_FOR_A_LIST = 5;
const PAGES_FOR_A_JOB = 20;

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

  const isSaved = (page.transactions.length === 0 && !page.more && stored.syncComplete) || (await savePage(deps.db, stored, page));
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
