import type {MiddlewareHandler} from 'hono';

import {secondsUntil} from '../clock';
import {enrolDevice, removeDevice, unlock} from './devices';
import {readProfile, switchReminders} from './profile';
import {checkResetCode, revealUserName, startRecovery} from './recover';
import {checkRegistrationCode, completeRegistration, verifyCard} from './register';
import {sessionOf, signOut} from './sessions';
import {changePassword, resetPassword} from './setPassword';
import {signIn} from './signIn';
import type {AppEnv, Handler, OpenHandlers, SignedInHandlers} from '../http/handlers';

const describeBank: Handler<'GET /bank'> = async ({settings}) => ({
  name: settings.BANK_NAME,
  helpline: settings.BANK_HELPLINE,
  grievanceOfficer: {name: settings.GRIEVANCE_OFFICER_NAME, email: settings.GRIEVANCE_OFFICER_EMAIL, phone: settings.GRIEVANCE_OFFICER_PHONE},
});

const reportSessionLife: Handler<'POST /auth/activity'> = async (_, session) => ({expiresInSeconds: secondsUntil(session.expiresAt)});

export const openAccountRoutes = {
  'GET /bank': describeBank,
  'POST /register/verify-card': verifyCard,
  'POST /register/otp': checkRegistrationCode,
  'POST /register/complete': completeRegistration,
  'POST /auth/login': signIn,
  'POST /auth/unlock': unlock,
  'POST /auth/recover': startRecovery,
  'POST /auth/recover/user-name': revealUserName,
  'POST /auth/recover/otp': checkResetCode,
  'POST /auth/recover/password': resetPassword,
} satisfies Partial<OpenHandlers>;

/** Reads are not activity, so polling cannot keep a session alive. */
export const sessionGuard: MiddlewareHandler<AppEnv> = async (c, next) => {
  c.set('session', await sessionOf(c.get('deps').db, c.get('visitor'), {isActivity: c.req.method === 'POST'}));
  await next();
};

export const accountRoutes = {
  'POST /auth/activity': reportSessionLife,
  'POST /auth/logout': signOut,
  'POST /auth/password': changePassword,
  'POST /auth/devices': enrolDevice,
  'POST /auth/devices/:deviceId/remove': removeDevice,
  'GET /profile': readProfile,
  'POST /profile/reminders': switchReminders,
} satisfies Partial<SignedInHandlers>;
