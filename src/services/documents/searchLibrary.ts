import { type Excerpt, findMatches, getExcerpt } from '@/domain/documents/search';
import type { LibraryDocument } from '@/models/document';
import type { DocumentContent } from './documentContent';

const MAX_EXCERPTS_PER_DOCUMENT = 4;

export interface DocumentMatches {
  document: LibraryDocument;
  matchCount: number;
  /** Of the first matches, in order. */
  excerpts: (Excerpt & { page: number })[];
}

export interface LibrarySearchResult {
  query: string;
  matchedDocuments: DocumentMatches[];
  unreadableDocuments: LibraryDocument[];
}

/** Searches one document at a time. Once `signal` aborts, the result is incomplete. */
export async function searchLibrary(
  content: DocumentContent,
  documents: readonly LibraryDocument[],
  query: string,
  signal: AbortSignal,
): Promise<LibrarySearchResult> {
  const result: LibrarySearchResult = { query, matchedDocuments: [], unreadableDocuments: [] };
  for (const document of documents) {
    if (signal.aborted) break;
    try {
      const index = await content.loadTextIndex(document);
      const matches = findMatches(index, query);
      if (matches.length === 0) continue;
      const excerpts = matches
        .slice(0, MAX_EXCERPTS_PER_DOCUMENT)
        .map((match) => ({ ...getExcerpt(index, match), page: match.page }));
      result.matchedDocuments.push({ document, matchCount: matches.length, excerpts });
    } catch {
      result.unreadableDocuments.push(document);
    }
  }
  return result;
}
