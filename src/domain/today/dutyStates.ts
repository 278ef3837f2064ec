import type { DutyChecker } from '@/domain/roster/createDutyChecker';
import { isOpenDuty, listLegs } from '@/domain/roster/entries';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import type { DutyEntry } from '@/models/roster';
import type { CallForecast, DutyForecast, DutyState, UpcomingState } from './dayState';
import { callFromReserve } from './dutyChanges';
import { findAssumedLeg, isLegOverdue, listRemainingLegs, projectDuty } from './dutyProgress';
import { findLatestCutoff, type LatestCutoff } from './findLatestCutoff';
import { isInterruptionPending, isInterruptionRunning } from './interruptionChanges';
import { closeAtLastLeg, createLimitChecker, setCutoff } from './limitChecker';
import { planDeparture } from './planDeparture';
import { getEndMin } from './spans';

/** Returns the state of a duty that has started and has not finished at `nowMin`. */
export function getDutyState(
  entry: DutyEntry,
  nowMin: EpochMin,
  checkDuty: DutyChecker,
): DutyState {
  const dutyForecast = forecastDuty(entry, nowMin, checkDuty);
  const { forecast, result } = dutyForecast;
  const [currentLeg] = listRemainingLegs(entry, nowMin);

  if (currentLeg) {
    const { leg } = currentLeg;
    const nextLeg = listRemainingLegs(forecast, nowMin).find(({ leg }) => !leg.progress);
    const checkLimits = createLimitChecker(forecast, nowMin, checkDuty);
    return {
      ...dutyForecast,
      phase: 'leg',
      currentLeg,
      isOverdue: isLegOverdue(leg, nowMin),
      departure: nextLeg ? planDeparture(forecast, nextLeg.legIndex, nowMin, checkLimits) : null,
      assumedLeg: findAssumedLeg(entry, nowMin),
    };
  }
  if (entry.summary) {
    return { ...dutyForecast, phase: 'open', ...solveCutoff(forecast, nowMin, checkDuty) };
  }
  const currentActivity = entry.activities.find((activity) => getEndMin(activity) > nowMin);
  if (currentActivity?.kind !== 'reserve') return { ...dutyForecast, phase: 'ground' };
  const calledDuty = callFromReserve(entry, nowMin, result.startTimeZone);
  return { ...dutyForecast, phase: 'reserve', call: forecastCall(calledDuty, nowMin, checkDuty) };
}

export function getUpcomingState(
  entry: DutyEntry,
  nowMin: EpochMin,
  checkDuty: DutyChecker,
): UpcomingState {
  const dutyForecast = forecastDuty(entry, nowMin, checkDuty);
  const { latestCutoffUtc, lastLegFits } = dutyForecast.result;
  const cutoff =
    isOpenDuty(entry) && listLegs(entry).length === 0
      ? solveCutoff(entry, nowMin, checkDuty)
      : {
          cutoffUtc: lastLegFits ? latestCutoffUtc : null,
          extendedCutoffUtc: null,
          bindingLimit: null,
        };
  return { ...dutyForecast, ...cutoff, phase: 'upcoming' };
}

export function forecastCall(
  calledDuty: DutyEntry,
  nowMin: EpochMin,
  checkDuty: DutyChecker,
): CallForecast {
  return {
    ...solveCutoff(calledDuty, nowMin, checkDuty),
    reportUtc: calledDuty.reportUtc,
    result: checkDuty(calledDuty).duty,
  };
}

function forecastDuty(entry: DutyEntry, nowMin: EpochMin, checkDuty: DutyChecker): DutyForecast {
  const forecast = projectDuty(entry, nowMin);
  const checkedEntry = closeOpenDuty(forecast, nowMin, checkDuty);
  return {
    entry,
    forecast,
    checkedEntry,
    result: checkDuty(checkedEntry).duty,
    isInterruptionRunning: isInterruptionRunning(forecast, nowMin),
    hasInterruptionEnded: Boolean(entry.interruption) && !isInterruptionPending(forecast, nowMin),
  };
}

/** The roster takes an open duty to end at its limit, which is too early once that has passed. */
function closeOpenDuty(duty: DutyEntry, nowMin: EpochMin, checkDuty: DutyChecker): DutyEntry {
  if (!isOpenDuty(duty)) return duty;
  if (listRemainingLegs(duty, nowMin).length > 0) return closeAtLastLeg(duty);
  const { latestCutoffUtc } = checkDuty(duty).duty;
  return latestCutoffUtc && toEpochMin(latestCutoffUtc) < nowMin ? setCutoff(duty, nowMin) : duty;
}

function solveCutoff(duty: DutyEntry, nowMin: EpochMin, checkDuty: DutyChecker): LatestCutoff {
  return findLatestCutoff(duty, checkDuty(duty).duty, createLimitChecker(duty, nowMin, checkDuty));
}
