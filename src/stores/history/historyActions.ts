import { mergeSavedWork } from '@/domain/savedWork/mergeSavedWork';
import { toStoredEntry } from '@/domain/savedWork/toStoredEntry';
import type { CalculationRecord } from '@/models/calculationRecord';
import type { RosterEntryReference } from '@/models/roster';
import type { StoredEntry } from '@/models/storedRoster';
import type { CollectionStore } from '@/stores/collectionStore';
import type { RosterDatabase } from '@/stores/roster/rosterDatabase';
import { listPeriodMonths } from '@/stores/roster/rosterSelection';
import type { RosterStore, UndoChange } from '@/stores/roster/rosterStore';
import { type StoredChange, toEntryReference } from '@/stores/roster/storedChange';
import { reportWrite } from '@/stores/storageQueue';
import type { StoreDependencies } from '@/stores/storeDependencies';

export interface SavedRecord {
  record: CalculationRecord;
  /** The roster entry that holds the record's work. Null for a look-up. */
  entry: RosterEntryReference | null;
}

export interface DeletedRecord {
  undo: UndoChange;
  /** Whether the roster lost the record's work too. */
  hasRemovedWork: boolean;
}

/**
 * Writes a record together with its copy in the roster. The copy is added first and removed last,
 * so a kill between the two writes never leaves saved work out of the totals.
 * Each method resolves to null, with a notice, if storage rejected the change.
 */
export interface HistoryActions {
  /** Deletes `replacedRecord`, if given, once `record` is stored. */
  saveRecord(
    record: CalculationRecord,
    replacedRecord?: CalculationRecord,
  ): Promise<SavedRecord | null>;
  deleteRecord(record: CalculationRecord): Promise<DeletedRecord | null>;
}

interface HistorySources {
  history: CollectionStore<CalculationRecord>;
  roster: RosterStore;
  database: RosterDatabase;
}

export function createHistoryActions(
  { history, roster, database }: HistorySources,
  dependencies: StoreDependencies,
): HistoryActions {
  const { save, remove } = history.getState();

  async function reportCommit(commit: Promise<StoredChange>): Promise<StoredChange | null> {
    return (await reportWrite(commit, dependencies)) ? commit : null;
  }

  /** A copy that was edited in Escala has lost its `source`, and stays. */
  async function removeCopy(record: CalculationRecord): Promise<StoredChange> {
    const copy = toStoredEntry(record);
    if (!copy) return { save: [], remove: [] };
    // The migration of earlier records could otherwise add the copy afterwards.
    await roster.getState().open();
    return database.commit({ save: [], remove: [toEntryReference(copy)] }, (entries) => ({
      save: [],
      remove: entries.filter(({ id, source }) => source && id === copy.id).map(toEntryReference),
    }));
  }

  async function deleteRecord(record: CalculationRecord): Promise<DeletedRecord | null> {
    if (!(await remove(record.id))) return null;
    const inverse = await reportCommit(removeCopy(record));
    if (!inverse) {
      await save(record);
      return null;
    }
    return {
      undo: async () => (await reportCommit(database.commit(inverse))) !== null && save(record),
      hasRemovedWork: inverse.save.length > 0,
    };
  }

  function findHoldingEntry(copy: StoredEntry): RosterEntryReference | null {
    const { index, shards } = database.snapshots.getState();
    const { startUtc } = toEntryReference(copy);
    const months = listPeriodMonths(index, { fromUtc: startUtc, toUtc: startUtc });
    const { entries, partsById } = mergeSavedWork(months.flatMap((month) => shards[month] ?? []));
    const entry = entries.find(({ id }) => partsById.get(id)?.some((part) => part.id === copy.id));
    return entry ? toEntryReference(entry) : null;
  }

  return {
    deleteRecord,

    async saveRecord(record, replacedRecord) {
      const copy = toStoredEntry(record);
      const inverse = copy && (await reportCommit(database.commit({ save: [copy], remove: [] })));
      if (copy && !inverse) return null;
      if (!(await save(record))) {
        if (inverse) await reportCommit(database.commit(inverse));
        return null;
      }
      if (replacedRecord) await deleteRecord(replacedRecord);
      return { record, entry: copy && findHoldingEntry(copy) };
    },
  };
}
