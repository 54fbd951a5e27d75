import {setTimeout as sleep} from 'node:timers/promises';

import {Logger, run, type Runner, type RunnerOptions, type Task} from 'graphile-worker';

import {freeAbandoned} from './freeAbandoned';
import {sweepCommands} from '../commands/readBack';
import type {Deps} from '../deps';
import {sendNotice} from '../notices/sendNotice';
import {sendReminders} from '../notices/sendReminders';
import {cleanUp} from '../operations/cleanUp';
import {describeError} from '../operations/log';
import {creditPayment} from '../payments/creditPayment';
import {sweepPayments} from '../payments/sweepPayments';
import {guardPorts} from '../ports/guardPorts';
import {syncHistory} from '../transactions/sync';

/** In UTC. The reminder job itself keeps to India's daytime. A sweep that fails is not retried, as the next is never far off. */
const CRONTAB = `
* * * * * sweepPayments ?max=1&jobKey=sweepPayments
* * * * * sweepCommands ?max=1&jobKey=sweepCommands
* * * * * freeAbandoned ?max=1&jobKey=freeAbandoned
*/30 * * * * sendReminders ?max=1&jobKey=sendReminders
*/10 * * * * cleanUp ?max=1&jobKey=cleanUp
`;

const JOBS_AT_ONCE = 10;

export const workerOptions = (deps: Deps): RunnerOptions => {
  const task =
    (work: (payload: never) => Promise<void>): Task =>
    (payload, {job}) =>
      work(payload as never).catch((error: unknown) => {
        const described = describeError(error);
        deps.log.warn({job: job.task_identifier, attempt: job.attempts, error: described}, 'job failed');
        // The queue stores the message, and the original's may hold anything.
        throw new Error(described.code ?? described.kind);
      });

  return {
    pgPool: deps.db.$client,
    noHandleSignals: true,
    logger: new Logger(() => (level, message, meta) => {
      if (level === 'error' && !meta?.job) deps.log.warn({worker: message.split('\n')[0]}, 'job queue trouble');
    }),
    taskList: {
      creditPayment: task(payload => creditPayment(guardPorts(deps), payload)),
      syncHistory: task(payload => syncHistory(guardPorts(deps), payload)),
      sendNotice: task(payload => sendNotice(guardPorts(deps), payload)),
      sweepPayments: task(() => sweepPayments(deps)),
      sweepCommands: task(() => sweepCommands(deps)),
      freeAbandoned: task(() => freeAbandoned(deps)),
      sendReminders: task(() => sendReminders(deps)),
      cleanUp: task(() => cleanUp(deps)),
    },
  };
};

/** Jobs are fetched and signed off in batches. A connection cut during their bookkeeping then stops only the runner, and not the whole process. */
const BATCHING = {worker: {localQueue: {size: JOBS_AT_ONCE, ttl: 30_000}, completeJobBatchDelay: 50, failJobBatchDelay: 50}};

/** Runs jobs until told to stop, starting a new runner whenever one gives up. */
export const startWorker = (deps: Deps): {stop: () => Promise<void>} => {
  let isStopping = false;
  let runner: Promise<Runner> | undefined;

  const keepRunning = async (): Promise<void> => {
    while (!isStopping) {
      runner = run({...workerOptions(deps), concurrency: JOBS_AT_ONCE, crontab: CRONTAB, preset: BATCHING});
      await runner.then(started => started.promise).catch((error: unknown) => deps.log.error({error: describeError(error)}, 'job runner failed'));
      if (!isStopping) await sleep(1000);
    }
  };
  const running = keepRunning();

  const stop = async (): Promise<void> => {
    isStopping = true;
    await Promise.allSettled([runner?.then(started => started.stop()), running]);
  };
  return {stop};
};
