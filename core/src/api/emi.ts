import {z} from 'zod';

import {PLAN_STATUSES} from '../emi';
import {confirmation} from './codes';
import {cardChoice, charge, command, count, instant, outsideId, paise, percent, tenure, text} from './fields';
import type {RouteTable} from './route';
import {transaction} from './transactions';

/** A plan as the card system knows it. */
export const planFigures = z.object({
  id: outsideId.describe("The command's id, for a plan that was asked for in the app"),
  cardId: outsideId,
  txnId: outsideId,
  merchant: text(200),
  principal: paise,
  tenureMonths: count.min(1).max(120),
  annualRate: percent,
  monthlyInstalment: paise,
  processingCharge: charge,
  gstPercent: percent,
  paidInstalments: count.describe('Billed so far'),
  outstandingPrincipal: paise,
  status: z.enum(PLAN_STATUSES),
  rejectionNote: text(500).nullable(),
  createdAt: instant,
});
export type PlanFigures = z.infer<typeof planFigures>;

const emiPlan = planFigures.extend({confirming: z.boolean().describe('Whether the bank took it is not yet known')}).meta({id: 'EmiPlan'});
export type EmiPlan = z.infer<typeof emiPlan>;

const emiQuote = z.object({
  transaction,
  charge,
  gstPercent: percent,
  options: z.array(z.object({months: tenure, annualRatePercent: percent, instalment: paise, totalInterest: paise})),
});
export type EmiQuote = z.infer<typeof emiQuote>;

export const emiRoutes = {
  'POST /emi/quote': {summary: 'The six tenures and the charge for a purchase', body: cardChoice.extend({txnId: outsideId}), reply: emiQuote},
  'POST /emi/convert': {
    summary: 'Convert a purchase, at the instalment and charge that were shown',
    body: command.extend({txnId: outsideId, months: tenure, instalment: paise, charge, confirmation}),
    reply: emiPlan,
    confirms: true,
  },
  'GET /emi': {summary: 'Plans, active ones first', query: cardChoice, reply: z.object({plans: z.array(emiPlan)})},
} satisfies RouteTable;
