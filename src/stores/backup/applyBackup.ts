import { getEntryStartUtc } from '@/domain/roster/entries';
import { selectMissingEntries } from '@/domain/savedWork/selectMissingEntries';
import { getUtcMonth } from '@/domain/time/calendarMonth';
import type { StoredEntry } from '@/models/storedRoster';
import type { Adapters } from '@/services/adapters';
import { BackupError } from '@/services/backup/backupError';
import { readZipEntry } from '@/services/backup/zipReader';
import type { FileReader } from '@/services/files/fileTransfer';
import { writeStagedFile } from '@/services/files/stagedTransfer';
import { readEntry } from '@/services/storedEntries';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';
import type { LibraryStores } from '@/stores/library/createLibraryStores';
import { type RegisteredStores, STORE_DEFINITIONS } from '@/stores/registry';
import type { RosterDatabase } from '@/stores/roster/rosterDatabase';
import type { RestorableState } from '@/stores/storeDefinition';
import { BACKED_UP_STORES } from './backupFormat';
import type { BackupContent } from './readBackup';

export interface RestoreTarget {
  adapters: Adapters;
  stores: RegisteredStores & LibraryStores;
  database: RosterDatabase;
}

/**
 * Adds what the app lacks, and deletes nothing. Each step is complete or absent after a failure or
 * a kill, and restoring the same file again finishes the rest.
 */
export async function applyBackup(
  target: RestoreTarget,
  reader: FileReader,
  content: BackupContent,
  options: { replacesSettings: boolean; onProgress(fraction: number): void },
): Promise<void> {
  const steps = [
    // First, so that no restored duty is ever checked under settings that are about to change.
    async () => options.replacesSettings && replaceSettings(target, content),
    () => restoreRoster(target, content.rosterEntries),
    // A failed document is purged with its highlights, so these come after it.
    ...content.documents.map((document) => () => restoreDocument(target, reader, document)),
    ...BACKED_UP_STORES.filter(({ name }) => name !== 'importedDocuments').map(({ name }) => () => {
      const state: RestorableState<unknown> = target.stores[name].getState();
      return state.addRestored(content.values[name] ?? []);
    }),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep();
    options.onProgress((index + 1) / steps.length);
  }
}

async function replaceSettings({ stores }: RestoreTarget, content: BackupContent): Promise<void> {
  const [restored] = content.values.settings ?? [];
  if (!restored) return;
  const isStored = await stores.settings.getState().update((stored) => ({
    ...restored,
    priorHours: { ...restored.priorHours, ...stored.priorHours },
  }));
  if (!isStored) throw new Error('The restored settings were not stored');
}

async function restoreRoster(target: RestoreTarget, entries: StoredEntry[]): Promise<void> {
  const { adapters, database } = target;
  const index = await database.loadIndex();
  // An edit may have moved an entry to any month.
  await database.loadMonths(Object.keys(index));
  const { shards } = database.snapshots.getState();
  if (Object.keys(index).some((month) => !shards[month])) throw new BackupError('unreadData');

  // A record that History already has is in the roster, or was edited into another entry there.
  const storedKeys = new Set(await adapters.storage.getAllKeys());
  const isCounted = (entry: StoredEntry): boolean =>
    entry.source !== undefined &&
    storedKeys.has(STORE_DEFINITIONS.history.keyPrefix + entry.id) &&
    getUtcMonth(getEntryStartUtc(entry)) in index;

  const candidates = entries.filter((entry) => !isCounted(entry));
  const save = selectMissingEntries(Object.values(shards).flat(), candidates);
  await yieldToEventLoop();
  await database.commit({ save, remove: [] });
}

async function restoreDocument(
  { adapters, stores }: RestoreTarget,
  reader: FileReader,
  { document, files }: BackupContent['documents'][number],
): Promise<void> {
  const definition = STORE_DEFINITIONS.importedDocuments;
  const stored = await readEntry(adapters.storage, definition.keyPrefix + document.id, definition);
  // Adding over a document that is stored but unread could purge it.
  if (stored.status === 'unreadable') throw new Error(`Document "${document.id}" is unreadable`);
  const storedStatus = stored.status === 'loaded' ? stored.value.status : undefined;
  if (storedStatus === 'ready') return;
  // A document whose "Desfazer" is still shown would be purged again when that expires.
  if (storedStatus === 'deleted') await stores.documentActions.purgeDeletedDocuments();

  for (const { fileName, entry } of files) {
    await writeStagedFile(adapters, fileName, (write) => readZipEntry(reader, entry, write));
    // What an unfinished import or deletion left would block the move.
    await adapters.fileStore.deleteDocumentFile(fileName);
  }
  const isAdded = await stores.documentActions.addDocument(document);
  if (!isAdded) throw new Error(`Document "${document.id}" was not added`);
}
