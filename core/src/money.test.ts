import fc from 'fast-check';
import {expect, test} from 'vitest';

import {decimalRupees, formatRupees, MAX_PAISE, parseRupees, percentOf} from './money';

const anyPaise = fc.integer({min: 0, max: MAX_PAISE});

test('amounts are written as Indian English writes them', () => {
  const indian = new Intl.NumberFormat('en-IN', {style: 'currency', currency: 'INR'});
  fc.assert(fc.property(fc.integer({min: -MAX_PAISE, max: MAX_PAISE}), paise => formatRupees(paise) === indian.format(paise / 100)));
  expect(formatRupees(12345678)).toBe('₹1,23,456.78');
});

test('an amount reads back the same with Indian commas, Western commas or none', () => {
  fc.assert(
    fc.property(anyPaise, fc.constantFrom('', '₹', 'Rs ', 'rs.', ' INR '), (paise, sign) => {
      for (const digits of [formatRupees(paise).slice(1), (paise / 100).toLocaleString('en-US'), decimalRupees(paise)])
        expect(parseRupees(sign + digits)).toEqual({paise});
    }),
  );
});

test.each([
  ['Rs 1,00,000', 10000000],
  ['₹ 5,000/-', 500000],
  ['1\u00a0234.5', 123450],
  ['\u200e५००', 50000],
  ['1 00 000', 10000000],
  ['.5', 50],
  ['100.', 10000],
])('%s is %i paise', (text, paise) => expect(parseRupees(text)).toEqual({paise}));

test.each([
  ['100,50', 'unclear_comma'],
  ['100 50', 'unclear_comma'],
  ['1.000,50', 'unclear_comma'],
  ['100.005', 'too_many_decimals'],
  ['1e3', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['-₹5', 'negative'],
  ['₹ ', 'empty'],
  ['9'.repeat(30), 'too_large'],
])('%s is refused as %s', (text, problem) => expect(parseRupees(text)).toEqual({problem}));

test('half a paisa rounds up, where floating point would round it down', () => {
  expect([percentOf(25, 18), percentOf(24, 18), percentOf(1000, 1.15), percentOf(600, 13, 12)]).toEqual([5, 4, 12, 7]);
});
