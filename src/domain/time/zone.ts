import { tzOffset } from '@date-fns/tz/tzOffset';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import type { EpochMin } from './instant';

/** What a calendar and a clock show in some zone. */
export interface LocalTime {
  /** Days since 1970-01-01. */
  epochDay: number;
  minuteOfDay: number;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** Throws a RangeError for a zone that the device lacks; callers check `isKnownTimeZone` first. */
export function getUtcOffsetMin(epochMin: EpochMin, timeZone: string): number {
  const offsetMin = tzOffset(timeZone, new Date(epochMin * MS_PER_MINUTE));
  if (Number.isNaN(offsetMin)) throw new RangeError(`Unknown timeZone "${timeZone}"`);
  return Math.round(offsetMin);
}

export function toLocalTime(epochMin: EpochMin, timeZone: string): LocalTime {
  const wallClockMin = epochMin + getUtcOffsetMin(epochMin, timeZone);
  const epochDay = Math.floor(wallClockMin / MINUTES_PER_DAY);
  return { epochDay, minuteOfDay: wallClockMin - epochDay * MINUTES_PER_DAY };
}

/**
 * Returns the instants at which `timeZone` shows `localTime`, earliest first: none when daylight
 * saving skips that time, two when it repeats it.
 */
export function findInstants(localTime: LocalTime, timeZone: string): EpochMin[] {
  const wallClockMin = localTime.epochDay * MINUTES_PER_DAY + localTime.minuteOfDay;
  const nearbyOffsets = new Set([
    getUtcOffsetMin(wallClockMin - MINUTES_PER_DAY, timeZone),
    getUtcOffsetMin(wallClockMin + MINUTES_PER_DAY, timeZone),
  ]);
  return [...nearbyOffsets]
    .map((offsetMin) => wallClockMin - offsetMin)
    .filter((epochMin) => epochMin + getUtcOffsetMin(epochMin, timeZone) === wallClockMin);
}

export function findDayStartMin(epochDay: number, timeZone: string): EpochMin {
  const [midnightMin] = findInstants({ epochDay, minuteOfDay: 0 }, timeZone);
  // Where daylight saving skips midnight, the day starts at midnight in the earlier offset.
  const wallClockMin = epochDay * MINUTES_PER_DAY;
  return midnightMin ?? wallClockMin - getUtcOffsetMin(wallClockMin - MINUTES_PER_DAY, timeZone);
}

/**
 * Returns the hours between two zones, the short way round, rounded up. RBAC 117, 117.3(h)
 * disregards daylight saving.
 */
export function countZonesBetween(epochMin: EpochMin, zoneA: string, zoneB: string): number {
  const differenceMin = Math.abs(
    getStandardOffsetMin(epochMin, zoneA) - getStandardOffsetMin(epochMin, zoneB),
  );
  const shortestMin = Math.min(differenceMin, Math.abs(MINUTES_PER_DAY - differenceMin));
  return Math.ceil(shortestMin / MINUTES_PER_HOUR);
}

/** Daylight saving only adds to the offset, and misses at least one of these seasons. */
function getStandardOffsetMin(epochMin: EpochMin, timeZone: string): number {
  const seasonalOffsets = [-91, 0, 91, 182].map((dayCount) =>
    getUtcOffsetMin(epochMin + dayCount * MINUTES_PER_DAY, timeZone),
  );
  return Math.min(...seasonalOffsets);
}
