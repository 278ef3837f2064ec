import { type CitationId, CITATIONS } from '@/constants/citations';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import type { BundledDocument } from '@/models/document';
import type { LineLocation } from '@/models/documentText';

export interface CitationTarget extends LineLocation {
  documentId: string;
}

/** Returns the cited heading in the official text, or in the limits guide if that lacks it. */
export function resolveCitation(
  citationId: CitationId,
  documents: readonly BundledDocument[],
): CitationTarget {
  for (const documentId of [CITATIONS[citationId].documentId, LIMITS_GUIDE_ID]) {
    const location = documents.find(({ id }) => id === documentId)?.citations[citationId];
    if (location) return { documentId, ...location };
  }
  throw new Error(`No bundled document has citationId ${citationId}`);
}
