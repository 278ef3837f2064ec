import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Airport } from '@/models/airport';
import type { DutyEntry, Leg } from '@/models/roster';
import { type IndexedLeg, listRemainingLegs, projectDuty } from './dutyProgress';
import { closeInterruption, findActivityAfterInterruption } from './interruptionChanges';
import { moveOffBlock, moveOnBlock } from './moveLeg';
import { clipActivities, getEndMin, getLeg, getStartMin, isLeg } from './spans';

export interface NewLeg {
  origin: Airport;
  destination: Airport;
  blockMin: number;
}

/** Records the actual off-block of the leg at `legIndex`. This also ends an open interruption. */
export function recordOffBlock(duty: DutyEntry, legIndex: number, startMin: EpochMin): DutyEntry {
  const departedDuty = setProgress(duty, legIndex, 'departed');
  return closeInterruption(moveOffBlock(departedDuty, legIndex, startMin, startMin));
}

export function recordOnBlock(duty: DutyEntry, legIndex: number, endMin: EpochMin): DutyEntry {
  return moveOnBlock(setProgress(duty, legIndex, 'arrived'), legIndex, endMin);
}

/** Adds `delayMin` to the next off-block, or to the on-block of a leg in flight, and to the rest. */
export function delayRemainingLegs(duty: DutyEntry, delayMin: number, nowMin: EpochMin): DutyEntry {
  const projectedDuty = projectDuty(duty, nowMin);
  const [currentLeg] = listRemainingLegs(projectedDuty, nowMin);
  if (!currentLeg) return duty;
  const { leg, legIndex } = currentLeg;
  return leg.progress
    ? moveOnBlock(projectedDuty, legIndex, getEndMin(leg) + delayMin)
    : moveOffBlock(projectedDuty, legIndex, getStartMin(leg) + delayMin, nowMin);
}

/** Appends a leg that leaves after pre-flight time, from whatever precedes it or from `nowMin`. */
export function addLeg(duty: DutyEntry, newLeg: NewLeg, nowMin: EpochMin): DutyEntry {
  const { releaseUtc, ...projectedDuty } = projectDuty(duty, nowMin);
  const { interruption, reportUtc } = projectedDuty;
  const readyMin = Math.max(
    toEpochMin(interruption?.toUtc ?? reportUtc),
    ...projectedDuty.activities
      .filter((activity) => activity.kind !== 'reserve')
      .map((activity) => getEndMin(activity)),
  );
  const startMin = Math.max(nowMin, readyMin + PRE_FLIGHT_MIN);
  const span = { startUtc: toUtcIso(startMin), endUtc: toUtcIso(startMin + newLeg.blockMin) };
  const { origin, destination } = newLeg;
  // `planned` marks the leg as followed on Home, so it is never assumed to have been flown.
  const leg: Leg = {
    kind: 'leg',
    origin,
    destination,
    isPositioning: false,
    ...span,
    planned: span,
  };
  return reopenSummary({
    ...projectedDuty,
    activities: [...clipActivities(projectedDuty.activities, startMin), leg],
  });
}

/** Removes the last leg with what follows it, and an interruption that only led to it. */
export function dropLastLeg(duty: DutyEntry): DutyEntry {
  const legIndex = duty.activities.map(isLeg).lastIndexOf(true);
  const { releaseUtc, interruption, isInterruptionOpen, ...uninterruptedDuty } = duty;
  const activities = duty.activities.slice(0, legIndex);
  // A summary's interruption may lead to a leg that is not entered, once every other one is flown.
  const isOpenEnded = duty.summary && activities.filter(isLeg).every((leg) => leg.progress);
  const nextIndex = findActivityAfterInterruption(duty);
  const isInterruptionKept = isOpenEnded || (nextIndex >= 0 && nextIndex < legIndex);
  return isInterruptionKept && interruption
    ? { ...uninterruptedDuty, activities, interruption, isInterruptionOpen }
    : { ...uninterruptedDuty, activities };
}

/** Removes the leg at `legIndex`, and an interruption at its destination. Later legs keep their times. */
export function dropLeg(duty: DutyEntry, legIndex: number): DutyEntry {
  if (!duty.activities.slice(legIndex + 1).some(isLeg)) return dropLastLeg(duty);
  const { interruption, isInterruptionOpen, ...uninterruptedDuty } = duty;
  const activities = duty.activities.filter((_activity, index) => index !== legIndex);
  const isInterruptionKept = findActivityAfterInterruption(duty) !== legIndex + 1;
  return { ...(isInterruptionKept ? duty : uninterruptedDuty), activities };
}

/**
 * Returns the legs from `currentLegIndex` on that have not left. Dropping the only remaining leg
 * would erase the wait before it, unless the duty has a summary, so such a duty is ended instead.
 */
export function listDroppableLegs(duty: DutyEntry, currentLegIndex: number): IndexedLeg[] {
  const remainingLegs = duty.activities.flatMap((leg, legIndex) =>
    isLeg(leg) && legIndex >= currentLegIndex ? [{ leg, legIndex }] : [],
  );
  if (remainingLegs.length === 1 && !duty.summary) return [];
  return remainingLegs.filter(({ leg }) => !leg.progress);
}

function setProgress(duty: DutyEntry, legIndex: number, progress: Leg['progress']): DutyEntry {
  const activities = [...duty.activities];
  activities[legIndex] = { ...getLeg(duty, legIndex), progress };
  return { ...duty, activities };
}

/** A summary's cut-off no longer ends a duty that has gained a leg. */
function reopenSummary(duty: DutyEntry): DutyEntry {
  if (!duty.summary) return duty;
  const { cutoffUtc, cutoffTimeZone, ...summary } = duty.summary;
  return { ...duty, summary };
}
