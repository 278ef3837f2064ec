import { useEffect, useRef, useState } from 'react';
import { READER_STRINGS } from '@/constants/strings/library';
import { moveFocus, type ReaderFocus } from '@/domain/documents/readerFocus';
import { changeMode, type ReaderState, showFocus } from '@/domain/documents/readerState';
import { useShowNotice } from '@/hooks/useShowNotice';
import type { ReaderMode } from '@/models/document';
import type { LineLocation } from '@/models/documentText';
import type { OpenedDocument } from './useOpenedDocument';
import { useSavePosition } from './useSavePosition';

export interface Reader extends ReaderState {
  /** `mode` applies to this visit only. */
  goToFocus(focus: Promise<ReaderFocus>, mode?: ReaderMode): void;
  goToPage(page: number): void;
  chooseMode(mode: ReaderMode): void;
  /** Records the line that the user has scrolled to. */
  setPosition(position: LineLocation): void;
}

/** The reader's mode and position, which are remembered. */
export function useReader({
  document,
  target,
  file,
  initialMode,
  initialFocus,
}: OpenedDocument): Reader {
  const { savePosition, schedulePosition } = useSavePosition(document.id);
  const showNotice = useShowNotice();
  const [state, setState] = useState(() => showFocus(initialMode, initialFocus));
  const latestFocus = useRef<Promise<ReaderFocus>>(null);

  // Following a citation keeps the position last read, until the user moves.
  useEffect(() => {
    if (target.search || target.rects) savePosition(initialFocus.location);
  }, [target, initialFocus, savePosition]);

  function moveTo(focus: ReaderFocus, mode: ReaderMode): void {
    const nextState = showFocus(mode, focus);
    setState(nextState);
    savePosition(nextState.position);
  }

  return {
    ...state,

    goToFocus(pendingFocus, mode = state.mode) {
      latestFocus.current = pendingFocus;
      pendingFocus.then(
        (focus) => {
          if (latestFocus.current === pendingFocus) moveTo(focus, mode);
        },
        () => showNotice({ message: READER_STRINGS.pageFailedTitle }),
      );
    },

    goToPage(page) {
      if (page < 1 || page > file.pageCount) return;
      moveTo(moveFocus(state.focus, { page, lineIndex: 0 }), state.mode);
    },

    chooseMode(mode) {
      const nextState = changeMode(state, mode);
      setState(nextState);
      savePosition({ ...nextState.position, mode });
    },

    setPosition(position) {
      setState((current) => ({ ...current, position }));
      schedulePosition(position);
    },
  };
}
