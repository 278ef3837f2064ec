import { listLegs } from '@/domain/roster/entries';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { Interval } from '@/domain/time/interval';
import type { RememberedAircraft } from '@/models/logbook';
import type { DutyEntry, Leg } from '@/models/roster';
import { getAircraft } from './aircraft';
import { hasArrived } from './flownLegs';

/** Returns the time between whatever precedes `leg` in `duty` and whatever follows it. */
export function getLegBounds(duty: DutyEntry, leg: Leg): Interval {
  const { activities, interruption, reportUtc } = duty;
  const index = activities.indexOf(leg);
  const bounds = {
    fromMin: toEpochMin(activities[index - 1]?.endUtc ?? reportUtc),
    toMin: Math.min(...activities.slice(index + 1).map(({ startUtc }) => toEpochMin(startUtc))),
  };
  if (!interruption) return bounds;
  return toEpochMin(interruption.fromUtc) < toEpochMin(leg.startUtc)
    ? { ...bounds, fromMin: Math.max(bounds.fromMin, toEpochMin(interruption.toUtc)) }
    : { ...bounds, toMin: Math.min(bounds.toMin, toEpochMin(interruption.fromUtc)) };
}

/** Returns the aircraft of the last leg before `leg` that names one. */
export function findPreviousAircraft(duty: DutyEntry, leg: Leg): RememberedAircraft | undefined {
  const legs = listLegs(duty);
  return legs
    .slice(0, legs.indexOf(leg))
    .flatMap(({ log }) => getAircraft(log) ?? [])
    .at(-1);
}

/**
 * Returns `duty` with `editedLeg` for `leg`. Corrected times of a flown leg become its actual
 * times, which a revised roster then keeps.
 */
export function replaceLeg(duty: DutyEntry, leg: Leg, editedLeg: Leg, nowMin: EpochMin): DutyEntry {
  const { startUtc, endUtc, planned = { startUtc, endUtc } } = leg;
  const hasMoved =
    toEpochMin(startUtc) !== toEpochMin(editedLeg.startUtc) ||
    toEpochMin(endUtc) !== toEpochMin(editedLeg.endUtc);
  const nextLeg: Leg =
    hasMoved && hasArrived(editedLeg, nowMin)
      ? { ...editedLeg, planned, progress: 'arrived' }
      : editedLeg;
  return {
    ...duty,
    activities: duty.activities.map((activity) => (activity === leg ? nextLeg : activity)),
  };
}
