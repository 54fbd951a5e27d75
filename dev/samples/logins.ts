import {hashPassword} from '@saakh/server/accounts/passwords';
import {type User, users} from '@saakh/server/accounts/tables';
import {newUser} from '@saakh/server/accounts/users';
import type {Queryable} from '@saakh/server/database/connection';

import {SAMPLE_PASSWORD} from './cardholders';
import type {BankHolder} from '../bank/state';

let sampleHash: Promise<string> | undefined;

/** Registers holders without taking them through the three steps. */
export const addLogins = async (db: Queryable, logins: {holder: BankHolder; userName: string}[]): Promise<User[]> => {
  const passwordHash = await (sampleHash ??= hashPassword(SAMPLE_PASSWORD));
  const rows = logins.map(({holder, userName}) => newUser({cardholderId: holder.cardholderId, userName, passwordHash}, holder));
  await db.insert(users).values(rows);
  return rows;
};
