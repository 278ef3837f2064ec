import { isKnownTimeZone } from '@/domain/time/zone';
import type { RosterEntry } from '@/models/roster';
import type { BaseSettings } from './airports';
import { getDestination, getOrigin } from './entries';

/**
 * Returns a zone of the base or of `entries` that the device lacks, as after a restore on another
 * phone. The roster cannot be checked while there is one.
 */
export function findUnknownTimeZone(
  entries: readonly RosterEntry[],
  { baseTimeZone }: BaseSettings,
): string | undefined {
  const timeZones = new Set([baseTimeZone, ...entries.flatMap(listTimeZones)]);
  return [...timeZones].find((timeZone) => !isKnownTimeZone(timeZone));
}

function listTimeZones(entry: RosterEntry): string[] {
  if (entry.kind !== 'duty') return [];
  const { activities, summary } = entry;
  return [
    ...activities.flatMap((activity) => [getOrigin(activity).tz, getDestination(activity).tz]),
    summary?.timeZone,
    summary?.cutoffTimeZone,
    summary?.interruptionTimeZone,
    summary?.acclimatisation?.timeZone,
  ].filter((timeZone) => timeZone !== undefined);
}
