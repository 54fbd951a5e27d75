import {z} from 'zod';

import {
  CHARGED_SERVICES,
  DISPUTE_NOTE_MAX_LENGTH,
  DISPUTE_REASONS,
  HOTLIST_REASONS,
  REPLACEMENT_REASONS,
  REQUEST_STATUSES,
  REQUEST_TYPES,
} from '../requests';
import {confirmation} from './codes';
import {apiError, cardChoice, charge, command, controls, count, date, errorCode, id, instant, lastFour, outsideId, paise, pin, text} from './fields';
import type {RouteTable} from './route';

export const requestStep = z.object({status: z.enum(REQUEST_STATUSES), at: instant, note: text(500).nullable()});
export type RequestStep = z.infer<typeof requestStep>;

const serviceRequest = z
  .object({
    id,
    cardId: outsideId,
    lastFour,
    type: z.enum(REQUEST_TYPES),
    reason: z.enum([...HOTLIST_REASONS, ...REPLACEMENT_REASONS, ...DISPUTE_REASONS, 'no_phone']).nullable(),
    disputed: z.object({txnId: outsideId, merchant: z.string(), amount: paise, note: z.string().nullable()}).nullable(),
    charge,
    status: z.enum(REQUEST_STATUSES),
    confirming: z.boolean().describe('Whether the bank took it is not yet known'),
    rejection: z.object({code: errorCode, note: z.string().nullable()}).nullable(),
    reference: z.string(),
    promisedBy: date.nullable(),
    late: z.boolean().describe('Still open after the promised date'),
    timeline: z.array(requestStep).describe('Oldest first'),
    createdAt: instant,
    updatedAt: instant,
  })
  .meta({id: 'ServiceRequest'});
export type ServiceRequest = z.infer<typeof serviceRequest>;

export const versionedControls = z.object({controls, version: count});

const charged = command.extend({charge});
const makesRequest = {reply: serviceRequest, confirms: true} as const;

export const requestRoutes = {
  'GET /services': {
    summary: "Each service's charge, and the address that a new card goes to",
    query: cardChoice,
    reply: z.object({charges: z.record(z.enum(CHARGED_SERVICES), charge), address: z.string()}),
  },
  'POST /services/block': {
    summary: 'Block a card. With noPhone only the bank can lift the block',
    body: charged.extend({noPhone: z.boolean().default(false)}),
    ...makesRequest,
  },
  'POST /services/unblock': {summary: "Lift the holder's own block, or start using a new card", body: charged, ...makesRequest},
  'POST /services/hotlist': {
    summary: 'Hot-list a card for good. With replacementCharge, then ask for a new one',
    body: charged.extend({reason: z.enum(HOTLIST_REASONS), replacementCharge: charge.optional(), confirmation}),
    reply: serviceRequest.extend({replacement: serviceRequest.nullable(), replacementRefusal: apiError.nullable()}),
    confirms: true,
  },
  'POST /services/replace': {summary: 'Ask for a new card', body: charged.extend({reason: z.enum(REPLACEMENT_REASONS)}), ...makesRequest},
  'POST /services/pin': {summary: 'Change the PIN', body: charged.extend({pin, confirmation}), ...makesRequest},
  'GET /services/controls': {summary: "A card's switches and daily limits", query: cardChoice, reply: versionedControls},
  'POST /services/controls': {
    summary: 'Replace the controls of that version. Loosening any needs the confirmation',
    body: command.extend({...versionedControls.shape, confirmation: confirmation.optional()}),
    ...makesRequest,
  },
  'POST /services/dispute': {
    summary: 'Report a transaction',
    body: command.extend({txnId: outsideId, reason: z.enum(DISPUTE_REASONS), note: text(DISPUTE_NOTE_MAX_LENGTH).optional()}),
    ...makesRequest,
  },
  'GET /requests': {
    summary: 'Service requests, newest first',
    query: cardChoice,
    reply: z.object({requests: z.array(serviceRequest), bankResponding: z.boolean()}),
  },
} satisfies RouteTable;
