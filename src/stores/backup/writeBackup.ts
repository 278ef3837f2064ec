import { listDocumentFileNames } from '@/domain/documents/documentFiles';
import { sumValues } from '@/domain/sumValues';
import type { ImportedDocument } from '@/models/document';
import type { Adapters } from '@/services/adapters';
import { BackupError } from '@/services/backup/backupError';
import { createZipWriter } from '@/services/backup/zipWriter';
import { createTimestamp } from '@/services/clock';
import type { FileWriter } from '@/services/files/fileTransfer';
import { readFile } from '@/services/files/stagedTransfer';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { splitIntoBatches } from '@/services/splitIntoBatches';
import { encodeEntry, readEntries } from '@/services/storedEntries';
import { KEY_BATCH_SIZE } from '@/stores/collectionStore';
import { encodeShard, SHARD_KEY_PREFIX } from '@/stores/definitions/roster';
import { STORE_DEFINITIONS } from '@/stores/registry';
import type { RosterDatabase, RosterSnapshot } from '@/stores/roster/rosterDatabase';
import type { StoreDefinition } from '@/stores/storeDefinition';
import {
  BACKED_UP_STORES,
  BACKUP_VERSION,
  DATA_DIRECTORY,
  DOCUMENT_DIRECTORY,
  type KeyTextPair,
  MANIFEST_NAME,
  MAX_BACKUP_BYTE_COUNT,
  ownsKey,
} from './backupFormat';
import { createProgressCounter, type ProgressOptions } from './backupProgress';

const MONTHS_PER_DATA_ENTRY = 12;
/** For the progress: a data entry takes about as long as this many bytes of a PDF. */
const DATA_ENTRY_WORK_COUNT = 500_000;

interface DataBatch {
  pairs: KeyTextPair[];
  /** Entries that are left out, because no read can recover them. */
  damagedCount: number;
}

/** Streams the archive to `write`, and resolves to the number of damaged entries left out. */
export async function writeBackup(
  adapters: Adapters,
  database: RosterDatabase,
  write: FileWriter['write'],
  options: ProgressOptions,
): Promise<number> {
  const { storage, clock, fileStore } = adapters;
  const keys = await storage.getAllKeys();
  const documents = await readListedDocuments(storage, keys);
  const batchReaders = [
    ...listStoreBatchReaders(storage, keys),
    ...listRosterBatchReaders(database, Object.keys(await database.loadIndex()).sort()),
  ];
  const documentByteCount = sumValues(documents.map(({ byteCount }) => byteCount));
  if (documentByteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError('tooLarge');
  const addProgress = createProgressCounter(
    batchReaders.length * DATA_ENTRY_WORK_COUNT + documentByteCount,
    options,
  );

  const zip = createZipWriter(limitSize(write));
  const manifest = { version: BACKUP_VERSION, createdAt: createTimestamp(clock) };
  await zip.addText(MANIFEST_NAME, JSON.stringify(manifest));

  let damagedCount = 0;
  for (const [index, readBatch] of batchReaders.entries()) {
    const batch = await readBatch();
    damagedCount += batch.damagedCount;
    await zip.addText(`${DATA_DIRECTORY}${index}.json`, JSON.stringify(batch.pairs));
    addProgress(DATA_ENTRY_WORK_COUNT);
  }
  for (const fileName of documents.flatMap(listDocumentFileNames)) {
    await readFile(adapters, fileStore.getDocumentUri(fileName), (reader) =>
      zip.addFile(DOCUMENT_DIRECTORY + fileName, reader, addProgress),
    );
  }
  await zip.end();
  return damagedCount;
}

/** A file that a restore would refuse is never written. */
function limitSize(write: FileWriter['write']): FileWriter['write'] {
  let byteCount = 0;
  return (bytes) => {
    byteCount += bytes.length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError('tooLarge');
    return write(bytes);
  };
}

async function readListedDocuments(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<ImportedDocument[]> {
  const definition = STORE_DEFINITIONS.importedDocuments;
  const documentKeys = keys.filter((key) => ownsKey(definition, key));
  const documents: ImportedDocument[] = [];
  for (const outcome of (await readEntries(storage, documentKeys, definition)).values()) {
    if (outcome.status === 'unreadable') throw new BackupError('unreadData');
    if (outcome.status === 'loaded') documents.push(outcome.value);
  }
  return documents.filter(({ status }) => status === 'ready');
}

function listStoreBatchReaders(
  storage: KeyValueStorage,
  keys: readonly string[],
): (() => Promise<DataBatch>)[] {
  return BACKED_UP_STORES.flatMap(({ definition }) => {
    const storeKeys = keys.filter((key) => ownsKey(definition, key)).sort();
    return splitIntoBatches(storeKeys, KEY_BATCH_SIZE).map(
      (batch) => () => readStoreBatch(storage, definition, batch),
    );
  });
}

/** Each value is decoded and encoded again, so that a backup holds only what it can restore. */
async function readStoreBatch(
  storage: KeyValueStorage,
  definition: StoreDefinition,
  keys: readonly string[],
): Promise<DataBatch> {
  const batch: DataBatch = { pairs: [], damagedCount: 0 };
  for (const [key, outcome] of await readEntries<unknown>(storage, keys, definition)) {
    if (outcome.status === 'unreadable') throw new BackupError('unreadData', `at "${key}"`);
    if (outcome.status === 'damaged') batch.damagedCount++;
    if (outcome.status === 'loaded')
      batch.pairs.push([key, encodeEntry(outcome.value, definition)]);
  }
  return batch;
}

function listRosterBatchReaders(
  database: RosterDatabase,
  months: readonly string[],
): (() => Promise<DataBatch>)[] {
  return splitIntoBatches(months, MONTHS_PER_DATA_ENTRY).map((batchMonths) => async () => {
    await database.loadMonths(batchMonths);
    return encodeMonths(database.snapshots.getState(), batchMonths);
  });
}

function encodeMonths(snapshot: RosterSnapshot, months: readonly string[]): DataBatch {
  const { index, shards, failures } = snapshot;
  const batch: DataBatch = { pairs: [], damagedCount: 0 };
  for (const month of months) {
    const entries = shards[month];
    if (entries) batch.pairs.push([SHARD_KEY_PREFIX + month, encodeShard(entries).text]);
    else if (failures[month] === 'damaged') batch.damagedCount += index?.[month]?.entryCount ?? 0;
    else throw new BackupError('unreadData', `in month ${month}`);
  }
  return batch;
}
