import {and, eq, gt, type SQL} from 'drizzle-orm';

import {inSeconds, MINUTE} from '../clock';
import {batchedInsert} from '../database/batched';
import type {Queryable} from '../database/connection';
import type {Owner} from '../deps';
import {Refusal} from '../refusal';
import {digest, randomSecret} from '../secrets';
import {tickets} from './tables';

type Purpose = (typeof tickets.$inferSelect)['purpose'];

const insertTicket = batchedInsert(tickets, 'ticketHash');

export const issueTicket = async (db: Queryable, purpose: Purpose, {cardholderId}: Owner): Promise<{ticket: string}> => {
  const ticket = randomSecret();
  await insertTicket(db, {ticketHash: digest(ticket), purpose, cardholderId, expiresAt: inSeconds(15 * MINUTE)});
  return {ticket};
};

const isLive = (purpose: Purpose, ticket: string): SQL | undefined =>
  and(eq(tickets.ticketHash, digest(ticket)), eq(tickets.purpose, purpose), gt(tickets.expiresAt, new Date()));

export const holderOfTicket = async (db: Queryable, purpose: Purpose, ticket: string): Promise<Owner> => {
  const [owner] = await db.select({cardholderId: tickets.cardholderId}).from(tickets).where(isLive(purpose, ticket));
  if (!owner) throw new Refusal('ticket_expired');
  return owner;
};

/** If the transaction then fails, the ticket is good again. */
export const spendTicket = async (tx: Queryable, purpose: Purpose, ticket: string): Promise<void> => {
  const {rowCount} = await tx.delete(tickets).where(isLive(purpose, ticket));
  if (!rowCount) throw new Refusal('ticket_expired');
};
