/** The outcome of reading what a person typed: the clean value, or the name of what is wrong with it. */
export type Reading<Value, Problem extends string> = {value: Value; problem?: undefined} | {value?: undefined; problem: Problem};

const DEVANAGARI_ZERO = 0x966;

/** Undoes what keyboards and the clipboard add: wide and Devanagari digits, odd spaces and dashes, invisible direction marks. */
export const plainText = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/[\u0966-\u096f]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

export type DigitsProblem = 'empty' | 'not_digits' | 'wrong_length';

export const withoutSeparators = (text: string): string => plainText(text).replace(/[ .-]/g, '');

/** Card numbers, codes and PINs are text, so their leading zeros stay. */
export const parseDigits = (text: string, length: number): Reading<string, DigitsProblem> => {
  const digits = withoutSeparators(text);
  if (digits === '') return {problem: 'empty'};
  if (!/^\d+$/.test(digits)) return {problem: 'not_digits'};
  return digits.length === length ? {value: digits} : {problem: 'wrong_length'};
};
