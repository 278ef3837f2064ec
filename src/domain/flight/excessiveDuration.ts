import { FLIGHT_STRINGS } from '@/constants/strings/flight';
import { MINUTES_PER_HOUR } from '@/constants/time';
import { formatDuration } from '@/domain/time/typedTime';
import { type Coordinates, getDistanceNm } from './sphere';

/** Slow aircraft fly short legs only: the first SLOW_RANGE_NM count at SLOW_SPEED_KT. */
const SLOW_RANGE_NM = 400;
const SLOW_SPEED_KT = 80;
const CRUISE_SPEED_KT = 250;
/** Covers taxi, holding, a diversion or a local flight. */
const ALLOWANCE_MIN = 5 * MINUTES_PER_HOUR;
/** Above the longest scheduled flights, which take about 19 h. */
const MAX_PLAUSIBLE_MIN = 20 * MINUTES_PER_HOUR;

/**
 * Returns a warning when `durationMin` is far too long for the distance, which usually means a
 * mistyped time, or null. Without both airports only MAX_PLAUSIBLE_MIN applies.
 */
export function describeExcessiveDuration(
  durationMin: number,
  origin: Coordinates | undefined,
  destination: Coordinates | undefined,
): string | null {
  const distanceNm = origin && destination && Math.round(getDistanceNm(origin, destination));
  const maxMin = distanceNm === undefined ? MAX_PLAUSIBLE_MIN : getMaxPlausibleMin(distanceNm);
  if (durationMin <= maxMin) return null;
  return FLIGHT_STRINGS.formatTooLong(formatDuration(durationMin), distanceNm);
}

function getMaxPlausibleMin(distanceNm: number): number {
  const slowDistanceNm = Math.min(distanceNm, SLOW_RANGE_NM);
  const hours = slowDistanceNm / SLOW_SPEED_KT + (distanceNm - slowDistanceNm) / CRUISE_SPEED_KT;
  return Math.min(hours * MINUTES_PER_HOUR + ALLOWANCE_MIN, MAX_PLAUSIBLE_MIN);
}
