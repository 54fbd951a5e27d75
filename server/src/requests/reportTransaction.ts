import {runCommand} from '../commands/runCommand';
import type {Handler} from '../http/handlers';
import {Refusal} from '../refusal';
import {describeRequest} from './listRequests';
import {ownTransaction} from '../transactions/listTransactions';
import {fullySyncedCard} from '../transactions/sync';

export const reportTransaction: Handler<'POST /services/dispute'> = (deps, session, {reason, note = '', ...request}) =>
  runCommand(deps, session, {
    type: 'dispute',
    request,
    choices: {reason, note: note.trim()},
    readCard: fullySyncedCard,
    draft: async held => {
      const {txnId, merchant, amount, direction} = await ownTransaction(deps, held, request.txnId);
      if (direction !== 'debit') throw new Refusal('invalid_request', {field: 'txnId', problem: 'not_a_debit'});
      return {instruction: {type: 'dispute', txnId, reason, note: note.trim() || null}, purchase: {merchant, amount}};
    },
  }).then(describeRequest);
