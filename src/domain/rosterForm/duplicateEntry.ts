import { refreshAirport } from '@/domain/airports/findAirportByCode';
import { copyLegLog } from '@/domain/logbook/legLog';
import type { Airport } from '@/models/airport';
import type { Activity, RosterEntry } from '@/models/roster';

/**
 * Returns the plan of `entry` under a new `id`: its published times, without what happened on the
 * day (a delay, an extension, actual times) or any link to History.
 */
export function duplicateEntry(
  entry: RosterEntry,
  id: string,
  customAirports: readonly Airport[],
): RosterEntry {
  if (entry.kind !== 'duty') {
    return { kind: entry.kind, id, startUtc: entry.startUtc, endUtc: entry.endUtc };
  }
  const { crewType, summary, interruption, restClass, pilotCount, isLongDuty } = entry;
  return {
    kind: 'duty',
    id,
    reportUtc: entry.originalReportUtc ?? entry.reportUtc,
    activities: entry.activities.map((activity) => duplicateActivity(activity, customAirports)),
    releaseUtc: entry.releaseUtc,
    isTrainingFlight: entry.isTrainingFlight,
    crewType,
    summary,
    interruption,
    restClass,
    pilotCount,
    isLongDuty,
  };
}

function duplicateActivity(activity: Activity, customAirports: readonly Airport[]): Activity {
  if (activity.kind !== 'leg') {
    const { kind, startUtc, endUtc, code } = activity;
    const airport = refreshAirport(customAirports, activity.airport);
    return { kind, startUtc, endUtc, code, airport };
  }
  const { startUtc, endUtc } = activity.planned ?? activity;
  return {
    kind: 'leg',
    startUtc,
    endUtc,
    origin: refreshAirport(customAirports, activity.origin),
    destination: refreshAirport(customAirports, activity.destination),
    isPositioning: activity.isPositioning,
    log: copyLegLog(activity.log),
  };
}
