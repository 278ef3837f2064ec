export const RADIANS_PER_DEGREE = Math.PI / 180;
export const EARTH_RADIUS_NM = 3440.065;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** A point on the unit sphere, fixed to the Earth: x at 0°N 0°E, y at 0°N 90°E, z at 90°N. */
export interface UnitVector {
  x: number;
  y: number;
  z: number;
}

export interface GreatCircleArc {
  angleRad: number;
  /** Returns the point at `fraction` of the arc, from 0 to 1. */
  getPoint(fraction: number): UnitVector;
}

export function toUnitVector(lat: number, lon: number): UnitVector {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  const cosLat = Math.cos(latRad);
  return { x: cosLat * Math.cos(lonRad), y: cosLat * Math.sin(lonRad), z: Math.sin(latRad) };
}

export function getDotProduct(a: UnitVector, b: UnitVector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

/** Wraps an angle into [-180, 180]. */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

/** Returns the shorter arc between two points. Its direction is arbitrary between antipodes. */
export function createGreatCircleArc(from: Coordinates, to: Coordinates): GreatCircleArc {
  const start = toUnitVector(from.lat, from.lon);
  const end = toUnitVector(to.lat, to.lon);
  const cosAngle = getDotProduct(start, end);
  // The component of `end` perpendicular to `start`. Its length is the sine of the angle.
  const x = end.x - cosAngle * start.x;
  const y = end.y - cosAngle * start.y;
  const z = end.z - cosAngle * start.z;
  const sinAngle = Math.hypot(x, y, z);
  const angleRad = Math.atan2(sinAngle, cosAngle);

  function getPoint(fraction: number): UnitVector {
    if (sinAngle === 0) return start;
    const startWeight = Math.cos(fraction * angleRad);
    const tangentWeight = Math.sin(fraction * angleRad) / sinAngle;
    return {
      x: start.x * startWeight + x * tangentWeight,
      y: start.y * startWeight + y * tangentWeight,
      z: start.z * startWeight + z * tangentWeight,
    };
  }

  return { angleRad, getPoint };
}

export function getDistanceNm(from: Coordinates, to: Coordinates): number {
  return createGreatCircleArc(from, to).angleRad * EARTH_RADIUS_NM;
}
