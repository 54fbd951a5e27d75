import pLimit from 'p-limit';

import {Refusal} from '../refusal';

const LONGEST_QUEUE = 64;
const LARGEST_GROUP = 12;

/** While one group hashes, the next is already at the database. */
const groups = pLimit(2);

type Waiter = {start: () => Promise<unknown>; release: (outcome: Promise<never>) => void};
const waiting: Waiter[] = [];

const serveNextGroup = async (): Promise<void> => {
  const group = waiting.splice(0, LARGEST_GROUP).map(({start, release}) => ({release, outcome: start()}));
  await Promise.allSettled(group.map(({outcome}) => outcome));
  for (const {release, outcome} of group) release(outcome as Promise<never>);
};

/**
 * Bounds the work that waits on hashing; someone turned away here has not been charged a try. Those who had to queue
 * go in and come out as a group, so that they share their queries and leave the CPU to the hashes.
 */
export const inHashingSlot = <Result>(start: () => Promise<Result>): Promise<Result> =>
  new Promise(release => {
    if (waiting.length >= LONGEST_QUEUE) throw new Refusal('busy', {retryAfterSeconds: 2});
    waiting.push({start, release});
    void groups(serveNextGroup);
  });
