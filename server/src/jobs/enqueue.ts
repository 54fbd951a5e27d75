import type {Language} from '@saakh/core';
import {sql} from 'drizzle-orm';

import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';

export type JobPayloads = {
  creditPayment: {paymentId: string};
  syncHistory: {cardholderId: string; cardId: string};
  sendNotice: {cardholderId: string; channel: 'mail' | 'sms'; subject: string; text: string; language?: Language};
};

export type Job = {name: string; payload: object; key?: string; priority: number};

/** Lower runs first: money never waits behind mail. */
const PRIORITIES: Record<keyof JobPayloads, number> = {creditPayment: -1, syncHistory: 1, sendNotice: 2};

/** Queueing a `key` again replaces the job that has it, even one that a dead worker holds. */
export const job = <Name extends keyof JobPayloads>(name: Name, payload: JobPayloads[Name], key?: string): Job => ({
  name,
  payload,
  key: key && `${name}:${key}`,
  priority: PRIORITIES[name],
});

const addJob = prepared('add_job', db => db.select({done: sql`true`}).from(sql`enqueue(${arg('queued')})`));

export const enqueue = async (db: Queryable, queued: Job): Promise<void> => {
  await addJob(db, {queued});
};
