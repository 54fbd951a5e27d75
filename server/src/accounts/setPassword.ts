import {and, eq} from 'drizzle-orm';

import {spend} from '../operations/budgets';
import {Refusal} from '../refusal';
import {inHashingSlot} from './hashingSlots';
import {hashPassword, matchesPassword} from './passwords';
import {devices, sessions, type User, users} from './tables';
import {holderOfTicket, spendTicket} from './tickets';
import {userOf} from './users';
import {ACCOUNT_NOTICES} from './wording';
import {type Queryable, transaction} from '../database/connection';
import type {Handler} from '../http/handlers';
import {recordEvent} from '../operations/events';

/** Ends every session and device. False if the password changed after `user` was read. */
const replacePassword = async (tx: Queryable, user: User, passwordHash: string): Promise<boolean> => {
  const {rowCount} = await tx
    .update(users)
    .set({passwordHash, passwordVersion: user.passwordVersion + 1})
    .where(and(eq(users.id, user.id), eq(users.passwordVersion, user.passwordVersion)));
  await tx.delete(devices).where(eq(devices.userId, user.id));
  return rowCount === 1;
};

export const resetPassword: Handler<'POST /auth/recover/password'> = async ({db}, {address}, {ticket, password}) => {
  const owner = await holderOfTicket(db, 'reset_password', ticket);
  const passwordHash = await hashPassword(password);
  return transaction(db, async tx => {
    await spendTicket(tx, 'reset_password', ticket);
    if (!(await replacePassword(tx, await userOf(tx, owner), passwordHash))) throw new Refusal('busy');
    await recordEvent(tx, 'password_reset', {...owner, address}, ACCOUNT_NOTICES.passwordReset);
    return {};
  });
};

export const changePassword: Handler<'POST /auth/password'> = async (deps, session, {currentPassword, newPassword}) => {
  await spend(deps, 'password_changes', session.cardholderId);
  const user = await userOf(deps.db, session);
  if (!(await inHashingSlot(() => matchesPassword(user.passwordHash, currentPassword)))) throw new Refusal('wrong_password');
  const passwordHash = await hashPassword(newPassword);
  return transaction(deps.db, async tx => {
    if (!(await replacePassword(tx, user, passwordHash))) throw new Refusal('wrong_password');
    await tx
      .update(sessions)
      .set({passwordVersion: user.passwordVersion + 1})
      .where(eq(sessions.tokenHash, session.tokenHash));
    await recordEvent(tx, 'password_changed', session, ACCOUNT_NOTICES.passwordChanged);
    return {};
  });
};
