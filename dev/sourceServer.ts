import {join} from 'node:path';

import {createApp} from '@saakh/server/app';
import {smtpConnector} from '@saakh/server/connectors/smtp';
import type {Database} from '@saakh/server/database/connection';
import type {Deps} from '@saakh/server/deps';
import {createMetrics} from '@saakh/server/operations/metrics';
import {readAppSettings} from '@saakh/server/settings';
import {createPrinter} from '@saakh/server/statements/printer';
import {Hono} from 'hono';
import {cors} from 'hono/cors';
import type {Logger} from 'pino';

import type {StandIns} from './outside/standIns';
import {type Place, serve, type Served} from './serve';
import {DEV_SETTINGS} from './settings';

type Options = {db: Database; log: Logger; standIns: StandIns; place?: Place; appOrigins?: string[]; settings?: Record<string, string>};

/** The API from its source, in this process, with the stand-ins handed in. */
export const startSourceServer = async ({db, log, standIns, place, appOrigins = [], settings}: Options): Promise<Served & {deps: Deps}> => {
  const given = {
    db,
    log,
    ...standIns.ports,
    mail: smtpConnector(standIns.smtpUrl, {name: DEV_SETTINGS.BANK_NAME, address: DEV_SETTINGS.MAIL_FROM}),
    printer: createPrinter(join(import.meta.dirname, 'statementWorker.mjs')),
    metrics: createMetrics(db),
  };
  // The real address is put in afterwards, as a phone on the local network needs plain HTTP, which the settings refuse.
  const checked = readAppSettings({...DEV_SETTINGS, PUBLIC_URL: 'http://localhost', ...settings});
  const depsAt = (url: string): Deps => ({...given, settings: {...checked, PUBLIC_URL: url}});

  // In development the web app comes from Expo's port, not from the API's.
  const {url, close} = await serve(
    own => new Hono().use(cors({origin: appOrigins, maxAge: 600})).mount('/', createApp(depsAt(own)).fetch, {replaceRequest: false}),
    place,
  );
  return {url, deps: depsAt(url), close: async () => void (await Promise.all([close(), given.printer.close(), given.mail.close()]))};
};
