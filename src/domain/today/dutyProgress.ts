import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { DutyEntry, Leg } from '@/models/roster';
import {
  findActivityAfterInterruption,
  isInterruptionRunning,
  setInterruptionEnd,
} from './interruptionChanges';
import { moveOffBlock, moveOnBlock } from './moveLeg';
import { getEndMin, getLeg, getStartMin, isLeg } from './spans';

export interface IndexedLeg {
  leg: Leg;
  /** The index in the duty's `activities`. */
  legIndex: number;
}

/**
 * Returns the legs that have not arrived at `nowMin`. A leg without an actual time counts as flown
 * once its on-block has passed, unless a time or a delay was recorded on it or before it.
 */
export function listRemainingLegs(duty: DutyEntry, nowMin: EpochMin): IndexedLeg[] {
  let remainingLegs: IndexedLeg[] = [];
  let hasRecordedTime = false;
  duty.activities.forEach((leg, legIndex) => {
    if (!isLeg(leg)) return;
    const followsOpenInterruption =
      duty.isInterruptionOpen === true && findActivityAfterInterruption(duty) === legIndex;
    hasRecordedTime ||= followsOpenInterruption || Boolean(leg.progress ?? leg.planned);
    if (leg.progress) remainingLegs = [];
    const isFlown = leg.progress === 'arrived' || (!hasRecordedTime && getEndMin(leg) <= nowMin);
    if (!isFlown) remainingLegs.push({ leg, legIndex });
  });
  return remainingLegs;
}

/** Whether the next expected time of a remaining `leg` has passed without a record. */
export function isLegOverdue(leg: Leg, nowMin: EpochMin): boolean {
  return (leg.progress ? getEndMin(leg) : getStartMin(leg)) < nowMin;
}

/** Returns the leg before the remaining ones, when its times were assumed instead of recorded. */
export function findAssumedLeg(duty: DutyEntry, nowMin: EpochMin): IndexedLeg | null {
  const [currentLeg] = listRemainingLegs(duty, nowMin);
  if (currentLeg?.leg.progress) return null;
  const leg = duty.activities.slice(0, currentLeg?.legIndex).filter(isLeg).at(-1);
  return leg && !leg.progress ? { leg, legIndex: duty.activities.indexOf(leg) } : null;
}

/** Returns the first minute at which the leg at `legIndex` could still leave. */
export function getEarliestOffBlockMin(
  duty: DutyEntry,
  legIndex: number,
  nowMin: EpochMin,
): EpochMin {
  const previousLeg = duty.activities.slice(0, legIndex).filter(isLeg).at(-1);
  let readyMin = previousLeg ? getEndMin(previousLeg) : toEpochMin(duty.reportUtc) + PRE_FLIGHT_MIN;
  if (duty.interruption && findActivityAfterInterruption(duty) === legIndex) {
    const { fromUtc, toUtc } = duty.interruption;
    if (duty.isInterruptionOpen) return Math.max(nowMin, toEpochMin(fromUtc) + 1) + PRE_FLIGHT_MIN;
    readyMin = Math.max(readyMin, Math.min(toEpochMin(toUtc), nowMin) + PRE_FLIGHT_MIN);
  }
  return Math.max(nowMin, Math.min(readyMin, getStartMin(getLeg(duty, legIndex))));
}

/**
 * Returns `duty` with every expected time that has passed without a record moved to the earliest
 * that is still possible at `nowMin`. Returns `duty` itself when none has.
 */
export function projectDuty(duty: DutyEntry, nowMin: EpochMin): DutyEntry {
  const [currentLeg] = listRemainingLegs(duty, nowMin);
  if (!currentLeg) {
    const toMin = duty.interruption ? toEpochMin(duty.interruption.toUtc) : Infinity;
    const isOverdue = isInterruptionRunning(duty, nowMin) && toMin < nowMin;
    return isOverdue ? setInterruptionEnd(duty, nowMin) : duty;
  }

  const { leg, legIndex } = currentLeg;
  if (leg.progress) return getEndMin(leg) < nowMin ? moveOnBlock(duty, legIndex, nowMin) : duty;
  const earliestMin = getEarliestOffBlockMin(duty, legIndex, nowMin);
  return getStartMin(leg) < earliestMin ? moveOffBlock(duty, legIndex, earliestMin, nowMin) : duty;
}
