import {type DigitsProblem, parseDigits, plainText, type Reading} from './typing';

export const LOCKOUT = {failures: 5, seconds: 30 * 60} as const;
export const SESSION = {idleSeconds: 5 * 60, warningSeconds: 60, activityEverySeconds: 30, longestSeconds: 12 * 60 * 60} as const;
export const CODE = {digits: 6, validSeconds: 5 * 60, tries: 3, resendAfterSeconds: 30, resends: 3} as const;

/** Of a user name or password as typed at sign-in. */
export const LOGIN_MAX_LENGTH = 100;

export const parseCode = (text: string): Reading<string, DigitsProblem> => parseDigits(text, CODE.digits);

export const foldUserName = (text: string): string => plainText(text).toLowerCase();

export type UserNameProblem = 'empty' | 'bad_characters' | 'too_short' | 'too_long';

export const parseUserName = (text: string): Reading<string, UserNameProblem> => {
  const name = foldUserName(text);
  if (name === '') return {problem: 'empty'};
  if (!/^[a-z0-9.]+$/.test(name)) return {problem: 'bad_characters'};
  if (name.length < 6) return {problem: 'too_short'};
  return name.length > 20 ? {problem: 'too_long'} : {value: name};
};

export const PASSWORD_RULES = ['length', 'upper', 'lower', 'digit', 'symbol'] as const;
export type PasswordRule = (typeof PASSWORD_RULES)[number];

const PASSWORD_PATTERNS: Record<PasswordRule, RegExp> = {
  length: /^[^]{8,32}$/u,
  upper: /[A-Z]/,
  lower: /[a-z]/,
  digit: /\d/,
  // ASCII's symbols, and those on a phone's symbol pages: £, ×, curly quotes, ₹.
  symbol: /[!-/:-@[-`{-~\u00a1-\u00bf×÷\u2010-\u2027\u20a0-\u20bf]/,
};

/** Passwords are taken exactly as typed, spaces included. */
export const unmetPasswordRules = (password: string): PasswordRule[] => PASSWORD_RULES.filter(rule => !PASSWORD_PATTERNS[rule].test(password));
