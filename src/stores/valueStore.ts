import { createStore, type StoreApi } from 'zustand/vanilla';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { readEntry, type ReadOutcome, updateEntry } from '@/services/storedEntries';
import { createTaskQueue, reportWrite } from './storageQueue';
import { mergeRestoredValue, type RestorableState, type ValueDefinition } from './storeDefinition';
import type { StoreDependencies } from './storeDependencies';

export interface ValueState<Value> extends RestorableState<Value> {
  /** The default until loaded, and when the entry is absent, unreadable or damaged. */
  value: Value;
  status: 'loading' | ReadOutcome<Value>['status'];
  /** Reads the entry unless it has been read already. Call it again to retry after a failure. */
  load(): Promise<void>;
  /** Stores the next value, then shows it. Resolves to false, with a notice, if the write failed. */
  update(getNextValue: (current: Value) => Value): Promise<boolean>;
}

export type ValueStore<Value> = StoreApi<ValueState<Value>>;

export function createValueStore<Value>(
  definition: ValueDefinition<Value>,
  dependencies: StoreDependencies,
): ValueStore<Value> {
  const { key, defaultValue } = definition;
  const { storage } = dependencies.adapters;
  const enqueueTask = createTaskQueue();

  return createStore<ValueState<Value>>((set, get) => {
    async function loadValue(): Promise<void> {
      if (get().status === 'loaded' || get().status === 'absent') return;
      let outcome = await readEntry(storage, key, definition);
      if (outcome.status === 'unreadable') outcome = await readEntry(storage, key, definition);
      if (outcome.status === 'unreadable' || outcome.status === 'damaged') {
        dependencies.showNotice({ message: COMMON_STRINGS.readFailed });
      }
      set(outcome);
    }

    async function storeValue(getNextValue: (current: Value | undefined) => Value): Promise<void> {
      const value = await updateEntry(storage, key, definition, getNextValue);
      set({ value, status: 'loaded' });
    }

    return {
      value: defaultValue,
      status: 'loading',
      load: () => enqueueTask(loadValue),
      update: (getNextValue) =>
        reportWrite(
          enqueueTask(() => storeValue((current = defaultValue) => getNextValue(current))),
          dependencies,
        ),

      async addRestored(values) {
        for (const restored of values) {
          await enqueueTask(() =>
            storeValue((current) => mergeRestoredValue(definition, current, restored)),
          );
        }
      },
    };
  });
}
