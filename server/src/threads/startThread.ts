import {once} from 'node:events';
import {join} from 'node:path';
import {Worker} from 'node:worker_threads';

/** A file of the build, by its path from the running bundle. */
export const built = (path: string): string => join(import.meta.dirname, path);

/** Far above what either thread holds. V8 lets garbage pile up in proportion to the limit, and the main thread's own is in gigabytes. */
const HEAPS = {
  requests: {maxOldGenerationSizeMb: 768, maxYoungGenerationSizeMb: 48},
  jobs: {maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 24},
};

type Thread = {stop: () => void; ended: Promise<unknown>};

/** `stop` sends the thread the one message that it waits for. If it fails, `ended` rejects. */
export const startThread = <Message>(name: keyof typeof HEAPS, onMessage?: (message: Message) => void): Thread => {
  const thread = new Worker(built(`${name}.js`), {resourceLimits: HEAPS[name]}).on('message', message => onMessage?.(message));
  return {stop: () => thread.postMessage('stop'), ended: once(thread, 'exit')};
};
