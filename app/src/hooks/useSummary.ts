import {isPaymentOpen, PAYMENT_POLLING} from '@saakh/core';
import type {CardSummary, Payment} from '@saakh/core/api';

import {useStored} from '../store';
import {type Reading, useRead} from './useRead';

export const isWorthPolling = ({status, ageSeconds}: Payment): boolean => isPaymentOpen(status) && ageSeconds < PAYMENT_POLLING.forSeconds;

const hasMoneyMoving = ({openPayment, beingApplied}: CardSummary): boolean =>
  beingApplied > 0 || (openPayment !== null && isWorthPolling(openPayment));

/** The chosen card's summary or, when it cannot be read, the one that this device last saw. */
export const useSummary = ({followsPayments = false}: {followsPayments?: boolean} = {}): Reading<CardSummary> => {
  const reading = useRead('GET /card', undefined, followsPayments ? hasMoneyMoving : undefined);
  const saved = useStored(state => (reading.problem ? state.device.summary : null));
  return {...reading, data: reading.data ?? saved ?? undefined};
};
