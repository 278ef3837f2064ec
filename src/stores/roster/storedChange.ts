import { getEntryStartUtc } from '@/domain/roster/entries';
import { type CalendarMonth, getUtcMonth } from '@/domain/time/calendarMonth';
import type { RosterEntry, RosterEntryReference } from '@/models/roster';
import type { StoredEntry } from '@/models/storedRoster';

export type Shards = Record<CalendarMonth, StoredEntry[]>;

/** An entry in `save` replaces the stored one of the same id, also when `remove` names it. */
export interface StoredChange {
  save: readonly StoredEntry[];
  remove: readonly RosterEntryReference[];
}

export function toEntryReference(entry: RosterEntry): RosterEntryReference {
  return { entryId: entry.id, startUtc: getEntryStartUtc(entry) };
}

export function listReferences({ save, remove }: StoredChange): RosterEntryReference[] {
  return [...save.map(toEntryReference), ...remove];
}

/** Returns the shards that `change` alters, and the change that reverts it. */
export function applyChange(
  shards: Shards,
  change: StoredChange,
): { changedShards: Shards; inverse: StoredChange } {
  const changedIds = new Set(listReferences(change).map(({ entryId }) => entryId));
  const isChanged = ({ id }: StoredEntry): boolean => changedIds.has(id);

  const changedShards: Shards = {};
  const previousEntries: StoredEntry[] = [];
  for (const [month, entries] of Object.entries(shards)) {
    if (!entries.some(isChanged)) continue;
    previousEntries.push(...entries.filter(isChanged));
    changedShards[month] = entries.filter((entry) => !isChanged(entry));
  }

  const savedById = new Map(change.save.map((entry) => [entry.id, entry]));
  for (const entry of savedById.values()) {
    const month = getUtcMonth(getEntryStartUtc(entry));
    changedShards[month] ??= [...(shards[month] ?? [])];
    changedShards[month].push(entry);
  }
  const inverse = { save: previousEntries, remove: change.save.map(toEntryReference) };
  return { changedShards, inverse };
}
