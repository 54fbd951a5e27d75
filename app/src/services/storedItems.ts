import type {Language} from '@saakh/core';
import type {BankDetails, CardSummary, Profile} from '@saakh/core/api';

/** Everything that the app keeps on a device, apart from the biometric secret and downloaded files. */
export type StoredItems = {
  language: Language;
  bank: BankDetails;
  session: {token: string; profile: Profile; expiresAt: number; cardId?: string};
  summary: CardSummary & {userId: string};
  /** Whom biometric unlock was last offered to, with a `deviceId` if it is on. */
  biometrics: {userId: string; userName: string; deviceId?: string};
};

export type Vault = {
  read: <Key extends keyof StoredItems>(key: Key) => StoredItems[Key] | null;
  write: <Key extends keyof StoredItems>(key: Key, item: StoredItems[Key] | null) => void;
};
