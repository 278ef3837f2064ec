import { DEFAULT_TEXT_SIZE } from '@/constants/documents';
import { mergeHighlights } from '@/domain/documents/highlights';
import {
  importedDocumentSchema,
  readerPreferencesSchema,
  readingPositionSchema,
} from '@/models/document';
import { documentHighlightsSchema } from '@/models/highlight';
import { defineCollection, defineValue } from '@/stores/storeDefinition';

/** Each collection is keyed by document id. */
export const LIBRARY_DEFINITIONS = {
  importedDocuments: defineCollection({
    keyPrefix: 'document:',
    version: 1,
    schema: importedDocumentSchema,
  }),
  highlights: defineCollection({
    keyPrefix: 'highlights:',
    version: 1,
    schema: documentHighlightsSchema,
    mergeRestored: (stored, restored) => ({
      ...stored,
      highlights: mergeHighlights(stored.highlights, restored.highlights),
    }),
  }),
  readingPositions: defineCollection({
    keyPrefix: 'readingPosition:',
    version: 1,
    schema: readingPositionSchema,
  }),
  readerPreferences: defineValue({
    key: 'readerPreferences',
    version: 1,
    schema: readerPreferencesSchema,
    defaultValue: { textSize: DEFAULT_TEXT_SIZE },
  }),
};
