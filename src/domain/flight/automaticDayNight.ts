import { createFailure, createSuccess, type Result } from '@/domain/result';
import type { Interval } from '@/domain/time/interval';
import type { FlightInput, FlightRoute } from '@/models/flight';
import { SPEED_RANGE_KT } from '@/models/settings';
import {
  centerAirInterval,
  createElevationProfile,
  type ElevationProfile,
  estimateAirMin,
  findDayIntervals,
  NIGHT_THRESHOLDS_DEG,
} from './elevationProfile';
import { createGreatCircleArc, EARTH_RADIUS_NM } from './sphere';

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
  const estimatedAirMin = estimateAirMin(arc, speedKt);
  const air = input.basis === 'block' ? centerAirInterval(flight, estimatedAirMin) : flight;
  const profile = createElevationProfile(arc, flight, air);
  const dayIntervals = findDayIntervals(profile, NIGHT_THRESHOLDS_DEG[input.sunType], flight);
  return createSuccess({
    dayIntervals,
    route: {
      distanceNm: Math.round(distanceNm),
      groundMin: Math.round(totalMin - (air.toMin - air.fromMin)),
      isTimeBelowEstimate: totalMin < estimatedAirMin,
      isDepartureAtNight: dayIntervals[0]?.fromMin !== flight.fromMin,
      isArrivalAtNight: dayIntervals[dayIntervals.length - 1]?.toMin !== flight.toMin,
      sunElevationsDeg: sampleCurve(profile, totalMin),
    },
  });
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
