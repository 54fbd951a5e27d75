import {daysBetween, indiaTime, type Language} from '@saakh/core';
import {and, eq, gte, inArray} from 'drizzle-orm';

import {sendNotice} from './sendNotice';
import {reminders} from './tables';
import {users} from '../accounts/tables';
import {batchedInsert} from '../database/batched';
import type {Deps} from '../deps';
import {reminderNotice} from './wording';
import {forEach} from '../jobs/forEach';
import {countedFrom, isNotFailed, payments} from '../payments/tables';
import type {DueAccount} from '../ports/cardSystem';
import {guardPorts} from '../ports/guardPorts';

const DAYS_AHEAD = 3;

const isDaytime = (): boolean => indiaTime(Date.now()) >= '09:00' && indiaTime(Date.now()) < '19:00';

const claimReminder = batchedInsert(reminders, 'accountId');

type Recipient = DueAccount & {language: Language};

const remind = async (deps: Deps, {account, channel}: {account: Recipient; channel: 'mail' | 'sms'}): Promise<void> => {
  const {cardholderId, accountId, businessDate, language} = account;
  if (!(await claimReminder(deps.db, {accountId, businessDate, channel, sentAt: new Date()}))) return;
  try {
    await sendNotice(deps, {cardholderId, channel, language, ...reminderNotice(language, account)});
  } catch (error) {
    // Left to the next sweep rather than queued, so that the hour and the dues are looked at again.
    await deps.db
      .delete(reminders)
      .where(and(eq(reminders.accountId, accountId), eq(reminders.businessDate, businessDate), eq(reminders.channel, channel)));
    throw error;
  }
};

/** Those with a reminder due today who want one, less any whose payment was not yet in the figures that the bank gave at `askedAt`. */
const toRemind = async ({db}: Deps, accounts: DueAccount[], askedAt: Date): Promise<Recipient[]> => {
  const due = accounts.filter(({totalDue, businessDate, dueDate}) => totalDue > 0 && [0, DAYS_AHEAD].includes(daysBetween(businessDate, dueDate)));
  const [holderIds, accountIds] = [due.map(account => account.cardholderId), due.map(account => account.accountId)];
  const willing = await db
    .select({id: users.cardholderId, language: users.language})
    .from(users)
    .where(and(inArray(users.cardholderId, holderIds), eq(users.remindersOn, true)));
  const paid = await db
    .select({id: payments.accountId})
    .from(payments)
    .where(and(inArray(payments.accountId, accountIds), eq(payments.status, 'success'), isNotFailed, gte(countedFrom, askedAt)));
  return due.flatMap(account => {
    const user = willing.find(({id}) => id === account.cardholderId);
    return user && !paid.some(({id}) => id === account.accountId) ? {...account, language: user.language} : [];
  });
};

export const sendReminders = async (deps: Deps, cursor: string | null = null): Promise<void> => {
  if (!isDaytime()) return;
  const askedAt = new Date();
  const {accounts, nextCursor} = await guardPorts(deps).cardSystem.listDueAccounts({withinDays: DAYS_AHEAD, cursor});
  const messages = (await toRemind(deps, accounts, askedAt)).flatMap(account => (['mail', 'sms'] as const).map(channel => ({account, channel})));
  await forEach(deps, messages, remind);
  if (nextCursor) await sendReminders(deps, nextCursor);
};
