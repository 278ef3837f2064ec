import { sumValues } from '@/domain/sumValues';
import { type FlowItem, getLocationOffset } from './reflow';

/** In heights of the view: pages are added when less text than this is left on one side. */
const PRELOAD_DISTANCE = 1.5;
const RELEASE_DISTANCE = 4;
const MIN_RETAINED_PAGE_COUNT = 8;

/** The pages that the text mode has mounted, inclusive. */
export interface PageWindow {
  firstPage: number;
  lastPage: number;
}

export interface ScrollMetrics {
  items: readonly FlowItem[];
  heights: readonly number[];
  offset: number;
  viewportHeight: number;
}

/** Adds a page at the edge that the view nears and drops a distant one, or returns `window` itself. */
export function extendWindow(
  window: PageWindow,
  pageCount: number,
  metrics: ScrollMetrics,
): PageWindow {
  const { firstPage, lastPage } = window;
  const { items, heights, offset, viewportHeight } = metrics;
  const totalHeight = sumValues(heights);
  const isDistant = (page: number): boolean =>
    lastPage - firstPage >= MIN_RETAINED_PAGE_COUNT &&
    Math.abs(getLocationOffset(items, heights, { page, lineIndex: 0 }) - offset) >
      RELEASE_DISTANCE * viewportHeight;

  if (lastPage < pageCount && totalHeight - offset < (1 + PRELOAD_DISTANCE) * viewportHeight) {
    return {
      firstPage: isDistant(firstPage + 1) ? firstPage + 1 : firstPage,
      lastPage: lastPage + 1,
    };
  }
  if (firstPage > 1 && offset < PRELOAD_DISTANCE * viewportHeight) {
    return { firstPage: firstPage - 1, lastPage: isDistant(lastPage) ? lastPage - 1 : lastPage };
  }
  return window;
}
