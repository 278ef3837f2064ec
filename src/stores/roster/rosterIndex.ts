import { type CalendarMonth, getUtcMonth } from '@/domain/time/calendarMonth';
import type { StoredEntry } from '@/models/storedRoster';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { listKeys, readEntry } from '@/services/storedEntries';
import {
  INDEX_FORMAT,
  INDEX_KEY,
  type RosterIndex,
  SHARD_FORMAT,
  SHARD_KEY_PREFIX,
  type ShardInfo,
} from '@/stores/definitions/roster';
import { UnreadEntriesError } from '@/stores/unreadEntriesError';

export async function readIndex(storage: KeyValueStorage): Promise<RosterIndex> {
  const outcome = await readEntry(storage, INDEX_KEY, INDEX_FORMAT);
  if (outcome.status === 'loaded') return outcome.value;
  if (outcome.status === 'unreadable') throw new UnreadEntriesError(0);
  return outcome.status === 'damaged' ? rebuildIndex(storage) : {};
}

export function getLatestRevision(index: RosterIndex): number {
  return Math.max(0, ...Object.values(index).map(({ revision }) => revision));
}

export function describeShard(
  month: CalendarMonth,
  revision: number,
  entries: readonly StoredEntry[],
): ShardInfo {
  const lastMonth = entries
    .flatMap((entry) => (entry.kind === 'duty' ? [] : [getUtcMonth(entry.endUtc)]))
    .sort()
    .at(-1);
  const endsLater = lastMonth !== undefined && lastMonth > month;
  return { revision, entryCount: entries.length, ...(endsLater && { lastMonth }) };
}

/** Takes the latest revision of each month, so that a damaged index hides no entry. */
async function rebuildIndex(storage: KeyValueStorage): Promise<RosterIndex> {
  const index: RosterIndex = {};
  for (const key of await listKeys(storage, SHARD_KEY_PREFIX)) {
    const [, month = '', revisionText] = key.split(':');
    const revision = Number(revisionText);
    if (revision < (index[month]?.revision ?? 0)) continue;
    const outcome = await readEntry(storage, key, SHARD_FORMAT);
    if (outcome.status === 'unreadable') throw new UnreadEntriesError(0);
    index[month] = describeShard(month, revision, outcome.status === 'loaded' ? outcome.value : []);
  }
  return index;
}
