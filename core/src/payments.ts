import type {CardStatus} from './cards';
import {type Paise, rupees} from './money';

export const PAYMENT_METHODS = ['debit_card', 'netbanking'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['initiated', 'pending', 'success', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_POLLING = {everySeconds: 10, forSeconds: 15 * 60} as const;

export const isPaymentOpen = (status: PaymentStatus): boolean => status === 'initiated' || status === 'pending';

export type Dues = {totalDue: Paise; minimumDue: Paise; creditBalance: Paise};

/** A closed card takes payments only while money is owed. */
export const canPay = (status: CardStatus, {totalDue}: Pick<Dues, 'totalDue'>): boolean => status !== 'closed' || totalDue > 0;

const SMALLEST_CUSTOM: Paise = rupees(100);
const ALLOWED_EXCESS: Paise = rupees(100_000);

/** A credit balance uses up the excess, so `most` can fall below `least`: then no custom amount can be paid. */
export const customAmountRange = ({totalDue, creditBalance}: Dues): {least: Paise; most: Paise} => ({
  least: SMALLEST_CUSTOM,
  most: Math.max(0, totalDue + ALLOWED_EXCESS - creditBalance),
});

export const customAmountProblem = (amount: Paise, dues: Dues): 'below_least' | 'above_most' | undefined => {
  const {least, most} = customAmountRange(dues);
  if (amount < least) return 'below_least';
  return amount > most ? 'above_most' : undefined;
};

/** The total and the minimum can be paid exactly, however small. */
export const isPayable = (amount: Paise, dues: Dues): boolean =>
  amount > 0 && (amount === dues.totalDue || amount === dues.minimumDue || !customAmountProblem(amount, dues));
