import {getTableName} from 'drizzle-orm';
import ip from 'ipaddr.js';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

import {DAY, HOUR, MINUTE} from '../clock';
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

export type Budget = keyof typeof BUDGETS;

const limiter = ({db, settings}: Deps, budget: Budget): RateLimiterPostgres =>
  new RateLimiterPostgres({
    storeClient: db.$client,
    storeType: 'pool',
    tableName: getTableName(budgets),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: budget,
    points: BUDGETS[budget].points ?? settings.ADDRESS_BUDGET,
    duration: BUDGETS[budget].duration,
  });

/** Takes one try from what `subject` has left, or refuses. Subjects include card numbers, so only their keyed hashes are stored. */
export const spend = async (deps: Deps, budget: Budget, subject: string): Promise<void> => {
  try {
    await limiter(deps, budget).consume(keyedDigest(deps.settings.SECRET_KEYS[0], subject));
  } catch (error) {
    throw error instanceof RateLimiterRes ? new Refusal('too_many_tries', {retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000)}) : error;
  }
};

export const refund = async (deps: Deps, budget: Budget, subject: string): Promise<void> => {
  await limiter(deps, budget).reward(keyedDigest(deps.settings.SECRET_KEYS[0], subject));
};

/** One IPv6 subscriber holds a whole /64. */
export const spendForAddress = (deps: Deps, {address}: Visitor): Promise<void> =>
  spend(deps, 'address', ip.isValid(address) ? ip.process(address).toByteArray().slice(0, 8).join('.') : address);
