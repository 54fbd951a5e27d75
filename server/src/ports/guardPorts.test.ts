import {expect, onTestFinished, test, vi} from 'vitest';

import {guardPorts} from './guardPorts';

test("however many of a request's outside calls hang, they give up within 15 seconds in all", async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const unguarded = {
    settings: {OUTSIDE_TIMEOUT_MS: 6000},
    log: {warn() {}},
    metrics: {outsideFailures: {inc() {}}},
    gateway: {listBanks: () => new Promise(() => {})},
  };
  const {gateway} = guardPorts(unguarded);
  const started = Date.now();
  const gaveUpAfter = [];
  while (gaveUpAfter.length < 4)
    await Promise.all([gateway.listBanks({}).catch(() => gaveUpAfter.push(Date.now() - started)), vi.runAllTimersAsync()]);
  expect(gaveUpAfter).toEqual([6000, 12_000, 14_000, 14_000]);
});
