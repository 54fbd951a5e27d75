import fc from 'fast-check';
import {expect, test} from 'vitest';

import {cardAllows, checkDigit, parseCardNumber, parsePin} from './cards';

test('a pasted card number loses its spaces and dashes', () => {
  expect(parseCardNumber(' 4111-1111 1111–1111\n')).toEqual({value: '4111111111111111'});
  expect(['', '4111', '4111x'].map(text => parseCardNumber(text).problem)).toEqual(['empty', 'wrong_length', 'not_digits']);
});

test('any one mistyped digit is caught', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{15}$/), fc.nat(15), fc.integer({min: 1, max: 9}), (digits, place, slip) => {
      const number = digits + checkDigit(digits);
      expect(parseCardNumber(number)).toEqual({value: number});
      expect(parseCardNumber(number.slice(0, place) + ((Number(number[place]) + slip) % 10) + number.slice(place + 1))).toEqual({
        problem: 'mistyped',
      });
    }),
  );
});

test('exactly 24 PINs are refused, and a sequence does not wrap', () => {
  const refused = Array.from({length: 10_000}, (_, pin) => String(pin).padStart(4, '0')).filter(pin => parsePin(pin).problem);
  expect(refused).toHaveLength(24);
  expect(refused).toEqual(expect.arrayContaining(['0000', '0123', '6789', '3210']));
  expect(['7890', '0042', '123'].map(parsePin)).toEqual([{value: '7890'}, {value: '0042'}, {problem: 'wrong_length'}]);
});

test('a hot-listed card can be paid, and not converted, switched or given a PIN', () => {
  expect(['pay', 'emi', 'block', 'unblock', 'pin_change', 'hotlist'].filter(action => cardAllows('hotlisted', action))).toEqual(['pay']);
});
