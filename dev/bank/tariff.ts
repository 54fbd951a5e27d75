import {type Charge, type CreditTerms, type Paise, percentOf, rupees} from '@saakh/core';

import type {Tariff} from './state';

export const GST_PERCENT = 18;

export const USUAL_TARIFF: Tariff = {
  debit_card: 0,
  netbanking: 0,
  hotlist: 0,
  replacement: rupees(100),
  block: 0,
  unblock: 0,
  pin_change: 0,
  emiFloor: rupees(100),
  emiPercent: 2,
  monthlyInterestPercent: 3.75,
};

export const withGst = (fee: Paise): Charge => ({fee, gst: percentOf(fee, GST_PERCENT)});

export const emiCharge = ({emiFloor, emiPercent}: Tariff, amount: Paise): Charge => withGst(Math.max(emiFloor, percentOf(amount, emiPercent)));

export const termsOf = ({monthlyInterestPercent}: Tariff): CreditTerms => ({
  monthlyInterestPercent,
  gstPercent: GST_PERCENT,
  minimumDuePercent: 2,
  minimumDueFloor: rupees(200),
});
