import {lt} from 'drizzle-orm';

import {sessions, signInTries, tickets} from '../accounts/tables';
import {DAY, HOUR, inSeconds} from '../clock';
import {challenges} from '../codes/tables';
import type {Deps} from '../deps';
import {budgets} from './tables';
import {reminders} from '../notices/tables';
import {statements} from '../statements/tables';

export const cleanUp = async ({db}: Deps): Promise<void> => {
  await db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
  await db.delete(tickets).where(lt(tickets.expiresAt, new Date()));
  await db.delete(budgets).where(lt(budgets.expire, Date.now()));
  await db.delete(challenges).where(lt(challenges.expiresAt, inSeconds(-HOUR)));
  await db.delete(statements).where(lt(statements.generatedAt, inSeconds(-HOUR)));
  await db.delete(signInTries).where(lt(signInTries.lastTryAt, inSeconds(-30 * DAY)));
  await db.delete(reminders).where(lt(reminders.sentAt, inSeconds(-60 * DAY)));
};
