import {useSyncExternalStore} from 'react';

const everyTick = (tick: () => void): (() => void) => {
  const timer = setInterval(tick, 250);
  return () => clearInterval(timer);
};

/** Keeps up with a value that changes without saying so, such as the time. */
export const useTicking = <Value>(read: () => Value): Value => useSyncExternalStore(everyTick, read);
