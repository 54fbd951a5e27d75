import {randomUUID} from 'node:crypto';

import {indiaDate, monthOf, periodProblem, sum} from '@saakh/core';
import type {ClosedCycle} from '@saakh/core/api';

import type {Deps} from '../deps';
import type {Handler} from '../http/handlers';
import {spend} from '../operations/budgets';
import type {CardAccount} from '../ports/cardSystem';
import {Refusal} from '../refusal';
import type {ListedRow} from '../transactions/pageStatement';
import {allTransactions} from '../transactions/selectTransactions';
import {fullySyncedCard} from '../transactions/sync';
import type {CycleContent} from './pdf/content';
import {statements} from './tables';

const withLines = async ({db, log}: Deps, account: CardAccount, cycle: ClosedCycle): Promise<CycleContent> => {
  const lines: ListedRow[] = [];
  for await (const batch of allTransactions(db, account, {cycle: monthOf(cycle.statementDate)})) lines.push(...batch);
  const total = (direction: string): number => sum(lines.map(line => (line.direction === direction ? line.amount : 0)));
  // A statement whose rows do not make its totals is worse than none.
  if (total('credit') !== cycle.credits || total('debit') !== cycle.purchases + cycle.charges) {
    log.error({accountId: account.accountId, statementDate: cycle.statementDate}, "a cycle's transactions do not add up to its totals");
    throw new Refusal('history_loading');
  }
  return {...cycle, lines: lines.reverse()};
};

export const makeStatement: Handler<'POST /statements'> = async (deps, {cardholderId}, {cardId, fromMonth, toMonth}) => {
  const {cardSystem, settings} = deps;
  const {card, account} = await fullySyncedCard(deps, {cardholderId}, cardId);
  const [{cycles}, {name, address}] = await Promise.all([
    cardSystem.listCycles({accountId: account.accountId}),
    cardSystem.getHolder({cardholderId}),
  ]);
  const monthOfCycle = (cycle: ClosedCycle): string => monthOf(cycle.statementDate);
  const problem = periodProblem(fromMonth, toMonth, cycles.map(monthOfCycle));
  const chosen = cycles.filter(cycle => monthOfCycle(cycle) >= fromMonth && monthOfCycle(cycle) <= toMonth).reverse();
  const [fromDate, toDate] = [chosen[0]?.fromDate, chosen.at(-1)?.statementDate];
  if (problem || !fromDate || !toDate) throw new Refusal('period_invalid', {problem});
  await spend(deps, 'files', cardholderId);

  const filled: CycleContent[] = [];
  for (const cycle of chosen) filled.push(await withLines(deps, account, cycle));
  const generatedAt = new Date();
  const content = await deps.printer.print({
    bank: {name: settings.BANK_NAME, helpline: settings.BANK_HELPLINE},
    holder: {name, address},
    card: {lastFour: card.lastFour, variant: card.variant},
    terms: account.terms,
    printedOn: indiaDate(generatedAt),
    cycles: filled,
  });

  const fileName = `Saakh-statement-${card.lastFour}-${fromMonth === toMonth ? toMonth : `${fromMonth}-to-${toMonth}`}.pdf`;
  const statement = {id: randomUUID(), cardId, fromDate, toDate, fileName};
  await deps.db.insert(statements).values({...statement, cardholderId, content, generatedAt});
  return {...statement, fileUri: `/api/statements/${statement.id}/file`, generatedAt: generatedAt.toISOString()};
};
