import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { listKeys, readEntries, updateEntry } from '@/services/storedEntries';
import { createStorageQueue } from './storageQueue';
import type { StoreDependencies } from './storeDependencies';

/**
 * Batches keep the interface responsive during a long load, and the total time linear:
 * AsyncStorage's multiGet is quadratic in its keys.
 */
const READ_BATCH_SIZE = 250;

export interface CollectionItem {
  id: string;
}

/** Each write resolves to false, with a notice and no change to `items`, if storage rejected it. */
export interface CollectionState<Item extends CollectionItem> {
  /** In no particular order. While a large collection loads, its newest items are here already. */
  items: Item[];
  status: 'loading' | 'loaded' | 'failed';
  /** Reads the entries unless they have been read already. Call it again to retry after a failure. */
  load(): Promise<void>;
  save(item: Item): Promise<boolean>;
  update(id: string, getNextItem: (current: Item | undefined) => Item): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export type CollectionStore<Item extends CollectionItem> = StoreApi<CollectionState<Item>>;

export interface CollectionStoreOptions<Item> {
  keyPrefix: string;
  schema: z.ZodType<Item>;
}

/** Creates a store that keeps each item under its own key, so that one bad entry hides no other. */
export function createCollectionStore<Item extends CollectionItem>(
  { keyPrefix, schema }: CollectionStoreOptions<Item>,
  dependencies: StoreDependencies,
): CollectionStore<Item> {
  const { storage } = dependencies.adapters;
  const { enqueueRead, enqueueWrite } = createStorageQueue(dependencies);

  return createStore<CollectionState<Item>>((set, get) => {
    const getOtherItems = (id: string): Item[] => get().items.filter((item) => item.id !== id);

    async function loadItems(): Promise<void> {
      if (get().status === 'loaded') return;
      const keys = await listKeys(storage, keyPrefix).catch(() => null);
      if (!keys) {
        dependencies.showNotice({ message: COMMON_STRINGS.readFailed });
        return set({ status: 'failed' });
      }

      // Ids start with their creation time, so this order reads the newest items first.
      keys.sort().reverse();
      const newestFirst: Item[] = [];
      for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
        if (startIndex === READ_BATCH_SIZE) set({ items: [...newestFirst], status: 'loading' });
        const batchKeys = keys.slice(startIndex, startIndex + READ_BATCH_SIZE);
        for (const outcome of await readEntries(storage, batchKeys, schema)) {
          if (outcome.status === 'loaded') newestFirst.push(outcome.value);
        }
      }
      if (newestFirst.length < keys.length)
        dependencies.showNotice({ message: COMMON_STRINGS.readFailed });
      set({ items: newestFirst.reverse(), status: 'loaded' });
    }

    return {
      items: [],
      status: 'loading',
      load: () => enqueueRead(loadItems),
      save: (item) => get().update(item.id, () => item),

      update: (id, getNextItem) =>
        enqueueWrite(async () => {
          const item = await updateEntry(storage, keyPrefix + id, schema, getNextItem);
          set({ items: [...getOtherItems(id), item] });
        }),

      remove: (id) =>
        enqueueWrite(async () => {
          await storage.removeItem(keyPrefix + id);
          set({ items: getOtherItems(id) });
        }),
    };
  });
}
