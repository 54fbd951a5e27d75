import {once} from 'node:events';
import {parseArgs, promisify} from 'node:util';

import {formatDate} from '@saakh/core';
import {openDatabase} from '@saakh/server/database/connection';
import {migrateDatabase} from '@saakh/server/database/migrate';
import {startWorker} from '@saakh/server/jobs/worker';
import {createLog} from '@saakh/server/operations/log';
import killTree from 'tree-kill';

import {Advice, createIfMissing, databaseUrl, dropIfOurs, MIGRATIONS} from './database';
import {bankDesk} from './desk/routes';
import {startExpo} from './expo';
import type {Message} from './outside/mailServer';
import {sendWebhook, startStandIns} from './outside/standIns';
import {choosePlaces, lanAddress, type Places, refuseTakenPorts, urlOf} from './places';
import {READY_TO_REGISTER, type Sample, SAMPLE_PASSWORD} from './samples/cardholders';
import {openWorld} from './savedWorld';
import {serve} from './serve';
import {startSourceServer} from './sourceServer';

const greeting = ({app, api, desk}: Places, [sample]: Sample[]): string => `
  Saakh       ${urlOf(app)}   (building: the first page takes about half a minute)
  API         ${urlOf(api)}
  Bank desk   ${urlOf(desk)}

  Sign in     ${sample?.userName}   ${SAMPLE_PASSWORD}
  Register    ${READY_TO_REGISTER.number}   expiry ${formatDate(READY_TO_REGISTER.expiry, 'MM/YY')}   born ${formatDate(READY_TO_REGISTER.birthDate, 'DD/MM/YYYY')}

  Each SMS appears here and at the bank desk. Ctrl-C stops everything.
`;

const printSms = ({channel, to, text}: Message): void => {
  if (channel === 'sms') console.log(`SMS to ${to}: ${text}`);
};

const develop = async (): Promise<void> => {
  const {lan = false, reset} = parseArgs({options: {lan: {type: 'boolean'}, reset: {type: 'boolean'}}}).values;
  const places = choosePlaces(lan ? lanAddress() : undefined, process.env);
  await refuseTakenPorts(places);

  const url = databaseUrl();
  if (reset) await dropIfOurs(url);
  await createIfMissing(url);
  const log = createLog('error');
  const db = openDatabase(url, 10, log);
  await migrateDatabase(db, MIGRATIONS);
  const {world, save} = await openWorld(db, url);
  setInterval(save, 250);
  process.on('exit', save);

  const standIns = await startStandIns({world, place: places.gateway, onMessage: printSms});
  const appOrigins = [places.app.host, 'localhost', '127.0.0.1'].map(host => urlOf({...places.app, host}));
  const {deps} = await startSourceServer({db, log, standIns, appOrigins, place: places.api});
  standIns.announce = order => sendWebhook(urlOf({...places.api, host: '127.0.0.1'}), order);
  const worker = startWorker(deps);
  await serve(() => bankDesk({standIns, deps, samples: world.samples}), places.desk);

  console.log(greeting(places, world.samples));
  const expo = startExpo(places, {withTerminal: lan});
  await Promise.race([once(expo, 'exit'), ...['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal => new Promise(heard => process.on(signal, heard)))]);
  if (expo.pid && expo.exitCode === null) await promisify(killTree)(expo.pid).catch(() => undefined);
  await worker.stop();
  process.exit(expo.exitCode ?? 0);
};

await develop().catch((error: unknown) => {
  console.error(error instanceof Advice ? error.message : error);
  process.exit(1);
});
