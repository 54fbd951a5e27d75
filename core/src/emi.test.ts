import fc from 'fast-check';
import {expect, test} from 'vitest';

import {emiCost, emiOption, emiRatePercent, emiSchedule, isEmiEligible, TENURES} from './emi';
import {rupees, sum} from './money';

test.each([
  [3, 13, 4086.98, 260.94],
  [6, 13, 2076.51, 459.06],
  [9, 13, 1406.59, 659.31],
  [12, 14, 1077.45, 929.4],
  [18, 14, 742.98, 1373.64],
  [24, 14, 576.15, 1827.6],
])('₹12,000 over %i months at %i percent is ₹%d a month', (months, annualRatePercent, instalment, interest) => {
  expect(emiOption(rupees(12_000), months)).toEqual({months, annualRatePercent, instalment: rupees(instalment), totalInterest: rupees(interest)});
});

test('a schedule repays exactly its principal, in equal instalments', () => {
  fc.assert(
    fc.property(fc.integer({min: 500_001, max: 5e9}), fc.constantFrom(...TENURES), (principal, months) => {
      const {instalment, totalInterest, rows} = emiSchedule({principal, months, annualRatePercent: emiRatePercent(months)});
      expect(sum(rows.map(row => row.principal))).toBe(principal);
      expect(sum(rows.map(row => row.interest))).toBe(totalInterest);
      expect(rows.at(-1).balance).toBe(0);
      expect(rows.every(row => row.interest > 0 && row.interest + row.principal === instalment)).toBe(true);
    }),
  );
});

test('with its charge and GST, 13% over six months is really 23.79% a year', () => {
  const cost = emiCost({principal: rupees(12_000), annualRatePercent: 13, months: 6, charge: {fee: 24000, gst: 4320}, gstPercent: 18});
  expect(cost).toMatchObject({gst: 12583, extra: 82489, trueYearlyPercent: 23.79});
});

test('with neither, the true rate is the stated one', () => {
  expect(emiCost({principal: rupees(90_000), annualRatePercent: 14, months: 24, charge: {fee: 0, gst: 0}, gstPercent: 0}).trueYearlyPercent).toBe(14);
});

test.each([
  [{}, true],
  [{amount: rupees(5000)}, false],
  [{direction: 'credit'}, false],
  [{category: 'jewellery'}, false],
  [{category: 'cash_withdrawal'}, false],
  [{emiConverted: true}, false],
  [{postedAt: '2026-12-01T00:00:00Z'}, true],
  [{billed: true, postedAt: '2026-12-23T18:29:59Z'}, false],
  [{billed: true, postedAt: '2026-12-23T18:30:00Z'}, true],
])('a purchase of ₹5,000.01 with %j is eligible: %s', (difference, eligible) => {
  const purchase = {direction: 'debit', amount: 500_001, category: 'retail', billed: false, emiConverted: false, postedAt: '2027-01-06T10:00:00Z'};
  expect(isEmiEligible({...purchase, ...difference}, '2026-12-23')).toBe(eligible);
});
