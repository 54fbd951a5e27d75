import {refuseIfChargeChanged} from '../cards/charges';
import {runCommand} from '../commands/runCommand';
import type {Handler} from '../http/handlers';
import {errorBody, ifUnavailable, Refusal} from '../refusal';
import {describeRequest} from './listRequests';
import {replaceCard} from './replaceCard';

export const hotlistCard: Handler<'POST /services/hotlist'> = async (deps, session, {reason, replacementCharge, confirmation, ...request}) => {
  const choices = {reason, withReplacement: replacementCharge !== undefined};
  const hotlisting = await runCommand(deps, session, {
    type: 'hotlist',
    request,
    choices,
    draft: async held => {
      // This only saves a code from being wasted, so it is no reason to stop if it gets no answer.
      await refuseIfChargeChanged(deps, held, 'hotlist', request.charge).catch(ifUnavailable);
      return {instruction: {type: 'hotlist', reason}, code: {confirmation, intent: {purpose: 'hotlist', ...choices}}};
    },
  }).then(describeRequest);

  const alone = {...hotlisting, replacement: null, replacementRefusal: null};
  if (!replacementCharge) return alone;
  if (hotlisting.confirming) return {...alone, replacementRefusal: errorBody('bank_unavailable')};
  try {
    const order = {cardId: request.cardId, idempotencyKey: `${request.idempotencyKey}:replacement`, reason, charge: replacementCharge};
    return {...alone, replacement: await replaceCard(deps, session, order)};
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return {...alone, replacementRefusal: errorBody(error.code, error.details)};
  }
};
