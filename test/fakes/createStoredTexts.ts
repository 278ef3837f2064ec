import type { CalculationRecord } from '@/models/calculationRecord';
import type { RosterEntry } from '@/models/roster';
import { type AppSettings, DEFAULT_SETTINGS } from '@/models/settings';
import { encodeEntry } from '@/services/storedEntries';
import { STORE_DEFINITIONS } from '@/stores/registry';
import { storeRoster } from '../roster/storeRoster';
import { createMemoryStorage } from './createMemoryStorage';

export interface StoredData {
  /** Stored over the defaults, with the base zone confirmed. */
  settings?: Partial<AppSettings>;
  entries?: readonly RosterEntry[];
  /** They reach the roster at the next launch, as those of an earlier release do. */
  records?: readonly CalculationRecord[];
}

/** Returns the keys and texts of a storage that holds `data` and nothing else. */
export async function createStoredTexts(data: StoredData): Promise<[string, string][]> {
  const { settings, history } = STORE_DEFINITIONS;
  const storage = createMemoryStorage();
  const storedSettings = { ...DEFAULT_SETTINGS, isBaseTimeZoneConfirmed: true, ...data.settings };
  await storage.setItem(settings.key, encodeEntry(storedSettings, settings));
  await storeRoster(storage, data.entries ?? []);
  for (const record of data.records ?? []) {
    const text = encodeEntry(history.schema.parse(record), history);
    await storage.setItem(history.keyPrefix + record.id, text);
  }
  return [...storage.entries];
}
