import {
  importedDocumentSchema,
  readingPositionSchema,
  type ImportedDocument,
  type ReadingPosition,
} from '@/models/document';
import { documentHighlightsSchema, type DocumentHighlights } from '@/models/highlight';
import { createCollectionStore, type CollectionStore } from '@/stores/collectionStore';
import type { StoreDependencies } from '@/stores/storeDependencies';

/** Each collection is keyed by document id. */
export interface LibraryCollections {
  importedDocuments: CollectionStore<ImportedDocument>;
  highlights: CollectionStore<DocumentHighlights>;
  readingPositions: CollectionStore<ReadingPosition>;
}

export function createLibraryCollections(dependencies: StoreDependencies): LibraryCollections {
  return {
    importedDocuments: createCollectionStore(
      { keyPrefix: 'document:', schema: importedDocumentSchema },
      dependencies,
    ),
    highlights: createCollectionStore(
      { keyPrefix: 'highlights:', schema: documentHighlightsSchema },
      dependencies,
    ),
    readingPositions: createCollectionStore(
      { keyPrefix: 'readingPosition:', schema: readingPositionSchema },
      dependencies,
    ),
  };
}
