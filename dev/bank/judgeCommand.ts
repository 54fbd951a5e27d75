import {cardAllows, type Charge, emiOption, isEmiEligible, isRequestOpen, isSameCharge, NO_CHARGE} from '@saakh/core';
import type {Posting} from '@saakh/core/api';
import type {CardCommand, CommandRefusal, Instruction} from '@saakh/server/ports/cardCommands';

import {findPosting} from './ledger';
import {type Account, type BankCard, cardOf} from './state';
import {emiCharge, withGst} from './tariff';

/** This bank is stricter than the app's rule: it does not convert its own fees. */
export const isConvertible = (posting: Posting): boolean =>
  posting.category === 'retail' && isEmiEligible({...posting, billed: posting.statementDate !== null}, posting.statementDate);

const chargeFor = (account: Account, instruction: Instruction): Charge => {
  if (instruction.type === 'emi') return emiCharge(account.tariff, findPosting(account, instruction.txnId)?.amount ?? 0);
  return instruction.type === 'controls' || instruction.type === 'dispute' ? NO_CHARGE : withGst(account.tariff[instruction.type]);
};

const hasOpen = (account: Account, matches: (instruction: Instruction) => boolean): boolean =>
  Object.values(account.commands).some(({command, record}) => isRequestOpen(record.status) && matches(command.instruction));

const objection = (account: Account, card: BankCard, instruction: Instruction): CommandRefusal | false => {
  switch (instruction.type) {
    case 'unblock':
      return card.blockedBy === 'bank' ? 'blocked_by_bank' : instruction.statusVersion < card.statusVersion && 'card_changed';
    case 'controls':
      return instruction.version !== card.controlsVersion && 'card_changed';
    case 'replacement':
      return (
        (hasOpen(account, ({type}) => type === 'replacement') || account.cards.some(other => other.replacesCardId === card.cardId)) &&
        'replacement_open'
      );
    case 'dispute':
      if (!findPosting(account, instruction.txnId)) return 'bank_refused';
      return hasOpen(account, open => open.type === 'dispute' && open.txnId === instruction.txnId) && 'dispute_open';
    case 'emi': {
      const purchase = findPosting(account, instruction.txnId);
      if (!purchase || !isConvertible(purchase)) return purchase?.emiConverted ? 'already_converted' : 'not_eligible';
      return emiOption(purchase.amount, instruction.months).instalment !== instruction.instalment && 'quote_changed';
    }
    default:
      return false;
  }
};

export const judgeCommand = (account: Account, {cardId, deadline, charge, instruction}: CardCommand): CommandRefusal | false => {
  const card = cardOf(account, cardId);
  if (Date.now() > Date.parse(deadline)) return 'not_delivered';
  if (!cardAllows(card.status, instruction.type)) return 'action_not_allowed';
  return objection(account, card, instruction) || (!isSameCharge(charge, chargeFor(account, instruction)) && 'quote_changed');
};
