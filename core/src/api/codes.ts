import {z} from 'zod';

import {HOTLIST_REASONS} from '../requests';
import {code, controls, count, id, outsideId, tenure} from './fields';
import type {RouteTable} from './route';

/** Times are spans, since a device's clock may be wrong. */
export const challenge = z.object({challengeId: id, expiresInSeconds: count, resendInSeconds: count, resendsLeft: count});
export type Challenge = z.infer<typeof challenge>;

export const confirmation = z.object({challengeId: id, code});
export type Confirmation = z.infer<typeof confirmation>;

/** What a code is asked for. It then confirms exactly this, on exactly that card. */
const codeIntent = z.discriminatedUnion('purpose', [
  z.object({purpose: z.literal('emi'), txnId: outsideId, months: tenure}),
  z.object({purpose: z.literal('hotlist'), reason: z.enum(HOTLIST_REASONS), withReplacement: z.boolean()}),
  z.object({purpose: z.literal('pin')}),
  z.object({purpose: z.literal('controls'), controls}),
]);
export type CodeIntent = z.infer<typeof codeIntent>;

export const codeRoutes = {
  'POST /otp/send': {
    summary: 'Send the SMS code that confirms a card action',
    body: z.object({cardId: outsideId, intent: codeIntent}),
    reply: challenge.extend({mobileMasked: z.string()}),
  },
  'POST /otp/resend': {summary: 'Void a code and send another', open: true, body: z.object({challengeId: id}), reply: challenge},
} satisfies RouteTable;
