import {randomUUID} from 'node:crypto';

import {maskEmail, maskMobile} from '@saakh/core';
import type {Profile} from '@saakh/core/api';

import {batched} from '../database/batched';
import type {Queryable} from '../database/connection';
import type {Owner} from '../deps';
import type {Holder} from '../ports/cardSystem';
import {Refusal} from '../refusal';
import {type User, users} from './tables';

const byName = batched('users_by_name', {userName: users.userName}, (db, matches) => db.select().from(users).where(matches));
const byHolder = batched('users_by_holder', {cardholderId: users.cardholderId}, (db, matches) => db.select().from(users).where(matches));

export const findUserNamed = async (db: Queryable, userName: string): Promise<User | undefined> => (await byName(db, {userName}))[0];

export const findUserOf = async (db: Queryable, {cardholderId}: Owner): Promise<User | undefined> => (await byHolder(db, {cardholderId}))[0];

export const userOf = async (db: Queryable, owner: Owner): Promise<User> => {
  const user = await findUserOf(db, owner);
  if (!user) throw new Refusal('session_ended');
  return user;
};

/** All that is stored of a holder's contacts. */
export const maskedContacts = ({name, mobile, email}: Holder): Pick<User, 'name' | 'mobileMasked' | 'emailMasked'> => ({
  name,
  mobileMasked: mobile ? maskMobile(mobile) : '',
  emailMasked: email ? maskEmail(email) : '',
});

export const newUser = (login: Pick<User, 'cardholderId' | 'userName' | 'passwordHash'>, holder: Holder): User => ({
  id: randomUUID(),
  passwordVersion: 1,
  remindersOn: true,
  language: 'en',
  createdAt: new Date(),
  ...login,
  ...maskedContacts(holder),
});

export const profileOf = ({id, userName, name, mobileMasked, emailMasked, remindersOn, language}: User): Profile => ({
  userId: id,
  userName,
  name,
  mobileMasked,
  emailMasked,
  remindersOn,
  language,
});
