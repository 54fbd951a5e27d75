import {hash, type Options, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

import {inHashingSlot} from './hashingSlots';

/** OWASP's figures for Argon2id, which is the library's default variant. */
export const HASH_COST: Options = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

/** Enough to keep Node's four threads fed. Files and compression use them too, and would wait behind any more. */
const onThreads = pLimit(8);

/** Keyboards differ in how they compose an accented letter. */
const composed = (password: string): string => password.normalize('NFC');

const newHash = (password: string): Promise<string> => onThreads(() => hash(composed(password), HASH_COST));

export const hashPassword = (password: string): Promise<string> => inHashingSlot(() => newHash(password));

/** Takes as long when there is no hash to match. Call it in a hashing slot. */
export const matchesPassword = (passwordHash: string | undefined, password: string): Promise<boolean> =>
  passwordHash ? onThreads(() => verify(passwordHash, composed(password))) : newHash(password).then(() => false);
