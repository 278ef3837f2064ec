import { MAX_TEXT_FILE_LENGTH } from '@/constants/documents';
import { parseTextIndex, type TextIndex } from '@/domain/documents/textIndex';
import type { LibraryDocument } from '@/models/document';
import type { DocumentAdapters } from './documentAdapters';

/** Reads the files of bundled and imported documents alike. Both methods reject on failure. */
export interface DocumentContent {
  resolvePdfUri(document: LibraryDocument): Promise<string>;
  loadTextIndex(document: LibraryDocument): Promise<TextIndex>;
}

export function createDocumentContent({
  fileStore,
  bundledAssets,
}: Pick<DocumentAdapters, 'fileStore' | 'bundledAssets'>): DocumentContent {
  /** In order of loading. */
  const cache = new Map<string, { index: TextIndex; textLength: number }>();

  async function resolveUri({ bundled }: LibraryDocument, fileName: string): Promise<string> {
    return bundled ? bundledAssets.resolveUri(fileName) : fileStore.getDocumentUri(fileName);
  }

  /** Evicts the oldest entries until the cache holds no more text than one largest file. */
  function trimCache(): void {
    let totalLength = [...cache.values()].reduce((sum, entry) => sum + entry.textLength, 0);
    for (const [documentId, { textLength }] of cache) {
      if (totalLength <= MAX_TEXT_FILE_LENGTH) return;
      cache.delete(documentId);
      totalLength -= textLength;
    }
  }

  return {
    resolvePdfUri: (document) => resolveUri(document, document.fileName),
    async loadTextIndex(document) {
      const cachedEntry = cache.get(document.id);
      if (cachedEntry) return cachedEntry.index;
      const text = await fileStore.readText(await resolveUri(document, document.textFileName));
      const index = parseTextIndex(text);
      cache.set(document.id, { index, textLength: text.length });
      trimCache();
      return index;
    },
  };
}
