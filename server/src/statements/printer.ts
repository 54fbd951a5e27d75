import {Piscina} from 'piscina';

import {Refusal} from '../refusal';
import type {StatementContent} from './pdf/content';

export type Printer = {print: (content: StatementContent) => Promise<Uint8Array<ArrayBuffer>>; close: () => Promise<void>};

const LONGEST_QUEUE = 16;

/** Draws statements on a thread of their own. `workerFile` is a module whose default export is `drawStatement`. */
export const createPrinter = (workerFile: string): Printer => {
  const pool = new Piscina({
    filename: workerFile,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    resourceLimits: {maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16},
  });
  return {
    print: async content => {
      if (pool.queueSize >= LONGEST_QUEUE) throw new Refusal('busy', {retryAfterSeconds: 5});
      return pool.run(content);
    },
    close: () => pool.close(),
  };
};
