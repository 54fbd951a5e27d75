import type {StoredItems, Vault} from './storedItems';

/** Only the choice of language outlives the tab. */
const storageFor = (key: keyof StoredItems): Storage => (key === 'language' ? localStorage : sessionStorage);

export const vault: Vault = {
  read: key => JSON.parse(storageFor(key).getItem(key) ?? 'null'),
  write: (key, item) => (item === null ? storageFor(key).removeItem(key) : storageFor(key).setItem(key, JSON.stringify(item))),
};
