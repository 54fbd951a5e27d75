import {addDays, isRequestOpen, type RequestStatus} from '@saakh/core';
import type {CardCommand, CommandRecord, Instruction} from '@saakh/server/ports/cardCommands';

import {issueCard} from './issuing';
import {judgeCommand} from './judgeCommand';
import {bankTime, businessDate, findPosting, post, postCharge, setStatus} from './ledger';
import {rejectPlan, requestPlan, startPlan} from './plans';
import {type Account, type Bank, cardOf, known} from './state';

const CHARGE_NAMES: Partial<Record<Instruction['type'], string>> = {
  block: 'Card block charge',
  unblock: 'Card unblock charge',
  hotlist: 'Hot-listing charge',
  replacement: 'Card replacement charge',
  pin_change: 'PIN change charge',
};

/** The days that staff are given for what is not done at once. */
const daysPromised = (account: Account, {type}: Instruction): number =>
  ({replacement: 7, dispute: 30, emi: account.reviewsPlans ? 3 : 0})[type as string] ?? 0;

const complete = (bank: Bank, account: Account, {commandId, cardId, instruction}: CardCommand): void => {
  const card = cardOf(account, cardId);
  switch (instruction.type) {
    case 'block':
      return setStatus(account, card, 'blocked', instruction.liftedBy === 'bank' ? 'bank' : (card.blockedBy ?? 'holder'));
    case 'unblock': {
      const predecessor = card.blockedBy === 'issue' && card.replacesCardId && cardOf(account, card.replacesCardId);
      if (predecessor && predecessor.status !== 'hotlisted') setStatus(account, predecessor, 'closed');
      return setStatus(account, card, 'active');
    }
    case 'hotlist':
      return setStatus(account, card, 'hotlisted');
    case 'controls':
      return void Object.assign(card, {controls: instruction.controls, controlsVersion: card.controlsVersion + 1});
    case 'replacement':
      return void issueCard(bank, account, {
        variant: card.variant,
        status: 'blocked',
        blockedBy: 'issue',
        replacesCardId: cardId,
        issuedAt: bankTime(account),
      });
    case 'dispute': {
      const {merchant, amount, category} = known(findPosting(account, instruction.txnId));
      return void post(account, {merchant, amount, category, direction: 'credit'});
    }
    case 'emi':
      return startPlan(account, known(account.plans.find(plan => plan.id === commandId)));
  }
};

/** Moves an open request along, as staff would. Completing it does what was asked, and rejecting it returns the charge. */
export const moveRequest = (bank: Bank, account: Account, commandId: string, status: RequestStatus, note: string | null = null): void => {
  const {command, record} = known(account.commands[commandId]);
  if (!isRequestOpen(record.status)) return;
  Object.assign(record, {status, version: record.version + 1, timeline: [...record.timeline, {status, note, at: bankTime(account)}]});
  if (status === 'completed') complete(bank, account, command);
  if (status !== 'rejected') return;

  record.rejection = {code: 'bank_refused', note};
  const [plan, chargeName] = [account.plans.find(({id}) => id === commandId), CHARGE_NAMES[command.instruction.type]];
  if (plan) rejectPlan(account, plan, note);
  if (chargeName) postCharge(account, `${chargeName} returned`, command.charge, {direction: 'credit'});
};

export const receiveCommand = (bank: Bank, account: Account, command: CardCommand, newPin: string | undefined): CommandRecord => {
  const {commandId, instruction} = command;
  const earlier = account.commands[commandId];
  if (earlier) return earlier.record;

  const code = judgeCommand(account, command);
  const status = code ? 'rejected' : 'submitted';
  const days = daysPromised(account, instruction);
  const record: CommandRecord = {
    commandId,
    status,
    version: 1,
    rejection: code ? {code, note: null} : null,
    promisedBy: code ? null : addDays(businessDate(account), days),
    timeline: [{status, note: null, at: bankTime(account)}],
  };
  account.commands[commandId] = {command, record};
  if (code) return record;

  const chargeName = CHARGE_NAMES[instruction.type];
  if (chargeName) postCharge(account, chargeName, command.charge);
  if (newPin) cardOf(account, command.cardId).pin = newPin;
  if (instruction.type === 'emi') requestPlan(account, commandId, known(findPosting(account, instruction.txnId)), instruction.months);
  if (days === 0) moveRequest(bank, account, commandId, 'completed');
  return record;
};
