import { getUpgradedTextFileName, listDocumentFileNames } from '@/domain/documents/documentFiles';
import type { ImportedDocument } from '@/models/document';
import type { FileStore } from '@/services/documents/documentAdapters';
import type { DocumentContent } from '@/services/documents/documentContent';
import type { LibraryCollections } from './libraryCollections';

/**
 * Changes to imported documents. A record's `status` is the single write that adds or deletes a
 * document, so a failure or a kill at any step leaves it either whole or unlisted. The files of an
 * unlisted document are purged afterwards. Methods that resolve to a boolean never reject.
 */
export interface DocumentActions {
  /** Purges what an earlier run left unfinished. Only the first call does anything. */
  cleanUpOnce(): Promise<void>;
  /** Moves the document's staged files into the document directory and lists it. */
  addDocument(document: Omit<ImportedDocument, 'status'>): Promise<boolean>;
  renameDocument(document: ImportedDocument, title: string): Promise<boolean>;
  /**
   * Unlists the document, which `restoreDocument` undoes until `purgeDeletedDocuments` runs. If
   * storage refuses that write, the document is purged at once, which frees space.
   */
  deleteDocument(document: ImportedDocument): Promise<'unlisted' | 'purged' | 'failed'>;
  restoreDocument(document: ImportedDocument): Promise<boolean>;
  purgeDeletedDocuments(): Promise<void>;
}

export function createDocumentActions(
  { importedDocuments, highlights, readingPositions }: LibraryCollections,
  fileStore: FileStore,
  content: DocumentContent,
): DocumentActions {
  /** Documents deleted in this run whose undo has not been requested. */
  const purgeableDocuments = new Map<string, ImportedDocument>();
  let cleanUp: Promise<void> | undefined;

  function updateDocument(
    document: ImportedDocument,
    changes: Partial<ImportedDocument>,
  ): Promise<boolean> {
    return importedDocuments
      .getState()
      .update(document.id, (current = document) => ({ ...current, ...changes }));
  }

  /** Removes the record last, so that the next run retries after a failure. */
  async function purgeDocument(document: ImportedDocument): Promise<boolean> {
    const { id } = document;
    content.evictDocument(id);
    const fileNames = [...listDocumentFileNames(document), getUpgradedTextFileName(id)];
    const fileDeletions = await Promise.allSettled(
      fileNames.map((name) => fileStore.deleteDocumentFile(name)),
    );
    return (
      fileDeletions.every(({ status }) => status === 'fulfilled') &&
      (await highlights.getState().remove(id)) &&
      (await readingPositions.getState().remove(id)) &&
      importedDocuments.getState().remove(id)
    );
  }

  async function purgeUnfinishedWork(): Promise<void> {
    await importedDocuments.getState().load();
    const unlisted = importedDocuments.getState().items.filter(({ status }) => status !== 'ready');
    await Promise.allSettled([fileStore.clearStaging(), ...unlisted.map(purgeDocument)]);
  }

  async function commitFiles(document: ImportedDocument): Promise<boolean> {
    const moves = await Promise.allSettled(
      listDocumentFileNames(document).map((name) => fileStore.commitStagedFile(name)),
    );
    return moves.every(({ status }) => status === 'fulfilled');
  }

  return {
    cleanUpOnce: () => (cleanUp ??= purgeUnfinishedWork()),

    async addDocument(fields) {
      const document: ImportedDocument = { ...fields, status: 'importing' };
      if (!(await importedDocuments.getState().save(document))) return false;
      const isAdded =
        (await commitFiles(document)) && (await updateDocument(document, { status: 'ready' }));
      if (!isAdded) await purgeDocument(document);
      return isAdded;
    },

    renameDocument: (document, title) => updateDocument(document, { title }),

    async deleteDocument(document) {
      if (!(await updateDocument(document, { status: 'deleted' }))) {
        return (await purgeDocument(document)) ? 'purged' : 'failed';
      }
      purgeableDocuments.set(document.id, document);
      return 'unlisted';
    },

    restoreDocument(document) {
      purgeableDocuments.delete(document.id);
      return updateDocument(document, { status: 'ready' });
    },

    async purgeDeletedDocuments() {
      const documents = [...purgeableDocuments.values()];
      purgeableDocuments.clear();
      await Promise.all(documents.map(purgeDocument));
    },
  };
}
