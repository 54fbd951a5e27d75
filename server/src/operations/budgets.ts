import {sql} from 'drizzle-orm';
import ip from 'ipaddr.js';

import {DAY, HOUR, inSeconds, MINUTE, secondsUntil} from '../clock';
import {batchedWrite} from '../database/batched';
import {arg} from '../database/prepared';
import type {Deps, Visitor} from '../deps';
import {Refusal} from '../refusal';
import {keyedDigest} from '../secrets';
import {budgets} from './tables';

const BUDGETS = {
  address: {points: undefined, duration: 10 * MINUTE},
  card_number: {points: 10, duration: DAY},
  signed_out_codes: {points: 12, duration: DAY},
  signed_in_codes: {points: 20, duration: HOUR},
  user_names: {points: 20, duration: HOUR},
  password_changes: {points: 5, duration: 30 * MINUTE},
  devices: {points: 10, duration: DAY},
  payments: {points: 60, duration: HOUR},
  commands: {points: 60, duration: HOUR},
  files: {points: 30, duration: 10 * MINUTE},
};

type Budget = keyof typeof BUDGETS;

const {key, points, expire} = budgets;
const hasEnded = sql`${expire} <= ${arg('now')}`;

const addPoints = batchedWrite('add_points', 'key', {key, points, expire}, (db, tries) =>
  db
    .insert(budgets)
    .select(sql`select * from ${tries}`)
    .onConflictDoUpdate({
      target: key,
      set: {
        points: sql`excluded.points + case when ${hasEnded} then 0 else ${points} end`,
        expire: sql`case when ${hasEnded} then excluded.expire else ${expire} end`,
      },
    })
    .returning(),
);

/** Subjects include card numbers, so only their keyed hashes are stored. */
const count = ({db, settings}: Deps, budget: Budget, subject: string, tries: 1 | -1): ReturnType<typeof addPoints> =>
  addPoints(db, {
    key: `${budget}:${keyedDigest(settings.SECRET_KEYS[0], subject)}`,
    points: tries,
    expire: inSeconds(BUDGETS[budget].duration).getTime(),
  });

/** Takes one try from what `subject` has left, or refuses. */
export const spend = async (deps: Deps, budget: Budget, subject: string): Promise<void> => {
  const spent = await count(deps, budget, subject, 1);
  if (!spent || spent.points > (BUDGETS[budget].points ?? deps.settings.ADDRESS_BUDGET))
    throw new Refusal('too_many_tries', {retryAfterSeconds: secondsUntil(new Date(spent?.expire ?? 0))});
};

export const refund = async (deps: Deps, budget: Budget, subject: string): Promise<void> => {
  await count(deps, budget, subject, -1);
};

/** One IPv6 subscriber holds a whole /64. */
export const spendForAddress = (deps: Deps, {address}: Visitor): Promise<void> =>
  spend(deps, 'address', ip.isValid(address) ? ip.process(address).toByteArray().slice(0, 8).join('.') : address);
