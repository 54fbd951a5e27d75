import {emiOption, type PlanStatus} from '@saakh/core';
import type {EmiPlan} from '@saakh/core/api';
import {and, eq, isNull} from 'drizzle-orm';

import {storedCard} from '../cards/heldCard';
import {readBack} from '../commands/readBack';
import {BY_OWN_ACCOUNT, type CommandRow, commands, isConfirming} from '../commands/tables';
import {batched} from '../database/batched';
import type {Handler} from '../http/handlers';

const ORDER: PlanStatus[] = ['active', 'requested', 'rejected', 'closed'];

const STATUSES: Record<CommandRow['status'], PlanStatus> = {
  submitted: 'requested',
  in_progress: 'requested',
  completed: 'active',
  rejected: 'rejected',
};

/** A plan as it stood when it was asked for, before any instalment. */
export const planOfCommand = (command: CommandRow): EmiPlan => {
  const {id, cardId, txnId, purchase, choices} = command;
  if (!txnId || !choices.months || purchase?.gstPercent === undefined) throw new Error('Not a conversion');
  const {annualRatePercent, instalment} = emiOption(purchase.amount, choices.months);
  return {
    id,
    cardId,
    txnId,
    merchant: purchase.merchant,
    principal: purchase.amount,
    tenureMonths: choices.months,
    annualRate: annualRatePercent,
    monthlyInstalment: instalment,
    processingCharge: command.charge,
    gstPercent: purchase.gstPercent,
    paidInstalments: 0,
    outstandingPrincipal: command.status === 'rejected' ? 0 : purchase.amount,
    status: STATUSES[command.status],
    rejectionNote: command.rejection?.note ?? null,
    confirming: isConfirming(command),
    createdAt: command.createdAt.toISOString(),
  };
};

const unanswered = batched('unanswered_conversions', BY_OWN_ACCOUNT, (db, matches) =>
  db
    .select()
    .from(commands)
    .where(and(matches, eq(commands.type, 'emi'), isNull(commands.bankVersion))),
);

/** The card system's plans, and any conversion of ours that it has not acknowledged. */
export const listPlans: Handler<'GET /emi'> = async (deps, {cardholderId}, {cardId}) => {
  const {accountId} = (await storedCard(deps, {cardholderId}, cardId)).account;
  const ours = await readBack(deps, await unanswered(deps.db, {cardholderId, accountId}));
  const banks = (await deps.cardSystem.listPlans({accountId})).plans.map(plan => ({confirming: false, ...plan}));
  const plans = [...banks, ...ours.filter(command => !banks.some(plan => plan.id === command.id)).map(planOfCommand)];
  return {plans: plans.sort((a, b) => ORDER.indexOf(a.status) - ORDER.indexOf(b.status) || Date.parse(b.createdAt) - Date.parse(a.createdAt))};
};
