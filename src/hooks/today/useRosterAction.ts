import { useRef } from 'react';
import type { EpochMin } from '@/domain/time/instant';
import { useAdapters } from '@/hooks/appContext';
import { useWriteRoster } from '@/hooks/roster/useWriteRoster';
import { useOfferUndo } from '@/hooks/useOfferUndo';
import { getNowMin } from '@/services/clock';
import type { RosterChange } from '@/stores/roster/rosterStore';

/** Resolves to whether the change was stored. */
export type RosterAction = (
  notice: string,
  createChange: (nowMin: EpochMin) => RosterChange,
) => Promise<boolean>;

/** Returns a function that writes a change and offers to undo it. It ignores calls during a write. */
export function useRosterAction(): RosterAction {
  const { clock } = useAdapters();
  const writeRoster = useWriteRoster();
  const offerUndo = useOfferUndo();
  const isWritingRef = useRef(false);
  return async (notice, createChange) => {
    if (isWritingRef.current) return false;
    const change = createChange(getNowMin(clock));
    isWritingRef.current = true;
    const undoChange = await writeRoster(change);
    isWritingRef.current = false;
    if (undoChange) offerUndo(notice, undoChange);
    return undoChange !== null;
  };
}
