import {and, eq, type SQL, sql} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';

import {batchedWrite} from '../database/batched';
import type {Queryable} from '../database/connection';
import {asGiven, given, type Shape} from '../database/given';
import {arg, prepared, type Values} from '../database/prepared';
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

export const EVENT = {event: 'json'};

/** Records the `event` of each of `rows`. Selected from the rows that a statement changed, it commits with them, with no transaction around it. */
export const eventsOf = (rows: SQL): SQL => sql`(select record_events(json_agg(event)) from ${rows})`;

/** Sets `columns` on the row with the caller's `id` and records the caller's `event`, or does neither and says false if `onlyIf` fails. `reads` is what else that is given. */
export const auditedUpdate = (
  name: string,
  table: PgTable & {id: PgColumn},
  columns: Shape,
  onlyIf: SQL,
  reads: Shape = {},
): ((db: Queryable, change: {id: string} & Event & Values) => Promise<boolean>) => {
  const update = batchedWrite(name, 'id', {id: table.id, ...columns, ...reads, ...EVENT}, (db, changes) => {
    const changed = db.$with('changed').as(
      db
        .update(table)
        .set(asGiven(columns))
        .from(changes)
        .where(and(eq(table.id, given('id')), onlyIf))
        .returning({id: table.id, event: given('event').as('event')}),
    );
    return db
      .with(changed)
      .select({id: changed.id, recorded: eventsOf(sql`changed`)})
      .from(changed);
  });
  return async (db, change) => (await update(db, change)) !== undefined;
};

const record = prepared('record_event', db => db.select({done: sql`true`}).from(sql`record_events(${arg('events')})`));

export const recordEvent = async (db: Queryable, ...event: Parameters<typeof eventOf>): Promise<void> => {
  await record(db, {events: JSON.stringify([eventOf(...event).event])});
};
