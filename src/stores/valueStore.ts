import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { readEntry, type ReadOutcome, updateEntry } from '@/services/storedEntries';
import { createStorageQueue } from './storageQueue';
import type { StoreDependencies } from './storeDependencies';

export interface ValueState<Value> {
  /** The default until loaded, and when the entry is absent or unreadable. */
  value: Value;
  status: 'loading' | ReadOutcome<Value>['status'];
  /** Reads the entry unless it has been read already. */
  load(): Promise<void>;
  /** Stores the next value, then shows it. Resolves to false, with a notice, if the write failed. */
  update(getNextValue: (current: Value) => Value): Promise<boolean>;
}

export type ValueStore<Value> = StoreApi<ValueState<Value>>;

export interface ValueStoreOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** Creates a store for one value under one key. */
export function createValueStore<Value>(
  { key, schema, defaultValue }: ValueStoreOptions<Value>,
  dependencies: StoreDependencies,
): ValueStore<Value> {
  const { storage } = dependencies.adapters;
  const { enqueueRead, enqueueWrite } = createStorageQueue(dependencies);

  return createStore<ValueState<Value>>((set, get) => ({
    value: defaultValue,
    status: 'loading',

    load: () =>
      enqueueRead(async () => {
        if (get().status !== 'loading') return;
        const outcome = await readEntry(storage, key, schema);
        if (outcome.status === 'unreadable') {
          dependencies.showNotice({ message: COMMON_STRINGS.readFailed });
        }
        set(outcome);
      }),

    update: (getNextValue) =>
      enqueueWrite(async () => {
        const value = await updateEntry(storage, key, schema, (current = defaultValue) =>
          getNextValue(current),
        );
        set({ value, status: 'loaded' });
      }),
  }));
}
