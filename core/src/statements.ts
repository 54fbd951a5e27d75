import {type CalendarMonth, monthsBetween} from './dates';

/** How many closed cycles the app reaches back. */
export const CYCLES_KEPT = 12;

export type PeriodProblem = 'reversed' | 'too_long' | 'no_such_cycle';

/** A month is the cycle whose statement date falls in it; `closedMonths` are the ones that can be chosen. */
export const periodProblem = (from: CalendarMonth, to: CalendarMonth, closedMonths: readonly CalendarMonth[]): PeriodProblem | undefined => {
  if (to < from) return 'reversed';
  if (monthsBetween(from, to) >= CYCLES_KEPT) return 'too_long';
  return closedMonths.includes(from) && closedMonths.includes(to) ? undefined : 'no_such_cycle';
};
