import {z} from 'zod';

import {cardChoice, date, id, instant, month, outsideId, paise, signedPaise} from './fields';
import type {RouteTable} from './route';

/** A closed cycle: previousBalance − credits + purchases + charges = closingBalance. */
export const closedCycle = z.object({
  fromDate: date,
  statementDate: date,
  dueDate: date,
  previousBalance: signedPaise,
  credits: paise,
  purchases: paise.describe('Debits of every category but `fee`, instalments included'),
  charges: paise.describe('Debits of category `fee`: fees, finance charges and GST'),
  closingBalance: signedPaise,
  totalDue: paise,
  minimumDue: paise,
  creditLimit: paise,
  availableLimit: signedPaise,
  cashLimit: paise,
});
export type ClosedCycle = z.infer<typeof closedCycle>;

const statement = z.object({id, cardId: outsideId, fromDate: date, toDate: date, fileUri: z.string(), fileName: z.string(), generatedAt: instant});

export const statementRoutes = {
  'GET /statements/cycles': {
    summary: 'The last twelve closed cycles, newest first',
    query: cardChoice,
    reply: z.object({cycles: z.array(closedCycle)}),
  },
  'POST /statements': {
    summary: 'Draw the statement for a period',
    body: z.object({cardId: outsideId, fromMonth: month, toMonth: month}),
    reply: statement,
  },
  'GET /statements/:statementId/file': {summary: 'Download a statement', params: z.object({statementId: id}), file: 'application/pdf'},
} satisfies RouteTable;
