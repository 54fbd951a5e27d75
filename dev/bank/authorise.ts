import type {Channel, Region} from '@saakh/core';

import {availableLimit, businessDate, type Entry, post} from './ledger';
import {type Account, cardOf, newestCard} from './state';

export type Swipe = Entry & {region?: Region; channel?: Channel};

/** Tries the card at a shop, website or cash machine. Returns why it was declined, if it was. */
export const authorise = (account: Account, {region = 'domestic', channel = 'in_store', ...entry}: Swipe): string | undefined => {
  const card = entry.cardId ? cardOf(account, entry.cardId) : newestCard(account);
  const {on, limit} = card.controls[region][channel];
  const day = `${businessDate(account)} ${region} ${channel}`;
  const spent = (card.spent[day] ?? 0) + entry.amount;
  if (card.status !== 'active') return 'the card is not active';
  if (!on) return 'the cardholder has switched this use off';
  if (spent > limit) return "it is over the cardholder's daily limit";
  if (entry.amount > availableLimit(account)) return 'it is over the available limit';
  card.spent[day] = spent;
  post(account, entry);
  return undefined;
};
