import {type CardAction, cardAllows} from '@saakh/core';

import type {Deps, Owner} from '../deps';
import type {CardAccount, IssuedCard} from '../ports/cardSystem';
import {Refusal} from '../refusal';
import {refreshAccounts, storedAccounts} from './accountStore';
import type {AccountRow} from './tables';

/** One of the caller's own cards. Every card operation starts by getting this, which is what keeps other holders' cards out of reach. */
export type HeldCard = {card: IssuedCard; account: CardAccount; cards: IssuedCard[]};

export type StoredCard = HeldCard & {stored: AccountRow};

const isUsable = (card: IssuedCard): boolean => card.status === 'active' || (card.status === 'blocked' && card.blockedBy !== 'issue');

/** With no `cardId`: the newest usable card, else one that is still to be unblocked, else simply the newest. */
const choose = (accounts: CardAccount[], cardId: string | undefined): HeldCard | undefined => {
  const cards = accounts.flatMap(account => account.cards).sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt));
  const card = cardId
    ? cards.find(each => each.cardId === cardId)
    : (cards.find(isUsable) ?? cards.find(each => each.status === 'blocked') ?? cards[0]);
  const account = card && accounts.find(each => each.cards.includes(card));
  return card && account && {card, account, cards};
};

export const liveCard = async (deps: Deps, owner: Owner, cardId: string | undefined): Promise<HeldCard> => {
  const held = choose(await refreshAccounts(deps, owner), cardId);
  if (!held) throw new Refusal('not_found');
  return held;
};

export const findStoredCard = async ({db}: Deps, owner: Owner, cardId: string | undefined): Promise<StoredCard | undefined> => {
  const rows = await storedAccounts(db, owner);
  const accounts = rows.map(row => row.summary);
  const held = choose(accounts, cardId);
  const stored = rows.find(row => row.summary === held?.account);
  return held && stored && {stored, ...held};
};

/** For work that needs to know whose card it is, and not its present figures. Asks the card system only about a card not seen before. */
export const storedCard = async (deps: Deps, owner: Owner, cardId: string | undefined): Promise<StoredCard> => {
  const find = (): Promise<StoredCard | undefined> => findStoredCard(deps, owner, cardId);
  const held = (await find()) ?? (await refreshAccounts(deps, owner).then(find));
  if (!held) throw new Refusal('not_found');
  return held;
};

export const refuseUnlessAllowed = (card: IssuedCard, action: CardAction): void => {
  if (!cardAllows(card.status, action)) throw new Refusal('action_not_allowed');
};
