import {spendForAddress} from '../operations/budgets';
import {keyedDigest} from '../secrets';
import {takeOverDevice} from './devices';
import {inHashingSlot} from './hashingSlots';
import {clearTries, countTry} from './lockout';
import {matchesPassword} from './passwords';
import {openSession} from './sessions';
import {findUserNamed} from './users';
import type {Handler} from '../http/handlers';
import {recordEvent} from '../operations/events';

export const signIn: Handler<'POST /auth/login'> = async (deps, visitor, {userName, password, deviceId}) => {
  const {db, settings} = deps;
  await spendForAddress(deps, visitor);
  const user = await findUserNamed(db, userName);
  // Unknown names count and lock alike. They are hashed, because people type passwords into that field.
  const subject = user?.id ?? keyedDigest(settings.SECRET_KEYS[0], userName);
  const {ifWrong, matches} = await inHashingSlot(async () => ({
    ifWrong: await countTry(db, subject),
    matches: await matchesPassword(user?.passwordHash, password),
  }));

  const who = {cardholderId: user?.cardholderId, address: visitor.address};
  if (!user || !matches) {
    await recordEvent(db, ifWrong.code === 'locked' ? 'sign_in_locked' : 'sign_in_failed', who);
    throw ifWrong;
  }
  await Promise.all([clearTries(db, user.id), takeOverDevice(db, user, deviceId)]);
  return openSession(db, user, 'signed_in', who);
};
