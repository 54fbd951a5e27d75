import type {Paise} from './money';

export const REGIONS = ['domestic', 'international'] as const;
export type Region = (typeof REGIONS)[number];

export const CHANNELS = ['atm', 'in_store', 'online', 'contactless'] as const;
export type Channel = (typeof CHANNELS)[number];

/** `limit` caps a day's spending through the channel. */
export type Control = {on: boolean; limit: Paise};
export type Controls = Record<Region, Record<Channel, Control>>;

/** Switching anything on or raising any limit needs the SMS code, whatever else is tightened with it. */
export const loosens = (before: Controls, after: Controls): boolean =>
  REGIONS.some(region =>
    CHANNELS.some(channel => {
      const [was, is] = [before[region][channel], after[region][channel]];
      return (is.on && !was.on) || is.limit > was.limit;
    }),
  );

export const highestLimit = (channel: Channel, {creditLimit, cashLimit}: {creditLimit: Paise; cashLimit: Paise}): Paise =>
  channel === 'atm' ? cashLimit : creditLimit;
