import { toStoredEntry } from '@/domain/savedWork/toStoredEntry';
import type { StoredEntry } from '@/models/storedRoster';
import { splitIntoBatches } from '@/services/splitIntoBatches';
import { listKeys, readEntries } from '@/services/storedEntries';
import { KEY_BATCH_SIZE } from '@/stores/collectionStore';
import { HISTORY_DEFINITIONS } from '@/stores/definitions/history';
import type { MigrationContext } from '@/stores/migrationRunner';
import type { RosterDatabase } from '@/stores/roster/rosterDatabase';
import { UnreadEntriesError } from '@/stores/unreadEntriesError';

/** Gives the roster a copy of each flight and duty that an earlier release saved. */
export async function copyRecordsToRoster(context: MigrationContext): Promise<void> {
  const { storage, database, cursor = '' } = context;
  const { history } = HISTORY_DEFINITIONS;
  const keys = (await listKeys(storage, history.keyPrefix)).filter((key) => key > cursor).sort();

  let unreadCount = 0;
  const damagedKeys: string[] = [];
  for (const batch of splitIntoBatches(keys, KEY_BATCH_SIZE)) {
    const copies: (StoredEntry | null)[] = [];
    for (const [key, outcome] of await readEntries(storage, batch, history)) {
      if (outcome.status === 'loaded') copies.push(toStoredEntry(outcome.value));
      else if (outcome.status !== 'absent') unreadCount++;
      if (outcome.status === 'damaged') damagedKeys.push(key);
    }
    await addMissingEntries(
      database,
      copies.filter((copy) => copy !== null),
    );
    // The cursor stops before an unread record, so the next run reads it again.
    if (unreadCount === 0) await context.saveCursor(batch.at(-1) ?? cursor);
  }
  if (unreadCount > 0) throw new UnreadEntriesError(unreadCount, damagedKeys);
}

async function addMissingEntries(database: RosterDatabase, entries: StoredEntry[]): Promise<void> {
  await database.commit({ save: entries, remove: [] }, (storedEntries) => {
    const storedIds = new Set(storedEntries.map(({ id }) => id));
    return { save: entries.filter(({ id }) => !storedIds.has(id)), remove: [] };
  });
}
