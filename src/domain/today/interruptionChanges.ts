import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { DutyEntry } from '@/models/roster';
import { getEndMin, getStartMin, isLeg } from './spans';

/** Whether the interruption is running or still to come at `nowMin`. */
export function isInterruptionPending(duty: DutyEntry, nowMin: EpochMin): boolean {
  if (!duty.interruption) return false;
  return duty.isInterruptionOpen === true || toEpochMin(duty.interruption.toUtc) > nowMin;
}

export function isInterruptionRunning(duty: DutyEntry, nowMin: EpochMin): boolean {
  if (!duty.interruption || !isInterruptionPending(duty, nowMin)) return false;
  return duty.isInterruptionOpen === true || toEpochMin(duty.interruption.fromUtc) <= nowMin;
}

/** Returns the index of the first activity after the interruption's start, or -1. */
export function findActivityAfterInterruption({ interruption, activities }: DutyEntry): number {
  if (!interruption) return -1;
  const fromMin = toEpochMin(interruption.fromUtc);
  return activities.findIndex((activity) => getEndMin(activity) > fromMin);
}

/** Moves the interruption's end to `toMin`, and removes an interruption that this leaves empty. */
export function setInterruptionEnd(duty: DutyEntry, toMin: EpochMin): DutyEntry {
  const { interruption, isInterruptionOpen, ...uninterruptedDuty } = duty;
  if (!interruption || toMin <= toEpochMin(interruption.fromUtc)) return uninterruptedDuty;
  return { ...duty, interruption: { ...interruption, toUtc: toUtcIso(toMin) } };
}

/** Fixes the interruption's end, so that it no longer follows the clock or the next departure. */
export function closeInterruption(duty: DutyEntry): DutyEntry {
  const { isInterruptionOpen, ...closedDuty } = duty;
  return closedDuty;
}

/**
 * Opens an interruption at `nowMin`, or when the last leg's `postFlightMin` ends if that is later.
 * Its expected end is the start of the next activity's pre-flight time.
 */
export function openInterruption(
  duty: DutyEntry,
  nowMin: EpochMin,
  postFlightMin: number,
): DutyEntry {
  const legs = duty.activities.filter(isLeg);
  const flownLegs = legs.filter((leg) => leg.progress ?? getEndMin(leg) <= nowMin);
  const fromMin = Math.max(nowMin, ...flownLegs.map((leg) => getEndMin(leg) + postFlightMin));
  const nextLeg = legs[flownLegs.length];
  const toMin = Math.max(fromMin + 1, nextLeg ? getStartMin(nextLeg) - PRE_FLIGHT_MIN : 0);
  return {
    ...duty,
    interruption: { fromUtc: toUtcIso(fromMin), toUtc: toUtcIso(toMin) },
    isInterruptionOpen: true,
  };
}
