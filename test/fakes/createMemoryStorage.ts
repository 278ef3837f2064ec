import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Each call is rejected while this returns true. `key` is undefined for getAllKeys. */
  shouldFail(method: keyof KeyValueStorage, key?: string): boolean;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = new Map(Object.entries(initialEntries));

  function throwIfFailing(method: keyof KeyValueStorage, key?: string) {
    if (storage.shouldFail(method, key)) throw new Error(`${method} failed for key ${key}`);
  }

  const storage: MemoryStorage = {
    entries,
    shouldFail: () => false,
    async getAllKeys() {
      throwIfFailing('getAllKeys');
      return [...entries.keys()];
    },
    async getItem(key) {
      throwIfFailing('getItem', key);
      return entries.get(key) ?? null;
    },
    async getItems(keys) {
      keys.forEach((key) => throwIfFailing('getItems', key));
      return keys.map((key) => entries.get(key) ?? null);
    },
    async setItem(key, value) {
      throwIfFailing('setItem', key);
      entries.set(key, value);
    },
    // As on iOS, a failure leaves the earlier values stored.
    async setItems(pairs) {
      for (const [key, value] of pairs) {
        throwIfFailing('setItems', key);
        entries.set(key, value);
      }
    },
    async removeItem(key) {
      throwIfFailing('removeItem', key);
      entries.delete(key);
    },
  };
  return storage;
}
