import { useCallback } from 'react';
import type { TextIndex } from '@/domain/documents/textIndex';
import { useStores } from '@/hooks/appContext';
import type { LibraryDocument } from '@/models/document';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

export interface OpenedDocument {
  documentId: string;
  uri: string;
  index: TextIndex;
  lastPage: number;
}

export function useOpenedDocument(document: LibraryDocument): AsyncValue<OpenedDocument> {
  const { documentContent, highlightActions, readingPositions } = useStores();

  const openDocument = useCallback(async () => {
    const documentId = document.id;
    const [uri, index] = await Promise.all([
      documentContent.resolvePdfUri(document),
      documentContent.loadTextIndex(document),
      readingPositions.getState().load(),
    ]);
    if (document.bundled) await highlightActions.relocateHighlights(documentId, index);
    const position = readingPositions.getState().items.find(({ id }) => id === documentId);
    return { documentId, uri, index, lastPage: position?.page ?? 1 };
  }, [document, documentContent, highlightActions, readingPositions]);

  return useAsyncValue(openDocument);
}
