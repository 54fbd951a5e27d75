import type {DestinationStream} from 'pino';

import {built} from './startThread';
import {httpConnector} from '../connectors/http';
import {shareLookups} from '../connectors/shareLookups';
import {smtpConnector} from '../connectors/smtp';
import {openDatabase} from '../database/connection';
import type {Deps} from '../deps';
import {createLog} from '../operations/log';
import {createMetrics} from '../operations/metrics';
import {cardSystemOperations} from '../ports/cardSystem';
import {gatewayOperations} from '../ports/gateway';
import {smsOperations} from '../ports/sms';
import type {ServerSettings} from '../settings';
import {createPrinter} from '../statements/printer';

/** The real outside world, for one thread. */
export const connect = (settings: ServerSettings, poolSize: number, logTo: DestinationStream): {deps: Deps; disconnect: () => Promise<unknown>} => {
  const log = createLog(settings.LOG_LEVEL, logTo);
  const db = openDatabase(settings.DATABASE_URL, poolSize, log);
  const printer = createPrinter(built('drawStatement.js'));
  const mail = smtpConnector(settings.SMTP_URL, {name: settings.BANK_NAME, address: settings.MAIL_FROM});
  const timeoutMs = settings.OUTSIDE_TIMEOUT_MS;
  return {
    deps: {
      settings,
      log,
      db,
      printer,
      mail,
      metrics: createMetrics(db),
      cardSystem: shareLookups(httpConnector(cardSystemOperations, {url: settings.CARD_SYSTEM_URL, token: settings.CARD_SYSTEM_TOKEN, timeoutMs})),
      gateway: httpConnector(gatewayOperations, {url: settings.GATEWAY_URL, token: settings.GATEWAY_TOKEN, timeoutMs}),
      sms: httpConnector(smsOperations, {url: settings.SMS_URL, token: settings.SMS_TOKEN, timeoutMs}),
    },
    disconnect: () => Promise.all([db.$client.end(), printer.close(), mail.close()]),
  };
};
