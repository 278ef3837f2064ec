import type { LineLocation, PageRect } from '@/models/documentText';
import { containsCentre, getBoundingRect } from './pageGeometry';
import { findValuesPage, loadPassage } from './passage';
import { getMatchRects, locateMatch, type SearchMatch } from './search';
import type { TextFile } from './textFile';

export interface PageArea {
  page: number;
  rect: PageRect;
}

/** What the reader brings into view and marks. */
export interface ReaderFocus {
  kind: 'position' | 'passage' | 'match';
  /** Where the text mode scrolls to. */
  location: LineLocation;
  /** The page that the page mode shows. */
  page: number;
  areas: PageArea[];
}

export function focusOnPosition(location: LineLocation): ReaderFocus {
  return { kind: 'position', location, page: location.page, areas: [] };
}

/** Moves to `location`. A passage stays marked, on each of its pages. */
export function moveFocus({ kind, areas }: ReaderFocus, location: LineLocation): ReaderFocus {
  const focus = focusOnPosition(location);
  return kind === 'passage' ? { ...focus, kind, areas } : focus;
}

/** Focuses on the article, section or table that starts at `location`. */
export async function focusOnPassage(file: TextFile, location: LineLocation): Promise<ReaderFocus> {
  const passage = await loadPassage(file, location);
  const areas = [...new Set(passage.map(({ page }) => page))].map((page) => {
    const lines = passage
      .filter((part) => part.page === page)
      .flatMap(({ block }) => page.lines.slice(block.startLine, block.endLine));
    return { page: page.number, rect: getBoundingRect(lines.map((line) => line.rect)) };
  });
  return { kind: 'passage', location, page: findValuesPage(passage) ?? location.page, areas };
}

/** Focuses on the areas of a highlight. */
export async function focusOnRects(
  file: TextFile,
  page: number,
  rects: readonly PageRect[],
): Promise<ReaderFocus> {
  const { lines } = await file.loadPage(page);
  const lineIndex = lines.findIndex((line) =>
    rects.some((rect) => containsCentre(line.rect, rect)),
  );
  const location = { page, lineIndex: Math.max(0, lineIndex) };
  const areas = rects.length > 0 ? [{ page, rect: getBoundingRect(rects) }] : [];
  return { kind: 'passage', location, page, areas };
}

export async function focusOnMatch(file: TextFile, match: SearchMatch): Promise<ReaderFocus> {
  const page = await file.loadPage(match.page);
  const areas = getMatchRects(page, match).map((rect) => ({ page: match.page, rect }));
  return { kind: 'match', location: locateMatch(page, match), page: match.page, areas };
}

export function getFocusRects({ areas }: ReaderFocus, page: number): PageRect[] {
  return areas.filter((area) => area.page === page).map((area) => area.rect);
}
