// The thread that answers requests. It keeps the instance's log and metrics, and fails if the job thread does.
import {once} from 'node:events';
import {type MessagePort, parentPort} from 'node:worker_threads';

import {Hono} from 'hono';
import {destination} from 'pino';
import {collectDefaultMetrics} from 'prom-client';

import {createApp} from '../app';
import {connect} from './connect';
import type {FromJobs} from './jobs';
import {built, startThread} from './startThread';
import {migrateDatabase} from '../database/migrate';
import {drain, listen} from '../http/listen';
import {webApp} from '../http/webApp';
import {readServerSettings} from '../settings';

const STANDARD_OUTPUT = 1;

const settings = readServerSettings(process.env);
const logTo = destination({dest: STANDARD_OUTPUT, sync: false});
const {deps, disconnect} = connect(settings, settings.DATABASE_POOL_SIZE, logTo);
const {db, log, metrics} = deps;
await migrateDatabase(db, built('migrations')).catch((error: NodeJS.ErrnoException) => {
  throw new Error(`The database at DATABASE_URL could not be reached or migrated: ${error.message || error.code}`);
});

collectDefaultMetrics({register: metrics.registry});
const metricsApp = new Hono().get('/metrics', async c => c.body(await metrics.report(), 200, {'content-type': metrics.registry.contentType}));
const metricsServer = await listen(metricsApp, settings.METRICS_HOST, settings.METRICS_PORT);
const server = await listen(createApp(deps).route('/', webApp(built('../../app/dist'))), settings.HOST, settings.PORT);
const jobs = startThread<FromJobs>('jobs', told => ('line' in told ? logTo.write(told.line) : metrics[told.tally].inc(told.labels)));
log.info({host: settings.HOST, port: settings.PORT}, 'listening');

await Promise.race([once(parentPort as MessagePort, 'message'), jobs.ended]);
log.info('draining');
jobs.stop();
await Promise.all([drain(server), drain(metricsServer), jobs.ended]);
await disconnect();
