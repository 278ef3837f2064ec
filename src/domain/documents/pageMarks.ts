import type { DocumentPage, PageRect } from '@/models/documentText';
import type { Highlight } from '@/models/highlight';
import { getFocusRects, type ReaderFocus } from './readerFocus';
import { getMatchRects, isMatchOnPage, type SearchMatch } from './search';

/** What is drawn over one page. Both modes draw from these rectangles, so they cannot differ. */
export interface PageMarks {
  highlights: readonly Highlight[];
  matchRects: readonly PageRect[];
  selectedMatchRects: readonly PageRect[];
  passageRects: readonly PageRect[];
}

export type GetPageMarks = (page: DocumentPage) => PageMarks;

interface DocumentMarks {
  highlights: readonly Highlight[];
  matches: readonly SearchMatch[];
  selectedIndex: number | null;
  focus: ReaderFocus;
}

/** Returns a function that computes each page's marks once. */
export function createMarksGetter({
  highlights,
  matches,
  selectedIndex,
  focus,
}: DocumentMarks): GetPageMarks {
  const marksByPage = new WeakMap<DocumentPage, PageMarks>();
  const selectedMatch = selectedIndex === null ? undefined : matches[selectedIndex];
  return (page) => {
    const marks = marksByPage.get(page) ?? {
      highlights: highlights.filter((highlight) => highlight.page === page.number),
      matchRects: matches
        .filter((match) => isMatchOnPage(match, page.number))
        .flatMap((match) => getMatchRects(page, match)),
      selectedMatchRects:
        selectedMatch && isMatchOnPage(selectedMatch, page.number)
          ? getMatchRects(page, selectedMatch)
          : [],
      passageRects: focus.kind === 'passage' ? getFocusRects(focus, page.number) : [],
    };
    marksByPage.set(page, marks);
    return marks;
  };
}
