import {hash, type Options, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

import {Refusal} from '../refusal';

/** OWASP's figures for Argon2id, which is the library's default variant. */
export const HASH_COST: Options = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

/** Twice Node's four hashing threads, since part of a slot's time is spent waiting for the database. */
const slots = pLimit(8);
const LONGEST_QUEUE = 64;

/** Bounds the memory and threads that hashing takes. Someone turned away here has not been charged a try. */
export const inHashingSlot = async <Result>(work: () => Promise<Result>): Promise<Result> => {
  if (slots.pendingCount >= LONGEST_QUEUE) throw new Refusal('busy', {retryAfterSeconds: 2});
  return slots(work);
};

/** Keyboards differ in how they compose an accented letter. */
const composed = (password: string): string => password.normalize('NFC');

export const hashPassword = (password: string): Promise<string> => inHashingSlot(() => hash(composed(password), HASH_COST));

/** Takes as long when there is no hash to match. Call it in a hashing slot. */
export const matchesPassword = (passwordHash: string | undefined, password: string): Promise<boolean> =>
  passwordHash ? verify(passwordHash, composed(password)) : hash(password, HASH_COST).then(() => false);
