import type { Duty } from '@/domain/duty/duty';
import { containsFreeTime, type FreePeriod } from '@/domain/duty/freePeriod';
import {
  ADAPTATION_REDUCTION_MIN,
  getAdaptationMin,
  MAX_ADAPTATION_MIN,
  UNKNOWN_ACCLIMATISATION_AFTER_MIN,
} from '@/domain/rules/acclimatisation';
import { FAR_ZONE_COUNT } from '@/domain/rules/figures';
import type { RuleSet } from '@/domain/rules/ruleSet';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import { getLengthMin } from '@/domain/time/interval';
import { countZonesBetween, getZoneShift } from '@/domain/time/zone';
import type { Acclimatisation } from '@/models/dutyInput';
import type { AppSettings } from '@/models/settings';
import type { Neighbours } from './rosterItem';

// RBAC 117, 117.5.

export interface AcclimatisationState extends Acclimatisation {
  /** The report of the last duty that started acclimatised to its own airport. */
  departureMin: EpochMin;
  /** The greatest shift from `timeZone` at a start or end since then, positive to the east. */
  farthestShift: number;
}

export function createAcclimatisedState(
  timeZone: string,
  departureMin: EpochMin,
): AcclimatisationState {
  return { timeZone, isKnown: true, departureMin, farthestShift: 0 };
}

/** Returns the state of a member who is in `timeZone` at `epochMin`, and has not adapted there. */
export function moveToZone(
  state: AcclimatisationState,
  timeZone: string,
  epochMin: EpochMin,
): AcclimatisationState {
  const shift = getZoneShift(epochMin, state.timeZone, timeZone);
  if (state.isKnown && Math.abs(shift) < FAR_ZONE_COUNT) {
    return createAcclimatisedState(timeZone, state.departureMin);
  }
  return {
    ...state,
    isKnown: state.isKnown && epochMin - state.departureMin < UNKNOWN_ACCLIMATISATION_AFTER_MIN,
    farthestShift: Math.abs(shift) > Math.abs(state.farthestShift) ? shift : state.farthestShift,
  };
}

/** Returns the state at a report, after a rest that counts as `creditedRestMin` of adaptation. */
export function reportInZone(
  state: AcclimatisationState,
  timeZone: string,
  reportMin: EpochMin,
  creditedRestMin: number,
): AcclimatisationState {
  const moved = moveToZone(state, timeZone, reportMin);
  const isAcclimatised =
    !isDisplaced(moved) || creditedRestMin >= getAdaptationMin(moved.farthestShift);
  return isAcclimatised ? createAcclimatisedState(timeZone, reportMin) : moved;
}

export function usesAcclimatisation(ruleSet: RuleSet): boolean {
  return ruleSet.bodyClock === 'acclimatisation';
}

interface Surroundings extends Pick<Neighbours, 'previous' | 'previousDuty'> {
  freePeriodBefore: FreePeriod;
  startsAtBase: boolean;
}

/**
 * Returns the state at the start of `duty`. What a calculator was told replaces the roster's state,
 * unless the roster shows that the member is displaced: then both apply, the roster's first.
 */
export function listStatesAtStart(
  duty: Duty,
  ruleSet: RuleSet,
  surroundings: Surroundings,
  settings: AppSettings,
): [AcclimatisationState, ...AcclimatisationState[]] {
  const timeZone = duty.startAirport.tz;
  if (!usesAcclimatisation(ruleSet)) return [createAcclimatisedState(timeZone, duty.reportMin)];

  const before =
    surroundings.previousDuty?.acclimatisationAtEnd ??
    createAcclimatisedState(settings.baseTimeZone, -Infinity);
  const derived = reportInZone(
    before,
    timeZone,
    duty.reportMin,
    getCreditedRestMin(timeZone, surroundings),
  );
  const stated = getStatedState(duty);
  if (!stated) return [derived];
  return isDisplaced(derived) ? [derived, stated] : [stated];
}

function isDisplaced({ isKnown, farthestShift }: AcclimatisationState): boolean {
  return !isKnown || farthestShift !== 0;
}

/** 117.5(e)(2): away from the base, each earlier night's rest nearby shortens the adaptation. */
function getCreditedRestMin(timeZone: string, surroundings: Surroundings): number {
  const { freePeriodBefore, previous, startsAtBase } = surroundings;
  let restMin = getLengthMin(freePeriodBefore);
  if (startsAtBase) return restMin;
  for (let item = previous; item?.previous && restMin < MAX_ADAPTATION_MIN; item = item.previous) {
    if (!isNearbyNightRest(item.freePeriodBefore, timeZone)) break;
    restMin += ADAPTATION_REDUCTION_MIN;
  }
  return restMin;
}

/** Returns the state that a calculator was told, if any. */
function getStatedState({ entry, reportMin, startAirport }: Duty): AcclimatisationState | null {
  const { acclimatisation, tripStartUtc } = entry.summary ?? {};
  if (!acclimatisation) return null;
  return {
    ...acclimatisation,
    departureMin: tripStartUtc ? toEpochMin(tripStartUtc) : reportMin,
    farthestShift: getZoneShift(reportMin, acclimatisation.timeZone, startAirport.tz),
  };
}

function isNearbyNightRest(freePeriod: FreePeriod, timeZone: string): boolean {
  return (
    countZonesBetween(freePeriod.toMin, freePeriod.timeZone, timeZone) < FAR_ZONE_COUNT &&
    containsFreeTime(freePeriod, { lengthMin: 0, localNightCount: 1 })
  );
}
