import { type CitationId, CITATIONS, formatCitation } from '@/constants/citations';
import { LIMITS_GUIDE_ID } from '@/constants/documents';
import type { BundledDocument } from '@/models/document';
import type { LineLocation, TextPage } from '@/models/documentText';

/**
 * A heading is followed by a capitalised title or sentence. That excludes a cross-reference that
 * stands alone in a table cell, or that happens to start a line in the middle of a sentence.
 */
const HEADING_CONTINUATION = /^ \p{Lu}/u;

function isCitedLine(documentId: string, citationId: CitationId, text: string): boolean {
  if (documentId === LIMITS_GUIDE_ID) return text === formatCitation(citationId);
  const { documentId: citedDocumentId, heading } = CITATIONS[citationId];
  return (
    citedDocumentId === documentId &&
    text.startsWith(heading) &&
    HEADING_CONTINUATION.test(text.slice(heading.length))
  );
}

/**
 * Returns the heading line of each cited section in the document. The last candidate wins, because
 * a table of contents, and a law's revoked wording, come before the text in force.
 */
export function locateCitations(
  documentId: string,
  pages: readonly TextPage[],
): BundledDocument['citations'] {
  const lines = pages.flatMap((page, pageIndex) =>
    page.lines.map(({ text }, lineIndex) => ({ text, page: pageIndex + 1, lineIndex })),
  );
  const locations: Partial<Record<CitationId, LineLocation>> = {};
  for (const citationId of Object.keys(CITATIONS) as CitationId[]) {
    const line = lines.findLast(({ text }) => isCitedLine(documentId, citationId, text));
    if (line) locations[citationId] = { page: line.page, lineIndex: line.lineIndex };
  }
  return locations;
}
