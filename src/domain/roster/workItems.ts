import { overlapsWocl } from '@/domain/duty/bodyClock';
import type { Duty, DutyContext } from '@/domain/duty/duty';
import { evaluateDuty } from '@/domain/duty/evaluateDuty';
import type { FreePeriod } from '@/domain/duty/freePeriod';
import { MAX_CALL_TO_REPORT_MIN, ROLLING_WEEK_MIN } from '@/domain/rules/figures';
import { isAirlineOperation, type RuleSet } from '@/domain/rules/ruleSet';
import type { EpochMin } from '@/domain/time/instant';
import { getLengthMin } from '@/domain/time/interval';
import type { AppSettings } from '@/models/settings';
import {
  createAcclimatisedState,
  listStatesAtStart,
  moveToZone,
  usesAcclimatisation,
} from './acclimatisation';
import { countEarlyStarts, findEarlyMorning, restartsCount } from './earlyMornings';
import { listRestDue, sumRestMin } from './restDue';
import {
  type DutyItem,
  listWorkSince,
  type Neighbours,
  type Series,
  type StandbyItem,
  type TimedEntry,
} from './rosterItem';
import {
  advanceTrip,
  impliesReturnToBase,
  isDutyEndAtBase,
  isDutyStartAtBase,
  selectBodyClock,
} from './trip';

export function createStandbyItem(
  timed: TimedEntry,
  neighbours: Neighbours,
  settings: AppSettings,
): StandbyItem {
  const { entry, ruleSet, fromMin } = timed;
  const { nextWorkEntry } = neighbours;
  const reportMin = nextWorkEntry?.duty ? nextWorkEntry.fromMin : Infinity;
  const isCalled = reportMin - timed.toMin <= MAX_CALL_TO_REPORT_MIN;
  const toMin = Math.max(fromMin, Math.min(timed.toMin, reportMin));
  const freePeriodBefore = createFreePeriod(fromMin, neighbours, settings);
  return {
    kind: 'standby',
    entry,
    ruleSet,
    isAirline: isAirlineOperation(ruleSet, settings),
    fromMin,
    toMin,
    isCalled,
    freePeriodBefore,
    freePeriodAfter: createFreePeriodAfter(
      toMin,
      freePeriodBefore.timeZone,
      freePeriodBefore.isAtBase,
      neighbours,
    ),
    restEndMin: toMin + (isCalled ? 0 : ruleSet.standby.restAfterUncalledMin),
    series: continueSeries(ruleSet, freePeriodBefore, neighbours),
    countStartMin: getCountStartMin(ruleSet, freePeriodBefore, neighbours),
    ...neighbours,
  };
}

export function createDutyItem(
  enteredDuty: Duty,
  ruleSet: RuleSet,
  neighbours: Neighbours,
  settings: AppSettings,
): DutyItem {
  const { previous, previousDuty, nextEntry } = neighbours;
  const { entry, originalReportMin, reportMin } = enteredDuty;
  const freePeriodBefore = createFreePeriod(originalReportMin, neighbours, settings);
  const startsAtBase = isDutyStartAtBase(enteredDuty, settings);
  const endsAtBase = isDutyEndAtBase(enteredDuty, settings);
  const trip = advanceTrip(enteredDuty, previousDuty, settings);
  const acclimatisations = listStatesAtStart(
    enteredDuty,
    ruleSet,
    { previous, previousDuty, freePeriodBefore, startsAtBase },
    settings,
  );
  const recentDuties = listWorkSince(previous, reportMin - ROLLING_WEEK_MIN).filter(
    (item) => item.kind === 'duty',
  );
  const calledStandbyMin =
    previous?.kind === 'standby' && previous.isCalled ? getLengthMin(previous) : 0;
  const context: DutyContext = {
    settings,
    isAirline: isAirlineOperation(ruleSet, settings),
    acclimatisations,
    bodyClock: selectBodyClock(
      ruleSet,
      enteredDuty,
      { trip, acclimatisations },
      settings.baseTimeZone,
    ),
    freePeriodBefore,
    calledStandbyMin: Math.max(calledStandbyMin, entry.summary?.standbyMin ?? 0),
    isPreviousDutyLong: previousDuty?.isLong ?? false,
    longDutyCountIn168Hours: recentDuties.filter(({ isLong }) => isLong).length,
    hasInterruptionIn168Hours: recentDuties.some(({ duty }) => duty.hasValidInterruption),
  };

  const evaluation = evaluateDuty(enteredDuty, context);
  const { duty, lengthMin, isLong } = evaluation;
  const [acclimatisationAtStart] = acclimatisations;
  const acclimatisationAtEnd = usesAcclimatisation(ruleSet)
    ? moveToZone(acclimatisationAtStart, duty.endAirport.tz, duty.toMin)
    : createAcclimatisedState(duty.endAirport.tz, reportMin);
  const endsTrip = endsAtBase || impliesReturnToBase(nextEntry, settings);
  const restQuery = {
    duty,
    context,
    lengthMin,
    isLong,
    isAcclimatised: [...acclimatisations, acclimatisationAtEnd].every(({ isKnown }) => isKnown),
    endedTripZoneCount: endsTrip ? trip.zoneCount : 0,
  };
  const restParts = listRestDue(restQuery, endsTrip && !endsAtBase, nextEntry);
  const earlyMorning = findEarlyMorning(ruleSet.earlyMornings, duty, context, previousDuty);
  const series = continueSeries(ruleSet, freePeriodBefore, neighbours);
  return {
    kind: 'duty',
    // Spreading `neighbours` and `evaluation` here takes a tenth of the time of a whole check.
    previous,
    previousDuty,
    nextEntry,
    nextWorkEntry: neighbours.nextWorkEntry,
    dayOffBlock: neighbours.dayOffBlock,
    occupiedUntilMin: neighbours.occupiedUntilMin,
    duty,
    lengthMin,
    isLong,
    nightIntervals: evaluation.nightIntervals,
    isEndAssumed: evaluation.isEndAssumed,
    interruptionRejection: evaluation.interruptionRejection,
    limited: evaluation.limited,
    entry,
    ruleSet,
    context,
    isAirline: context.isAirline,
    fromMin: originalReportMin,
    toMin: duty.toMin,
    enteredEndMin: enteredDuty.toMin,
    startsAtBase,
    endsAtBase,
    trip,
    acclimatisationAtStart,
    acclimatisationAtEnd,
    unknownStateCount: acclimatisationAtStart.isKnown
      ? 0
      : 1 + (previousDuty?.unknownStateCount ?? 0),
    freePeriodBefore,
    freePeriodAfter: createFreePeriodAfter(duty.toMin, duty.endAirport.tz, endsAtBase, neighbours),
    restParts,
    restEndMin: duty.toMin + sumRestMin(restParts),
    series: {
      ...series,
      hasInternationalLeg: series.hasInternationalLeg || duty.isInternational,
      woclDutyCount: series.woclDutyCount + Number(overlapsWocl(duty, context)),
    },
    countStartMin: getCountStartMin(ruleSet, freePeriodBefore, neighbours),
    earlyMorning,
    lastEarlyMorning: earlyMorning ?? previousDuty?.lastEarlyMorning ?? null,
    earlyStartCount: countEarlyStarts(duty, context, previousDuty),
  };
}

/** Before the first entry the member is at the base, and rested. */
function createFreePeriod(
  toMin: EpochMin,
  neighbours: Neighbours,
  settings: AppSettings,
): FreePeriod {
  const { previous, previousDuty, dayOffBlock } = neighbours;
  return {
    fromMin: previous?.toMin ?? -Infinity,
    toMin,
    timeZone: previousDuty?.duty.endAirport.tz ?? settings.baseTimeZone,
    isAtBase: previousDuty?.endsAtBase ?? true,
    dayOffBlock,
  };
}

function createFreePeriodAfter(
  fromMin: EpochMin,
  timeZone: string,
  isAtBase: boolean,
  { nextWorkEntry }: Neighbours,
): FreePeriod {
  return {
    fromMin,
    toMin: nextWorkEntry?.fromMin ?? Infinity,
    timeZone,
    isAtBase,
    dayOffBlock: null,
  };
}

function continueSeries(
  ruleSet: RuleSet,
  freePeriod: FreePeriod,
  { previous }: Neighbours,
): Series {
  if (!previous || ruleSet.endsSeries(freePeriod, previous)) {
    return {
      startMin: freePeriod.toMin,
      hasInternationalLeg: false,
      hasFreePeriodAway: false,
      woclDutyCount: 0,
    };
  }
  return {
    ...previous.series,
    hasFreePeriodAway: previous.series.hasFreePeriodAway || !freePeriod.isAtBase,
  };
}

function getCountStartMin(
  ruleSet: RuleSet,
  freePeriod: FreePeriod,
  { previous }: Neighbours,
): EpochMin {
  return !previous || restartsCount(freePeriod, ruleSet.earlyMornings)
    ? freePeriod.toMin
    : previous.countStartMin;
}
