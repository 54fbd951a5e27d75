import {isDeepStrictEqual} from 'node:util';

import {eq, sql} from 'drizzle-orm';

import {arg, prepared} from '../database/prepared';
import type {Handler} from '../http/handlers';
import {ifUnavailable} from '../refusal';
import {users} from './tables';
import {maskedContacts, profileOf, userOf} from './users';

const setReminders = prepared('set_reminders', db =>
  db
    .update(users)
    .set({remindersOn: sql`coalesce(${arg('on')}, ${users.remindersOn})`, language: sql`coalesce(${arg('language')}, ${users.language})`})
    .where(eq(users.id, arg('userId'))),
);

export const readProfile: Handler<'GET /profile'> = async ({db, cardSystem}, {cardholderId}) => {
  const [stored, contacts] = await Promise.all([
    userOf(db, {cardholderId}),
    cardSystem.getHolder({cardholderId}).then(maskedContacts, ifUnavailable),
  ]);
  const user = {...stored, ...contacts};
  if (contacts && !isDeepStrictEqual(user, stored)) await db.update(users).set(contacts).where(eq(users.id, user.id));
  return profileOf(user);
};

export const switchReminders: Handler<'POST /profile/reminders'> = async ({db}, session, {on, language}) => {
  await setReminders(db, {on, language, userId: session.userId});
  return profileOf(await userOf(db, session));
};
