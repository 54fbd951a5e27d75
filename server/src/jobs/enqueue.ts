import type {Language} from '@saakh/core';
import {sql} from 'drizzle-orm';

import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';

export type JobPayloads = {
  creditPayment: {paymentId: string};
  syncHistory: {cardholderId: string; cardId: string};
  sendNotice: {cardholderId: string; channel: 'mail' | 'sms'; subject: string; text: string; language?: Language};
};

/** Named as the queue's `job_spec` has it. */
export type Job = {identifier: string; payload: object; job_key?: string; priority: number};

/** Lower runs first: money never waits behind mail. */
const PRIORITIES: Record<keyof JobPayloads, number> = {creditPayment: -1, syncHistory: 1, sendNotice: 2};

/** Queueing a `key` again replaces the job that has it, even one that a dead worker holds. */
export const job = <Name extends keyof JobPayloads>(name: Name, payload: JobPayloads[Name], key?: string): Job => ({
  identifier: name,
  payload,
  job_key: key && `${name}:${key}`,
  priority: PRIORITIES[name],
});

const addJob = prepared('add_job', db => db.select({done: sql`true`}).from(sql`enqueue_all(${arg('jobs')})`));

export const enqueue = async (db: Queryable, queued: Job): Promise<void> => {
  await addJob(db, {jobs: JSON.stringify([queued])});
};
