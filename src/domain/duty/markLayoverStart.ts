import { type BaseSettings, isAtBase } from '@/domain/roster/airports';
import { getEndAirport, getEntryStartMin, getStartAirport } from '@/domain/roster/entries';
import type { DutyEntry, RosterEntry } from '@/models/roster';

/**
 * Marks a calculator's `duty` as starting away from the base when `sortedEntries` have a layover at
 * its report. It has only a zone, and the base's would read as a return, which adds 2 h to the rest
 * before it (Lei 13.475, art. 25 §2).
 */
export function markLayoverStart(
  duty: DutyEntry,
  sortedEntries: readonly RosterEntry[],
  settings: BaseSettings,
): DutyEntry {
  const reportMin = getEntryStartMin(duty);
  const nextIndex = sortedEntries.findIndex((entry) => getEntryStartMin(entry) >= reportMin);
  const previous = sortedEntries[nextIndex - 1];
  const next = sortedEntries[nextIndex];
  if (!duty.summary || previous?.kind !== 'duty' || next?.kind !== 'duty') return duty;

  const { baseTimeZone } = settings;
  const airports = [getEndAirport(previous, baseTimeZone), getStartAirport(next, baseTimeZone)];
  const isLayover = airports.every((airport) => !isAtBase(airport, settings, reportMin));
  return isLayover ? { ...duty, summary: { ...duty.summary, startsAtBase: false } } : duty;
}
