import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {Readable} from 'node:stream';

import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

import type {Troubles} from './troubles';

export type Message = {channel: 'sms' | 'mail'; to: string; subject?: string; text: string; at: string};

export const startMailServer = async (
  troubles: Troubles,
  receive: (message: Omit<Message, 'at'>) => void,
  readsMail: boolean,
): Promise<{url: string; close: () => Promise<void>}> => {
  const read = (stream: Readable): Promise<{subject?: string; text?: string}> =>
    readsMail ? simpleParser(stream, {skipTextToHtml: true}) : stream.toArray().then(() => ({}));
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, done) => done(troubles.mail && Object.assign(new Error('Try later'), {responseCode: 451})),
    onData: (stream, {envelope}, done) =>
      read(stream).then(({subject, text = ''}) => {
        for (const {address} of envelope.rcptTo) receive({channel: 'mail', to: address, subject, text});
        done();
      }, done),
  });
  // A sender that is killed mid-message is no reason to stop.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`, close: () => new Promise(closed => server.close(() => closed()))};
};
