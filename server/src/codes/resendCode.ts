import {CODE} from '@saakh/core';
import {and, eq, isNull} from 'drizzle-orm';

import {sessionOf} from '../accounts/sessions';
import {secondsAfter, secondsUntil} from '../clock';
import type {Handler} from '../http/handlers';
import {spendForAddress} from '../operations/budgets';
import {Refusal} from '../refusal';
import {describeChallenge, sendCode} from './sendCode';
import {challenges} from './tables';

export const resendCode: Handler<'POST /otp/resend'> = async (deps, visitor, {challengeId}) => {
  const {db} = deps;
  const isThis = and(eq(challenges.id, challengeId), isNull(challenges.usedAt));
  const [challenge] = await db.select().from(challenges).where(isThis);
  if (!challenge) throw new Refusal('resend_limit');

  if (!('cardId' in challenge.binding)) await spendForAddress(deps, visitor);
  else if ((await sessionOf(db, visitor, {isActivity: true})).cardholderId !== challenge.cardholderId) throw new Refusal('not_found');

  const {resends, sentAt} = challenge;
  if (resends >= CODE.resends) throw new Refusal('resend_limit');
  const retryAfterSeconds = secondsUntil(secondsAfter(sentAt, CODE.resendAfterSeconds));
  if (retryAfterSeconds > 0) throw new Refusal('resend_too_soon', {retryAfterSeconds});
  const claim = await db
    .update(challenges)
    .set({resends: resends + 1, sentAt: new Date()})
    .where(and(isThis, eq(challenges.resends, resends)));
  if (!claim.rowCount) throw new Refusal('resend_too_soon', {retryAfterSeconds: CODE.resendAfterSeconds});

  const {fresh} = await sendCode(deps, challengeId, challenge).catch(async (error: unknown) => {
    await db.update(challenges).set({resends, sentAt}).where(isThis);
    throw error;
  });
  await db.update(challenges).set(fresh).where(isThis);
  return describeChallenge(challengeId, resends + 1);
};
