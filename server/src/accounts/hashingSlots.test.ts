import {expect, test} from 'vitest';

import {inHashingSlot} from './hashingSlots';

test('each in a crowd gets its own outcome, and past the longest queue nothing is started', async () => {
  const started = [];
  const work = async place => {
    started.push(place);
    if (place % 5 === 0) throw new Error(`Failed ${place}`);
    return place;
  };
  const places = Array.from({length: 70}, (_, place) => place);
  const outcomes = await Promise.all(places.map(place => inHashingSlot(() => work(place)).catch(error => error.message)));
  expect(outcomes).toEqual(places.map(place => (place >= 64 ? 'busy' : place % 5 === 0 ? `Failed ${place}` : place)));
  expect(started).toEqual(places.slice(0, 64));
  expect(await inHashingSlot(() => work(1))).toBe(1);
});
