import {type CalendarDate, indiaDate} from './dates';
import {type Charge, chargeTotal, type Paise, percentOf, rupees, sum} from './money';
import type {Category, Direction} from './transactions';

export const TENURES = [3, 6, 9, 12, 18, 24] as const;
export type Tenure = (typeof TENURES)[number];

export const PLAN_STATUSES = ['requested', 'active', 'closed', 'rejected'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

/** A purchase must be above this. */
const EMI_THRESHOLD: Paise = rupees(5000);

const EMI_BARRED_CATEGORIES: readonly Category[] = ['cash_withdrawal', 'jewellery'];

export const emiRatePercent = (months: Tenure): number => (months <= 9 ? 13 : 14);

type Purchase = {direction: Direction; amount: Paise; category: Category; billed: boolean; emiConverted: boolean; postedAt: string | Date};

export const isEmiEligible = (purchase: Purchase, lastStatementDate: CalendarDate | null): boolean =>
  purchase.direction === 'debit' &&
  purchase.amount > EMI_THRESHOLD &&
  !EMI_BARRED_CATEGORIES.includes(purchase.category) &&
  !purchase.emiConverted &&
  (!purchase.billed || lastStatementDate === null || indiaDate(purchase.postedAt) > lastStatementDate);

export type Loan = {principal: Paise; annualRatePercent: number; months: number};
export type ScheduleRow = {interest: Paise; principal: Paise; balance: Paise};
export type EmiSchedule = {instalment: Paise; totalInterest: Paise; rows: ScheduleRow[]};

const repayment = ({principal, annualRatePercent, months}: Loan): Omit<EmiSchedule, 'rows'> => {
  const rate = annualRatePercent / 1200;
  const growth = (1 + rate) ** months;
  const instalment = Math.round((principal * rate * growth) / (growth - 1));
  return {instalment, totalInterest: instalment * months - principal};
};

export const emiSchedule = (loan: Loan): EmiSchedule => {
  const {principal, annualRatePercent, months} = loan;
  const {instalment, totalInterest} = repayment(loan);
  let balance = principal;
  const rows = Array.from({length: months}, (_, month): ScheduleRow => {
    // The last month repays whatever is left, and its interest absorbs the rounding.
    const repaid = month === months - 1 ? balance : instalment - percentOf(balance, annualRatePercent, 12);
    balance -= repaid;
    return {interest: instalment - repaid, principal: repaid, balance};
  });
  return {instalment, totalInterest, rows};
};

/** The monthly rate at which the payments are worth what was received, by bisection. */
const monthlyReturn = (received: Paise, payments: Paise[]): number => {
  let [low, high] = [0, 100];
  while (high - low > 1e-10) {
    const rate = (low + high) / 2;
    const worth = sum(payments.map((payment, month) => payment / (1 + rate) ** (month + 1)));
    [low, high] = worth > received ? [rate, high] : [low, rate];
  }
  return low;
};

export type EmiCost = {
  instalment: Paise;
  totalInterest: Paise;
  rows: (ScheduleRow & {gst: Paise})[];
  /** On the interest and the processing charge together. */
  gst: Paise;
  /** All that is paid beyond the purchase itself. */
  extra: Paise;
  /** Twelve times the monthly internal rate of return, with the charge taken at the start and each month's GST paid with its instalment. */
  trueYearlyPercent: number;
};

export const emiCost = ({charge, gstPercent, ...loan}: Loan & {charge: Charge; gstPercent: number}): EmiCost => {
  const {instalment, totalInterest, rows: untaxed} = emiSchedule(loan);
  const rows = untaxed.map(row => ({...row, gst: percentOf(row.interest, gstPercent)}));
  const gst = charge.gst + sum(rows.map(row => row.gst));
  const payments = rows.map(row => instalment + row.gst);
  const trueYearlyPercent = Math.round(monthlyReturn(loan.principal - chargeTotal(charge), payments) * 120_000) / 100;
  return {instalment, totalInterest, rows, gst, extra: totalInterest + charge.fee + gst, trueYearlyPercent};
};

export type EmiOption = {months: Tenure; annualRatePercent: number; instalment: Paise; totalInterest: Paise};

export const emiOption = (principal: Paise, months: Tenure): EmiOption => {
  const annualRatePercent = emiRatePercent(months);
  const {instalment, totalInterest} = repayment({principal, annualRatePercent, months});
  return {months, annualRatePercent, instalment, totalInterest};
};
