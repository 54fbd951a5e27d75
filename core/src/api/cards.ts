import {z} from 'zod';

import {BLOCK_SOURCES, CARD_STATUSES} from '../cards';
import {cardChoice, creditTerms, date, instant, lastFour, outsideId, paise, signedPaise, text} from './fields';
import {payment} from './payments';
import type {RouteTable} from './route';

export const card = z.object({
  cardId: outsideId,
  lastFour,
  variant: text(40),
  nameOnCard: text(100),
  status: z.enum(CARD_STATUSES),
  blockedBy: z.enum(BLOCK_SOURCES).nullable().describe('Set while blocked. `issue` is a new card that its holder has yet to unblock'),
  replacesCardId: outsideId.nullable(),
});
export type Card = z.infer<typeof card>;

/** These belong to the card account, so they carry over to a replacement. */
export const accountFigures = z.object({
  creditLimit: paise,
  availableLimit: signedPaise,
  cashLimit: paise,
  totalDue: paise.describe('What is still unpaid of the last statement'),
  minimumDue: paise,
  creditBalance: paise,
  dueDate: date.nullable(),
  lastStatementDate: date.nullable(),
  businessDate: date.describe("The card system's today"),
  terms: creditTerms,
});
export type AccountFigures = z.infer<typeof accountFigures>;

const cardSummary = z.object({
  ...card.shape,
  ...accountFigures.shape,
  maskedNumber: z.string(),
  cards: z.array(card).describe("All of the holder's retail cards, newest first"),
  openPayment: payment.nullable(),
  beingApplied: paise.describe('Received by the gateway and not yet in the dues'),
  asOf: instant,
  bankResponding: z.boolean().describe('False when this is the stored summary, true at asOf'),
});
export type CardSummary = z.infer<typeof cardSummary>;

export const cardRoutes = {
  'GET /card': {summary: "A card's status, limits and dues", query: cardChoice, reply: cardSummary},
} satisfies RouteTable;
