import {addMonths, CYCLES_KEPT, monthOf, SPENDING_CATEGORIES} from '@saakh/core';
import {and, between, desc, eq, gt, inArray, sql} from 'drizzle-orm';

import {oldestCycle} from './selectTransactions';
import {syncedCard} from './sync';
import {transactions} from './tables';
import {arg, prepared} from '../database/prepared';
import type {Handler} from '../http/handlers';

const {accountId, cycle, category, direction, merchant} = transactions;
const amount = sql`sum(case ${direction} when 'debit' then ${transactions.amount} else -${transactions.amount} end)`.mapWith(Number);
const purchases = sql`count(*) filter (where ${direction} = 'debit')`.mapWith(Number);
const isSpending = and(eq(accountId, arg('accountId')), between(cycle, arg('from'), arg('to')), inArray(category, SPENDING_CATEGORIES));

const byCycle = prepared('spending_by_cycle', db => db.select({cycle, amount}).from(transactions).where(isSpending).groupBy(cycle).orderBy(cycle));
const byMerchant = prepared('spending_by_merchant', db =>
  db
    .select({merchant, amount, purchases})
    .from(transactions)
    .where(isSpending)
    .groupBy(merchant)
    .having(gt(amount, 0))
    .orderBy(desc(amount), merchant)
    .limit(5),
);

export const readSpending: Handler<'GET /spending'> = async (deps, session, query) => {
  const {account, freshness} = await syncedCard(deps, session, query.cardId);
  const oldest = oldestCycle(account);
  const everything = {accountId: account.accountId, from: oldest, to: 'unbilled'};
  const chosen = query.cycle ? {...everything, from: query.cycle, to: query.cycle} : everything;
  const [totals, merchants] = await Promise.all([byCycle(deps.db, everything), byMerchant(deps.db, chosen)]);

  // A cycle without spending still has its place, from the first that has any.
  const closed = account.lastStatementDate ? Array.from({length: CYCLES_KEPT}, (_, months) => monthOf(addMonths(oldest, months))) : [];
  const shown = [...closed, 'unbilled'].filter(each => each >= (totals[0]?.cycle ?? 'unbilled'));
  return {cycles: shown.map(each => ({cycle: each, amount: totals.find(total => total.cycle === each)?.amount ?? 0})), merchants, ...freshness};
};
