import type {Paise} from './money';

export const REGIONS = ['domestic', 'international'] as const;
export type Region = (typeof REGIONS)[number];

export const CHANNELS = ['atm', 'in_store', 'online', 'contactless'] as const;
export type Channel = (typeof CHANNELS)[number];

/** `limit` caps a day's spending through the channel. */
export type Control = {on: boolean; limit: Paise};
export type Controls<Each = Control> = Record<Region, Record<Channel, Each>>;

export const mapControls = <Each>(controls: Controls, change: (control: Control, region: Region, channel: Channel) => Each): Controls<Each> => {
  const inRegion = (region: Region): object =>
    Object.fromEntries(CHANNELS.map(channel => [channel, change(controls[region][channel], region, channel)]));
  return Object.fromEntries(REGIONS.map(region => [region, inRegion(region)])) as Controls<Each>;
};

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
