import type {Category} from '@saakh/core';

export const CATEGORY_NAMES: Record<Category, string> = {
  retail: 'Retail',
  cash_withdrawal: 'Cash withdrawal',
  jewellery: 'Jewellery',
  fee: 'Fee',
  payment: 'Payment',
  emi: 'EMI',
};
