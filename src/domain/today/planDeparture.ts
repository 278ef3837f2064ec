import type { DutyResult, InterruptionResult, RosterCheck } from '@/domain/roster/results';
import type { EpochMin } from '@/domain/time/instant';
import type { DutyEntry, Leg } from '@/models/roster';
import type { Period } from '@/models/time';
import { type DepartureWindow, listDepartureWindows } from './departureWindows';
import { findActivityAfterInterruption, isInterruptionPending } from './interruptionChanges';
import { dropLastLeg } from './legChanges';
import { isCumulativeWarning, type LimitChecker } from './limitChecker';
import { moveOffBlock } from './moveLeg';
import { getLeg, getStartMin, isLeg } from './spans';

/** An interruption that a departure at `latestMin` relies on. */
export interface RequiredInterruption extends Period {
  accommodation: InterruptionResult['accommodation'];
}

export interface DepartureOption extends DepartureWindow {
  interruption: RequiredInterruption | null;
  /** A cumulative limit that a departure at `latestMin` may break. */
  warning: RosterCheck | null;
}

export interface DeparturePlan {
  leg: Leg;
  /** Null when no departure lets every remaining leg fit. */
  option: DepartureOption | null;
  /** The next window after `option`, which only a longer wait reaches. */
  laterOption: DepartureOption | null;
  /** Null when the expected departure breaks no limit, or is only too early for `option`. */
  shortfall: Shortfall | null;
}

export interface Shortfall {
  brokenLimit: RosterCheck;
  /** The most remaining legs that fit, when any does. */
  reducedPlan: { legs: Leg[]; option: DepartureOption } | null;
  /** Every remaining leg with the commander's extension, when that allows a later departure. */
  extendedOption: DepartureOption | null;
}

/** Solves for the off-block of the leg at `legIndex`. Only `extendedOption` uses the extension. */
export function planDeparture(
  forecast: DutyEntry,
  legIndex: number,
  nowMin: EpochMin,
  checkLimits: LimitChecker,
): DeparturePlan {
  const duty = { ...forecast, isExtended: false };
  const leg = getLeg(duty, legIndex);
  const expectedMin = getStartMin(leg);

  function listOptions(candidate: DutyEntry): DepartureOption[] {
    return listDepartureWindows(candidate, legIndex, nowMin, checkLimits).map((departureWindow) => {
      const latestDuty = moveOffBlock(candidate, legIndex, departureWindow.latestMin, nowMin);
      const { duty: result, checks } = checkLimits(latestDuty);
      return {
        ...departureWindow,
        interruption: findRequiredInterruption(latestDuty, result, legIndex, nowMin),
        warning: checks.find(isCumulativeWarning) ?? null,
      };
    });
  }

  function findReducedPlan(fullDuty: DutyEntry): Shortfall['reducedPlan'] {
    const reducedDuty = dropLastLeg(fullDuty);
    const legs = reducedDuty.activities.slice(legIndex).filter(isLeg);
    if (legs.length === 0) return null;
    const option = listOptions(reducedDuty).find(({ latestMin }) => latestMin >= expectedMin);
    return option ? { legs, option } : findReducedPlan(reducedDuty);
  }

  const options = listOptions(duty);
  const option = selectOption(options, expectedMin);
  const laterOption = option && (options[options.indexOf(option) + 1] ?? null);
  const { brokenLimit } = checkLimits(duty);
  const isFixedByWaiting = expectedMin < (option?.earliestMin ?? -Infinity);
  if (!brokenLimit || isFixedByWaiting) return { leg, option, laterOption, shortfall: null };

  const extendedOption = selectOption(listOptions({ ...duty, isExtended: true }), expectedMin);
  const isExtensionUseful =
    extendedOption !== null && (!option || extendedOption.latestMin !== option.latestMin);
  const shortfall = {
    brokenLimit,
    reducedPlan: findReducedPlan(duty),
    extendedOption: isExtensionUseful ? extendedOption : null,
  };
  return { leg, option, laterOption, shortfall };
}

/** Returns the last option that starts by `expectedMin`, or else the first. */
function selectOption(
  options: readonly DepartureOption[],
  expectedMin: EpochMin,
): DepartureOption | null {
  const startedOptions = options.filter(({ earliestMin }) => (earliestMin ?? 0) <= expectedMin);
  return startedOptions.at(-1) ?? options[0] ?? null;
}

/** An interruption that has ended is a fact, and one that adds nothing is no condition. */
function findRequiredInterruption(
  duty: DutyEntry,
  { interruption }: DutyResult,
  legIndex: number,
  nowMin: EpochMin,
): RequiredInterruption | null {
  const isAhead = findActivityAfterInterruption(duty) >= legIndex;
  if (!duty.interruption || !isAhead || !isInterruptionPending(duty, nowMin)) return null;
  if (!interruption || interruption.additionMin === 0) return null;
  return { ...duty.interruption, accommodation: interruption.accommodation };
}
