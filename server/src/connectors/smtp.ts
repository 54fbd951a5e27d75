import {createTransport} from 'nodemailer';

import type {Mail} from '../ports/mail';

const TIMEOUT_MS = 10_000;

export const smtpConnector = (url: string, from: {name: string; address: string}): Mail & {close: () => void} => {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: 10,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    close: () => transport.close(),
    send: async ({to, subject, text}) => {
      await transport.sendMail({from, to: {name: '', address: to}, subject, text});
    },
  };
};
