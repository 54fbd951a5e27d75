import fc from 'fast-check';
import {expect, test} from 'vitest';

import {rupees} from './money';
import {payoffEstimate} from './payoff';

const terms = {monthlyInterestPercent: 3.75, gstPercent: 18, minimumDuePercent: 2, minimumDueFloor: rupees(200)};
const totalDue = rupees(50_000);

test('paying only the minimum on ₹50,000 takes 165 payments and costs ₹1,03,803.14', () => {
  expect(payoffEstimate({totalDue, today: rupees(1000), pace: 'minimum', terms})).toEqual({
    nextMonthCost: 216825,
    clears: {payments: 165, cost: 10380314},
  });
});

test('an amount under the monthly interest never clears the bill', () => {
  expect(payoffEstimate({totalDue, today: rupees(2000), pace: 'same', terms})).toEqual({nextMonthCost: 212400, clears: null});
});

test('paying more never takes longer or costs more', () => {
  fc.assert(
    fc.property(fc.integer({min: rupees(2200), max: totalDue}), fc.nat(totalDue), (today, more) => {
      const [slower, faster] = [today, today + more].map(amount => payoffEstimate({totalDue, today: amount, pace: 'same', terms}).clears);
      return faster.payments <= slower.payments && faster.cost <= slower.cost;
    }),
  );
});
