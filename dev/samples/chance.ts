import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';

import {known} from '../bank/state';

export type Chance = {
  between: (least: number, most: number) => number;
  oneIn: (times: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
};

/** The same seed gives the same draws. */
export const seededChance = (seed: number): Chance => {
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump?.();
  const between = (least: number, most: number): number => unsafeUniformIntDistribution(least, most, generator);
  return {between, oneIn: times => between(1, times) === 1, pick: items => known(items[between(0, items.length - 1)])};
};
