import { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';

/** Every entry is stored as JSON: `{ "version": FORMAT_VERSION, "value": ... }`. */
const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** An entry that cannot be decoded is copied under this prefix before its key is written again. */
const BACKUP_KEY_PREFIX = 'unreadable:';

export type ReadOutcome<Value> =
  { status: 'loaded'; value: Value } | { status: 'absent' } | { status: 'unreadable' };

export async function readEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadOutcome<Value>> {
  try {
    return decodeEntry(await storage.getItem(key), schema);
  } catch {
    return { status: 'unreadable' };
  }
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

export async function readEntries<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<Value>,
): Promise<ReadOutcome<Value>[]> {
  try {
    return (await storage.getItems(keys)).map((text) => decodeEntry(text, schema));
  } catch {
    // One bad row rejects a whole batch on Android, so read the rows separately.
    return Promise.all(keys.map((key) => readEntry(storage, key, schema)));
  }
}

/**
 * Stores `getNextValue(current)`, where `current` is read from storage, not from memory: a value
 * that failed to load earlier is therefore built on, or backed up, and never lost.
 */
export async function updateEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  getNextValue: (current: Value | undefined) => Value,
): Promise<Value> {
  const storedText = await storage.getItem(key);
  const current = decodeEntry(storedText, schema);
  if (storedText !== null && current.status === 'unreadable') {
    await backUpText(storage, key, storedText);
  }
  const value = schema.parse(getNextValue(current.status === 'loaded' ? current.value : undefined));
  await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  return value;
}

function decodeEntry<Value>(text: string | null, schema: z.ZodType<Value>): ReadOutcome<Value> {
  if (text === null) return { status: 'absent' };
  try {
    return { status: 'loaded', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).value) };
  } catch {
    return { status: 'unreadable' };
  }
}

async function backUpText(storage: KeyValueStorage, key: string, text: string): Promise<void> {
  const backupPrefix = `${BACKUP_KEY_PREFIX}${key}:`;
  const backupKeys = await listKeys(storage, backupPrefix);
  await storage.setItem(`${backupPrefix}${backupKeys.length}`, text);
}
