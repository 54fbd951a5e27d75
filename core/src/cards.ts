import {type DigitsProblem, parseDigits, type Reading} from './typing';

const CARD_NUMBER_DIGITS = 16;
const PIN_DIGITS = 4;

/** The Luhn digit that completes the given digits. */
export const checkDigit = (digits: string): string => {
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 === 0 ? 2 : 1));
  const total = weighted.reduce((soFar, value) => soFar + (value > 9 ? value - 9 : value), 0);
  return String((10 - (total % 10)) % 10);
};

export type CardNumberProblem = DigitsProblem | 'mistyped';

export const parseCardNumber = (text: string): Reading<string, CardNumberProblem> => {
  const reading = parseDigits(text, CARD_NUMBER_DIGITS);
  if (reading.problem) return reading;
  return reading.value.endsWith(checkDigit(reading.value.slice(0, -1))) ? reading : {problem: 'mistyped'};
};

export type PinProblem = DigitsProblem | 'all_equal' | 'sequence';

export const parsePin = (text: string): Reading<string, PinProblem> => {
  const reading = parseDigits(text, PIN_DIGITS);
  if (reading.problem) return reading;
  if (new Set(reading.value).size === 1) return {problem: 'all_equal'};
  return '0123456789 9876543210'.includes(reading.value) ? {problem: 'sequence'} : reading;
};

export const CARD_STATUSES = ['active', 'blocked', 'hotlisted', 'closed'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];

/** `issue` is the block that a new card travels under; its holder lifts it on receiving the card. */
export const BLOCK_SOURCES = ['holder', 'bank', 'issue'] as const;

/** A blocked card can be blocked again: that defeats an Unblock still on its way, or hands the block to the bank. */
const STATUSES_ALLOWING = {
  pay: ['active', 'blocked', 'hotlisted', 'closed'],
  statements: ['active', 'blocked', 'hotlisted', 'closed'],
  dispute: ['active', 'blocked', 'hotlisted'],
  replacement: ['active', 'blocked', 'hotlisted'],
  emi: ['active', 'blocked'],
  pin_change: ['active', 'blocked'],
  controls: ['active', 'blocked'],
  hotlist: ['active', 'blocked'],
  block: ['active', 'blocked'],
  unblock: ['blocked'],
} satisfies Record<string, CardStatus[]>;

export type CardAction = keyof typeof STATUSES_ALLOWING;

export const cardAllows = (status: CardStatus, action: CardAction): boolean => STATUSES_ALLOWING[action].some(allowed => allowed === status);
