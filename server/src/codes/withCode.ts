import {CODE} from '@saakh/core';
import type {Confirmation} from '@saakh/core/api';
import {and, eq, gt, isNull, lt, sql} from 'drizzle-orm';

import {type Queryable, transaction} from '../database/connection';
import {arg, prepared} from '../database/prepared';
import type {Deps, Owner} from '../deps';
import {Refusal} from '../refusal';
import {hashCode} from './sendCode';
import {type Binding, challenges} from './tables';

const {cardholderId, wrongTries, usedAt} = challenges;
const isRight = sql`${challenges.codeHash} = any(${arg('hashes')})`;
const isUnspent = and(eq(challenges.id, arg('challengeId')), eq(challenges.binding, arg('binding')), isNull(usedAt), lt(wrongTries, CODE.tries));

const tryCode = prepared('try_code', db =>
  db
    .update(challenges)
    .set({usedAt: sql`case when ${isRight} then ${arg('now')}::timestamptz end`, wrongTries: sql`${wrongTries} + (not ${isRight})::int`})
    .where(and(isUnspent, gt(challenges.expiresAt, arg('now'))))
    .returning({cardholderId, wrongTries, usedAt}),
);
const findUnspent = prepared('find_unspent_code', db => db.select({id: challenges.id}).from(challenges).where(isUnspent));

/** Spends a code and does `work` in one transaction: if the work fails, the code is still good. */
export const withCode = async <Result>(
  {db, settings}: Deps,
  {challengeId, code}: Confirmation,
  binding: Binding,
  work: (tx: Queryable, owner: Owner) => Promise<Result>,
): Promise<Result> => {
  const attempt = {challengeId, binding, now: new Date(), hashes: settings.SECRET_KEYS.map(key => hashCode(key, challengeId, code))};
  // Refusals are returned, since throwing would also roll back the count of wrong tries.
  const outcome = await transaction(db, async tx => {
    const [tried] = await tryCode(tx, attempt);
    if (!tried) return new Refusal((await findUnspent(tx, attempt)).length > 0 ? 'code_expired' : 'code_void');
    if (!tried.usedAt || !tried.cardholderId) return new Refusal('wrong_code', {triesLeft: CODE.tries - tried.wrongTries});
    return work(tx, {cardholderId: tried.cardholderId});
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
