import {setTimeout as sleep} from 'node:timers/promises';

import DataLoader from 'dataloader';

import {type Queryable, wasRolledBack} from './connection';
import {perConnection, type Values} from './prepared';

const MOST_CALLERS = 50;

/** A statement that is stuck holds up the next for no longer than this. */
const LONGEST_WAIT_MS = 10;

/** Runs one statement for all of `callers`, and gives each one's result in the same order. */
export type ForAll<Result> = (db: Queryable, callers: readonly Values[]) => Promise<(Result | Error)[]>;

/** If PostgreSQL refuses the statement, each caller goes again alone, so that one's bad value fails nobody else. */
export const orEachAlone =
  <Result>(run: ForAll<Result>): ForAll<Result> =>
  (db, callers) =>
    run(db, callers).catch(async (error: Error) =>
      callers.length > 1 && wasRolledBack(error)
        ? ((await Promise.all(callers.map(caller => orEachAlone(run)(db, [caller])))).flat() as (Result | Error)[])
        : callers.map(() => error),
    );

/** Calls made in the same turn of the event loop, or while the run before is still out, are run together. Nothing is cached. */
export const together = <Result>(run: ForAll<Result>): ((db: Queryable, values: Values) => Promise<Result>) => {
  const loaderFor = perConnection(db => {
    let out: Promise<unknown> | undefined;
    return new DataLoader<Values, Result>(callers => (out = run(db, callers).finally(() => (out = undefined))), {
      cache: false,
      maxBatchSize: MOST_CALLERS,
      batchScheduleFn: send => (out ? void Promise.race([out, sleep(LONGEST_WAIT_MS)]).then(() => setImmediate(send)) : setImmediate(send)),
    });
  });
  return (db, values) => loaderFor(db).load(values);
};
