import {LOCKOUT} from '@saakh/core';
import {and, eq, getTableColumns, gt, sql} from 'drizzle-orm';

import {secondsUntil} from '../clock';
import {batched, batchedWrite} from '../database/batched';
import type {Queryable} from '../database/connection';
import {arg, prepared} from '../database/prepared';
import {Refusal} from '../refusal';
import {signInTries} from './tables';

const {subject, failures, lockedUntil} = signInTries;
const now = sql`excluded.last_try_at`;
const lockHasEnded = sql`${lockedUntil} <= ${now}`;
const newLock = sql`${now} + make_interval(secs => ${LOCKOUT.seconds})`;

const addTry = batchedWrite('add_sign_in_tries', 'subject', getTableColumns(signInTries), (db, tries) =>
  db
    .insert(signInTries)
    .select(sql`select * from ${tries}`)
    .onConflictDoUpdate({
      target: subject,
      set: {
        lastTryAt: now,
        failures: sql`case when ${lockHasEnded} then 1 else ${failures} + 1 end`,
        lockedUntil: sql`case when ${lockHasEnded} then null when ${failures} + 1 = ${LOCKOUT.failures} then ${newLock} else ${lockedUntil} end`,
      },
    })
    .returning({subject, failures, lockedUntil}),
);
const deleteTries = batched('delete_sign_in_tries', {subject}, (db, matches) => db.delete(signInTries).where(matches).returning({subject}));
const findLock = prepared('find_lock', db =>
  db
    .select({lockedUntil})
    .from(signInTries)
    .where(and(eq(subject, arg('subject')), gt(lockedUntil, arg('now')))),
);

const lock = (until: Date): Refusal => new Refusal('locked', {retryAfterSeconds: secondsUntil(until)});

/**
 * Counts a try as failed before its password is checked, so that tries made together cannot outrun the count.
 * Refuses during a lock, and otherwise returns what to say if the password turns out wrong.
 */
export const countTry = async (db: Queryable, who: string): Promise<Refusal> => {
  const tries = await addTry(db, {subject: who, failures: 1, lastTryAt: new Date()});
  if (!tries?.lockedUntil) return new Refusal('wrong_credentials', {triesLeft: LOCKOUT.failures - (tries?.failures ?? 0)});
  if (tries.failures > LOCKOUT.failures) throw lock(tries.lockedUntil);
  return lock(tries.lockedUntil);
};

export const clearTries = async (db: Queryable, userId: string): Promise<void> => {
  await deleteTries(db, {subject: userId});
};

export const refuseIfLocked = async (db: Queryable, userId: string): Promise<void> => {
  const [tries] = await findLock(db, {subject: userId, now: new Date()});
  if (tries?.lockedUntil) throw lock(tries.lockedUntil);
};
