import {chargeTotal, ERRORS, formatDate, formatRupees} from '@saakh/core';

import type {CommandRow} from './tables';
import type {Notice} from '../operations/events';

const WORDS: Record<CommandRow['type'], {request: string; done: string}> = {
  block: {request: 'request to block your card', done: 'Your card is blocked'},
  unblock: {request: 'request to unblock your card', done: 'Your card is unblocked'},
  hotlist: {request: 'request to hot-list your card', done: 'Your card is hot-listed'},
  replacement: {request: 'request for a new card', done: 'Your new card is issued'},
  pin_change: {request: 'request to change your PIN', done: 'Your PIN is changed'},
  controls: {request: 'request to change your card controls', done: 'Your card controls are changed'},
  dispute: {request: 'report of a transaction', done: 'Your report is resolved'},
  emi: {request: 'request for an EMI plan', done: 'Your EMI plan has started'},
};

export const commandNotice = ({type, status, lastFour, reference, purchase, choices, charge, rejection, promisedBy}: CommandRow): Notice => {
  const {request, done} = WORDS[type];
  const isRejected = status === 'rejected';
  const subject = isRejected ? `Your ${request} was not carried out` : status === 'completed' ? done : `We have your ${request}`;
  const sentences = [
    `${subject} (card ending ${lastFour}).`,
    purchase && `Transaction: ${formatRupees(purchase.amount)} at ${purchase.merchant}${choices.months ? `, over ${choices.months} months` : ''}.`,
    rejection && (rejection.note ?? ERRORS[rejection.code][1]),
    !isRejected && chargeTotal(charge) > 0 && `The charge is ${formatRupees(chargeTotal(charge))} with GST.`,
    !isRejected && status !== 'completed' && promisedBy && `Expect it by ${formatDate(promisedBy)}.`,
    `The reference is ${reference}.`,
  ];
  return {subject, text: sentences.filter(Boolean).join(' '), bySmsToo: type === 'block' || type === 'hotlist'};
};
