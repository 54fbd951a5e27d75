import {z} from 'zod';

import {PAYMENT_METHODS, PAYMENT_STATUSES} from '../payments';
import {cardChoice, charge, count, id, instant, lastFour, outsideId, paise, text} from './fields';
import type {RouteTable} from './route';

const method = z.enum(PAYMENT_METHODS);

export const payerBank = z.object({code: outsideId, name: text(100)});
export type PayerBank = z.infer<typeof payerBank>;

export const payment = z
  .object({
    id,
    cardId: outsideId,
    lastFour,
    amount: paise,
    charge,
    method,
    bankCode: outsideId.nullable(),
    reference: z.string(),
    gatewayRef: outsideId.nullable(),
    status: z.enum(PAYMENT_STATUSES),
    credited: z.boolean().describe('The card system has applied it to the dues'),
    ageSeconds: count,
    createdAt: instant,
    settledAt: instant.nullable(),
  })
  .meta({id: 'Payment'});
export type Payment = z.infer<typeof payment>;

const checkout = z.object({
  payment,
  page: z.object({url: z.url(), returnUrl: z.url()}).nullable().describe("The gateway's page, or null once the payment is settled"),
});
export type Checkout = z.infer<typeof checkout>;

const onePayment = z.object({paymentId: id});

export const paymentRoutes = {
  'GET /payments/options': {
    summary: "The banks for internet banking, and each method's charge",
    query: cardChoice,
    reply: z.object({banks: z.array(payerBank), charges: z.record(method, charge)}),
  },
  'POST /payments': {
    summary: 'Open a payment. The payer is debited the amount and the charge; the card is credited the amount',
    body: z
      .object({
        cardId: outsideId,
        amount: paise,
        method,
        bankCode: outsideId.optional(),
        charge,
        payAgain: z.boolean().optional().describe('Pay although an earlier payment is still being applied'),
      })
      .refine(order => order.method !== 'netbanking' || order.bankCode, {path: ['bankCode'], message: 'empty'}),
    reply: checkout,
  },
  'GET /payments/:paymentId': {summary: "A payment's status, asked of the gateway while it is open", params: onePayment, reply: payment},
  'POST /payments/:paymentId/resume': {summary: "Return to an open payment's page", params: onePayment, reply: checkout},
  'POST /payments/:paymentId/cancel': {summary: 'Ask the gateway to cancel an open payment', params: onePayment, reply: payment},
} satisfies RouteTable;
