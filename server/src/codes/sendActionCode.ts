import type {CodeIntent} from '@saakh/core/api';

import {startChallenge} from './sendCode';
import {refuseUnlessAllowed, storedCard} from '../cards/heldCard';
import type {Handler} from '../http/handlers';

const describeAction = (intent: CodeIntent, card: string): string => {
  switch (intent.purpose) {
    case 'emi':
      return `convert a purchase on ${card} into ${intent.months} monthly instalments`;
    case 'hotlist':
      return `hot-list ${card} for good${intent.withReplacement ? ' and order a new one' : ''}`;
    case 'pin':
      return `change the PIN of ${card}`;
    case 'controls':
      return `loosen the controls of ${card}`;
  }
};

export const sendActionCode: Handler<'POST /otp/send'> = async (deps, {cardholderId}, {cardId, intent}) => {
  const {card} = await storedCard(deps, {cardholderId}, cardId);
  refuseUnlessAllowed(card, intent.purpose === 'pin' ? 'pin_change' : intent.purpose);
  const action = describeAction(intent, `the card ending ${card.lastFour}`);
  const {mobileMasked = '', ...challenge} = await startChallenge(deps, {
    cardholderId,
    payer: cardholderId,
    binding: {...intent, cardholderId, cardId},
    action,
  });
  return {...challenge, mobileMasked};
};
