import { type CollectionStore, createCollectionStore } from './collectionStore';
import { BACKUP_DEFINITIONS } from './definitions/backup';
import { HISTORY_DEFINITIONS } from './definitions/history';
import { LIBRARY_DEFINITIONS } from './definitions/library';
import { LOGBOOK_DEFINITIONS } from './definitions/logbook';
import { SETTINGS_DEFINITIONS } from './definitions/settings';
import { TRANSFER_DEFINITIONS } from './definitions/transfer';
import type { CollectionDefinition, StoreDefinition, ValueDefinition } from './storeDefinition';
import type { StoreDependencies } from './storeDependencies';
import { createValueStore, type ValueStore } from './valueStore';

/**
 * Each definition becomes the store of the same name, and a part of every backup. The roster's
 * formats are in `definitions/roster.ts`, and have a store of their own.
 */
export const STORE_DEFINITIONS = {
  ...SETTINGS_DEFINITIONS,
  ...HISTORY_DEFINITIONS,
  ...TRANSFER_DEFINITIONS,
  ...LOGBOOK_DEFINITIONS,
  ...LIBRARY_DEFINITIONS,
  ...BACKUP_DEFINITIONS,
} satisfies Record<string, StoreDefinition>;

export type StoresOf<Definitions> = {
  [Name in keyof Definitions]: Definitions[Name] extends ValueDefinition<infer Value>
    ? ValueStore<Value>
    : Definitions[Name] extends CollectionDefinition<infer Item>
      ? CollectionStore<Item>
      : never;
};

export type RegisteredStores = StoresOf<typeof STORE_DEFINITIONS>;

export function createRegisteredStores(
  definitions: typeof STORE_DEFINITIONS,
  dependencies: StoreDependencies,
): RegisteredStores {
  const stores = Object.entries<StoreDefinition>(definitions).map(([name, definition]) => [
    name,
    definition.kind === 'value'
      ? createValueStore(definition, dependencies)
      : createCollectionStore(definition, dependencies),
  ]);
  return Object.fromEntries(stores);
}
