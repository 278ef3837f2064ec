import { compileQuery } from '@/domain/documents/queryPattern';
import { type Excerpt, findMatches, getExcerpt } from '@/domain/documents/search';
import { foldText } from '@/domain/documents/searchText';
import type { LibraryDocument } from '@/models/document';
import type { DocumentContent } from './documentContent';

const MAX_EXCERPTS_PER_DOCUMENT = 4;

export interface DocumentMatches {
  document: LibraryDocument;
  isTitleMatch: boolean;
  matchCount: number;
  /** Of the first matches, in order. */
  excerpts: Excerpt[];
}

export interface SkippedPages {
  document: LibraryDocument;
  /** The pages that are images, or `'all'`. */
  pages: readonly number[] | 'all';
}

export interface LibrarySearchResult {
  query: string;
  matchedDocuments: DocumentMatches[];
  skippedPages: SkippedPages[];
  unreadableDocuments: LibraryDocument[];
}

function matchesTitle(document: LibraryDocument, query: string): boolean {
  const names = document.bundled ? [document.title, document.description] : [document.title];
  return names.some((name) => compileQuery(query).test(foldText(name)));
}

/** Documents named by the query come first, and those with only revoked matches last. */
function getRank({ isTitleMatch, excerpts }: DocumentMatches): number {
  if (isTitleMatch) return 0;
  return excerpts[0]?.isRevoked ? 2 : 1;
}

/** Searches one document at a time. Once `signal` aborts, the result is incomplete. */
export async function searchLibrary(
  content: DocumentContent,
  documents: readonly LibraryDocument[],
  query: string,
  signal: AbortSignal,
): Promise<LibrarySearchResult> {
  const result: LibrarySearchResult = {
    query,
    matchedDocuments: [],
    skippedPages: [],
    unreadableDocuments: [],
  };
  for (const document of documents) {
    if (signal.aborted) break;
    try {
      const file = await content.openText(document);
      const matches = file.hasText ? findMatches(await file.loadSearchPages(), query) : [];
      const excerpts: Excerpt[] = [];
      for (const match of matches.slice(0, MAX_EXCERPTS_PER_DOCUMENT)) {
        excerpts.push(getExcerpt(await file.loadPage(match.page), match));
      }
      const isTitleMatch = matchesTitle(document, query);
      if (isTitleMatch || matches.length > 0) {
        result.matchedDocuments.push({
          document,
          isTitleMatch,
          matchCount: matches.length,
          excerpts,
        });
      }
      if (file.imagePages.length > 0) {
        result.skippedPages.push({ document, pages: file.hasText ? file.imagePages : 'all' });
      }
    } catch {
      result.unreadableDocuments.push(document);
    }
  }
  result.matchedDocuments.sort((a, b) => getRank(a) - getRank(b));
  return result;
}
