import {auditEvents} from './tables';
import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';

type Subject = {cardholderId?: string; cardId?: string; reference?: string; address?: string};

const insertEvent = prepared('audit', db =>
  db.insert(auditEvents).values({
    at: arg('at'),
    event: arg('event'),
    cardholderId: arg('cardholderId'),
    cardId: arg('cardId'),
    reference: arg('reference'),
    address: arg('address'),
  }),
);

export const audit = async (db: Queryable, event: string, {cardholderId, cardId, reference, address}: Subject): Promise<void> => {
  await insertEvent(db, {at: new Date(), event, cardholderId, cardId, reference, address});
};
