import {sql} from 'drizzle-orm';

import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';

export type JobPayloads = {
  creditPayment: {paymentId: string};
  syncHistory: {cardholderId: string; cardId: string};
  sendNotice: {cardholderId: string; channel: 'mail' | 'sms'; subject: string; text: string};
};

/** Lower runs first: money never waits behind mail. */
const PRIORITIES: Record<keyof JobPayloads, number> = {creditPayment: -1, syncHistory: 1, sendNotice: 2};

const addJob = prepared('add_job', db =>
  db
    .select({id: sql`id`})
    .from(sql`graphile_worker.add_job(${arg('name')}, ${arg('payload')}, job_key => ${arg('key')}, priority => ${arg('priority')})`),
);

/** Inside a transaction, the job commits with it. Adding a `key` again replaces the job that has it, even one that a dead worker holds. */
export const enqueue = async <Name extends keyof JobPayloads>(db: Queryable, name: Name, payload: JobPayloads[Name], key?: string): Promise<void> => {
  await addJob(db, {name, payload, key: key && `${name}:${key}`, priority: PRIORITIES[name]});
};
