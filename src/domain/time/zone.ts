import { tzOffset } from '@date-fns/tz/tzOffset';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/constants/time';
import type { EpochMin } from './instant';

/** What a calendar and a clock show in some zone. */
export interface LocalTime {
  /** Days since 1970-01-01. */
  epochDay: number;
  minuteOfDay: number;
}

/**
 * Each Intl call crosses to native code on a phone, so offsets are read on a grid and cached. An
 * offset that is equal at two adjacent points is taken as constant between them. The step, under
 * 23 days, is shorter than any daylight-saving period in use: Morocco's is at least 28 days.
 */
const PROBE_STEP_MIN = 2 ** 15;
const MINUTES_PER_YEAR = 365.2425 * MINUTES_PER_DAY;
/** Mid-January and mid-July: daylight saving misses one of them in either hemisphere. */
const SEASON_DAYS_OF_YEAR = [15, 196];

const offsetsByZone = new Map<string, Map<EpochMin, number>>();

/** Returns NaN for a zone that the device lacks. */
function probeOffsetMin(epochMin: EpochMin, timeZone: string): number {
  const offsets = offsetsByZone.get(timeZone) ?? new Map<EpochMin, number>();
  const cachedOffsetMin = offsets.get(epochMin);
  if (cachedOffsetMin !== undefined) return cachedOffsetMin;

  const offsetMin = Math.round(tzOffset(timeZone, new Date(epochMin * MS_PER_MINUTE)));
  if (!Number.isNaN(offsetMin)) offsetsByZone.set(timeZone, offsets.set(epochMin, offsetMin));
  return offsetMin;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return offsetsByZone.has(timeZone) || !Number.isNaN(probeOffsetMin(0, timeZone));
}

/** Throws a RangeError for a zone that the device lacks; callers check `isKnownTimeZone` first. */
export function getUtcOffsetMin(epochMin: EpochMin, timeZone: string): number {
  // Around a change of offset, the step halves until both points are on one side of it.
  for (let stepMin = PROBE_STEP_MIN; ; stepMin /= 2) {
    const earlierMin = Math.floor(epochMin / stepMin) * stepMin;
    const offsetMin = probeOffsetMin(earlierMin, timeZone);
    if (Number.isNaN(offsetMin)) throw new RangeError(`Unknown timeZone "${timeZone}"`);
    if (epochMin - earlierMin < 1 || offsetMin === probeOffsetMin(earlierMin + stepMin, timeZone)) {
      return offsetMin;
    }
  }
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
  const earlierOffsetMin = getUtcOffsetMin(wallClockMin - MINUTES_PER_DAY, timeZone);
  const laterOffsetMin = getUtcOffsetMin(wallClockMin + MINUTES_PER_DAY, timeZone);
  if (earlierOffsetMin === laterOffsetMin) return [wallClockMin - earlierOffsetMin];
  return [wallClockMin - earlierOffsetMin, wallClockMin - laterOffsetMin].filter(
    (epochMin) => epochMin + getUtcOffsetMin(epochMin, timeZone) === wallClockMin,
  );
}

export function findDayStartMin(epochDay: number, timeZone: string): EpochMin {
  const [midnightMin] = findInstants({ epochDay, minuteOfDay: 0 }, timeZone);
  // Where daylight saving skips midnight, the day starts at midnight in the earlier offset.
  const wallClockMin = epochDay * MINUTES_PER_DAY;
  return midnightMin ?? wallClockMin - getUtcOffsetMin(wallClockMin - MINUTES_PER_DAY, timeZone);
}

/**
 * Returns the hours from one zone to another, the short way round, rounded up: positive to the
 * east. RBAC 117, 117.3(h) disregards daylight saving.
 */
export function getZoneShift(epochMin: EpochMin, fromZone: string, toZone: string): number {
  if (fromZone === toZone) return 0;
  const differenceMin =
    getStandardOffsetMin(epochMin, toZone) - getStandardOffsetMin(epochMin, fromZone);
  const shortestMin =
    differenceMin - MINUTES_PER_DAY * Math.ceil(differenceMin / MINUTES_PER_DAY - 0.5);
  return Math.sign(shortestMin) * Math.ceil(Math.abs(shortestMin) / MINUTES_PER_HOUR);
}

export function countZonesBetween(epochMin: EpochMin, zoneA: string, zoneB: string): number {
  return Math.abs(getZoneShift(epochMin, zoneA, zoneB));
}

/** Daylight saving only adds to the offset, so the lower of the two seasons' is the standard. */
function getStandardOffsetMin(epochMin: EpochMin, timeZone: string): number {
  const yearStartMin = Math.floor(epochMin / MINUTES_PER_YEAR) * MINUTES_PER_YEAR;
  const seasonalOffsets = SEASON_DAYS_OF_YEAR.map((dayOfYear) => {
    const gridIndex = Math.round((yearStartMin + dayOfYear * MINUTES_PER_DAY) / PROBE_STEP_MIN);
    return getUtcOffsetMin(gridIndex * PROBE_STEP_MIN, timeZone);
  });
  return Math.min(...seasonalOffsets);
}
