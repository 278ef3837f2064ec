import type { StoreApi } from 'zustand/vanilla';
import { createDocumentContent, type DocumentContent } from '@/services/documents/documentContent';
import type { StoreDependencies } from '@/stores/storeDependencies';
import { createDocumentActions, type DocumentActions } from './documentActions';
import { createDocumentImportStore, type DocumentImportState } from './documentImportStore';
import { createHighlightActions, type HighlightActions } from './highlightActions';
import type { LibraryCollections } from './libraryCollections';

export interface LibraryStores {
  documentActions: DocumentActions;
  highlightActions: HighlightActions;
  documentImport: StoreApi<DocumentImportState>;
  documentContent: DocumentContent;
}

/** Reads nothing: each store loads when a screen first uses it. */
export function createLibraryStores(
  collections: LibraryCollections,
  dependencies: StoreDependencies,
): LibraryStores {
  const { adapters } = dependencies;
  const documentContent = createDocumentContent(adapters);
  const documentActions = createDocumentActions(collections, adapters.fileStore, documentContent);
  return {
    documentActions,
    highlightActions: createHighlightActions(collections, dependencies),
    documentImport: createDocumentImportStore(adapters, collections, documentActions),
    documentContent,
  };
}
