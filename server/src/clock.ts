export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const secondsAfter = (from: Date, seconds: number): Date => new Date(from.getTime() + seconds * 1000);

export const inSeconds = (seconds: number): Date => secondsAfter(new Date(), seconds);

export const secondsUntil = (time: Date): number => Math.max(0, Math.ceil((time.getTime() - Date.now()) / 1000));

export const secondsSince = (time: Date): number => Math.max(0, Math.floor((Date.now() - time.getTime()) / 1000));
