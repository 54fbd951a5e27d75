import {maskCardNumber} from '@saakh/core';
import type {Card} from '@saakh/core/api';

import type {Handler} from '../http/handlers';
import {describePayment, paymentsUnderWay} from '../payments/paymentStore';
import type {IssuedCard} from '../ports/cardSystem';
import {ifUnavailable, Refusal} from '../refusal';
import {findStoredCard, liveCard} from './heldCard';

const describeCard = ({isCorporate, statusVersion, issuedAt, ...card}: IssuedCard): Card => card;

export const readSummary: Handler<'GET /card'> = async (deps, session, {cardId}) => {
  const askedAt = new Date();
  const live = await liveCard(deps, session, cardId).catch(ifUnavailable);
  const fallback = live ? undefined : await findStoredCard(deps, session, cardId);
  const held = live ?? fallback;
  if (!held) throw new Refusal('bank_unavailable');

  const asOf = fallback?.stored.asOf ?? askedAt;
  const {accountId, version, cards, ...figures} = held.account;
  const {open, beingApplied} = await paymentsUnderWay(deps.db, session, accountId, asOf);
  return {
    maskedNumber: maskCardNumber(held.card.lastFour),
    cards: held.cards.map(describeCard),
    openPayment: open ? describePayment(open) : null,
    beingApplied,
    asOf: asOf.toISOString(),
    bankResponding: live !== undefined,
    ...describeCard(held.card),
    ...figures,
  };
};
