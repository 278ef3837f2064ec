import type { CitationId } from '@/constants/citations';
import type { PageRect } from '@/models/documentText';

/** Without `page`, the document opens at the page last read. */
export interface DocumentTarget {
  documentId: string;
  page?: number;
  /** The first line, on `page`, of a cited passage. */
  lineIndex?: number;
  /** The areas, on `page`, of a highlight. */
  rects?: PageRect[];
  /** Fills the search bar and selects the match with this index. */
  search?: { query: string; matchIndex: number };
}

/** The Reader route's params. */
export type ReaderTarget = { citationId: CitationId } | DocumentTarget;
