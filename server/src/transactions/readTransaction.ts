import {isRequestOpen} from '@saakh/core';
import {and, eq} from 'drizzle-orm';

import {readBack} from '../commands/readBack';
import {commands} from '../commands/tables';
import {arg, prepared} from '../database/prepared';
import type {Handler} from '../http/handlers';
import {ifUnavailable, Refusal} from '../refusal';
import {ownTransaction} from './listTransactions';
import {syncedCard} from './sync';

const commandsAbout = prepared('commands_about_transaction', db =>
  db
    .select()
    .from(commands)
    .where(and(eq(commands.cardholderId, arg('cardholderId')), eq(commands.accountId, arg('accountId')), eq(commands.txnId, arg('txnId')))),
);

export const readTransaction: Handler<'GET /transactions/:txnId'> = async (deps, {cardholderId}, {cardId, txnId}) => {
  const held = await syncedCard(deps, {cardholderId}, cardId);
  if (!held.freshness.complete) throw new Refusal('history_loading', {retryAfterSeconds: 5});
  const [transaction, stored] = await Promise.all([
    ownTransaction(deps, held, txnId),
    commandsAbout(deps.db, {cardholderId, accountId: held.account.accountId, txnId}),
  ]);
  const about = (held.freshness.bankResponding && (await readBack(deps, stored).catch(ifUnavailable))) || stored;
  const plan = about.find(({type, status}) => type === 'emi' && status !== 'rejected');
  const dispute = about.find(({type, status}) => type === 'dispute' && isRequestOpen(status));
  return {...transaction, planId: plan?.id ?? null, disputeId: dispute?.id ?? null};
};
