import type { ReaderMode } from '@/models/document';
import type { LineLocation } from '@/models/documentText';
import { moveFocus, type ReaderFocus } from './readerFocus';
import type { SearchMatch } from './search';

export interface ReaderState {
  mode: ReaderMode;
  /** The line at the top of the text, or the shown page. */
  position: LineLocation;
  /** A new object makes the views move to it. */
  focus: ReaderFocus;
}

export function showFocus(mode: ReaderMode, focus: ReaderFocus): ReaderState {
  const isOtherPage = mode === 'page' && focus.page !== focus.location.page;
  return {
    mode,
    focus,
    position: isOtherPage ? { page: focus.page, lineIndex: 0 } : focus.location,
  };
}

/** Keeps the position and the marks. A focus that the user has not left is shown again. */
export function changeMode(state: ReaderState, mode: ReaderMode): ReaderState {
  const { position, focus } = state;
  const focusPosition = showFocus(state.mode, focus).position;
  const isAtFocus =
    position.page === focusPosition.page && position.lineIndex === focusPosition.lineIndex;
  return showFocus(mode, isAtFocus ? focus : moveFocus(focus, position));
}

/**
 * Returns the index of the match to show next. It steps from the selected match, or starts at
 * `page` when none is selected or the user has moved to another page.
 */
export function findAdjacentMatch(
  matches: readonly SearchMatch[],
  selectedIndex: number | null,
  page: number,
  step: -1 | 1,
): number {
  const isAtSelection = selectedIndex !== null && matches[selectedIndex]?.page === page;
  const firstIndexFromPage = matches.findIndex(
    (match) => match.page >= page && match.isRevoked === matches[0]?.isRevoked,
  );
  const nextIndex = isAtSelection
    ? selectedIndex + step
    : Math.max(0, firstIndexFromPage) + Math.min(0, step);
  return (nextIndex + matches.length) % matches.length;
}
