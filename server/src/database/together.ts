import DataLoader from 'dataloader';

import {type Queryable, wasRolledBack} from './connection';
import {perConnection, type Values} from './prepared';

const MOST_CALLERS = 50;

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

/** Calls made in the same turn of the event loop are run together. Nothing is cached. */
export const together = <Result>(run: ForAll<Result>): ((db: Queryable, values: Values) => Promise<Result>) => {
  const loaderFor = perConnection(
    db => new DataLoader<Values, Result>(callers => run(db, callers), {cache: false, maxBatchSize: MOST_CALLERS, batchScheduleFn: setImmediate}),
  );
  return (db, values) => loaderFor(db).load(values);
};
