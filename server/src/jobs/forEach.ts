import pLimit from 'p-limit';

import type {Deps} from '../deps';
import {describeError} from '../operations/log';
import {guardPorts} from '../ports/guardPorts';
import {Refusal} from '../refusal';

const AT_ONCE = 10;

/** How many rows one sweep takes on. The rest, being the most overdue by then, come first in the next. */
export const SWEEP_SIZE = 5000;

/** Works through a sweep's items, each with its own deadline, so that one failure holds up no other. */
export const forEach = async <Item>(deps: Deps, items: Item[], work: (deps: Deps, item: Item) => Promise<unknown>): Promise<void> => {
  const limit = pLimit(AT_ONCE);
  const report = (error: unknown): void => {
    if (!(error instanceof Refusal)) deps.log.error({error: describeError(error)}, 'sweep item failed');
  };
  await Promise.all(items.map(item => limit(() => work(guardPorts(deps), item).catch(report))));
};
