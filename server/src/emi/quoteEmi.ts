import {emiOption, TENURES} from '@saakh/core';
import type {EmiQuote} from '@saakh/core/api';

import {type HeldCard, refuseUnlessAllowed} from '../cards/heldCard';
import type {Deps} from '../deps';
import type {Handler} from '../http/handlers';
import {Refusal} from '../refusal';
import {ownTransaction} from '../transactions/listTransactions';
import {fullySyncedCard} from '../transactions/sync';

export const quotePurchase = async (deps: Deps, held: HeldCard, txnId: string): Promise<Omit<EmiQuote, 'options'>> => {
  refuseUnlessAllowed(held.card, 'emi');
  const transaction = await ownTransaction(deps, held, txnId);
  if (transaction.emiConverted) throw new Refusal('already_converted');
  if (!transaction.emiEligible) throw new Refusal('not_eligible');
  const quote = await deps.cardSystem.quoteEmi({accountId: held.account.accountId, txnId});
  if (!quote.offered) throw new Refusal(quote.code, {reason: quote.note ?? undefined});
  return {transaction, charge: quote.charge, gstPercent: quote.gstPercent};
};

export const quoteEmi: Handler<'POST /emi/quote'> = async (deps, session, {cardId, txnId}) => {
  const quote = await quotePurchase(deps, await fullySyncedCard(deps, session, cardId), txnId);
  return {options: TENURES.map(months => emiOption(quote.transaction.amount, months)), ...quote};
};
