import type {Paise} from './money';

export const DIRECTIONS = ['debit', 'credit'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const CATEGORIES = ['retail', 'cash_withdrawal', 'jewellery', 'fee', 'payment', 'emi'] as const;
export type Category = (typeof CATEGORIES)[number];

/**
 * Spending is the debits in these categories less their refunds. A converted purchase counts once, when it was made:
 * the credit that takes it off the bill and its instalments are all `emi`.
 */
const SPENDING_CATEGORIES: Category[] = ['retail', 'cash_withdrawal', 'jewellery'];

export const spentOn = ({category, direction, amount}: {category: Category; direction: Direction; amount: Paise}): Paise =>
  SPENDING_CATEGORIES.includes(category) ? (direction === 'debit' ? amount : -amount) : 0;

export const SEARCH_MAX_LENGTH = 80;
