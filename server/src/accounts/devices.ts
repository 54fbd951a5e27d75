import {randomUUID} from 'node:crypto';

import {and, eq, ne} from 'drizzle-orm';

import {refuseIfLocked} from './lockout';
import {openSession} from './sessions';
import {devices, type User, users} from './tables';
import {ACCOUNT_NOTICES} from './wording';
import {batchedInsert} from '../database/batched';
import {type Queryable, transaction} from '../database/connection';
import {arg, prepared} from '../database/prepared';
import type {Handler} from '../http/handlers';
import {spend, spendForAddress} from '../operations/budgets';
import {recordEvent} from '../operations/events';
import {Refusal} from '../refusal';
import {digest, randomSecret} from '../secrets';

const insertDevice = batchedInsert(devices, 'id');
const findEnrolled = prepared('find_enrolled', db =>
  db
    .select({user: users})
    .from(devices)
    .innerJoin(users, and(eq(users.id, devices.userId), eq(users.passwordVersion, devices.passwordVersion)))
    .where(and(eq(devices.id, arg('deviceId')), eq(devices.secretHash, arg('secretHash')))),
);

export const enrolDevice: Handler<'POST /auth/devices'> = async (deps, session) => {
  await spend(deps, 'devices', session.cardholderId);
  const [deviceId, secret] = [randomUUID(), randomSecret()];
  await transaction(deps.db, async tx => {
    await insertDevice(tx, {
      id: deviceId,
      secretHash: digest(secret),
      userId: session.userId,
      passwordVersion: session.passwordVersion,
      enrolledAt: new Date(),
    });
    await recordEvent(tx, 'device_enrolled', session, ACCOUNT_NOTICES.deviceEnrolled);
  });
  return {deviceId, secret};
};

export const removeDevice: Handler<'POST /auth/devices/:deviceId/remove'> = async ({db}, session, {deviceId}) => {
  const {rowCount} = await db.delete(devices).where(and(eq(devices.id, deviceId), eq(devices.userId, session.userId)));
  if (rowCount) await recordEvent(db, 'device_removed', session);
  return {};
};

export const unlock: Handler<'POST /auth/unlock'> = async (deps, visitor, {deviceId, secret}) => {
  await spendForAddress(deps, visitor);
  const [enrolled] = await findEnrolled(deps.db, {deviceId, secretHash: digest(secret)});
  if (!enrolled) throw new Refusal('device_not_enrolled');
  await refuseIfLocked(deps.db, enrolled.user.id);
  return openSession(deps.db, enrolled.user, 'unlocked', {cardholderId: enrolled.user.cardholderId, address: visitor.address});
};

/** Signing in on a device ends anyone else's enrolment there. */
export const takeOverDevice = async (db: Queryable, user: User, deviceId: string | undefined): Promise<void> => {
  if (deviceId) await db.delete(devices).where(and(eq(devices.id, deviceId), ne(devices.userId, user.id)));
};
