import {DISPUTE_NOTE_MAX_LENGTH, DISPUTE_REASONS, HOTLIST_REASONS, REPLACEMENT_REASONS, REQUEST_STATUSES} from '@saakh/core';
import {fields, requestStep, versionedControls} from '@saakh/core/api';
import {z} from 'zod';

const {charge, count, date, id, instant, outsideId, paise, percent, tenure, text} = fields;

const instruction = z.discriminatedUnion('type', [
  z
    .object({type: z.literal('block'), liftedBy: z.enum(['holder', 'bank'])})
    .describe("Raises the status version even on a blocked card, and never weakens the bank's block"),
  z
    .object({type: z.literal('unblock'), statusVersion: count})
    .describe('Refused if the version is older. On a new card it also closes a predecessor that is not hot-listed'),
  z.object({type: z.literal('hotlist'), reason: z.enum(HOTLIST_REASONS)}),
  z.object({type: z.literal('replacement'), reason: z.enum([...REPLACEMENT_REASONS, ...HOTLIST_REASONS])}),
  z.object({type: z.literal('pin_change'), sealedPin: text(4000).describe('A compact JWE of {commandId, cardId, pin} for the key from getPinKey')}),
  z.object({type: z.literal('controls'), ...versionedControls.shape}).describe('Refused unless the version is the current one'),
  z.object({type: z.literal('dispute'), txnId: outsideId, reason: z.enum(DISPUTE_REASONS), note: text(DISPUTE_NOTE_MAX_LENGTH).nullable()}),
  z
    .object({type: z.literal('emi'), txnId: outsideId, months: tenure, annualRatePercent: percent, instalment: paise})
    .describe("The plan takes the command's id"),
]);
export type Instruction = z.infer<typeof instruction>;

export const cardCommand = z.object({
  commandId: id,
  reference: outsideId.describe('What the cardholder quotes to staff'),
  deadline: instant.describe('A command that arrives later is not carried out'),
  accountId: outsideId,
  cardId: outsideId,
  charge: charge.describe('What the cardholder agreed to. Any other charge refuses the command'),
  instruction,
});
export type CardCommand = z.infer<typeof cardCommand>;

const refusal = z.enum([
  'action_not_allowed',
  'blocked_by_bank',
  'card_changed',
  'quote_changed',
  'not_eligible',
  'already_converted',
  'replacement_open',
  'dispute_open',
  'not_delivered',
  'bank_refused',
]);
export type CommandRefusal = z.infer<typeof refusal>;

export const commandRecord = z
  .object({
    commandId: id,
    version: count.describe('Rises with each change of this record'),
    status: z.enum(REQUEST_STATUSES),
    rejection: z.object({code: refusal, note: text(500).nullable()}).nullable(),
    promisedBy: date.nullable(),
    timeline: z.array(requestStep).min(1),
  })
  .meta({id: 'CommandRecord'});
export type CommandRecord = z.infer<typeof commandRecord>;
