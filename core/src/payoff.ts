import {type Paise, percentOf} from './money';

/** The card system's terms for a bill that is not paid in full. */
export type CreditTerms = {monthlyInterestPercent: number; gstPercent: number; minimumDuePercent: number; minimumDueFloor: Paise};

/** `inFull` is the GST, instalments, fees and interest on a bill; `rest` is everything else on it. */
export const minimumDueOf = (inFull: Paise, rest: Paise, terms: CreditTerms): Paise =>
  Math.min(inFull + rest, Math.max(terms.minimumDueFloor, inFull + percentOf(rest, terms.minimumDuePercent)));

export type Payoff = {
  /** Interest and GST on what today's payment leaves. */
  nextMonthCost: Paise;
  /** Payments, today's included, and all interest and GST. Null if this pace does not clear the bill in a hundred years. */
  clears: {payments: number; cost: Paise} | null;
};

const LIFETIME_MONTHS = 1200;

/** `minimum` pays each month's minimum due from then on; `same` pays today's amount every month. No new spending is assumed. */
export const payoffEstimate = (plan: {totalDue: Paise; today: Paise; pace: 'minimum' | 'same'; terms: CreditTerms}): Payoff => {
  const {today, pace, terms} = plan;
  const costOf = (balance: Paise): Paise => {
    const interest = percentOf(balance, terms.monthlyInterestPercent);
    return interest + percentOf(interest, terms.gstPercent);
  };
  let balance = Math.max(0, plan.totalDue - today);
  const nextMonthCost = costOf(balance);
  const clears = {payments: 1, cost: 0};
  while (balance > 0) {
    const cost = costOf(balance);
    const payment = pace === 'minimum' ? minimumDueOf(cost, balance, terms) : today;
    if (payment <= cost || clears.payments === LIFETIME_MONTHS) return {nextMonthCost, clears: null};
    balance += cost - payment;
    clears.payments += 1;
    clears.cost += cost;
  }
  return {nextMonthCost, clears};
};
