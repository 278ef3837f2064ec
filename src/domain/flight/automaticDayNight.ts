import { MINUTES_PER_HOUR } from '@/constants/time';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Interval } from '@/domain/time/interval';
import type { FlightInput, FlightRoute } from '@/models/flight';
import { SPEED_RANGE_KT, type SunType } from '@/models/settings';
import { createSunTrack, getElevationDeg } from './solarElevation';
import { createGreatCircleArc, EARTH_RADIUS_NM, RADIANS_PER_DEGREE } from './sphere';

/** A minute is night below this elevation. -0.833° includes refraction and the sun's radius. */
export const NIGHT_THRESHOLDS_DEG: Record<SunType, number> = { exact: -0.833, civil: -6 };

/** Airports within 1 NM of being antipodes have no usable great circle. */
const MAX_DISTANCE_NM = Math.PI * EARTH_RADIUS_NM - 1;

const MAX_CURVE_STEP_COUNT = 48;
const MIN_CURVE_STEP_MIN = 10;

export type AutomaticErrorCode = 'missingAirport' | 'speedOutOfRange' | 'antipodalAirports';

export interface DayNightSplit {
  /** Sorted and disjoint. */
  dayIntervals: Interval[];
  route?: FlightRoute;
}

/** The sun's elevation at the aircraft, over the minutes elapsed since the start. */
interface ElevationProfile {
  /** An upper bound on the rate of change of the elevation. */
  maxDegPerMin: number;
  getElevationDeg(elapsedMin: number): number;
}

/** Finds the daylight along the great circle between the airports of `input`. */
export function splitByElevation(
  input: FlightInput,
  flight: Interval,
): Result<DayNightSplit, AutomaticErrorCode> {
  const { origin, destination, speedKt = 0 } = input;
  if (!origin || !destination) return createFailure('missingAirport');
  if (!(speedKt >= SPEED_RANGE_KT.min && speedKt <= SPEED_RANGE_KT.max)) {
    return createFailure('speedOutOfRange');
  }
  const arc = createGreatCircleArc(origin, destination);
  const distanceNm = arc.angleRad * EARTH_RADIUS_NM;
  if (distanceNm > MAX_DISTANCE_NM) return createFailure('antipodalAirports');

  const totalMin = flight.toMin - flight.fromMin;
  const estimatedAirMin = (distanceNm / speedKt) * MINUTES_PER_HOUR;
  const airMin = input.basis === 'block' ? Math.min(estimatedAirMin, totalMin) : totalMin;
  const takeoffMin = (totalMin - airMin) / 2;
  const fractionPerMin = airMin > 0 ? 1 / airMin : 0;
  const sunTrack = createSunTrack(flight.fromMin, totalMin);
  const profile: ElevationProfile = {
    maxDegPerMin: sunTrack.maxDegPerMin + (arc.angleRad / RADIANS_PER_DEGREE) * fractionPerMin,
    getElevationDeg(elapsedMin) {
      const fraction = Math.max(0, Math.min((elapsedMin - takeoffMin) * fractionPerMin, 1));
      return getElevationDeg(arc.getPoint(fraction), sunTrack.getPoint(elapsedMin));
    },
  };

  const dayIntervals = findDayIntervals(profile, NIGHT_THRESHOLDS_DEG[input.sunType], flight);
  return createSuccess({
    dayIntervals,
    route: {
      distanceNm: Math.round(distanceNm),
      groundMin: Math.round(totalMin - airMin),
      isTimeBelowEstimate: totalMin < estimatedAirMin,
      isDepartureAtNight: dayIntervals[0]?.fromMin !== flight.fromMin,
      isArrivalAtNight: dayIntervals[dayIntervals.length - 1]?.toMin !== flight.toMin,
      sunElevationsDeg: sampleCurve(profile, totalMin),
    },
  });
}

/**
 * Classifies each minute by the elevation at its midpoint. The minutes during which the elevation
 * cannot reach `thresholdDeg` at `maxDegPerMin` are classified without being evaluated.
 */
function findDayIntervals(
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

function sampleCurve(profile: ElevationProfile, totalMin: number): number[] {
  const stepCount = Math.min(Math.ceil(totalMin / MIN_CURVE_STEP_MIN), MAX_CURVE_STEP_COUNT);
  const elevationsDeg: number[] = [];
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const elevationDeg = profile.getElevationDeg((totalMin * stepIndex) / stepCount);
    // Adding 0 turns -0, which JSON cannot store, into 0.
    elevationsDeg.push(Math.round(elevationDeg * 10) / 10 + 0);
  }
  return elevationsDeg;
}
