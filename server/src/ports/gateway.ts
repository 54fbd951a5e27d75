import {createHmac} from 'node:crypto';

import {PAYMENT_METHODS} from '@saakh/core';
import {fields, payerBank} from '@saakh/core/api';
import {z} from 'zod';

import type {Operations, Port} from './port';

const {instant, nothing, outsideId, paise} = fields;

const oneOrder = z.object({reference: outsideId.max(40)});
const webAddress = z.url({protocol: /^https?$/});

/** Also the body of a webhook. Success is final; `failed`, `expired` and `cancelled` can still turn to success for five days. */
export const gatewayOrder = oneOrder
  .extend({
    gatewayRef: outsideId,
    amount: paise,
    status: z.enum(['created', 'pending', 'success', 'failed', 'expired', 'cancelled']),
    capturedAt: instant.nullable(),
  })
  .meta({id: 'Order'});
export type GatewayOrder = z.infer<typeof gatewayOrder>;

const orderIfAny = z.object({order: gatewayOrder.nullable()});

export const gatewayOperations = {
  listBanks: {summary: 'The banks that offer internet banking', input: nothing, output: z.object({banks: z.array(payerBank)})},
  createOrder: {
    summary: 'Create an order, or return the one that has this reference',
    input: oneOrder.extend({
      amount: paise,
      method: z.enum(PAYMENT_METHODS),
      bankCode: outsideId.nullable(),
      returnUrl: webAddress,
      expiresAt: instant,
    }),
    output: z.object({order: gatewayOrder, pageUrl: webAddress}),
  },
  findOrder: {summary: 'Enquire about an order', input: oneOrder, output: orderIfAny},
  cancelOrder: {
    summary: "Cancel an order unless the payer's bank is already handling it, and return it as it then stands",
    input: oneOrder,
    output: orderIfAny,
  },
} satisfies Operations;

export type Gateway = Port<typeof gatewayOperations>;

export const WEBHOOK_PATH = '/api/gateway/webhook';
export const SIGNATURE_HEADER = 'x-gateway-signature';

export const signWebhook = (secret: string, rawBody: string | Uint8Array): string => createHmac('sha256', secret).update(rawBody).digest('hex');
