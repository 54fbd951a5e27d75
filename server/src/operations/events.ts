import {type SQL, sql} from 'drizzle-orm';

import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';
import {type Job, job} from '../jobs/enqueue';

export type Notice = {subject: string; text: string; bySmsToo?: boolean};

type Subject = {cardholderId?: string; cardId?: string; reference?: string; address?: string};

type Event = {event: Subject & {name: string; at: Date; jobs: Job[]}};

/**
 * A line for the audit trail, with any notice and jobs that follow from it. Notices go out afterwards,
 * so a mail server's trouble never fails the change that they are about.
 */
export const eventOf = (name: string, {cardholderId, cardId, reference, address}: Subject, notice?: Notice, ...jobs: Job[]): Event => {
  const channels = notice?.bySmsToo ? (['mail', 'sms'] as const) : (['mail'] as const);
  const notices =
    notice && cardholderId ? channels.map(channel => job('sendNotice', {cardholderId, channel, subject: notice.subject, text: notice.text})) : [];
  return {event: {name, at: new Date(), cardholderId, cardId, reference, address, jobs: [...jobs, ...notices]}};
};

/** Records an event. Put in a `returning`, it happens exactly if a row changed, with no transaction around it. */
export const recorded = (event: SQL): SQL => sql`record_event(${event})`;

export const EVENT = {event: 'json'};

export const EVENT_RECORDED: SQL = recorded(arg('event'));

const record = prepared('record_event', db => db.select({done: sql`true`}).from(EVENT_RECORDED));

export const recordEvent = async (db: Queryable, ...event: Parameters<typeof eventOf>): Promise<void> => {
  await record(db, eventOf(...event));
};
