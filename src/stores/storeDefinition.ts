import type { StoredFormat } from '@/services/storedEntries';

interface BackupPolicy<Value> {
  /** True for a store that describes this installation, which a backup leaves out. */
  isLocal?: boolean;
  /** Combines a stored value with the one in a backup. Without it, the stored value stays. */
  mergeRestored?(stored: Value, restored: Value): Value;
}

export interface RestorableState<Value> {
  /** Stores what a backup adds, by the definition's `mergeRestored`. Rejects if storage does. */
  addRestored(values: readonly Value[]): Promise<void>;
}

export function mergeRestoredValue<Value>(
  { mergeRestored }: BackupPolicy<Value>,
  stored: Value | undefined,
  restored: Value,
): Value {
  if (stored === undefined) return restored;
  return mergeRestored ? mergeRestored(stored, restored) : stored;
}

/** One value under one key. */
export interface ValueDefinition<Value> extends StoredFormat<Value>, BackupPolicy<Value> {
  kind: 'value';
  key: string;
  defaultValue: NoInfer<Value>;
}

export interface CollectionItem {
  id: string;
}

/** One item under each key, which is `keyPrefix` followed by the item's id. */
export interface CollectionDefinition<Item extends CollectionItem>
  extends StoredFormat<Item>, BackupPolicy<Item> {
  kind: 'collection';
  keyPrefix: string;
  /** Identifies an item entered on two phones under two ids. A restore then keeps the stored one. */
  getNaturalKey?(item: Item): string;
}

export type StoreDefinition = ValueDefinition<unknown> | CollectionDefinition<CollectionItem>;

export function defineValue<Value>(
  definition: Omit<ValueDefinition<Value>, 'kind'>,
): ValueDefinition<Value> {
  return { kind: 'value', ...definition };
}

export function defineCollection<Item extends CollectionItem>(
  definition: Omit<CollectionDefinition<Item>, 'kind'>,
): CollectionDefinition<Item> {
  return { kind: 'collection', ...definition };
}
