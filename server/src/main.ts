import {once} from 'node:events';
import {join} from 'node:path';

import {config} from 'dotenv';
import {Hono} from 'hono';
import {destination} from 'pino';
import {collectDefaultMetrics} from 'prom-client';

import {createApp} from './app';
import {httpConnector} from './connectors/http';
import {smtpConnector} from './connectors/smtp';
import {openDatabase, openPool} from './database/connection';
import {migrateDatabase} from './database/migrate';
import type {Deps} from './deps';
import {drain, listen} from './http/listen';
import {webApp} from './http/webApp';
import {startWorker} from './jobs/worker';
import {createLog} from './operations/log';
import {createMetrics} from './operations/metrics';
import {cardSystemOperations} from './ports/cardSystem';
import {gatewayOperations} from './ports/gateway';
import {smsOperations} from './ports/sms';
import {readServerSettings, type ServerSettings} from './settings';
import {createPrinter} from './statements/printer';

const built = (path: string): string => join(import.meta.dirname, path);

/** The job queue has connections of its own, so that its polling never makes a request wait. */
const QUEUE_CONNECTIONS = 3;

const connect = (settings: ServerSettings): Deps & {mail: ReturnType<typeof smtpConnector>} => {
  const log = createLog(settings.LOG_LEVEL, destination({sync: false}));
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  const timeoutMs = settings.OUTSIDE_TIMEOUT_MS;
  return {
    settings,
    log,
    db,
    metrics: createMetrics(db),
    printer: createPrinter(built('drawStatement.js')),
    cardSystem: httpConnector(cardSystemOperations, {url: settings.CARD_SYSTEM_URL, token: settings.CARD_SYSTEM_TOKEN, timeoutMs}),
    gateway: httpConnector(gatewayOperations, {url: settings.GATEWAY_URL, token: settings.GATEWAY_TOKEN, timeoutMs}),
    sms: httpConnector(smsOperations, {url: settings.SMS_URL, token: settings.SMS_TOKEN, timeoutMs}),
    mail: smtpConnector(settings.SMTP_URL, {name: settings.BANK_NAME, address: settings.MAIL_FROM}),
  };
};

const serveUntilStopped = async (settings: ServerSettings): Promise<void> => {
  const stopped = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const deps = connect(settings);
  const {db, log, metrics} = deps;
  await migrateDatabase(db, built('migrations')).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL could not be reached or migrated: ${error.message || error.code}`);
  });

  collectDefaultMetrics({register: metrics.registry});
  const metricsApp = new Hono().get('/metrics', async c => c.body(await metrics.report(), 200, {'content-type': metrics.registry.contentType}));
  const queuePool = openPool(settings.DATABASE_URL, QUEUE_CONNECTIONS, log);
  const worker = startWorker(deps, queuePool);
  const metricsServer = await listen(metricsApp, settings.METRICS_HOST, settings.METRICS_PORT);
  const server = await listen(createApp(deps).route('/', webApp(built('../../app/dist'))), settings.HOST, settings.PORT);
  log.info({host: settings.HOST, port: settings.PORT}, 'listening');

  await stopped;
  log.info('draining');
  await Promise.all([drain(server), drain(metricsServer), worker.stop()]);
  await Promise.all([db.$client.end(), queuePool.end(), deps.printer.close(), deps.mail.close()]);
};

try {
  config({quiet: true});
  await serveUntilStopped(readServerSettings(process.env));
} catch (error) {
  console.error(`Saakh cannot run.\n${(error as Error).message}`);
  process.exit(1);
}
