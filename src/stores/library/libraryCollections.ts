import type { LIBRARY_DEFINITIONS } from '@/stores/definitions/library';
import type { StoresOf } from '@/stores/registry';

export type LibraryCollections = StoresOf<typeof LIBRARY_DEFINITIONS>;
