import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { extendWindow, type PageWindow } from '@/domain/documents/pageWindow';
import {
  type FlowItem,
  getLocationOffset,
  getOffsetLocation,
  reflowPages,
} from '@/domain/documents/reflow';
import { loadPages, type TextFile } from '@/domain/documents/textFile';
import type { DocumentPage, LineLocation } from '@/models/documentText';
import { type AsyncValue, useAsyncValue } from './useAsyncValue';

interface TextScrollOptions {
  file: TextFile;
  scrollViewRef: RefObject<ScrollView | null>;
  viewportHeight: number;
  /** Where the view opens. */
  anchor: LineLocation;
  /** How far below the top of the view the anchor starts, in dp. */
  anchorInset: number;
  onPositionChange(position: LineLocation): void;
}

export interface TextScroll {
  pages: AsyncValue<DocumentPage[]>;
  items: FlowItem[];
  /** False until the view has scrolled to the anchor. */
  isPositioned: boolean;
  /** Returns false, and does nothing, if the text around `location` is not mounted. */
  scrollToLocation(location: LineLocation, inset: number): boolean;
  handleItemLayout(key: string, height: number): void;
  handleScroll(offset: number): void;
}

/** In dp. Keeps rounding from attributing the top of the view to the line above it. */
const POSITION_INSET = 2;

/**
 * Holds a window of a few pages around the visible text, so that a document of any length opens
 * and scrolls alike. The scroll view keeps the text still when pages come or go above it.
 */
export function useTextScroll(options: TextScrollOptions): TextScroll {
  const { file, scrollViewRef, viewportHeight, anchor, anchorInset, onPositionChange } = options;
  const [pageWindow, setPageWindow] = useState<PageWindow>({
    firstPage: Math.max(1, anchor.page - 1),
    lastPage: Math.min(file.pageCount, anchor.page + 1),
  });
  const pages = useAsyncValue(
    useCallback(
      () => loadPages(file, pageWindow.firstPage, pageWindow.lastPage),
      [file, pageWindow],
    ),
  );
  const loadedPages = pages.status === 'loaded' ? pages.value : undefined;
  const items = useMemo(() => reflowPages(loadedPages ?? []), [loadedPages]);
  const [isPositioned, setIsPositioned] = useState(false);
  const itemHeights = useRef(new Map<string, number>());
  const scroll = useRef<{ offset: number; location: LineLocation | undefined }>(null);

  /** Returns undefined while the window is loading or an item is not yet measured. */
  function getHeights(): number[] | undefined {
    const isLoaded =
      loadedPages?.[0]?.number === pageWindow.firstPage &&
      loadedPages.at(-1)?.number === pageWindow.lastPage;
    const heights = items.flatMap(({ key }) => itemHeights.current.get(key) ?? []);
    return isLoaded && heights.length === items.length ? heights : undefined;
  }

  function updateWindow(heights: number[], offset: number): void {
    setPageWindow(
      extendWindow(pageWindow, file.pageCount, { items, heights, offset, viewportHeight }),
    );
  }

  function scrollToLocation(location: LineLocation, inset: number): boolean {
    const heights = getHeights();
    const { firstPage, lastPage } = pageWindow;
    const hasContext = firstPage <= Math.max(1, location.page - 1) && location.page <= lastPage;
    if (!heights || !hasContext) return false;
    const offset = Math.max(0, getLocationOffset(items, heights, location) - inset);
    scroll.current = {
      offset,
      location: getOffsetLocation(items, heights, offset + POSITION_INSET),
    };
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    updateWindow(heights, offset);
    return true;
  }

  function handleItemLayout(key: string, height: number): void {
    // A covered screen can report a size of zero.
    if (height === 0) return;
    itemHeights.current.set(key, height);
    const heights = getHeights();
    if (!heights) return;
    if (scroll.current) updateWindow(heights, scroll.current.offset);
    else setIsPositioned(scrollToLocation(anchor, anchorInset));
  }

  function handleScroll(offset: number): void {
    // A throttled event can arrive after the view has been unmounted.
    if (!scroll.current || !scrollViewRef.current) return;
    scroll.current.offset = offset;
    const heights = getHeights();
    if (!heights) return;
    const previous = scroll.current.location;
    const location = getOffsetLocation(items, heights, offset + POSITION_INSET);
    if (
      location &&
      (location.page !== previous?.page || location.lineIndex !== previous.lineIndex)
    ) {
      scroll.current.location = location;
      onPositionChange(location);
    }
    updateWindow(heights, offset);
  }

  return { pages, items, isPositioned, scrollToLocation, handleItemLayout, handleScroll };
}
