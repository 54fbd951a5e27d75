import type {CalendarDate, CreditTerms} from '@saakh/core';
import type {ClosedCycle, Posting} from '@saakh/core/api';

export type Line = Pick<Posting, 'merchant' | 'amount' | 'direction' | 'category' | 'instalment'> & {postedAt: Date};

/** Lines run oldest first. */
export type CycleContent = ClosedCycle & {lines: Line[]};

/** Everything that a statement prints. It is copied to the drawing thread, so it holds data alone. */
export type StatementContent = {
  bank: {name: string; helpline: string};
  holder: {name: string; address: string};
  card: {lastFour: string; variant: string};
  terms: CreditTerms;
  printedOn: CalendarDate;
  cycles: CycleContent[];
};
