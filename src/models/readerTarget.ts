import type { CitationId } from '@/constants/citations';
import type { PageRect } from '@/models/documentText';

/** Without `page`, the document opens at the page last read. */
export interface DocumentTarget {
  documentId: string;
  page?: number;
  /** Brought into view on `page`. */
  rect?: PageRect;
  /** Fills the search bar and selects the match with this index. */
  search?: { query: string; matchIndex: number };
}

/** The Reader route's params. */
export type ReaderTarget = { citationId: CitationId } | DocumentTarget;
