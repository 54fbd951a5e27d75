import {CODE} from '@saakh/core';
import type {Confirmation} from '@saakh/core/api';
import {and, eq, gt, isNull, lt, type SQL, sql} from 'drizzle-orm';

import type {Queryable} from '../database/connection';
import {give, given, givenRows, type Shape} from '../database/given';
import {prepared} from '../database/prepared';
import type {Deps, Owner} from '../deps';
import {Refusal} from '../refusal';
import {hashCode} from './sendCode';
import {type Binding, type ChallengeRow, challenges} from './tables';

export type Attempt = {challengeId: string; binding: Binding; triedAt: Date; hashes: string[]};
export type Tried = Pick<ChallengeRow, 'cardholderId' | 'wrongTries' | 'usedAt'>;

const {id, binding, cardholderId, wrongTries, usedAt} = challenges;

export const ATTEMPT: Shape = {challengeId: id, binding, triedAt: usedAt, hashes: 'text[]'};

export const attemptOf = ({settings}: Deps, {challengeId, code}: Confirmation, boundTo: Binding): Attempt => ({
  challengeId,
  binding: boundTo,
  triedAt: new Date(),
  hashes: settings.SECRET_KEYS.map(key => hashCode(key, challengeId, code)),
});

const isRight = sql`${challenges.codeHash} = any(${given('hashes')})`;
const isUnspent = and(eq(id, given('challengeId')), eq(binding, given('binding')), isNull(usedAt), lt(wrongTries, CODE.tries));

/** Spends each right code among `attempts`, and counts each wrong one. A code that is expired, spent or void gives no row. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- a query's type is Drizzle's to infer
export const tryCodes = (db: Queryable, attempts: SQL) =>
  db
    .update(challenges)
    .set({usedAt: sql`case when ${isRight} then ${given('triedAt')} end`, wrongTries: sql`${wrongTries} + (not ${isRight})::int`})
    .from(attempts)
    .where(and(isUnspent, gt(challenges.expiresAt, given('triedAt'))))
    .returning({id, cardholderId, wrongTries, usedAt});

const findUnspent = prepared('find_unspent_code', db => db.select({id}).from(challenges).innerJoin(givenRows(ATTEMPT), isUnspent));

/** Whose code the attempt spent, or why it spent none. */
export const verdictOn = async (db: Queryable, attempt: Attempt, tried: Tried | null | undefined): Promise<Owner | Refusal> => {
  if (!tried) return new Refusal((await findUnspent(db, give(ATTEMPT, [attempt]))).length > 0 ? 'code_expired' : 'code_void');
  if (!tried.usedAt || !tried.cardholderId) return new Refusal('wrong_code', {triesLeft: CODE.tries - tried.wrongTries});
  return {cardholderId: tried.cardholderId};
};

/** Only for the attempt that spent the code, when it has bought nothing. */
export const returnCode = async (db: Queryable, {challengeId}: Attempt): Promise<void> => {
  await db.update(challenges).set({usedAt: null}).where(eq(id, challengeId));
};
