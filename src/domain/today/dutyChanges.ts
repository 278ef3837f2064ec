import type { BaseSettings } from '@/domain/roster/airports';
import { CALL_TO_REPORT_MIN } from '@/domain/rules/figures';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import type { Activity, DutyEntry, PeriodEntry } from '@/models/roster';
import { listRemainingLegs, projectDuty } from './dutyProgress';
import { closeInterruption, openInterruption, setInterruptionEnd } from './interruptionChanges';
import { clipActivities, getEndMin, getStartMin, isLeg } from './spans';

export function startInterruption(
  duty: DutyEntry,
  nowMin: EpochMin,
  postFlightMin: number,
): DutyEntry {
  const openedDuty = openInterruption(projectDuty(duty, nowMin), nowMin, postFlightMin);
  return projectDuty(openedDuty, nowMin);
}

/** Continues an interruption whose expected end has passed, as if it had never ended. */
export function resumeInterruption(duty: DutyEntry, nowMin: EpochMin): DutyEntry {
  return projectDuty({ ...duty, isInterruptionOpen: true }, nowMin);
}

export function endInterruption(duty: DutyEntry, nowMin: EpochMin): DutyEntry {
  return closeInterruption(setInterruptionEnd(projectDuty(duty, nowMin), nowMin));
}

/**
 * Ends a duty that is on the ground at `nowMin`, without its remaining legs. A summary gets its
 * cut-off: now, unless a leg arrived within the last `postFlightMin`.
 */
export function endDuty(duty: DutyEntry, nowMin: EpochMin, postFlightMin: number): DutyEntry {
  const endMin = Math.max(nowMin, toEpochMin(duty.reportUtc) + 1);
  const [currentLeg] = listRemainingLegs(duty, nowMin);
  const activities = clipActivities(duty.activities.slice(0, currentLeg?.legIndex), endMin);
  const { releaseUtc, ...endedDuty } = dropUnfinishedInterruption(duty, activities, nowMin);

  if (duty.summary) {
    const onBlockMin = Math.max(...activities.filter(isLeg).map((leg) => getEndMin(leg)));
    const cutoffUtc = toUtcIso(endMin - onBlockMin <= postFlightMin ? onBlockMin : endMin);
    return { ...endedDuty, activities, summary: { ...duty.summary, cutoffUtc } };
  }
  const endUtc = toUtcIso(endMin);
  if (activities.length === 0 && currentLeg) {
    const airport = currentLeg.leg.origin;
    activities.push({ kind: 'ground', airport, startUtc: duty.reportUtc, endUtc });
  }
  return { ...endedDuty, activities, releaseUtc: endUtc };
}

/** An interruption counts only when work followed it. */
function dropUnfinishedInterruption(
  duty: DutyEntry,
  activities: readonly Activity[],
  nowMin: EpochMin,
): DutyEntry {
  const { interruption, isInterruptionOpen, ...uninterruptedDuty } = duty;
  if (!interruption || isInterruptionOpen) return uninterruptedDuty;
  const toMin = toEpochMin(interruption.toUtc);
  const isFollowedByWork = duty.summary
    ? toMin < nowMin
    : activities.some((activity) => getStartMin(activity) >= toMin);
  return isFollowedByWork ? duty : uninterruptedDuty;
}

/** Ends `standby` at the call, and returns it with the duty that the call starts. */
export function callFromStandby(
  standby: PeriodEntry,
  nowMin: EpochMin,
  dutyId: string,
  { baseTimeZone }: BaseSettings,
): { standby: PeriodEntry; duty: DutyEntry } {
  const callMin = Math.max(nowMin, getStartMin(standby) + 1);
  return {
    standby: { ...standby, endUtc: toUtcIso(callMin) },
    duty: {
      kind: 'duty',
      id: dutyId,
      reportUtc: toUtcIso(callMin + CALL_TO_REPORT_MIN),
      crewType: 'single',
      activities: [],
      summary: { timeZone: baseTimeZone, isInternational: false },
    },
  };
}

/** Ends the reserve at the call. The duty goes on as a flying one whose legs are not yet known. */
export function callFromReserve(duty: DutyEntry, nowMin: EpochMin, timeZone: string): DutyEntry {
  const { releaseUtc, ...calledDuty } = duty;
  const callMin = Math.max(nowMin, toEpochMin(duty.reportUtc) + 1);
  return {
    ...calledDuty,
    activities: clipActivities(duty.activities, callMin),
    summary: { timeZone, isInternational: false },
  };
}
