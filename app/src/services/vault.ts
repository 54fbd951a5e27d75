import {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItem, setItem} from 'expo-secure-store';

import type {Vault} from './storedItems';

/** Never restored to another device, yet still writable when a reply lands just after the screen locks. */
const OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const vault: Vault = {
  read: key => {
    try {
      return JSON.parse(getItem(key, OPTIONS) ?? 'null');
    } catch {
      // Android can lose the key that an item was sealed with. Everything here can be had again by signing in.
      return null;
    }
  },
  // Wiping overwrites: the library can only delete asynchronously, which could overtake the next write.
  write: (key, item) => setItem(key, JSON.stringify(item), OPTIONS),
};
