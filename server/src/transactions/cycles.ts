import {type CalendarMonth, CYCLES_KEPT, monthOf, shiftMonth} from '@saakh/core';

import type {CardAccount} from '../ports/cardSystem';

export const oldestCycle = ({lastStatementDate}: CardAccount): CalendarMonth =>
  lastStatementDate ? shiftMonth(monthOf(lastStatementDate), 1 - CYCLES_KEPT) : 'unbilled';

/** The cycles that the app shows, oldest first. */
export const shownCycles = (account: CardAccount): CalendarMonth[] => [
  ...Array.from({length: account.lastStatementDate ? CYCLES_KEPT : 0}, (_, months) => shiftMonth(oldestCycle(account), months)),
  'unbilled',
];
