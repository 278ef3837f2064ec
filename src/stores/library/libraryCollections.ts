import {
  type ImportedDocument,
  importedDocumentSchema,
  type ReadingPosition,
  readingPositionSchema,
} from '@/models/document';
import { type DocumentHighlights, documentHighlightsSchema } from '@/models/highlight';
import { type CollectionStore, createCollectionStore } from '@/stores/collectionStore';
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
