import {takeOverDevice} from './devices';
import {hashPassword} from './passwords';
import {openSession} from './sessions';
import {users} from './tables';
import {holderOfTicket, issueTicket, spendTicket} from './tickets';
import {findUserOf, maskedContacts, newUser} from './users';
import {ACCOUNT_NOTICES} from './wording';
import {startChallenge} from '../codes/sendCode';
import {withCode} from '../codes/withCode';
import {batchedInsert} from '../database/batched';
import {transaction} from '../database/connection';
import type {Handler} from '../http/handlers';
import {spend, spendForAddress} from '../operations/budgets';
import {Refusal} from '../refusal';

const insertUser = batchedInsert(users, 'id');

export const verifyCard: Handler<'POST /register/verify-card'> = async (deps, visitor, details) => {
  await spendForAddress(deps, visitor);
  await spend(deps, 'card_number', details.cardNumber);
  const {match} = await deps.cardSystem.findCard(details);
  if (!match) throw new Refusal('card_mismatch');
  if (match.isCorporate) throw new Refusal('corporate_card');
  if (match.status !== 'active') throw new Refusal('card_not_active');

  const {cardholderId} = match;
  const holder = await deps.cardSystem.getHolder({cardholderId});
  const {mobileMasked, emailMasked} = maskedContacts(holder);
  if (!mobileMasked || !emailMasked) throw new Refusal('contact_missing');
  const challenge = await startChallenge(deps, {
    cardholderId,
    holder,
    payer: cardholderId,
    binding: {purpose: 'register'},
    action: 'register your card',
  });
  return {...challenge, mobileMasked, emailMasked};
};

export const checkRegistrationCode: Handler<'POST /register/otp'> = (deps, _, confirmation) =>
  withCode(deps, confirmation, {purpose: 'register'}, async (tx, owner) => {
    if (await findUserOf(tx, owner)) throw new Refusal('already_registered');
    return issueTicket(tx, 'register', owner);
  });

export const completeRegistration: Handler<'POST /register/complete'> = async (deps, {address}, {ticket, userName, password, deviceId}) => {
  const owner = await holderOfTicket(deps.db, 'register', ticket);
  await spend(deps, 'user_names', owner.cardholderId);
  const [holder, passwordHash] = await Promise.all([deps.cardSystem.getHolder(owner), hashPassword(password)]);
  const user = newUser({...owner, userName, passwordHash}, holder);

  return transaction(deps.db, async tx => {
    await spendTicket(tx, 'register', ticket);
    if (!(await insertUser(tx, user))) throw new Refusal((await findUserOf(tx, owner)) ? 'already_registered' : 'user_name_taken');
    await takeOverDevice(tx, user, deviceId);
    return openSession(tx, user, 'registered', {...owner, address}, ACCOUNT_NOTICES.registered);
  });
};
