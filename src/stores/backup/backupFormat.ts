import { z } from 'zod';
import { utcInstantSchema } from '@/models/time';
import { STORE_DEFINITIONS } from '@/stores/registry';
import type { StoreDefinition } from '@/stores/storeDefinition';

/** The version of the archive's layout. Each value in it has the version of its own store. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_GIGABYTES = 2;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_GIGABYTES * 1024 ** 3;

/** The first entry of every backup, in every version. */
export const MANIFEST_NAME = 'calco-backup.json';
export const DATA_DIRECTORY = 'data/';
export const DOCUMENT_DIRECTORY = 'documents/';

export const manifestSchema = z.object({ version: z.int(), createdAt: utcInstantSchema });

/** A data entry lists storage keys with their texts. A month of the roster has no revision here. */
export const dataSchema = z.array(z.tuple([z.string(), z.string()]));
export type KeyTextPair = z.infer<typeof dataSchema>[number];

export type StoreName = keyof typeof STORE_DEFINITIONS;

export const BACKED_UP_STORES = (
  Object.entries(STORE_DEFINITIONS) as [StoreName, StoreDefinition][]
)
  .filter(([, definition]) => !definition.isLocal)
  .map(([name, definition]) => ({ name, definition }));

export function ownsKey(definition: StoreDefinition, key: string): boolean {
  return definition.kind === 'value'
    ? key === definition.key
    : key.startsWith(definition.keyPrefix);
}
