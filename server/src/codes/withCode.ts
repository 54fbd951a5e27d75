import type {Confirmation} from '@saakh/core/api';

import {type Queryable, transaction} from '../database/connection';
import {give, givenRows} from '../database/given';
import {prepared} from '../database/prepared';
import type {Deps, Owner} from '../deps';
import {Refusal} from '../refusal';
import type {Binding} from './tables';
import {ATTEMPT, attemptOf, tryCodes, verdictOn} from './tryCode';

const tryCode = prepared('try_code', db => tryCodes(db, givenRows(ATTEMPT)));

/** Spends a code and does `work` in one transaction: if the work fails, the code is still good. */
export const withCode = async <Result>(
  deps: Deps,
  confirmation: Confirmation,
  binding: Binding,
  work: (tx: Queryable, owner: Owner) => Promise<Result>,
): Promise<Result> => {
  const attempt = attemptOf(deps, confirmation, binding);
  // Refusals are returned, since throwing would also roll back the count of wrong tries.
  const outcome = await transaction(deps.db, async tx => {
    const [tried] = await tryCode(tx, give(ATTEMPT, [attempt]));
    const verdict = await verdictOn(tx, attempt, tried);
    return verdict instanceof Refusal ? verdict : work(tx, verdict);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
