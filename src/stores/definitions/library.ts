import { importedDocumentSchema, readingPositionSchema } from '@/models/document';
import { documentHighlightsSchema } from '@/models/highlight';
import { defineCollection } from '@/stores/storeDefinition';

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
  }),
  readingPositions: defineCollection({
    keyPrefix: 'readingPosition:',
    version: 1,
    schema: readingPositionSchema,
  }),
};
