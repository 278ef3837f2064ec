import { createStore, type StoreApi } from 'zustand';
import { type ImportDraft, rememberFormat } from '@/domain/import/importDraft';
import { type EntryChange, isSameData } from '@/domain/import/plan/entryChange';
import type { ImportFormats } from '@/models/importFormat';
import type { RosterStore, UndoChange } from '@/stores/roster/rosterStore';
import { toEntryReference } from '@/stores/roster/storedChange';
import type { ValueStore } from '@/stores/valueStore';

export interface LastImport {
  changeCount: number;
  /** Whether the user has closed its banner on the roster. */
  isAcknowledged: boolean;
  undo: UndoChange;
  /** Whether the roster has been written to since. */
  hasLaterChanges(): boolean;
}

/** Lives in memory only, so an import stays undoable until the next one or until the app closes. */
export interface ImportSessionState {
  draft: ImportDraft | null;
  lastImport: LastImport | null;
  setDraft(draft: ImportDraft | null): void;
  /** Stores all of `changes` or none. Resolves to false, with a notice, if it stored none. */
  commitDraft(changes: readonly EntryChange[]): Promise<boolean>;
  acknowledgeLastImport(): void;
  /** Resolves to false, with a notice, if the import is still in force. */
  undoLastImport(): Promise<boolean>;
}

export function createImportSessionStore(
  roster: RosterStore,
  importFormats: ValueStore<ImportFormats>,
): StoreApi<ImportSessionState> {
  async function storeFormat({ input }: ImportDraft): Promise<boolean> {
    const { value, update } = importFormats.getState();
    if (isSameData(value, rememberFormat(value, input))) return true;
    return update((formats) => rememberFormat(formats, input));
  }

  return createStore<ImportSessionState>((set, get) => ({
    draft: null,
    lastImport: null,
    setDraft: (draft) => set({ draft }),

    async commitDraft(changes) {
      const { draft } = get();
      if (!draft || !(await storeFormat(draft))) return false;
      const save = changes
        .filter(({ status }) => status === 'new' || status === 'changed')
        .map(({ entry }) => entry);
      const remove = changes
        .filter(({ status }) => status === 'removed')
        .map(({ entry }) => toEntryReference(entry));
      const changeCount = save.length + remove.length;
      if (changeCount === 0) return true;

      const undo = await roster.getState().write({ save, remove });
      if (!undo) return false;
      const { index } = roster.getState();
      const hasLaterChanges = (): boolean => roster.getState().index !== index;
      set({ lastImport: { changeCount, isAcknowledged: false, undo, hasLaterChanges } });
      return true;
    },

    acknowledgeLastImport: () =>
      set(({ lastImport }) => ({
        lastImport: lastImport && { ...lastImport, isAcknowledged: true },
      })),

    async undoLastImport() {
      const { lastImport } = get();
      if (!lastImport) return false;
      set({ lastImport: null });
      const isUndone = await lastImport.undo();
      if (!isUndone) set({ lastImport });
      return isUndone;
    },
  }));
}
