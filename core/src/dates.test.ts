import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';

import {addDays, addMonths, daysBetween, formatDate, indiaDate, indiaTime, parseBirthDate, parseExpiry, shiftMonth} from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])('a birth date is the same day in every spelling, on a device in %s', zone => {
  vi.stubEnv('TZ', zone);
  const spellings = fc.constantFrom(
    'DD/MM/YYYY',
    'D-M-YYYY',
    'DD.MM.YYYY',
    ' DD MM YYYY ',
    'DDMMYYYY',
    'YYYY-MM-DD',
    'D MMM YYYY',
    'MMMM D, YYYY',
    'DD-MMM-YYYY',
  );
  fc.assert(
    fc.property(fc.nat(36_000), spellings, (days, spelling) => {
      const date = addDays('1920-01-01', days);
      expect(parseBirthDate(formatDate(date, spelling).toUpperCase())).toEqual({value: date});
    }),
  );
  expect(parseBirthDate('7th Sept. 1990')).toEqual({value: '1990-09-07'});
});

test.each([
  ['31/02/1990', 'no_such_day'],
  ['31 February 1990', 'no_such_day'],
  ['29/02/1991', 'no_such_day'],
  ['12/25/1990', 'no_such_day'],
  ['07/09/90', 'short_year'],
  ['09/01/2027', 'out_of_range'],
  ['yesterday', 'not_a_date'],
  [' ', 'empty'],
])('the birth date %s is refused as %s', (text, problem) => expect(parseBirthDate(text, '2027-01-08')).toEqual({problem}));

test('an expiry reads the same however the card or a password manager writes it', () => {
  for (const text of ['08/29', '8/29', '0829', '08 / 2029', '2029-08', 'aug 29']) expect(parseExpiry(text)).toEqual({value: '2029-08'});
  expect(parseExpiry('13/29')).toEqual({problem: 'not_a_month'});
});

test("India's day starts at 18:30 UTC", () => {
  expect([indiaDate('2027-01-07T18:29:59Z'), indiaDate('2027-01-07T18:30:00Z'), indiaTime('2027-01-07T18:30:00Z')]).toEqual([
    '2027-01-07',
    '2027-01-08',
    '00:00',
  ]);
});

test('a month after 31 January is the end of February', () => expect(addMonths('2028-01-31', 1)).toBe('2028-02-29'));

test('days and months are counted across leap days, years and a change of the clocks', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect([addDays('2028-02-28', 2), daysBetween('2027-03-01', '2027-04-01'), shiftMonth('2027-01', -11)]).toEqual(['2028-03-01', 31, '2026-02']);
  fc.assert(
    fc.property(fc.nat(36_000), fc.integer({min: -400, max: 400}), (from, steps) => {
      const date = addDays('1990-01-01', from);
      expect(daysBetween(date, addDays(date, steps))).toBe(steps);
      expect(shiftMonth(date.slice(0, 7), steps)).toBe(addMonths(date, steps).slice(0, 7));
    }),
  );
});
