import {SESSION} from '@saakh/core';
import type {SessionGrant} from '@saakh/core/api';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {inSeconds} from '../clock';
import {sessions, type User, users} from './tables';
import {profileOf} from './users';
import {batched, batchedWrite} from '../database/batched';
import type {Queryable} from '../database/connection';
import {given, givenColumns} from '../database/given';
import {arg} from '../database/prepared';
import type {Session, Visitor} from '../deps';
import type {Handler} from '../http/handlers';
import {EVENT, eventOf, eventsOf} from '../operations/events';
import {Refusal} from '../refusal';
import {digest, randomSecret} from '../secrets';

const sessionColumns = {
  tokenHash: sessions.tokenHash,
  userId: users.id,
  cardholderId: users.cardholderId,
  passwordVersion: users.passwordVersion,
  expiresAt: sessions.expiresAt,
};
const ofItsUser = and(eq(users.id, sessions.userId), eq(users.passwordVersion, sessions.passwordVersion));
const byToken = {tokenHash: sessions.tokenHash};
const isLive = sql`${sessions.expiresAt} > all(${arg('now')})`;

const readSession = batched('read_sessions', byToken, (db, matches) =>
  db.select(sessionColumns).from(sessions).innerJoin(users, ofItsUser).where(and(matches, isLive)),
);
const extendSession = batched('extend_sessions', byToken, (db, matches) =>
  db
    .update(sessions)
    .set({expiresAt: sql`least((${arg('idleUntil')}::timestamptz[])[1], ${sessions.createdAt} + make_interval(secs => ${SESSION.longestSeconds}))`})
    .from(users)
    .where(and(ofItsUser, matches, isLive))
    .returning(sessionColumns),
);
const insertSession = batchedWrite('insert_sessions', 'tokenHash', {...getTableColumns(sessions), ...EVENT}, (db, opened) =>
  db
    .insert(sessions)
    .select(sql`select ${givenColumns(sessions)} from ${opened}`)
    .returning({...byToken, recorded: eventsOf(opened)}),
);
const deleteSession = batchedWrite('delete_sessions', 'tokenHash', {...byToken, ...EVENT}, (db, closed) =>
  db
    .delete(sessions)
    .where(sql`${sessions.tokenHash} = any(array(select ${given('tokenHash')} from ${closed}))`)
    .returning({...byToken, recorded: eventsOf(closed)}),
);

export const openSession = async (db: Queryable, user: User, ...event: Parameters<typeof eventOf>): Promise<SessionGrant> => {
  const token = randomSecret();
  const expiresInSeconds = SESSION.idleSeconds;
  await insertSession(db, {
    tokenHash: digest(token),
    userId: user.id,
    passwordVersion: user.passwordVersion,
    createdAt: new Date(),
    expiresAt: inSeconds(expiresInSeconds),
    ...eventOf(...event),
  });
  return {token, expiresInSeconds, profile: profileOf(user)};
};

export const sessionOf = async (db: Queryable, {token, address}: Visitor, {isActivity}: {isActivity: boolean}): Promise<Session> => {
  if (!token) throw new Refusal('session_ended');
  const tokenHash = digest(token);
  const now = new Date();
  const [session] = await (isActivity
    ? extendSession(db, {tokenHash, now, idleUntil: inSeconds(SESSION.idleSeconds)})
    : readSession(db, {tokenHash, now}));
  if (!session) throw new Refusal('session_ended');
  return {address, ...session};
};

export const signOut: Handler<'POST /auth/logout'> = async ({db}, session) => {
  await deleteSession(db, {tokenHash: session.tokenHash, ...eventOf('signed_out', session)});
  return {};
};
