import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIBRARY_STRINGS } from '@/constants/strings/library';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { ImportErrorCode } from '@/models/document';
import type { Adapters } from '@/services/adapters';
import { createTimestamp } from '@/services/clock';
import { createId } from '@/services/createId';
import type {
  ExtractionProgress,
  PickedFile,
  StagedFile,
} from '@/services/documents/documentAdapters';
import { findIdenticalDocument } from '@/services/documents/findIdenticalDocument';
import { stageImport } from '@/services/documents/stageImport';
import type { DocumentActions } from './documentActions';
import type { LibraryCollections } from './libraryCollections';

export type ImportResult = Result<{ documentId: string }, ImportErrorCode | 'cancelled'>;

export interface ImportJob {
  fileName: string;
  progress: ExtractionProgress;
}

export interface DocumentImportState {
  /** From opening the picker until the clean-up ends, which can be after a cancellation. */
  isBusy: boolean;
  job: ImportJob | null;
  /** Opens the picker and imports the chosen file. Never rejects. */
  importDocument(): Promise<ImportResult>;
  cancelImport(): void;
}

export function createDocumentImportStore(
  adapters: Adapters,
  { importedDocuments }: LibraryCollections,
  documentActions: DocumentActions,
): StoreApi<DocumentImportState> {
  let abortController: AbortController | undefined;

  /** Asks first when the Library already has the same file. */
  async function confirmImport(file: StagedFile): Promise<boolean> {
    const listed = importedDocuments.getState().items.filter(({ status }) => status === 'ready');
    const identical = await findIdenticalDocument(adapters.fileStore, file, listed);
    if (!identical) return true;
    return adapters.confirm({
      title: LIBRARY_STRINGS.duplicateTitle,
      message: LIBRARY_STRINGS.formatDuplicate(identical.title),
      confirmLabel: LIBRARY_STRINGS.duplicateAction,
    });
  }

  return createStore<DocumentImportState>((set, get) => {
    async function importFile(pickedFile: PickedFile): Promise<ImportResult> {
      abortController = new AbortController();
      const { signal } = abortController;
      const onProgress = (progress: ExtractionProgress): void => {
        if (!signal.aborted) set({ job: { fileName: pickedFile.name, progress } });
      };
      onProgress({ fraction: 0 });
      await documentActions.cleanUpOnce();

      const documentId = createId(adapters.clock);
      const staged = await stageImport(adapters, pickedFile, documentId, {
        signal,
        onProgress,
        confirmImport,
      });
      if (signal.aborted) return createFailure('cancelled');
      if (!staged.ok) return staged;
      const importedAt = createTimestamp(adapters.clock);
      const isAdded = await documentActions.addDocument({ ...staged.value, importedAt });
      return isAdded ? createSuccess({ documentId }) : createFailure('storageFailed');
    }

    return {
      isBusy: false,
      job: null,

      async importDocument() {
        if (get().isBusy) return createFailure('cancelled');
        set({ isBusy: true });
        let pickedFile: PickedFile | null = null;
        try {
          pickedFile = await adapters.documentPicker.pickPdf();
          return pickedFile ? await importFile(pickedFile) : createFailure('cancelled');
        } catch {
          return createFailure(pickedFile ? 'storageFailed' : 'unreadable');
        } finally {
          // Both are in directories that the system clears, so a failure here is not reported.
          await Promise.allSettled([pickedFile?.release(), adapters.fileStore.clearStaging()]);
          set({ isBusy: false, job: null });
        }
      },

      cancelImport() {
        abortController?.abort();
        set({ job: null });
      },
    };
  });
}
