import type {Received} from '@saakh/core/api';

import type {User} from './tables';
import {issueTicket} from './tickets';
import {startChallenge} from '../codes/sendCode';
import {withCode} from '../codes/withCode';
import type {Deps} from '../deps';
import {findUserNamed, findUserOf, userOf} from './users';
import {userNameNotice} from './wording';
import type {Handler} from '../http/handlers';
import {spend, spendForAddress} from '../operations/budgets';
import {recordEvent} from '../operations/events';
import {keyedDigest} from '../secrets';

const findClaimedUser = async (deps: Deps, claim: Received<'POST /auth/recover'>): Promise<User | undefined> => {
  if (claim.forgot === 'password') return findUserNamed(deps.db, claim.userName);
  await spend(deps, 'card_number', claim.cardNumber);
  const {match} = await deps.cardSystem.findCard({cardNumber: claim.cardNumber, birthDate: claim.birthDate});
  // Looked up even with no match, to take the same time.
  return findUserOf(deps.db, {cardholderId: match && !match.isCorporate ? match.cardholderId : ''});
};

/** A stranger gets a decoy challenge, and budgets follow what was typed, so that nothing in the replies tells who is a customer. */
export const startRecovery: Handler<'POST /auth/recover'> = async (deps, visitor, claim) => {
  await spendForAddress(deps, visitor);
  const user = await findClaimedUser(deps, claim);
  const forPassword = claim.forgot === 'password';
  return startChallenge(deps, {
    cardholderId: user?.cardholderId ?? null,
    payer: keyedDigest(deps.settings.SECRET_KEYS[0], forPassword ? claim.userName : claim.cardNumber),
    binding: {purpose: 'recover', forgot: claim.forgot},
    action: forPassword ? 'reset your password' : 'see your user name',
  });
};

export const revealUserName: Handler<'POST /auth/recover/user-name'> = (deps, {address}, confirmation) =>
  withCode(deps, confirmation, {purpose: 'recover', forgot: 'user_name'}, async (tx, owner) => {
    const {userName} = await userOf(tx, owner);
    await recordEvent(tx, 'user_name_recovered', {...owner, address}, userNameNotice(userName));
    return {userName};
  });

export const checkResetCode: Handler<'POST /auth/recover/otp'> = (deps, _, confirmation) =>
  withCode(deps, confirmation, {purpose: 'recover', forgot: 'password'}, (tx, owner) => issueTicket(tx, 'reset_password', owner));
