import { MINUTES_PER_DAY } from '@/constants/time';
import {
  type Coordinates,
  getDotProduct,
  RADIANS_PER_DEGREE,
  toUnitVector,
  type UnitVector,
  wrapDegrees,
} from './sphere';

// Formula numbers refer to Jean Meeus, Astronomical Algorithms, 2nd edition.

/** J2000.0, 2000-01-01T12:00Z, in days since 1970-01-01. */
const J2000_EPOCH_DAY = 10_957.5;
const DAYS_PER_JULIAN_CENTURY = 36_525;

/** Terrestrial Time minus UT: 69 s. An error of a minute here moves the sun by 0.0007°. */
const DELTA_T_DAYS = 69 / 86_400;

/** The mean westward motion of the subsolar point. */
const SUN_DEG_PER_MIN = 360 / MINUTES_PER_DAY;

/** Returns the point that has the sun at its zenith. `epochMin` may be fractional. */
export function getSubsolarPoint(epochMin: number): Coordinates {
  const days = epochMin / MINUTES_PER_DAY - J2000_EPOCH_DAY;
  const t = (days + DELTA_T_DAYS) / DAYS_PER_JULIAN_CENTURY; // 25.1
  const meanLongitudeDeg = 280.46646 + t * (36_000.76983 + t * 0.0003032); // 25.2
  const meanAnomalyRad = (357.52911 + t * (35_999.05029 - t * 0.0001537)) * RADIANS_PER_DEGREE; // 25.3
  const equationOfCentreDeg =
    (1.914602 - t * (0.004817 + t * 0.000014)) * Math.sin(meanAnomalyRad) +
    (0.019993 - t * 0.000101) * Math.sin(2 * meanAnomalyRad) +
    0.000289 * Math.sin(3 * meanAnomalyRad);
  const lunarNodeRad = (125.04 - 1934.136 * t) * RADIANS_PER_DEGREE;
  const nutationDeg = -0.00478 * Math.sin(lunarNodeRad);
  const aberrationDeg = -0.00569;
  const longitudeRad =
    (meanLongitudeDeg + equationOfCentreDeg + nutationDeg + aberrationDeg) * RADIANS_PER_DEGREE;
  const obliquityRad =
    (23.439291 - 0.0130042 * t + 0.00256 * Math.cos(lunarNodeRad)) * RADIANS_PER_DEGREE; // 22.2, 25.8

  const sinLongitude = Math.sin(longitudeRad);
  const cosObliquity = Math.cos(obliquityRad);
  const rightAscensionRad = Math.atan2(cosObliquity * sinLongitude, Math.cos(longitudeRad)); // 25.6
  const declinationRad = Math.asin(Math.sin(obliquityRad) * sinLongitude); // 25.7
  const siderealTimeDeg = 280.46061837 + 360.98564736629 * days + nutationDeg * cosObliquity; // 12.4
  return {
    lat: declinationRad / RADIANS_PER_DEGREE,
    lon: wrapDegrees(rightAscensionRad / RADIANS_PER_DEGREE - siderealTimeDeg),
  };
}

/** Returns the elevation of the sun's centre, without refraction (13.6 as a dot product). */
export function getElevationDeg(observer: UnitVector, subsolarPoint: UnitVector): number {
  const sinElevation = Math.max(-1, Math.min(getDotProduct(observer, subsolarPoint), 1));
  return Math.asin(sinElevation) / RADIANS_PER_DEGREE;
}

export interface SunTrack {
  /** An upper bound on the angular speed of the subsolar point. */
  maxDegPerMin: number;
  getPoint(elapsedMin: number): UnitVector;
}

/** Interpolates the subsolar point between the ends of a period of up to two days. */
export function createSunTrack(startMin: number, durationMin: number): SunTrack {
  const start = getSubsolarPoint(startMin);
  const end = getSubsolarPoint(startMin + durationMin);
  const lonDriftDeg = wrapDegrees(end.lon - start.lon + SUN_DEG_PER_MIN * durationMin);
  const lonDegPerMin = lonDriftDeg / durationMin - SUN_DEG_PER_MIN;
  const latDegPerMin = (end.lat - start.lat) / durationMin;
  return {
    maxDegPerMin: Math.abs(lonDegPerMin) + Math.abs(latDegPerMin),
    getPoint: (elapsedMin) =>
      toUnitVector(start.lat + latDegPerMin * elapsedMin, start.lon + lonDegPerMin * elapsedMin),
  };
}
