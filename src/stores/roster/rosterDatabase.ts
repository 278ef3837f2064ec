import { createStore, type StoreApi } from 'zustand/vanilla';
import { getEntryStartUtc } from '@/domain/roster/entries';
import { addMonths, type CalendarMonth, getUtcMonth } from '@/domain/time/calendarMonth';
import type { RosterEntryReference } from '@/models/roster';
import type { StoredEntry } from '@/models/storedRoster';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { splitIntoBatches } from '@/services/splitIntoBatches';
import { quarantineEntry, readEntries, type ReadFailure } from '@/services/storedEntries';
import { getShardKey, type RosterIndex, SHARD_FORMAT } from '@/stores/definitions/roster';
import { createTaskQueue } from '@/stores/storageQueue';
import { UnreadEntriesError } from '@/stores/unreadEntriesError';
import { commitShards } from './commitShards';
import { getLatestRevision, readIndex } from './rosterIndex';
import { applyChange, listReferences, type Shards, type StoredChange } from './storedChange';

/** Months read and parsed in one task: those that a month's check needs. */
const MONTH_BATCH_SIZE = 18;

export interface RosterSnapshot {
  /** Null until read. */
  index: RosterIndex | null;
  /** The months read so far. An array changes only when its month does. */
  shards: Shards;
  /** Why the last read of a month failed. It is void once `shards` has the month. */
  failures: Record<CalendarMonth, ReadFailure>;
}

/** The stored entries, by month. Each method rejects when storage does, and shows no notice. */
export interface RosterDatabase {
  snapshots: StoreApi<RosterSnapshot>;
  loadIndex(): Promise<RosterIndex>;
  /** Reads the months that are not in `shards`. A failed month goes to `failures`. */
  loadMonths(months: readonly CalendarMonth[]): Promise<void>;
  /** Returns the month that holds the entry now, which an edit may have changed. */
  locateEntry(reference: RosterEntryReference): CalendarMonth;
  /**
   * Applies `change` as a whole or not at all, and resolves to its inverse. `adjustChange` can
   * replace it, given the entries of the months that it touches and of their neighbours.
   */
  commit(
    change: StoredChange,
    adjustChange?: (nearbyEntries: StoredEntry[]) => StoredChange,
  ): Promise<StoredChange>;
  /** Quarantines each damaged month, and removes it from the index. */
  discardDamagedMonths(): Promise<void>;
}

export function createRosterDatabase(storage: KeyValueStorage): RosterDatabase {
  const snapshots = createStore<RosterSnapshot>(() => ({ index: null, shards: {}, failures: {} }));
  const enqueueTask = createTaskQueue();
  const monthById = new Map<string, CalendarMonth>();
  let lastRevision = 0;

  async function getIndex(): Promise<RosterIndex> {
    const loadedIndex = snapshots.getState().index;
    if (loadedIndex) return loadedIndex;
    const index = await readIndex(storage);
    lastRevision = getLatestRevision(index);
    snapshots.setState({ index });
    return index;
  }

  function publishShards(shards: Shards, changes: Partial<RosterSnapshot>): void {
    for (const [month, entries] of Object.entries(shards)) {
      for (const { id } of entries) monthById.set(id, month);
    }
    snapshots.setState((state) => ({ ...changes, shards: { ...state.shards, ...shards } }));
  }

  async function readMonths(months: readonly CalendarMonth[]): Promise<void> {
    const index = await getIndex();
    const monthByKey = new Map<string, CalendarMonth>();
    for (const month of months) {
      const info = index[month];
      const isLoaded = month in snapshots.getState().shards;
      if (info && !isLoaded) monthByKey.set(getShardKey(month, info.revision), month);
    }
    if (monthByKey.size === 0) return;

    const outcomes = await readEntries(storage, [...monthByKey.keys()], SHARD_FORMAT);
    const shards: Shards = {};
    const failures = { ...snapshots.getState().failures };
    for (const [key, month] of monthByKey) {
      const outcome = outcomes.get(key);
      if (outcome?.status === 'loaded') shards[month] = outcome.value;
      else failures[month] = outcome?.status === 'unreadable' ? 'unreadable' : 'damaged';
    }
    publishShards(shards, { failures });
  }

  /** Resolves to the shards of `months`, and rejects unless all of them could be read. */
  async function requireMonths(months: readonly CalendarMonth[]): Promise<Shards> {
    for (const batch of splitIntoBatches(months, MONTH_BATCH_SIZE)) await readMonths(batch);
    const index = await getIndex();
    const shards: Shards = {};
    for (const month of months) {
      const entries = snapshots.getState().shards[month];
      if (index[month] && !entries) throw new UnreadEntriesError(index[month].entryCount);
      shards[month] = entries ?? [];
    }
    return shards;
  }

  async function writeShards(changedShards: Shards): Promise<void> {
    if (Object.keys(changedShards).length === 0) return;
    const index = await getIndex();
    const committed = await commitShards(storage, index, changedShards, ++lastRevision);
    publishShards(committed.shards, { index: committed.index });
  }

  const locateEntry = ({ entryId, startUtc }: RosterEntryReference): CalendarMonth =>
    monthById.get(entryId) ?? getUtcMonth(startUtc);

  /** Saved work joins a duty across a month's end, so a change needs the neighbours too. */
  function listAffectedMonths(change: StoredChange): CalendarMonth[] {
    const months = new Set([
      ...listReferences(change).map(locateEntry),
      ...change.save.map((entry) => getUtcMonth(getEntryStartUtc(entry))),
    ]);
    const withNeighbours = [...months].flatMap((month) =>
      [-1, 0, 1].map((offset) => addMonths(month, offset)),
    );
    return [...new Set(withNeighbours)];
  }

  return {
    snapshots,
    locateEntry,
    loadIndex: () => enqueueTask(getIndex),

    async loadMonths(months) {
      // One task a batch, so a write waits for one batch at most.
      for (const batch of splitIntoBatches(months, MONTH_BATCH_SIZE)) {
        await enqueueTask(() => readMonths(batch));
      }
    },

    commit: (change, adjustChange) =>
      enqueueTask(async () => {
        const shards = await requireMonths(listAffectedMonths(change));
        const finalChange = adjustChange?.(Object.values(shards).flat()) ?? change;
        const { changedShards, inverse } = applyChange(shards, finalChange);
        await writeShards(changedShards);
        return inverse;
      }),

    discardDamagedMonths: () =>
      enqueueTask(async () => {
        const { index, shards, failures } = snapshots.getState();
        const emptyShards: Shards = {};
        for (const [month, { revision }] of Object.entries(index ?? {})) {
          if (shards[month] || failures[month] !== 'damaged') continue;
          await quarantineEntry(storage, getShardKey(month, revision));
          emptyShards[month] = [];
        }
        await writeShards(emptyShards);
      }),
  };
}
