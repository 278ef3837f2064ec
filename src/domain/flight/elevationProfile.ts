import { MINUTES_PER_HOUR } from '@/constants/time';
import type { Interval } from '@/domain/time/interval';
import type { SunType } from '@/models/settings';
import { createSunTrack, getElevationDeg } from './solarElevation';
import { EARTH_RADIUS_NM, type GreatCircleArc, RADIANS_PER_DEGREE } from './sphere';

/** A minute is night below this elevation. -0.833° includes refraction and the sun's radius. */
export const NIGHT_THRESHOLDS_DEG: Record<SunType, number> = { exact: -0.833, civil: -6 };

/** The sun's elevation at the aircraft, over the minutes elapsed since the start. */
export interface ElevationProfile {
  /** An upper bound on the rate of change of the elevation. */
  maxDegPerMin: number;
  getElevationDeg(elapsedMin: number): number;
}

export function estimateAirMin(arc: GreatCircleArc, speedKt: number): number {
  return ((arc.angleRad * EARTH_RADIUS_NM) / speedKt) * MINUTES_PER_HOUR;
}

/** Returns `airMin` of `flight`, or all of it, with equal ground time at both ends. */
export function centerAirInterval(flight: Interval, airMin: number): Interval {
  const taxiMin = Math.max(flight.toMin - flight.fromMin - airMin, 0) / 2;
  return { fromMin: flight.fromMin + taxiMin, toMin: flight.toMin - taxiMin };
}

/** The aircraft follows `arc` at constant speed during `air`, and is at one end otherwise. */
export function createElevationProfile(
  arc: GreatCircleArc,
  flight: Interval,
  air: Interval,
): ElevationProfile {
  const taxiOutMin = air.fromMin - flight.fromMin;
  const fractionPerMin = air.toMin > air.fromMin ? 1 / (air.toMin - air.fromMin) : 0;
  const sunTrack = createSunTrack(flight.fromMin, flight.toMin - flight.fromMin);
  return {
    maxDegPerMin: sunTrack.maxDegPerMin + (arc.angleRad / RADIANS_PER_DEGREE) * fractionPerMin,
    getElevationDeg(elapsedMin) {
      const fraction = Math.max(0, Math.min((elapsedMin - taxiOutMin) * fractionPerMin, 1));
      return getElevationDeg(arc.getPoint(fraction), sunTrack.getPoint(elapsedMin));
    },
  };
}

/**
 * Classifies each minute by the elevation at its midpoint. The minutes during which the elevation
 * cannot reach `thresholdDeg` at `maxDegPerMin` are classified without being evaluated.
 */
export function findDayIntervals(
  profile: ElevationProfile,
  thresholdDeg: number,
  flight: Interval,
): Interval[] {
  const dayIntervals: Interval[] = [];
  let currentDay: Interval | null = null;
  let fromMin = flight.fromMin;
  while (fromMin < flight.toMin) {
    const marginDeg = profile.getElevationDeg(fromMin - flight.fromMin + 0.5) - thresholdDeg;
    const stepMin = Math.max(Math.ceil(Math.abs(marginDeg) / profile.maxDegPerMin), 1);
    const toMin = Math.min(fromMin + stepMin, flight.toMin);
    if (marginDeg < 0) {
      currentDay = null;
    } else if (currentDay) {
      currentDay.toMin = toMin;
    } else {
      currentDay = { fromMin, toMin };
      dayIntervals.push(currentDay);
    }
    fromMin = toMin;
  }
  return dayIntervals;
}
