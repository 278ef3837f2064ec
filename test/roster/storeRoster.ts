import type { RosterEntry } from '@/models/roster';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createRosterDatabase } from '@/stores/roster/rosterDatabase';

/** Adds `entries` to the stored roster. Call it before the app is launched on `storage`. */
export async function storeRoster(
  storage: KeyValueStorage,
  entries: readonly RosterEntry[],
): Promise<void> {
  await createRosterDatabase(storage).commit({ save: entries, remove: [] });
}
