import {type CalendarDate, type CalendarMonth, type Charge, chargeTotal, formatRupees, indiaDate, indiaTime, type Language} from '@saakh/core';
import {I18n} from 'i18n-js';

import en from './catalogues/en.json';
import hi from './catalogues/hi.json';

export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', hi: 'हिन्दी'};

type Paths<Tree> = {[Key in keyof Tree & string]: Tree[Key] extends string | {one: string} ? Key : `${Key}.${Paths<Tree[Key]>}`}[keyof Tree & string];
export type TextKey = Paths<typeof en>;

export type Wording = {
  language: Language;
  t: (key: TextKey, values?: Record<string, string | number | undefined>) => string;
  /** `6 Jan`, with the year once it is far enough off to be in doubt. */
  day: (date: CalendarDate) => string;
  date: (date: CalendarDate) => string;
  month: (month: CalendarMonth) => string;
  shortMonth: (month: CalendarMonth) => string;
  /** A date and time, in India. */
  moment: (instant: string) => string;
  /** The same, or the time alone if it was today. */
  time: (instant: string) => string;
  charge: (charge: Charge) => string;
};

const HALF_A_YEAR_MS = 183 * 86_400_000;

export const wordingIn = (language: Language): Wording => {
  const i18n = new I18n({en, hi}, {locale: language});
  const t: Wording['t'] = (key, values) => i18n.t(key, values);
  const [names, shortNames] = [t('common.months').split(' '), t('common.shortMonths').split(' ')];
  const nameOf = (list: string[], month: CalendarMonth): string => list[Number(month.slice(5, 7)) - 1] ?? '';

  const dayAndMonth = (value: CalendarDate): string => `${Number(value.slice(8))} ${nameOf(shortNames, value)}`;
  const date: Wording['date'] = value => `${dayAndMonth(value)} ${value.slice(0, 4)}`;
  const moment: Wording['moment'] = instant => `${date(indiaDate(instant))}, ${indiaTime(instant)}`;
  return {
    language,
    t,
    date,
    moment,
    day: value => (Math.abs(Date.now() - Date.parse(value)) < HALF_A_YEAR_MS ? dayAndMonth(value) : date(value)),
    month: value => `${nameOf(names, value)} ${value.slice(0, 4)}`,
    shortMonth: value => nameOf(shortNames, value),
    time: instant => (indiaDate(instant) === indiaDate(Date.now()) ? indiaTime(instant) : moment(instant)),
    charge: charge => (chargeTotal(charge) > 0 ? t('common.withGst', {amount: formatRupees(chargeTotal(charge))}) : t('common.noCharge')),
  };
};
