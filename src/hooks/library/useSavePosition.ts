import { useCallback, useEffect, useRef } from 'react';
import { useStores } from '@/hooks/appContext';
import type { ReadingPosition } from '@/models/document';

/** While the text scrolls, the position is written at most this often. */
const SAVE_INTERVAL_MS = 500;

type PositionChange = Omit<ReadingPosition, 'id'>;

export interface PositionSaver {
  savePosition(change: PositionChange): void;
  /** Saves after an interval, or when the reader closes. */
  schedulePosition(change: PositionChange): void;
}

export function useSavePosition(id: string): PositionSaver {
  const { readingPositions } = useStores();
  const pending = useRef<{ change: PositionChange; timer: ReturnType<typeof setTimeout> }>(null);

  const savePosition = useCallback(
    (change: PositionChange) => {
      clearTimeout(pending.current?.timer);
      pending.current = null;
      void readingPositions.getState().update(id, (current) => ({ ...current, ...change, id }));
    },
    [id, readingPositions],
  );
  const savePending = useCallback(() => {
    if (pending.current) savePosition(pending.current.change);
  }, [savePosition]);
  useEffect(() => savePending, [savePending]);

  function schedulePosition(change: PositionChange): void {
    const timer = pending.current?.timer ?? setTimeout(savePending, SAVE_INTERVAL_MS);
    pending.current = { change, timer };
  }

  return { savePosition, schedulePosition };
}
