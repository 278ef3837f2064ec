import { del, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '@/services/keyValueStorage';

/** IndexedDB in place of AsyncStorage. localStorage's 5 MB quota is too small for a long history. */
export const previewStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  getItems: async (itemKeys) =>
    (await getMany<string | undefined>([...itemKeys])).map((value) => value ?? null),
  setItem: (key, value) => set(key, value),
  setItems: (pairs) => setMany(pairs),
  removeItem: (key) => del(key),
};
