import { UTC_TIME_ZONE } from '@/constants/time';
import { getEntryStartMin, getStartAirport } from '@/domain/roster/entries';
import { formatDayCount } from '@/domain/time/clockDisplay';
import { toEpochMin } from '@/domain/time/instant';
import { formatClockTime } from '@/domain/time/typedTime';
import { isKnownTimeZone, toLocalTime } from '@/domain/time/zone';
import type { RosterEntry } from '@/models/roster';
import type { RosterClock } from '@/models/rosterChoices';

export interface ClockSettings {
  clock: RosterClock;
  baseTimeZone: string;
}

/**
 * Returns the zone in which a time at `localTimeZone` is shown. A time with no location is at
 * base. UTC stands in for a zone that the device lacks.
 */
export function selectTimeZone(
  { clock, baseTimeZone }: ClockSettings,
  localTimeZone = baseTimeZone,
): string {
  const timeZone = { local: localTimeZone, base: baseTimeZone, utc: UTC_TIME_ZONE }[clock];
  return isKnownTimeZone(timeZone) ? timeZone : UTC_TIME_ZONE;
}

/** Returns the date on which `entry` starts. */
export function getEntryDay(entry: RosterEntry, settings: ClockSettings): number {
  const localTimeZone =
    entry.kind === 'duty' ? getStartAirport(entry, settings.baseTimeZone).tz : undefined;
  return toLocalTime(getEntryStartMin(entry), selectTimeZone(settings, localTimeZone)).epochDay;
}

export interface EntryClock {
  epochDay: number;
  /** "01:30 +1", with days counted from the entry's date. */
  formatTime(utc: string, localTimeZone?: string): string;
}

export function createEntryClock(entry: RosterEntry, settings: ClockSettings): EntryClock {
  const epochDay = getEntryDay(entry, settings);
  return {
    epochDay,
    formatTime(utc, localTimeZone) {
      const time = toLocalTime(toEpochMin(utc), selectTimeZone(settings, localTimeZone));
      return `${formatClockTime(time.minuteOfDay)} ${formatDayCount(time.epochDay - epochDay)}`.trim();
    },
  };
}
