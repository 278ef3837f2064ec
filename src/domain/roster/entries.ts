import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import type { Activity, DutyEntry, Leg, RosterEntry } from '@/models/roster';
import type { AppSettings } from '@/models/settings';
import { createPlaceholderAirport, isInternationalLeg } from './airports';

export type PostFlightSettings = Pick<AppSettings, 'postFlightDomesticMin' | 'postFlightIntlMin'>;

export function listLegs(entry: DutyEntry): Leg[] {
  return entry.activities.filter((activity) => activity.kind === 'leg');
}

/** Whether `entry` is a tracked duty that has no cut-off yet. */
export function isOpenDuty(entry: RosterEntry): boolean {
  return entry.kind === 'duty' && entry.summary !== undefined && !entry.summary.cutoffUtc;
}

export function getEntryStartUtc(entry: RosterEntry): string {
  return entry.kind === 'duty' ? entry.reportUtc : entry.startUtc;
}

export function getEntryStartMin(entry: RosterEntry): EpochMin {
  return toEpochMin(getEntryStartUtc(entry));
}

/** Returns the end as entered. An open duty's assumed end is in its `DutyResult`. */
export function getEntryEndMin(entry: RosterEntry, settings: PostFlightSettings): EpochMin {
  if (entry.kind !== 'duty') return toEpochMin(entry.endUtc);
  const cutoffMin = getCutoffMin(entry);
  return Math.max(
    cutoffMin === null ? -Infinity : cutoffMin + getPostFlightMin(entry, settings),
    toEpochMin(entry.activities.at(-1)?.endUtc ?? entry.reportUtc),
    toEpochMin(entry.releaseUtc ?? entry.reportUtc),
  );
}

/** Returns the later of the last on-block and the summary's cut-off, or null without either. */
export function getCutoffMin(entry: DutyEntry): EpochMin | null {
  const instants = [listLegs(entry).at(-1)?.endUtc, entry.summary?.cutoffUtc].filter(
    (utc) => utc !== undefined,
  );
  return instants.length > 0 ? Math.max(...instants.map(toEpochMin)) : null;
}

/** Lei 13.475, art. 35 §4: the last leg decides. */
export function getPostFlightMin(entry: DutyEntry, settings: PostFlightSettings): number {
  const lastLeg = listLegs(entry).at(-1);
  if (entry.summary?.isInternational) return settings.postFlightIntlMin;
  return lastLeg ? getLegPostFlightMin(lastLeg, settings) : settings.postFlightDomesticMin;
}

export function getLegPostFlightMin(
  leg: Pick<Leg, 'origin' | 'destination'>,
  settings: PostFlightSettings,
): number {
  return isInternationalLeg(leg) ? settings.postFlightIntlMin : settings.postFlightDomesticMin;
}

export function getOrigin(activity: Activity): Airport {
  return activity.kind === 'leg' ? activity.origin : activity.airport;
}

export function getDestination(activity: Activity): Airport {
  return activity.kind === 'leg' ? activity.destination : activity.airport;
}

/** Returns where the duty starts. A summary's activities need not include the first. */
export function getStartAirport(entry: DutyEntry, baseTimeZone: string): Airport {
  const [first] = entry.activities;
  return selectAirport(first && getOrigin(first), entry.summary?.timeZone, baseTimeZone);
}

/** Returns where the duty ends. A summary's activities need not include the last. */
export function getEndAirport(entry: DutyEntry, baseTimeZone: string): Airport {
  const { summary } = entry;
  const last = entry.activities.at(-1);
  const isLastEntered =
    last !== undefined &&
    (summary?.cutoffUtc
      ? toEpochMin(last.endUtc) >= toEpochMin(summary.cutoffUtc)
      : !summary?.cutoffTimeZone);
  const timeZone = isLastEntered ? undefined : (summary?.cutoffTimeZone ?? summary?.timeZone);
  return selectAirport(last && getDestination(last), timeZone, baseTimeZone);
}

/** Returns `airport` unless `statedTimeZone` contradicts it. */
function selectAirport(
  airport: Airport | undefined,
  statedTimeZone: string | undefined,
  baseTimeZone: string,
): Airport {
  const timeZone = statedTimeZone ?? airport?.tz ?? baseTimeZone;
  return airport?.tz === timeZone ? airport : createPlaceholderAirport(timeZone);
}

/** Returns `entries` by start. Ties go by id, so the given order never matters. */
export function sortEntries<Entry extends RosterEntry>(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, startMin: getEntryStartMin(entry) }))
    .sort(
      (a, b) =>
        a.startMin - b.startMin ||
        // A standby that is called at its first minute still precedes its duty.
        Number(a.entry.kind === 'duty') - Number(b.entry.kind === 'duty') ||
        (a.entry.id < b.entry.id ? -1 : 1),
    )
    .map(({ entry }) => entry);
}
