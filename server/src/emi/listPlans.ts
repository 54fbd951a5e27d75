import {emiOption, type PlanStatus} from '@saakh/core';
import type {EmiPlan} from '@saakh/core/api';
import {and, eq, isNull} from 'drizzle-orm';

import {storedCard} from '../cards/heldCard';
import {readBack} from '../commands/readBack';
import {type CommandRow, commands, isConfirming} from '../commands/tables';
import {arg, prepared} from '../database/prepared';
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

const unanswered = prepared('unanswered_conversions', db =>
  db
    .select()
    .from(commands)
    .where(
      and(
        eq(commands.cardholderId, arg('cardholderId')),
        eq(commands.accountId, arg('accountId')),
        eq(commands.type, 'emi'),
        isNull(commands.bankVersion),
      ),
    ),
);

/** The card system's plans, and any conversion of ours that it has not acknowledged. */
export const listPlans: Handler<'GET /emi'> = async (deps, {cardholderId}, {cardId}) => {
  const {accountId} = (await storedCard(deps, {cardholderId}, cardId)).account;
  const ours = await readBack(deps, await unanswered(deps.db, {cardholderId, accountId}));
  const banks = (await deps.cardSystem.listPlans({accountId})).plans.map(plan => ({...plan, confirming: false}));
  const plans = [...banks, ...ours.filter(command => !banks.some(plan => plan.id === command.id)).map(planOfCommand)];
  return {plans: plans.sort((a, b) => ORDER.indexOf(a.status) - ORDER.indexOf(b.status) || Date.parse(b.createdAt) - Date.parse(a.createdAt))};
};
