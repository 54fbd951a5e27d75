import type {Notice} from '../operations/events';

export const ACCOUNT_NOTICES = {
  registered: {subject: 'You are registered on Saakh', text: 'Your credit card is now registered on Saakh.'},
  passwordChanged: {
    subject: 'Your Saakh password was changed',
    text: 'Your Saakh password was changed. Other devices were signed out, and biometric unlock is off.',
  },
  passwordReset: {
    subject: 'Your Saakh password was reset',
    text: 'Your Saakh password was reset. Every device was signed out, and biometric unlock is off.',
  },
  deviceEnrolled: {subject: 'Biometric unlock is on', text: 'Biometric unlock was switched on for Saakh on one device.'},
} satisfies Record<string, Notice>;

export const userNameNotice = (userName: string): Notice => ({
  subject: 'Your Saakh user name',
  text: `You asked for your Saakh user name. It is: ${userName}`,
});
