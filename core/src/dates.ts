import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';

import {plainText, type Reading} from './typing';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

/** `2027-01-08`: a day on the calendar, the same in every time zone. Sorts as text. */
export type CalendarDate = string;

/** `2027-01`. */
export type CalendarMonth = string;

type Instant = Date | string | number;

const DATE = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;
const INDIA_OFFSET_MS = 330 * 60_000;

const indiaClock = (instant: Instant): string => new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString();

export const indiaDate = (instant: Instant): CalendarDate => indiaClock(instant).slice(0, 10);

/** `14:05`. */
export const indiaTime = (instant: Instant): string => indiaClock(instant).slice(11, 16);

export const indiaInstant = (date: CalendarDate, time = '00:00'): Date => new Date(`${date}T${time}+05:30`);

export const monthOf = (date: CalendarDate): CalendarMonth => date.slice(0, 7);

export const addDays = (date: CalendarDate, days: number): CalendarDate => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const addMonths = (date: CalendarDate, months: number): CalendarDate => dayjs.utc(date).add(months, 'month').format(DATE);

export const shiftMonth = (month: CalendarMonth, months: number): CalendarMonth =>
  monthOf(new Date(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5)) - 1 + months)).toISOString());

export const daysBetween = (from: CalendarDate, to: CalendarDate): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthsBetween = (from: CalendarMonth, to: CalendarMonth): number => dayjs.utc(to).diff(dayjs.utc(from), 'month');

/** A date or month in English, by a Day.js pattern. */
export const formatDate = (date: CalendarDate | CalendarMonth, pattern = 'D MMM YYYY'): string => dayjs.utc(date).format(pattern);

/** `07th-SEPT., 1990` becomes `7 Sep 1990`. */
const dateWords = (text: string): string =>
  (
    plainText(text)
      .toLowerCase()
      .match(/\d+|[^\d\s,./-]+/g) ?? []
  )
    .filter(word => !/^(st|nd|rd|th|of)$/.test(word))
    .map(word =>
      word
        .replace(/^0(?=\d$)/, '')
        .replace(/^sept$/, 'sep')
        .replace(/^./, first => first.toUpperCase()),
    )
    .join(' ');

const firstMatch = (words: string, patterns: string[]): dayjs.Dayjs | undefined => {
  for (const pattern of patterns) {
    const date = dayjs.utc(words, pattern, true);
    if (date.isValid()) return date;
  }
  return undefined;
};

const BIRTH_DATE_PATTERNS = ['D M YYYY', 'YYYY M D', 'D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY', 'DDMMYYYY', 'YYYYMMDD'];

export type BirthDateProblem = 'empty' | 'not_a_date' | 'short_year' | 'no_such_day' | 'out_of_range';

/** Numbers are read day first, as India writes them. */
export const parseBirthDate = (text: string, today?: CalendarDate): Reading<CalendarDate, BirthDateProblem> => {
  const words = dateWords(text);
  if (words === '') return {problem: 'empty'};
  const date = firstMatch(words, BIRTH_DATE_PATTERNS)?.format(DATE);
  if (date) return date < '1900' || (today && date > today) ? {problem: 'out_of_range'} : {value: date};
  if (/^((\d\d? \w+|[a-z]+ \d\d?) \d\d?|\d{6})$/i.test(words)) return {problem: 'short_year'};
  return {problem: /^(\w+ \w+ \d+|\d{8})$/.test(words) ? 'no_such_day' : 'not_a_date'};
};

export type ExpiryProblem = 'empty' | 'not_a_month';

const EXPIRY_PATTERNS = ['M YY', 'M YYYY', 'YYYY M', 'MMYY', 'MMYYYY', 'MMM YY', 'MMM YYYY', 'MMMM YY', 'MMMM YYYY'];

export const parseExpiry = (text: string): Reading<CalendarMonth, ExpiryProblem> => {
  const words = dateWords(text);
  if (words === '') return {problem: 'empty'};
  const month = firstMatch(words, EXPIRY_PATTERNS)?.format('YYYY-MM');
  return month ? {value: month} : {problem: 'not_a_month'};
};
