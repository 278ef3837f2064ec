import { toMinutes } from '@/domain/time/duration';
import type { RestPart } from '@/models/dutyOutput';
import { FAR_ZONE_COUNT } from './figures';

export interface RestBand {
  maxDutyHours: number;
  restHours: number;
}

/** Lei 13.475, art. 48. */
export const STATUTORY_REST_BANDS: readonly RestBand[] = [
  { maxDutyHours: 12, restHours: 12 },
  { maxDutyHours: 15, restHours: 16 },
  { maxDutyHours: Infinity, restHours: 24 },
];

/** Lei 13.475, art. 49, and RBAC 117, B117.23. */
export const REST_PER_ZONE_MIN = toMinutes(2);

export function findBandRestMin(bands: readonly RestBand[], lengthMin: number): number {
  const band = bands.find(({ maxDutyHours }) => lengthMin <= toMinutes(maxDutyHours));
  if (!band) throw new RangeError(`No rest band covers lengthMin ${lengthMin}`);
  return toMinutes(band.restHours);
}

/** Lei 13.475, art. 49: due at the end of the trip, for its greatest difference from the base. */
export function createTripZoneRest(endedTripZoneCount: number): RestPart {
  const zoneCount = endedTripZoneCount >= FAR_ZONE_COUNT ? endedTripZoneCount : 0;
  return { code: 'zones', durationMin: zoneCount * REST_PER_ZONE_MIN, citationId: 'art49' };
}
