import { toMinutes } from '@/domain/time/duration';

/** RBAC 117, 117.5(d): far from the zone of acclimatisation, the state is unknown after this long. */
export const UNKNOWN_ACCLIMATISATION_AFTER_MIN = toMinutes(36);

/** RBAC 117, 117.5(e)(2): taken off the adaptation period for each earlier rest nearby. */
export const ADAPTATION_REDUCTION_MIN = toMinutes(12);

/** RBAC 117, Table 1. */
export const ADAPTATION_PERIODS = [
  { maxZoneCount: 3, westHours: 36, eastHours: 45 },
  { maxZoneCount: 6, westHours: 48, eastHours: 60 },
  { maxZoneCount: 9, westHours: 72, eastHours: 90 },
  { maxZoneCount: 12, westHours: 96, eastHours: 120 },
];

export const MAX_ADAPTATION_MIN = toMinutes(
  Math.max(...ADAPTATION_PERIODS.map(({ eastHours }) => eastHours)),
);

/** `zoneShift` is positive to the east. */
export function getAdaptationMin(zoneShift: number): number {
  const period = ADAPTATION_PERIODS.find(({ maxZoneCount }) => Math.abs(zoneShift) <= maxZoneCount);
  if (!period) throw new RangeError(`No adaptation period covers zoneShift ${zoneShift}`);
  return toMinutes(zoneShift < 0 ? period.westHours : period.eastHours);
}
