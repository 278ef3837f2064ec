import { PRE_FLIGHT_MIN } from '@/domain/rules/figures';
import { type EpochMin, shiftUtc, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Activity, DutyEntry, Leg } from '@/models/roster';
import {
  findActivityAfterInterruption,
  isInterruptionPending,
  setInterruptionEnd,
} from './interruptionChanges';
import { clipActivities, getEndMin, getLeg, getStartMin, isLeg } from './spans';

/**
 * Moves the off-block of the leg at `legIndex` to `startMin`, and keeps its block time. An
 * interruption just before it that is pending at `nowMin` moves its end with the departure.
 */
export function moveOffBlock(
  duty: DutyEntry,
  legIndex: number,
  startMin: EpochMin,
  nowMin: EpochMin,
): DutyEntry {
  const leg = getLeg(duty, legIndex);
  const shiftMin = startMin - getStartMin(leg);
  const movedDuty = replaceLegTimes(duty, legIndex, startMin, getEndMin(leg) + shiftMin);
  if (!duty.interruption || findActivityAfterInterruption(duty) !== legIndex) return movedDuty;

  const preFlightStartMin = startMin - PRE_FLIGHT_MIN;
  if (duty.isInterruptionOpen) return setInterruptionEnd(movedDuty, preFlightStartMin);
  const extensionMin = isInterruptionPending(duty, nowMin) ? shiftMin : 0;
  const toMin = toEpochMin(duty.interruption.toUtc) + extensionMin;
  return setInterruptionEnd(movedDuty, Math.min(toMin, preFlightStartMin));
}

/** Moves the on-block of the leg at `legIndex` to `endMin`, at least a minute after its off-block. */
export function moveOnBlock(duty: DutyEntry, legIndex: number, endMin: EpochMin): DutyEntry {
  const startMin = getStartMin(getLeg(duty, legIndex));
  return replaceLegTimes(duty, legIndex, startMin, Math.max(endMin, startMin + 1));
}

/** What follows the leg keeps its turnaround, but never moves before its published time. */
function replaceLegTimes(
  duty: DutyEntry,
  legIndex: number,
  startMin: EpochMin,
  endMin: EpochMin,
): DutyEntry {
  const leg = getLeg(duty, legIndex);
  const laterActivities = duty.activities.slice(legIndex + 1);
  const changeMin = endMin - getEndMin(leg);
  const shiftMin =
    changeMin > 0
      ? Math.max(0, changeMin - getSlackMin(leg, laterActivities[0]))
      : Math.max(changeMin, -getDelayMin(laterActivities[0] ?? leg));
  const movedDuty: DutyEntry = {
    ...duty,
    activities: [
      ...clipActivities(duty.activities.slice(0, legIndex), startMin),
      { ...keepPlannedTimes(leg), startUtc: toUtcIso(startMin), endUtc: toUtcIso(endMin) },
      ...laterActivities.map((activity) => shiftActivity(activity, shiftMin)),
    ],
  };
  if (duty.releaseUtc) movedDuty.releaseUtc = shiftUtc(duty.releaseUtc, shiftMin);
  if (duty.interruption && findActivityAfterInterruption(duty) > legIndex) {
    movedDuty.interruption = {
      fromUtc: shiftUtc(duty.interruption.fromUtc, shiftMin),
      toUtc: shiftUtc(duty.interruption.toUtc, shiftMin),
    };
  }
  return movedDuty;
}

/** Returns the time that an early off-block added to the turnaround before an unmoved `next`. */
function getSlackMin(leg: Leg, next: Activity | undefined): number {
  if (!leg.progress || !leg.planned || (next && isLeg(next) && next.planned)) return 0;
  return Math.max(0, getEndMin(leg.planned) - getEndMin(leg));
}

function getDelayMin(activity: Activity): number {
  if (!isLeg(activity) || !activity.planned) return 0;
  return Math.max(0, getEndMin(activity) - getEndMin(activity.planned));
}

function keepPlannedTimes(leg: Leg): Leg {
  return { ...leg, planned: leg.planned ?? { startUtc: leg.startUtc, endUtc: leg.endUtc } };
}

function shiftActivity(activity: Activity, shiftMin: number): Activity {
  if (shiftMin === 0) return activity;
  return {
    ...(isLeg(activity) ? keepPlannedTimes(activity) : activity),
    startUtc: shiftUtc(activity.startUtc, shiftMin),
    endUtc: shiftUtc(activity.endUtc, shiftMin),
  };
}
