import {once} from 'node:events';

import {config} from 'dotenv';
import {Hono} from 'hono';
import {destination} from 'pino';
import {collectDefaultMetrics} from 'prom-client';

import {createApp} from './app';
import {built, connect} from './connect';
import {migrateDatabase} from './database/migrate';
import {drain, listen} from './http/listen';
import {webApp} from './http/webApp';
import {startJobThread} from './jobs/startThread';
import {readServerSettings, type ServerSettings} from './settings';

const serveUntilStopped = async (settings: ServerSettings): Promise<void> => {
  const stopped = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const logTo = destination({sync: false});
  const {deps, disconnect} = connect(settings, settings.DATABASE_POOL_SIZE, logTo);
  const {db, log, metrics} = deps;
  await migrateDatabase(db, built('migrations')).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`The database at DATABASE_URL could not be reached or migrated: ${error.message || error.code}`);
  });

  collectDefaultMetrics({register: metrics.registry});
  const metricsApp = new Hono().get('/metrics', async c => c.body(await metrics.report(), 200, {'content-type': metrics.registry.contentType}));
  const metricsServer = await listen(metricsApp, settings.METRICS_HOST, settings.METRICS_PORT);
  const server = await listen(createApp(deps).route('/', webApp(built('../../app/dist'))), settings.HOST, settings.PORT);
  const jobs = startJobThread(built('jobs.js'), metrics, logTo);
  log.info({host: settings.HOST, port: settings.PORT}, 'listening');

  await Promise.race([stopped, jobs.ended]);
  log.info('draining');
  jobs.stop();
  await Promise.all([drain(server), drain(metricsServer), jobs.ended]);
  await disconnect();
};

try {
  config({quiet: true});
  await serveUntilStopped(readServerSettings(process.env));
} catch (error) {
  console.error(`Saakh cannot run.\n${(error as Error).message}`);
  process.exit(1);
}
