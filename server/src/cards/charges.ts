import {type Charge, type ChargedService, isSameCharge, type PaymentMethod} from '@saakh/core';

import type {Deps} from '../deps';
import {Refusal} from '../refusal';
import type {HeldCard} from './heldCard';

export const refuseIfChargeChanged = async (
  {cardSystem}: Deps,
  {account}: HeldCard,
  action: PaymentMethod | ChargedService,
  shown: Charge,
): Promise<void> => {
  const charges = await cardSystem.quoteCharges({accountId: account.accountId});
  if (!isSameCharge(charges[action], shown)) throw new Refusal('quote_changed');
};
