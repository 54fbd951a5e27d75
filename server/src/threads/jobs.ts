// The thread on which an instance runs its jobs, so that composing mail never makes a request wait.
import {once} from 'node:events';
import {type MessagePort, parentPort} from 'node:worker_threads';

import {connect} from './connect';
import {startWorker} from '../jobs/worker';
import type {Tally} from '../operations/metrics';
import {readServerSettings} from '../settings';

type Counted = 'outsideFailures' | 'gatewayMismatches';

export type FromJobs = {line: string} | {tally: Counted; labels: Record<string, string>};

const CONNECTIONS = 5;

const parent = parentPort as MessagePort;
const tell = (message: FromJobs): void => parent.postMessage(message);
const toldOf = (tally: Counted): Tally => ({inc: labels => tell({tally, labels})});

const {deps, disconnect} = connect(readServerSettings(process.env), CONNECTIONS, {write: line => tell({line})});
const metrics = {...deps.metrics, outsideFailures: toldOf('outsideFailures'), gatewayMismatches: toldOf('gatewayMismatches')};
const worker = startWorker({...deps, metrics});

await once(parent, 'message');
await worker.stop();
await disconnect();
