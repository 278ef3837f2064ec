import { createStore, type StoreApi } from 'zustand/vanilla';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { splitIntoBatches } from '@/services/splitIntoBatches';
import {
  encodeEntry,
  listKeys,
  quarantineEntry,
  readEntries,
  type ReadFailure,
  updateEntry,
} from '@/services/storedEntries';
import { createTaskQueue, reportWrite } from './storageQueue';
import {
  type CollectionDefinition,
  type CollectionItem,
  mergeRestoredValue,
  type RestorableState,
} from './storeDefinition';
import type { StoreDependencies } from './storeDependencies';

/**
 * Batches keep the interface responsive during a long load, and the total time linear:
 * AsyncStorage's multiGet is quadratic in its keys.
 */
export const KEY_BATCH_SIZE = 250;

/** Each write resolves to false, with a notice and no change to `items`, if storage rejected it. */
export interface CollectionState<Item extends CollectionItem> extends RestorableState<Item> {
  /** Oldest first once loaded. While a large collection loads, its newest items are here already. */
  items: Item[];
  /** `failed`: the keys could not be listed, or storage rejected a read and gave no item. */
  status: 'loading' | 'loaded' | 'failed';
  /** The number of stored items that `items` lacks after a load. */
  unreadCount: number;
  /** Reads the entries that have not been read. Call it again to retry after a failure. */
  load(): Promise<void>;
  save(item: Item): Promise<boolean>;
  update(id: string, getNextItem: (current: Item | undefined) => Item): Promise<boolean>;
  remove(id: string): Promise<boolean>;
}

export type CollectionStore<Item extends CollectionItem> = StoreApi<CollectionState<Item>>;

/** Creates a store that keeps each item under its own key, so that one bad entry hides no other. */
export function createCollectionStore<Item extends CollectionItem>(
  definition: CollectionDefinition<Item>,
  dependencies: StoreDependencies,
): CollectionStore<Item> {
  const { keyPrefix } = definition;
  const { storage } = dependencies.adapters;
  const enqueueLoad = createTaskQueue();
  // A load enqueues one batch at a time, so a write waits for one batch at most.
  const enqueueTask = createTaskQueue();
  let itemsByKey = new Map<string, Item>();

  async function loadBatch(keys: readonly string[]): Promise<ReadFailure[]> {
    const failures: ReadFailure[] = [];
    for (const [key, outcome] of await readEntries(storage, keys, definition)) {
      if (outcome.status === 'loaded') itemsByKey.set(key, outcome.value);
      else if (outcome.status !== 'absent') failures.push(outcome.status);
    }
    return failures;
  }

  /** Returns `restoredItems` less those whose natural key is stored under another id. */
  async function omitDuplicates(restoredItems: readonly Item[]): Promise<readonly Item[]> {
    const { getNaturalKey } = definition;
    if (!getNaturalKey || restoredItems.length === 0) return restoredItems;
    const restoredKeys = new Set(restoredItems.map(({ id }) => keyPrefix + id));
    const otherKeys = (await listKeys(storage, keyPrefix)).filter((key) => !restoredKeys.has(key));
    const naturalKeys = new Set<string>();
    for (const [key, outcome] of await readEntries(storage, otherKeys, definition)) {
      if (outcome.status === 'unreadable') throw new Error(`Key "${key}" is unreadable`);
      if (outcome.status === 'loaded') naturalKeys.add(getNaturalKey(outcome.value));
    }
    return restoredItems.filter((item) => !naturalKeys.has(getNaturalKey(item)));
  }

  async function restoreBatch(items: readonly Item[]): Promise<void> {
    const restoredByKey = new Map(items.map((item) => [keyPrefix + item.id, item]));
    const outcomes = await readEntries(storage, [...restoredByKey.keys()], definition);
    const changedItems: [string, Item][] = [];
    for (const [key, restored] of restoredByKey) {
      const outcome = outcomes.get(key);
      if (outcome?.status === 'unreadable') throw new Error(`Key "${key}" is unreadable`);
      if (outcome?.status === 'damaged') await quarantineEntry(storage, key);
      const stored = outcome?.status === 'loaded' ? outcome.value : undefined;
      const item = mergeRestoredValue(definition, stored, restored);
      if (item !== stored) changedItems.push([key, definition.schema.parse(item)]);
      else itemsByKey.set(key, item);
    }
    if (changedItems.length === 0) return;
    await storage.setItems(changedItems.map(([key, item]) => [key, encodeEntry(item, definition)]));
    for (const [key, item] of changedItems) itemsByKey.set(key, item);
  }

  return createStore<CollectionState<Item>>((set, get) => {
    async function loadItems(): Promise<void> {
      if (get().status === 'loaded' && get().unreadCount === 0) return;
      const keys = await listKeys(storage, keyPrefix).catch(() => null);
      if (!keys) {
        dependencies.showNotice({ message: COMMON_STRINGS.readFailed });
        return set({ status: 'failed' });
      }

      // Ids start with their creation time, so this order reads the newest items first.
      const newestFirst = keys
        .filter((key) => !itemsByKey.has(key))
        .sort()
        .reverse();
      const failures: ReadFailure[] = [];
      for (const [batchIndex, batch] of splitIntoBatches(newestFirst, KEY_BATCH_SIZE).entries()) {
        if (batchIndex === 1) set({ items: [...itemsByKey.values()], status: 'loading' });
        failures.push(...(await enqueueTask(() => loadBatch(batch))));
      }
      const unreadCount = failures.length;
      if (unreadCount > 0) dependencies.showNotice({ message: COMMON_STRINGS.readFailed });
      itemsByKey = new Map([...itemsByKey].sort(([keyA], [keyB]) => (keyA < keyB ? -1 : 1)));
      // No retry repairs a damaged entry, so it must not keep the collection from being used.
      const status = failures.includes('unreadable') && itemsByKey.size === 0 ? 'failed' : 'loaded';
      set({ items: [...itemsByKey.values()], status, unreadCount });
    }

    function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
      const task = enqueueTask(async () => {
        await write();
        set({ items: [...itemsByKey.values()] });
      });
      return reportWrite(task, dependencies);
    }

    return {
      items: [],
      status: 'loading',
      unreadCount: 0,
      load: () => enqueueLoad(loadItems),
      save: (item) => get().update(item.id, () => item),

      async addRestored(items) {
        try {
          for (const batch of splitIntoBatches(await omitDuplicates(items), KEY_BATCH_SIZE)) {
            await enqueueTask(() => restoreBatch(batch));
          }
        } finally {
          set({ items: [...itemsByKey.values()] });
        }
      },

      update: (id, getNextItem) =>
        enqueueWrite(async () => {
          const key = keyPrefix + id;
          itemsByKey.set(key, await updateEntry(storage, key, definition, getNextItem));
        }),

      remove: (id) =>
        enqueueWrite(async () => {
          await storage.removeItem(keyPrefix + id);
          itemsByKey.delete(keyPrefix + id);
        }),
    };
  });
}
