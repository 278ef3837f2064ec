import type { Duty } from '@/domain/duty/duty';
import { type FreePeriod, holdsFreeTime } from '@/domain/duty/freePeriod';
import {
  ADAPTATION_REDUCTION_MIN,
  getAdaptationMin,
  UNKNOWN_ACCLIMATISATION_AFTER_MIN,
} from '@/domain/rules/acclimatisation';
import { FAR_ZONE_COUNT } from '@/domain/rules/figures';
import { type EpochMin, toEpochMin } from '@/domain/time/instant';
import { getLengthMin } from '@/domain/time/interval';
import { countZonesBetween, getZoneShift } from '@/domain/time/zone';
import type { Acclimatisation } from '@/models/dutyInput';
import type { WorkItem } from './rosterItem';

// RBAC 117, 117.5.

export interface AcclimatisationState extends Acclimatisation {
  /** The report of the last duty that started acclimatised to its own airport. */
  departureMin: EpochMin;
  /** The greatest shift from `timeZone` at a start or end since then, positive to the east. */
  farthestShift: number;
}

export function createAcclimatisedState(timeZone: string, departureMin: EpochMin): AcclimatisationState {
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

/** Returns the state at a report, after `creditedRestMin` of rest that counts as adaptation. */
export function reportInZone(
  state: AcclimatisationState,
  timeZone: string,
  reportMin: EpochMin,
  creditedRestMin: (adaptationMin: number) => number,
): AcclimatisationState {
  const moved = moveToZone(state, timeZone, reportMin);
  const adaptationMin = getAdaptationMin(moved.farthestShift);
  const isAcclimatised = moved.farthestShift === 0 || creditedRestMin(adaptationMin) >= adaptationMin;
  return isAcclimatised ? createAcclimatisedState(timeZone, reportMin) : moved;
}

/** Returns the state at the start of `duty` that follows from the entries before it. */
export function deriveStateAtStart(
  state: AcclimatisationState,
  duty: Duty,
  surroundings: { freePeriodBefore: FreePeriod; previous: WorkItem | null; startsAtBase: boolean },
): AcclimatisationState {
  const { freePeriodBefore, previous, startsAtBase } = surroundings;
  const timeZone = duty.startAirport.tz;
  return reportInZone(state, timeZone, duty.reportMin, (adaptationMin) => {
    let restMin = getLengthMin(freePeriodBefore);
    if (startsAtBase) return restMin;
    for (let item = previous; item && restMin < adaptationMin; item = item.previous) {
      if (!isNearbyNightRest(item.freePeriodBefore, timeZone)) break;
      restMin += ADAPTATION_REDUCTION_MIN;
    }
    return restMin;
  });
}

/** Returns the state that a calculator was told, if any. */
export function getStatedState({ entry, reportMin, startAirport }: Duty): AcclimatisationState | null {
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
    holdsFreeTime(freePeriod, { lengthMin: 0, localNightCount: 1 })
  );
}
