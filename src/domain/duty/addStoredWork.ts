import { isOpenDuty } from '@/domain/roster/entries';
import { getEntryInterval, isSameWork } from '@/domain/savedWork/workIntervals';
import { toEpochMin } from '@/domain/time/instant';
import type { DutyEntry, RosterEntry } from '@/models/roster';

/** Returns the stored duty that `entry` would join once saved. A look-up joins none. */
export function findJoinedDuty(
  entry: DutyEntry,
  storedEntries: readonly RosterEntry[],
): DutyEntry | undefined {
  if (isOpenDuty(entry)) return undefined;
  const interval = getEntryInterval(entry);
  return storedEntries
    .filter((stored) => stored.kind === 'duty')
    .find((duty) => isSameWork(interval, getEntryInterval(duty)));
}

/**
 * Returns the performed duty of a calculator with the activities and the interruption of
 * `storedDuty` that lie within its times. What the user typed takes precedence.
 */
export function addStoredWork(entry: DutyEntry, storedDuty: DutyEntry): DutyEntry {
  const { fromMin, toMin } = getEntryInterval(entry);
  const isWithinEntry = (fromUtc: string, toUtc: string): boolean =>
    toEpochMin(fromUtc) >= fromMin && toEpochMin(toUtc) <= toMin;

  const storedActivities = storedDuty.activities.filter(({ startUtc, endUtc }) =>
    isWithinEntry(startUtc, endUtc),
  );
  const { interruption, isInterruptionOpen } = storedDuty;
  const hasInterruption =
    interruption && !isInterruptionOpen && isWithinEntry(interruption.fromUtc, interruption.toUtc);
  return {
    ...(hasInterruption && { interruption }),
    ...entry,
    activities: entry.activities.length > 0 ? entry.activities : storedActivities,
  };
}
