import {randomInt, randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';

import {CODE, maskMobile} from '@saakh/core';
import type {Challenge} from '@saakh/core/api';

import {inSeconds} from '../clock';
import {batchedInsert} from '../database/batched';
import type {Deps} from '../deps';
import {refund, spend} from '../operations/budgets';
import type {Holder} from '../ports/cardSystem';
import {Refusal} from '../refusal';
import {keyedDigest, randomSecret} from '../secrets';
import {type ChallengeRow, challenges} from './tables';

/** `holder` is for a caller that has just read the contacts from the card system itself. */
type Purpose = Pick<ChallengeRow, 'cardholderId' | 'payer' | 'binding' | 'action'> & {holder?: Holder};
type SentCode = {fresh: Pick<ChallengeRow, 'codeHash' | 'wrongTries' | 'sentAt' | 'expiresAt'>; mobileMasked?: string};

export const hashCode = (key: string, challengeId: string, code: string): string => keyedDigest(key, `${challengeId.toLowerCase()}:${code}`);

export const describeChallenge = (challengeId: string, resends: number): Challenge => ({
  challengeId,
  expiresInSeconds: CODE.validSeconds,
  resendInSeconds: CODE.resendAfterSeconds,
  resendsLeft: CODE.resends - resends,
});

const textCode = async ({sms, settings}: Deps, {mobile}: Holder, action: string, code: string): Promise<string> => {
  if (!mobile) throw new Refusal('contact_missing');
  await sms.send({
    to: mobile,
    text: `${code} is your Saakh code to ${action}. It is valid for 5 minutes. Never share it, even with ${settings.BANK_NAME}.`,
  });
  return maskMobile(mobile);
};

/** Sends a new code and returns what to store of it. It is stored only afterwards, so a code that was not sent can never be guessed at. */
export const sendCode = async (deps: Deps, challengeId: string, {cardholderId, payer, binding, action, holder}: Purpose): Promise<SentCode> => {
  const budget = ['cardId' in binding ? 'signed_in_codes' : 'signed_out_codes', `${binding.purpose}:${payer}`] as const;
  await spend(deps, ...budget);
  const code = cardholderId ? String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0') : randomSecret();
  const fresh = {
    codeHash: hashCode(deps.settings.SECRET_KEYS[0], challengeId, code),
    wrongTries: 0,
    sentAt: new Date(),
    expiresAt: inSeconds(CODE.validSeconds),
  };
  if (!cardholderId) return {fresh};

  const text = async (): Promise<string> => textCode(deps, holder ?? (await deps.cardSystem.getHolder({cardholderId})), action, code);
  if (binding.purpose === 'recover') {
    // Waiting for the SMS, or reporting its failure, would tell a customer from a stranger. The failure is logged where it happens.
    setImmediate()
      .then(text)
      .catch(() => undefined);
    return {fresh};
  }
  try {
    return {fresh, mobileMasked: await text()};
  } catch (error) {
    await refund(deps, ...budget);
    throw error;
  }
};

const insertChallenge = batchedInsert(challenges, 'id');

export const startChallenge = async (deps: Deps, purpose: Purpose): Promise<Challenge & {mobileMasked?: string}> => {
  const id = randomUUID();
  const {fresh, mobileMasked} = await sendCode(deps, id, purpose);
  await insertChallenge(deps.db, {id, resends: 0, usedAt: null, ...purpose, ...fresh});
  return {...describeChallenge(id, 0), mobileMasked};
};
