import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { listDocumentFileNames } from '@/domain/documents/documentFiles';
import type { ImportedDocument } from '@/models/document';
import type { StoredEntry } from '@/models/storedRoster';
import { BackupError } from '@/services/backup/backupError';
import {
  listZipEntries,
  readZipEntry,
  startsWithEntry,
  type ZipEntry,
} from '@/services/backup/zipReader';
import type { FileReader } from '@/services/files/fileTransfer';
import { decodeEntry, isNewerEntry, type StoredFormat } from '@/services/storedEntries';
import { SHARD_FORMAT, SHARD_KEY_PREFIX } from '@/stores/definitions/roster';
import type { STORE_DEFINITIONS } from '@/stores/registry';
import {
  BACKED_UP_STORES,
  BACKUP_VERSION,
  DATA_DIRECTORY,
  dataSchema,
  DOCUMENT_DIRECTORY,
  type KeyTextPair,
  MANIFEST_NAME,
  manifestSchema,
  ownsKey,
  type StoreName,
} from './backupFormat';
import { type AddProgress, createProgressCounter, type ProgressOptions } from './backupProgress';

const MAX_JSON_BYTE_COUNT = 64 * 1024 * 1024;

/** A document's files are named after its id, so they stay in its directory and are its alone. */
const FILE_NAME_PATTERN = /^([\w-]+)\.\w+$/;

type StoreValues = {
  [Name in StoreName]?: z.infer<(typeof STORE_DEFINITIONS)[Name]['schema']>[];
};

export interface BackupContent {
  createdAt: string;
  /** A collection's items, or a value store's one value. */
  values: StoreValues;
  rosterEntries: StoredEntry[];
  documents: { document: ImportedDocument; files: { fileName: string; entry: ZipEntry }[] }[];
}

/** Checks every byte and value of a backup, and changes nothing. Throws a `BackupError`. */
export async function readBackup(
  reader: FileReader,
  options: ProgressOptions,
): Promise<BackupContent> {
  if (!(await startsWithEntry(reader, MANIFEST_NAME))) throw new BackupError('foreign');
  const addProgress = createProgressCounter(reader.byteCount, options);
  const [manifestEntry, ...entries] = await listZipEntries(reader);
  if (!manifestEntry) throw new BackupError('damaged', 'without entries');
  const { version, createdAt } = await readJson(reader, manifestEntry, manifestSchema, addProgress);
  if (version > BACKUP_VERSION) throw new BackupError('newer', `of version ${version}`);

  const content: BackupContent = { createdAt, values: {}, rosterEntries: [], documents: [] };
  const fileEntries = new Map<string, ZipEntry>();
  for (const entry of entries) {
    if (entry.name.startsWith(DATA_DIRECTORY)) {
      const pairs = await readJson(reader, entry, dataSchema, addProgress);
      for (const pair of pairs) addStoredValue(content, pair);
    } else if (entry.name.startsWith(DOCUMENT_DIRECTORY)) {
      await readZipEntry(reader, entry, ({ length }) => addProgress(length));
      fileEntries.set(entry.name.slice(DOCUMENT_DIRECTORY.length), entry);
    } else {
      throw new BackupError('damaged', `with the unknown entry "${entry.name}"`);
    }
  }

  const documents = (content.values.importedDocuments ?? [])
    .filter(({ status }) => status === 'ready')
    .map((document) => ({ document, files: findDocumentFiles(document, fileEntries) }));
  return { ...content, documents };
}

async function readJson<Value>(
  reader: FileReader,
  entry: ZipEntry,
  schema: z.ZodType<Value>,
  addProgress: AddProgress,
): Promise<Value> {
  if (entry.byteCount > MAX_JSON_BYTE_COUNT) throw new BackupError('damaged', `in "${entry.name}"`);
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await readZipEntry(reader, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
    addProgress(chunk.length);
  });
  try {
    return schema.parse(JSON.parse(strFromU8(bytes)));
  } catch {
    throw new BackupError('damaged', `in "${entry.name}"`);
  }
}

function addStoredValue(content: BackupContent, pair: KeyTextPair): void {
  const [key] = pair;
  if (key.startsWith(SHARD_KEY_PREFIX)) {
    content.rosterEntries.push(...decodeValue(pair, SHARD_FORMAT));
    return;
  }
  const store = BACKED_UP_STORES.find(({ definition }) => ownsKey(definition, key));
  if (!store) throw new BackupError('newer', `with the unknown key "${key}"`);
  const values: unknown[] = (content.values[store.name] ??= []);
  values.push(decodeValue<unknown>(pair, store.definition));
}

function decodeValue<Value>([key, text]: KeyTextPair, format: StoredFormat<Value>): Value {
  const outcome = decodeEntry(text, format);
  if (outcome.status === 'loaded') return outcome.value;
  throw new BackupError(isNewerEntry(text, format) ? 'newer' : 'damaged', `at "${key}"`);
}

function findDocumentFiles(
  document: ImportedDocument,
  fileEntries: ReadonlyMap<string, ZipEntry>,
): BackupContent['documents'][number]['files'] {
  return listDocumentFileNames(document).map((fileName) => {
    const entry = fileEntries.get(fileName);
    const isOwnFile = FILE_NAME_PATTERN.exec(fileName)?.[1] === document.id;
    if (!entry || !isOwnFile) throw new BackupError('damaged', `at the file "${fileName}"`);
    return { fileName, entry };
  });
}
