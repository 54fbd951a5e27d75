import {plainText} from './typing';

/** A whole number of paise. */
export type Paise = number;

/** What the card system asks for an action. */
export type Charge = {fee: Paise; gst: Paise};

export const NO_CHARGE: Charge = {fee: 0, gst: 0};

/** ₹1,000 crore: past any card's figures, and far enough under 2^53 for sums to stay exact. */
export const MAX_PAISE: Paise = 1e12;

export const rupees = (amount: number): Paise => Math.round(amount * 100);

export const sum = (amounts: readonly Paise[]): Paise => amounts.reduce((total, amount) => total + amount, 0);

export const chargeTotal = ({fee, gst}: Charge): Paise => fee + gst;

export const isSameCharge = (a: Charge, b: Charge): boolean => a.fee === b.fee && a.gst === b.gst;

/** `percent` (to four decimals) of a non-negative amount, divided into `parts` and rounded half-up. In integers, since a float can land just under a half. */
export const percentOf = (amount: Paise, percent: number, parts = 1): Paise => {
  const numerator = BigInt(amount) * BigInt(Math.round(percent * 10_000));
  const denominator = BigInt(1_000_000 * parts);
  return Number((2n * numerator + denominator) / (2n * denominator));
};

/** `123456.78`, as a spreadsheet or an input field wants it. */
export const decimalRupees = (paise: Paise): string => {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
};

/** `₹1,23,456.78`. Not through `Intl`, whose output differs between Hermes, browsers and Node. */
export const formatRupees = (paise: Paise): string =>
  `${paise < 0 ? '-' : ''}₹${decimalRupees(Math.abs(paise)).replace(/\B(?=(\d\d)*\d{3}\.)/g, ',')}`;

export type RupeesProblem = 'empty' | 'not_a_number' | 'negative' | 'unclear_comma' | 'too_many_decimals' | 'too_large';

const UNGROUPED_INDIAN_OR_WESTERN = /^(\d*|\d{1,2}(,\d\d)*,\d{3}|\d{1,3}(,\d{3})+)$/;

export const parseRupees = (text: string): {paise: Paise; problem?: undefined} | {paise?: undefined; problem: RupeesProblem} => {
  const bare = plainText(text)
    .replace(/(\d) (?=\d)/g, '$1,')
    .replace(/ /g, '')
    .replace(/^(-?)(₹|rs\.?|inr|रु\.?)/i, '$1')
    .replace(/(\/-|₹|rs\.?|inr|rupees?)$/i, '');
  if (bare === '') return {problem: 'empty'};
  const [, sign, whole = '', fraction = ''] = /^(-?)([\d,]*)(?:\.([\d,]*))?$/.exec(bare) ?? [];
  if (!/\d/.test(whole + fraction)) return {problem: 'not_a_number'};
  if (sign) return {problem: 'negative'};
  if (!UNGROUPED_INDIAN_OR_WESTERN.test(whole) || fraction.includes(',')) return {problem: 'unclear_comma'};
  if (fraction.length > 2) return {problem: 'too_many_decimals'};
  const paise = Number(whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return paise > MAX_PAISE ? {problem: 'too_large'} : {paise};
};
