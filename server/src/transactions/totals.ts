import {and, desc, eq, gt, gte, isNotNull, sql, sum} from 'drizzle-orm';

import {oldestCycle} from './cycles';
import {type TotalRow, totals} from './tables';
import type {StoredCard} from '../cards/heldCard';
import {cardAccounts} from '../cards/tables';
import {batchedPerCaller} from '../database/batched';
import {type Database, transaction} from '../database/connection';
import {given} from '../database/given';

/** Stands for the cycles that the app shows, taken together. */
export const ALL_CYCLES = 'all';

const {accountId, cycle, merchant, spent, purchases} = totals;
const isCallers = eq(accountId, given('accountId'));

export const totalsOfCycles = batchedPerCaller<Pick<TotalRow, 'cycle' | 'spent' | 'purchases'>>(
  'totals_of_cycles',
  {accountId, cycles: 'text[]'},
  {cycle, spent, purchases},
  () =>
    sql`select found.* from unnest(${given('cycles')}) wanted,
      lateral (select * from ${totals} where ${isCallers} and ${cycle} = wanted and ${merchant} is null limit 1) found`,
);

export const topMerchants = batchedPerCaller<{merchant: string} & Pick<TotalRow, 'spent' | 'purchases'>>(
  'top_merchants',
  {accountId, cycle},
  {merchant, spent, purchases},
  db =>
    db
      .select()
      .from(totals)
      .where(and(isCallers, eq(cycle, given('cycle')), isNotNull(merchant), gt(spent, 0)))
      .orderBy(desc(spent), merchant)
      .limit(5),
);

/** A closed cycle pushes the oldest out of sight, so once a month the totals of all cycles are added up afresh from those of each. */
export const followCycles = async (db: Database, {account, stored}: StoredCard): Promise<void> => {
  const totalsFrom = oldestCycle(account);
  if (stored.totalsFrom === totalsFrom) return;
  const isThisAccounts = eq(accountId, account.accountId);
  await transaction(db, async tx => {
    // This also holds the account's row, which keeps a sync out meanwhile.
    const {rowCount} = await tx
      .update(cardAccounts)
      .set({totalsFrom})
      .where(and(eq(cardAccounts.accountId, account.accountId), sql`${cardAccounts.totalsFrom} is not distinct from ${stored.totalsFrom}`));
    if (!rowCount) return;
    await tx.delete(totals).where(and(isThisAccounts, eq(cycle, ALL_CYCLES)));
    await tx.insert(totals).select(
      sql`select ${accountId}, ${ALL_CYCLES}, ${merchant}, ${sum(spent)}, ${sum(purchases)} from ${totals}
        where ${and(isThisAccounts, gte(cycle, totalsFrom))} group by ${accountId}, ${merchant}`,
    );
  });
};
