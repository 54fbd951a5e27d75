import {type CalendarDate, indiaDate, isRequestLate} from '@saakh/core';
import type {ServiceRequest} from '@saakh/core/api';
import {and, desc, eq, getTableColumns, ne} from 'drizzle-orm';

import {storedCard} from '../cards/heldCard';
import {readBack} from '../commands/readBack';
import {type CommandRow, commands, isConfirming, isStillOpen} from '../commands/tables';
import {batchedPerCaller} from '../database/batched';
import {given} from '../database/given';
import type {Handler} from '../http/handlers';
import {PAGE_LIMIT} from '../ports/cardSystem';
import {ifUnavailable} from '../refusal';

export const describeRequest = (command: CommandRow, today: CalendarDate = indiaDate(Date.now())): ServiceRequest => {
  const {id, cardId, lastFour, type, txnId, purchase, choices, charge, status, rejection, reference, promisedBy} = command;
  if (type === 'emi') throw new Error('Not a service request');
  const createdAt = command.createdAt.toISOString();
  const timeline = command.timeline ?? [{status, at: createdAt, note: null}];
  return {
    id,
    cardId,
    lastFour,
    type,
    reason: choices.reason ?? null,
    disputed: txnId && purchase ? {txnId, merchant: purchase.merchant, amount: purchase.amount, note: choices.note || null} : null,
    charge,
    status,
    confirming: isConfirming(command),
    rejection,
    reference,
    promisedBy,
    late: isRequestLate(command, today),
    timeline,
    createdAt,
    updatedAt: timeline.at(-1)?.at ?? createdAt,
  };
};

/** The limit drops the oldest closed requests, never an open one. */
const selectRequests = batchedPerCaller<CommandRow>('select_requests', {cardholderId: 'text', accountId: 'text'}, getTableColumns(commands), db =>
  db
    .select()
    .from(commands)
    .where(and(eq(commands.cardholderId, given('cardholderId')), eq(commands.accountId, given('accountId')), ne(commands.type, 'emi')))
    .orderBy(desc(isStillOpen), desc(commands.createdAt))
    .limit(PAGE_LIMIT),
);

export const listRequests: Handler<'GET /requests'> = async (deps, {cardholderId}, {cardId}) => {
  const {accountId, businessDate} = (await storedCard(deps, {cardholderId}, cardId)).account;
  const stored = await selectRequests(deps.db, {cardholderId, accountId});
  const current = await readBack(deps, stored).catch(ifUnavailable);
  const calendarDate = indiaDate(Date.now());
  const today = businessDate > calendarDate ? businessDate : calendarDate;
  const newestFirst = (current ?? stored).sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
  return {requests: newestFirst.map(command => describeRequest(command, today)), bankResponding: current !== undefined};
};
