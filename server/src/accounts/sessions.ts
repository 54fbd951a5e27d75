import {SESSION} from '@saakh/core';
import type {SessionGrant} from '@saakh/core/api';
import {and, eq, gt, sql} from 'drizzle-orm';

import {inSeconds} from '../clock';
import type {Queryable} from '../database/connection';
import {arg, prepared, preparedInsert} from '../database/prepared';
import type {Session, Visitor} from '../deps';
import type {Handler} from '../http/handlers';
import {audit} from '../operations/audit';
import {Refusal} from '../refusal';
import {digest, randomSecret} from '../secrets';
import {sessions, type User, users} from './tables';
import {profileOf} from './users';

const sessionColumns = {userId: users.id, cardholderId: users.cardholderId, passwordVersion: users.passwordVersion, expiresAt: sessions.expiresAt};
const ofItsUser = and(eq(users.id, sessions.userId), eq(users.passwordVersion, sessions.passwordVersion));
const isLive = and(eq(sessions.tokenHash, arg('tokenHash')), gt(sessions.expiresAt, arg('now')));

const readSession = prepared('read_session', db => db.select(sessionColumns).from(sessions).innerJoin(users, ofItsUser).where(isLive));
const extendSession = prepared('extend_session', db =>
  db
    .update(sessions)
    .set({expiresAt: sql`least(${arg('idleUntil')}, ${sessions.createdAt} + make_interval(secs => ${SESSION.longestSeconds}))`})
    .from(users)
    .where(and(ofItsUser, isLive))
    .returning(sessionColumns),
);
const insertSession = preparedInsert(sessions);
const deleteSession = prepared('delete_session', db => db.delete(sessions).where(eq(sessions.tokenHash, arg('tokenHash'))));

export const openSession = async (db: Queryable, user: User): Promise<SessionGrant> => {
  const token = randomSecret();
  const expiresInSeconds = SESSION.idleSeconds;
  await insertSession(db, {
    tokenHash: digest(token),
    userId: user.id,
    passwordVersion: user.passwordVersion,
    createdAt: new Date(),
    expiresAt: inSeconds(expiresInSeconds),
  });
  return {token, expiresInSeconds, profile: profileOf(user)};
};

export const sessionOf = async (db: Queryable, {token, address}: Visitor, {isActivity}: {isActivity: boolean}): Promise<Session> => {
  if (!token) throw new Refusal('session_ended');
  const tokenHash = digest(token);
  const [session] = await (isActivity ? extendSession : readSession)(db, {tokenHash, now: new Date(), idleUntil: inSeconds(SESSION.idleSeconds)});
  if (!session) throw new Refusal('session_ended');
  return {...session, tokenHash, address};
};

export const signOut: Handler<'POST /auth/logout'> = async ({db}, session) => {
  await deleteSession(db, session);
  await audit(db, 'signed_out', session);
  return {};
};
