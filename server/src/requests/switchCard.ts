import {liveCard} from '../cards/heldCard';
import {runCommand} from '../commands/runCommand';
import type {Handler} from '../http/handlers';
import {Refusal} from '../refusal';
import {describeRequest} from './listRequests';

/** Asks the card system nothing first: it checks the status and the charge itself. */
export const blockCard: Handler<'POST /services/block'> = (deps, session, request) =>
  runCommand(deps, session, {
    type: 'block',
    request,
    choices: request.noPhone ? {reason: 'no_phone'} : {},
    draft: async () => ({instruction: {type: 'block', liftedBy: request.noPhone ? 'bank' : 'holder'}}),
  }).then(describeRequest);

export const unblockCard: Handler<'POST /services/unblock'> = (deps, session, request) =>
  runCommand(deps, session, {
    type: 'unblock',
    request,
    readCard: liveCard,
    draft: async ({card}) => {
      if (card.blockedBy === 'bank') throw new Refusal('blocked_by_bank');
      return {instruction: {type: 'unblock', statusVersion: card.statusVersion}};
    },
  }).then(describeRequest);
