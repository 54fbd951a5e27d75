import {emiOption, emiSchedule, percentOf, type Tenure} from '@saakh/core';
import type {PlanFigures, Posting} from '@saakh/core/api';

import {amend, bankTime, post, postCharge} from './ledger';
import {type Account, known} from './state';
import {emiCharge, GST_PERCENT} from './tariff';

export const requestPlan = (account: Account, id: string, purchase: Posting, months: Tenure, createdAt = bankTime(account)): PlanFigures => {
  const {cardId, txnId, merchant, amount} = purchase;
  const {annualRatePercent, instalment} = emiOption(amount, months);
  const plan: PlanFigures = {
    id,
    cardId,
    txnId,
    merchant,
    createdAt,
    principal: amount,
    tenureMonths: months,
    annualRate: annualRatePercent,
    monthlyInstalment: instalment,
    processingCharge: emiCharge(account.tariff, amount),
    gstPercent: GST_PERCENT,
    paidInstalments: 0,
    outstandingPrincipal: amount,
    status: 'requested',
    rejectionNote: null,
  };
  account.plans.push(plan);
  amend(account, txnId, {emiConverted: true});
  return plan;
};

export const startPlan = (account: Account, plan: PlanFigures, postedAt?: string): void => {
  plan.status = 'active';
  post(account, {
    merchant: `Converted to EMI: ${plan.merchant}`.slice(0, 200),
    amount: plan.principal,
    direction: 'credit',
    category: 'emi',
    emiConverted: true,
    postedAt,
  });
  postCharge(account, 'EMI processing charge', plan.processingCharge, {postedAt});
  // Approved only after the purchase was billed, it comes off that bill.
  if (account.postings.some(({txnId, statementDate}) => txnId === plan.txnId && statementDate)) account.repaidSinceStatement += plan.principal;
};

export const rejectPlan = (account: Account, plan: PlanFigures, note: string | null): void => {
  Object.assign(plan, {status: 'rejected', rejectionNote: note, outstandingPrincipal: 0});
  amend(account, plan.txnId, {emiConverted: false});
};

export const billInstalment = (account: Account, plan: PlanFigures, postedAt: string): void => {
  const {rows} = emiSchedule({principal: plan.principal, annualRatePercent: plan.annualRate, months: plan.tenureMonths});
  const {principal, interest, balance} = known(rows[plan.paidInstalments]);
  plan.paidInstalments += 1;
  plan.outstandingPrincipal = balance;
  if (plan.paidInstalments === plan.tenureMonths) plan.status = 'closed';
  const instalment = {number: plan.paidInstalments, of: plan.tenureMonths, principal, interest};
  post(account, {merchant: plan.merchant, amount: plan.monthlyInstalment, category: 'emi', emiConverted: true, instalment, postedAt});
  postCharge(account, 'EMI interest', {fee: 0, gst: percentOf(interest, GST_PERCENT)}, {postedAt});
};
