import type {Spending} from '@saakh/core/api';

import {type Reading, useRead} from './useRead';

/** Totals over part of a history would be wrong, so there are none until it is all in. */
export const useSpending = (cycle?: string): Reading<Spending> => {
  const reading = useRead('GET /spending', {cycle}, spending => !spending.complete);
  return {...reading, data: reading.data?.complete ? reading.data : undefined};
};
