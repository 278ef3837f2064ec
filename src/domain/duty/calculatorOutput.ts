import type { CitationId } from '@/constants/citations';
import { usesAcclimatisation } from '@/domain/roster/acclimatisation';
import { sumRestMin } from '@/domain/roster/restDue';
import type { DutyItem } from '@/domain/roster/rosterItem';
import { toUtcIso } from '@/domain/time/instant';
import {
  clipIntervals,
  getLengthMin,
  type Interval,
  sumIntervalMinutes,
} from '@/domain/time/interval';
import type { CountedDuty, CrewDutyOutput, MinimumRest } from '@/models/dutyOutput';
import type { DutyEvaluation } from './evaluateDuty';
import { createTimeline } from './timeline';

type DutyOutput = Omit<CrewDutyOutput, 'dutyMin' | 'countedDuty'>;

/** Returns what every duty calculator shows. `evaluation` differs under the operator profile. */
export function createDutyOutput(item: DutyItem, evaluation: DutyEvaluation = item): DutyOutput {
  const { duty } = evaluation;
  const { timeZone, isKnown } = item.acclimatisationAtStart;
  const citationIds: CitationId[] = duty.ruleSet.night ? ['art39', 'art35'] : ['art35'];
  const isTrainingFlight = item.entry.isTrainingFlight && item.duty.ruleSet !== item.ruleSet;
  if (isTrainingFlight) citationIds.push('117.11');
  if (timeZone !== duty.startAirport.tz) citationIds.push('117.5');
  return {
    dutyStartUtc: toUtcIso(duty.fromMin),
    dutyEndUtc: toUtcIso(duty.toMin),
    postFlightMin: duty.postFlightMin,
    ...(usesAcclimatisation(duty.ruleSet) && { acclimatisation: { timeZone, isKnown } }),
    segments: createTimeline(evaluation, item.context),
    minimumRest: createMinimumRest(item),
    conditionCodes: duty.ruleSet.night?.hasStrictReading ? ['strictNightReading'] : [],
    citationIds,
  };
}

export function createMinimumRest({
  duty,
  lengthMin,
  restParts,
  restEndMin,
}: DutyItem): MinimumRest {
  return {
    regulation: duty.ruleSet.regulation,
    basisDutyMin: lengthMin,
    zoneSupplementMin: sumRestMin(restParts.filter(({ code }) => code === 'zones')),
    restMin: restEndMin - duty.toMin,
    parts: restParts,
    earliestReportUtc: toUtcIso(restEndMin),
    citationIds: [...new Set(restParts.map(({ citationId }) => citationId))],
  };
}

/** Splits the duty's length, less what its interruption adds to the limit, into its parts. */
export function countDuty({
  duty,
  nightIntervals,
  lengthMin,
  limited,
}: DutyEvaluation): CountedDuty {
  const countDayMin = (range: Interval): number =>
    getLengthMin(range) - sumIntervalMinutes(clipIntervals(nightIntervals, range));
  const additionMin = limited?.additionMin ?? 0;
  const breakDayMin = duty.interruption ? countDayMin(duty.interruption) : 0;
  const postFlightDayMin = countDayMin({
    fromMin: duty.toMin - duty.postFlightMin,
    toMin: duty.toMin,
  });
  return {
    dayMin: countDayMin(duty) - breakDayMin - postFlightDayMin,
    nightRawMin: sumIntervalMinutes(nightIntervals),
    nightConvertedMin: lengthMin - countDayMin(duty),
    breakCreditMin: breakDayMin - additionMin,
    postFlightDayMin,
    totalDutyMin: lengthMin - additionMin,
  };
}
