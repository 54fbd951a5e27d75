import {createHmac, hash, randomBytes, randomInt} from 'node:crypto';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

/** Enough for a random secret, which nobody can guess from its hash. */
export const digest = (secret: string): string => hash('sha256', secret, 'base64url');

/** For values with few possibilities, such as codes and card numbers, which a plain hash would give away. */
export const keyedDigest = (key: string, value: string): string => createHmac('sha256', key).update(value).digest('base64url');

/** No 0, 1, I, L or O, since it gets read out over the phone. */
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const newReference = (prefix: string): string =>
  `${prefix}-${Array.from({length: 12}, () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)]).join('')}`;
