import {emiOption, isSameCharge} from '@saakh/core';

import {runCommand} from '../commands/runCommand';
import type {Handler} from '../http/handlers';
import {Refusal} from '../refusal';
import {planOfCommand} from './listPlans';
import {quotePurchase} from './quoteEmi';
import {fullySyncedCard} from '../transactions/sync';

export const convertPurchase: Handler<'POST /emi/convert'> = (deps, session, request) =>
  runCommand(deps, session, {
    type: 'emi',
    request,
    choices: {months: request.months},
    readCard: fullySyncedCard,
    draft: async held => {
      const {txnId, months, confirmation} = request;
      const {transaction, charge, gstPercent} = await quotePurchase(deps, held, txnId);
      const {annualRatePercent, instalment} = emiOption(transaction.amount, months);
      if (instalment !== request.instalment || !isSameCharge(charge, request.charge)) throw new Refusal('quote_changed');
      return {
        instruction: {type: 'emi', txnId, months, annualRatePercent, instalment},
        code: {confirmation, intent: {purpose: 'emi', txnId, months}},
        purchase: {merchant: transaction.merchant, amount: transaction.amount, gstPercent},
      };
    },
  }).then(planOfCommand);
