import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

import type {StandIns} from './outside/standIns';
import {freePort} from './serve';
import {DEV_SETTINGS, OUTSIDE_TOKEN} from './settings';

type Options = {databaseUrl: string; standIns: Pick<StandIns, 'url' | 'smtpUrl'>; settings?: Record<string, string>};

export type BuiltServer = {url: string; metricsUrl: string; process: ChildProcess; stop: (signal?: NodeJS.Signals) => Promise<number | null>};

export const BUILT_MAIN = join(import.meta.dirname, '../server/dist/main.js');

export const productionSettings = async ({databaseUrl, standIns, settings}: Options): Promise<Record<string, string>> => {
  const PORT = String(await freePort());
  return {
    ...DEV_SETTINGS,
    PORT,
    HOST: '127.0.0.1',
    METRICS_HOST: '127.0.0.1',
    METRICS_PORT: String(await freePort()),
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    DATABASE_URL: databaseUrl,
    CARD_SYSTEM_URL: `${standIns.url}/card-system`,
    CARD_SYSTEM_TOKEN: OUTSIDE_TOKEN,
    GATEWAY_URL: `${standIns.url}/gateway`,
    GATEWAY_TOKEN: OUTSIDE_TOKEN,
    SMS_URL: `${standIns.url}/sms`,
    SMS_TOKEN: OUTSIDE_TOKEN,
    SMTP_URL: standIns.smtpUrl,
    ...settings,
  };
};

/** Runs what `npm start` runs, reaching the stand-ins over HTTP, and waits until it is ready. */
export const startBuiltServer = async (options: Options): Promise<BuiltServer> => {
  const settings = await productionSettings(options);
  const url = `http://127.0.0.1:${settings.PORT}`;
  const child = spawn(process.execPath, [BUILT_MAIN], {env: {...process.env, ...settings}, stdio: ['ignore', 'ignore', 'inherit']});
  const endWithUs = (): boolean => child.kill('SIGKILL');
  process.once('exit', endWithUs);
  const exited = once(child, 'exit').finally(() => process.off('exit', endWithUs));

  while (!(await fetch(`${url}/api/health/ready`).catch(() => undefined))?.ok) {
    if (child.exitCode !== null) throw new Error('The built server did not start.');
    await sleep(50);
  }
  const stop: BuiltServer['stop'] = async (signal = 'SIGTERM') => {
    child.kill(signal);
    await exited;
    return child.exitCode;
  };
  return {url, stop, process: child, metricsUrl: `http://127.0.0.1:${settings.METRICS_PORT}/metrics`};
};
