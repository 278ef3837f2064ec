import { createStore, type StoreApi } from 'zustand/vanilla';
import { mergeSavedWork } from '@/domain/savedWork/mergeSavedWork';
import type { RosterEntry, RosterEntryReference } from '@/models/roster';
import type { StoredEntry } from '@/models/storedRoster';
import type { Period } from '@/models/time';
import { quarantineEntry } from '@/services/storedEntries';
import { createTaskQueue, reportWrite } from '@/stores/storageQueue';
import type { StoreDependencies } from '@/stores/storeDependencies';
import { UnreadEntriesError } from '@/stores/unreadEntriesError';
import type { RosterDatabase, RosterSnapshot } from './rosterDatabase';
import { listPeriodMonths } from './rosterSelection';
import { listReferences, type StoredChange, toEntryReference } from './storedChange';

/** An entry in `save` replaces the one of the same id, whichever month that is in. */
export interface RosterChange {
  save?: readonly RosterEntry[];
  remove?: readonly RosterEntryReference[];
}

/** Reverts a write. Resolves to false, with a notice, if storage rejected that. */
export type UndoChange = () => Promise<boolean>;

export interface RosterState extends RosterSnapshot {
  /** Whether the index has been read and the one-time migrations have completed. */
  isOpen: boolean;
  /** Why the last attempt to open failed. */
  openError: UnreadEntriesError | null;
  /** Reads the months of `period`, or all for null. Call it again to retry. It never rejects. */
  load(period: Period | null): Promise<void>;
  /** All or nothing, even across a kill. Resolves to null, with a notice, if nothing was stored. */
  write(change: RosterChange): Promise<UndoChange | null>;
  /** Gives up on the damaged entries, of which a copy stays in storage. */
  discardDamaged(): Promise<boolean>;
  /** Resolves once the roster is open, and rejects if it cannot be opened. */
  open(): Promise<RosterDatabase>;
  locateEntry: RosterDatabase['locateEntry'];
}

export type RosterStore = StoreApi<RosterState>;

export function createRosterStore(
  database: RosterDatabase,
  migrate: () => Promise<void>,
  dependencies: StoreDependencies,
): RosterStore {
  const { storage } = dependencies.adapters;
  const enqueueOpen = createTaskQueue();

  return createStore<RosterState>((set, get) => {
    database.snapshots.subscribe((snapshot) => set(snapshot));

    async function openDatabase(): Promise<RosterDatabase> {
      if (get().isOpen) return database;
      try {
        await database.loadIndex();
        await migrate();
      } catch (error) {
        set({ openError: error instanceof UnreadEntriesError ? error : new UnreadEntriesError(0) });
        throw error;
      }
      set({ isOpen: true, openError: null });
      return database;
    }

    async function loadPeriod(period: Period | null): Promise<void> {
      await get().open();
      await database.loadMonths(listPeriodMonths(get().index, period));
    }

    async function commitChange(change: StoredChange): Promise<StoredChange> {
      await get().open();
      return database.commit(change, (entries) => includeSavedParts(change, entries));
    }

    async function discardDamagedEntries(): Promise<void> {
      for (const key of get().openError?.damagedKeys ?? []) {
        await quarantineEntry(storage, key);
        await storage.removeItem(key);
      }
      await database.discardDamagedMonths();
      await get().open();
    }

    return {
      ...database.snapshots.getState(),
      isOpen: false,
      openError: null,
      open: () => enqueueOpen(openDatabase),
      locateEntry: database.locateEntry,
      // The state holds the failure.
      load: (period) => loadPeriod(period).catch(() => undefined),
      discardDamaged: () => reportWrite(discardDamagedEntries(), dependencies),

      async write({ save = [], remove = [] }) {
        const commit = commitChange({ save, remove });
        if (!(await reportWrite(commit, dependencies))) return null;
        const inverse = await commit;
        return () => reportWrite(database.commit(inverse), dependencies);
      },
    };
  });
}

/** An edited or deleted entry takes with it the saved work that it showed. */
function includeSavedParts(change: StoredChange, nearbyEntries: StoredEntry[]): StoredChange {
  const { partsById } = mergeSavedWork(nearbyEntries);
  const parts = listReferences(change).flatMap(({ entryId }) => partsById.get(entryId) ?? []);
  return { ...change, remove: [...change.remove, ...parts.map(toEntryReference)] };
}
