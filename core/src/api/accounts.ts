import {z} from 'zod';

import {challenge, confirmation} from './codes';
import {birthDate, cardNumber, count, expiry, id, newPassword, newUserName, nothing, password, secret, userName} from './fields';
import type {RouteTable} from './route';
import {LANGUAGES} from '../languages';

const contacts = z.object({mobileMasked: z.string(), emailMasked: z.string()});

const profile = contacts
  .extend({userId: id, userName: z.string(), name: z.string(), remindersOn: z.boolean(), language: z.enum(LANGUAGES)})
  .meta({id: 'Profile'});
export type Profile = z.infer<typeof profile>;

const sessionLife = z.object({expiresInSeconds: count});

const sessionGrant = sessionLife.extend({token: secret, profile});
export type SessionGrant = z.infer<typeof sessionGrant>;

const bankDetails = z.object({
  name: z.string(),
  helpline: z.string(),
  grievanceOfficer: z.object({name: z.string(), email: z.string(), phone: z.string()}),
});
export type BankDetails = z.infer<typeof bankDetails>;

/** Proof that the code was right, good for the flow's last step. */
const ticket = z.object({ticket: secret});
const device = z.object({deviceId: id, secret});

export const accountRoutes = {
  'GET /bank': {summary: "The bank's name and contacts", open: true, reply: bankDetails},

  'POST /register/verify-card': {
    summary: 'Match a card and send the registration code',
    open: true,
    body: z.object({cardNumber, expiry, birthDate}),
    reply: challenge.extend(contacts.shape),
  },
  'POST /register/otp': {summary: 'Check the registration code', open: true, body: confirmation, reply: ticket},
  'POST /register/complete': {
    summary: 'Create the user and sign in',
    open: true,
    body: ticket.extend({userName: newUserName, password: newPassword, deviceId: id.optional()}),
    reply: sessionGrant,
  },

  'POST /auth/login': {
    summary: 'Sign in. A deviceId that is enrolled for someone else loses that enrolment',
    open: true,
    body: z.object({userName, password, deviceId: id.optional()}),
    reply: sessionGrant,
  },
  'POST /auth/unlock': {summary: "Sign in with a device's biometric secret", open: true, body: device, reply: sessionGrant},
  'POST /auth/recover': {
    summary: 'Send a recovery code. The reply is the same whether or not the details match anyone',
    open: true,
    body: z.discriminatedUnion('forgot', [
      z.object({forgot: z.literal('user_name'), cardNumber, birthDate}),
      z.object({forgot: z.literal('password'), userName}),
    ]),
    reply: challenge,
  },
  'POST /auth/recover/user-name': {
    summary: 'Check the code, then show and e-mail the user name',
    open: true,
    body: confirmation,
    reply: z.object({userName: z.string()}),
  },
  'POST /auth/recover/otp': {summary: 'Check the code for a password reset', open: true, body: confirmation, reply: ticket},
  'POST /auth/recover/password': {
    summary: 'Set a new password and end every session',
    open: true,
    body: ticket.extend({password: newPassword}),
    reply: nothing,
  },

  'POST /auth/activity': {summary: 'Report that the cardholder is still there. Every POST is activity, and no GET is', reply: sessionLife},
  'POST /auth/logout': {summary: 'End this session', reply: nothing},
  'POST /auth/password': {
    summary: 'Change the password and end all other sessions',
    body: z.object({currentPassword: password, newPassword}),
    reply: nothing,
  },
  'POST /auth/devices': {summary: 'Enrol this device for biometric unlock', reply: device},
  'POST /auth/devices/:deviceId/remove': {summary: "Revoke a device's secret", params: z.object({deviceId: id}), reply: nothing},

  'GET /profile': {summary: 'The user name and masked contacts', reply: profile},
  'POST /profile/reminders': {
    summary: 'Switch due reminders, or set their language',
    body: z.object({on: z.boolean(), language: z.enum(LANGUAGES)}).partial(),
    reply: profile,
  },
} satisfies RouteTable;
