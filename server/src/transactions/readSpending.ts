import {shownCycles} from './cycles';
import {syncedCard} from './sync';
import {ALL_CYCLES, followCycles, topMerchants, totalsOfCycles} from './totals';
import type {Handler} from '../http/handlers';

export const readSpending: Handler<'GET /spending'> = async (deps, session, query) => {
  const held = await syncedCard(deps, session, query.cardId);
  await followCycles(deps.db, held);
  const [accountId, cycles] = [held.account.accountId, shownCycles(held.account)];
  const [totals, merchants] = await Promise.all([
    totalsOfCycles(deps.db, {accountId, cycles}),
    topMerchants(deps.db, {accountId, cycle: query.cycle ?? ALL_CYCLES}),
  ]);

  // A cycle without spending still has its place, from the first that has any.
  const hasPlace = (cycle: string): boolean =>
    cycle === 'unbilled' || totals.some(total => total.cycle <= cycle && (total.spent !== 0 || total.purchases > 0));
  return {
    cycles: cycles.filter(hasPlace).map(cycle => ({cycle, amount: totals.find(total => total.cycle === cycle)?.spent ?? 0})),
    merchants: merchants.map(({merchant, spent, purchases}) => ({merchant, amount: spent, purchases})),
    ...held.freshness,
  };
};
