import { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';

/** How a value is stored: as the JSON text `{ "version": version, "value": ... }`. */
export interface StoredFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
  /** For each earlier version, its frozen schema with a `transform` to the current value. */
  migrations?: Record<number, z.ZodType<NoInfer<Value>>>;
  /** Returns the part of `value` to store, when `schema` fills in the rest. */
  toStored?(value: NoInfer<Value>): unknown;
}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

/** A damaged entry is copied under this prefix before its key is written again or removed. */
const QUARANTINE_KEY_PREFIX = 'unreadable:';

/** `unreadable`: storage rejected the read. `damaged`: the text has no known format. */
export type ReadFailure = 'unreadable' | 'damaged';

export type ReadOutcome<Value> =
  { status: 'loaded'; value: Value } | { status: 'absent' | ReadFailure };

export async function readEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<Value>,
): Promise<ReadOutcome<Value>> {
  try {
    return decodeEntry(await storage.getItem(key), format);
  } catch {
    return { status: 'unreadable' };
  }
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Resolves to the outcomes by key, in the order of `keys`. */
export async function readEntries<Value>(
  storage: KeyValueStorage,
  keys: readonly string[],
  format: StoredFormat<Value>,
): Promise<Map<string, ReadOutcome<Value>>> {
  const texts = await storage.getItems(keys).catch(() => null);
  const outcomes = new Map<string, ReadOutcome<Value>>();
  for (const [index, key] of keys.entries()) {
    // One bad row rejects a whole batch on Android, and then the rows are read separately.
    outcomes.set(
      key,
      texts ? decodeEntry(texts[index] ?? null, format) : await readEntry(storage, key, format),
    );
  }
  return outcomes;
}

/**
 * Stores `getNextValue(current)`, where `current` is read from storage, not from memory: a value
 * that failed to load earlier is therefore built on, or quarantined, and never lost.
 */
export async function updateEntry<Value>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<Value>,
  getNextValue: (current: Value | undefined) => Value,
): Promise<Value> {
  const current = decodeEntry(await storage.getItem(key), format);
  const value = format.schema.parse(
    getNextValue(current.status === 'loaded' ? current.value : undefined),
  );
  if (current.status === 'damaged') await quarantineEntry(storage, key);
  await storage.setItem(key, encodeEntry(value, format));
  return value;
}

/** `value` must be one that the format can read back. */
export function encodeEntry(value: unknown, format: StoredFormat<unknown>): string {
  return JSON.stringify({ version: format.version, value: format.toStored?.(value) ?? value });
}

export function decodeEntry<Value>(
  text: string | null,
  format: StoredFormat<Value>,
): ReadOutcome<Value> {
  if (text === null) return { status: 'absent' };
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    const schema = version === format.version ? format.schema : format.migrations?.[version];
    return schema ? { status: 'loaded', value: schema.parse(value) } : { status: 'damaged' };
  } catch {
    return { status: 'damaged' };
  }
}

/** Whether a later release wrote `text`. */
export function isNewerEntry(text: string, format: StoredFormat<unknown>): boolean {
  try {
    return envelopeSchema.parse(JSON.parse(text)).version > format.version;
  } catch {
    return false;
  }
}

/** Keeps a verbatim copy of the entry under a key that nothing else writes. */
export async function quarantineEntry(storage: KeyValueStorage, key: string): Promise<void> {
  const text = await storage.getItem(key);
  if (text === null) return;
  const copyPrefix = `${QUARANTINE_KEY_PREFIX}${key}:`;
  const copyKeys = await listKeys(storage, copyPrefix);
  await storage.setItem(`${copyPrefix}${copyKeys.length}`, text);
}
