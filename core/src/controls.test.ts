import fc from 'fast-check';
import {expect, test} from 'vitest';

import {CHANNELS, loosens, REGIONS} from './controls';

const each = (keys, value) => fc.record(Object.fromEntries(keys.map(key => [key, value])));
const anyControls = each(REGIONS, each(CHANNELS, fc.record({on: fc.boolean(), limit: fc.integer({min: 1, max: 1e7})})));

test('one switch turned on or one limit raised is a loosening, and the reverse never is', () => {
  fc.assert(
    fc.property(anyControls, fc.constantFrom(...REGIONS), fc.constantFrom(...CHANNELS), (controls, region, channel) => {
      const {on, limit} = controls[region][channel];
      const changed = change => ({...controls, [region]: {...controls[region], [channel]: {on, limit, ...change}}});
      const verdicts = [{}, {on: false}, {limit: limit - 1}, {on: true}, {on: false, limit: limit + 1}].map(change =>
        loosens(controls, changed(change)),
      );
      expect(verdicts).toEqual([false, false, false, !on, true]);
    }),
  );
});
