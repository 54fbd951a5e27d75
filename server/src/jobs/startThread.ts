import {once} from 'node:events';
import {Worker} from 'node:worker_threads';

import type {DestinationStream} from 'pino';

import type {Metrics} from '../operations/metrics';

/** The process has one log and one set of metrics, and the main thread keeps both. */
export type FromJobs = {line: string} | {tally: 'outsideFailures' | 'gatewayMismatches'; labels: Record<string, string>};

/** If the thread fails, `ended` rejects: an instance must not go on taking payments that it cannot credit. */
export const startJobThread = (file: string, metrics: Metrics, logTo: DestinationStream): {stop: () => void; ended: Promise<unknown>} => {
  const thread = new Worker(file, {resourceLimits: {maxYoungGenerationSizeMb: 24}});
  thread.on('message', (message: FromJobs) => ('line' in message ? logTo.write(message.line) : metrics[message.tally].inc(message.labels)));
  return {stop: () => thread.postMessage('stop'), ended: once(thread, 'exit')};
};
