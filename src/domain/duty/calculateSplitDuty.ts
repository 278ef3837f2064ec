import { MAX_SPAN_MIN } from '@/constants/time';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { type EpochMin, toEpochMin, toUtcIso } from '@/domain/time/instant';
import { type Interval, sumIntervalMinutes } from '@/domain/time/interval';
import type { SplitDutyInput } from '@/models/dutyInput';
import type { ConditionCode, SplitDutyOutput } from '@/models/dutyOutput';
import { type AppSettings, isIntegerInRange, type NumberRange } from '@/models/settings';
import { findStatutoryCutoffs, getStatutoryFlightLimitMin } from './calculateAirTaxiLimit';
import { countDuty, type DutyPlan, findLatestCutoff } from './countedDuty';
import { COLLECTIVE_AGREEMENT_THRESHOLD_MIN } from './dutyLimit';
import { resolveOperatorNight } from './dutyNight';
import { createElapsedPlan, createStatutoryPlan, hasUnknownTimeZone } from './dutyPlan';
import { createDutySegments } from './dutySegments';
import { EXTENSION_CITATION_IDS, EXTENSION_MIN, STATUTORY_LIMITS, toMinutes } from './limitTables';
import { calculateMinimumRest } from './minimumRest';
import { addStatutoryWarning, type StatutoryCutoffs } from './statutoryWarning';

export type SplitDutyErrorCode =
  | 'unknownTimeZone'
  | 'breakStartNotAfterReport'
  | 'breakEndNotAfterStart'
  | 'breakTooShort'
  | 'breakTooLong'
  | 'cutoffNotAfterBreak'
  | 'spanTooLong';

/** Lei 13.475, art. 38: more than 3 h and less than 10 h, of which half counts as duty. */
export const STATUTORY_BREAK_RANGE_MIN: NumberRange = { min: 181, max: 599 };
export const STATUTORY_BREAK_CREDIT_RATIO = 0.5;
/** Art. 38, II. Exactly 6 h is in neither clause, so it takes the stricter accommodation. */
export const PRIVATE_ROOM_THRESHOLD_MIN = toMinutes(6);

export function getBreakRangeMin(settings: AppSettings): NumberRange {
  return settings.ruleProfile === 'statutory'
    ? STATUTORY_BREAK_RANGE_MIN
    : { min: settings.breakMinMin, max: settings.breakMaxMin };
}

/** Returns an upper bound on elapsed duty: the limit, half the longest break, and the extension. */
export function getLongestSplitDutyMin(settings: AppSettings): number {
  const limitMin =
    settings.ruleProfile === 'statutory'
      ? toMinutes(STATUTORY_LIMITS.single[0])
      : settings.operatorDutyLimitsMin.single;
  return limitMin + Math.ceil(getBreakRangeMin(settings).max / 2) + EXTENSION_MIN;
}

export function calculateSplitDuty(
  input: SplitDutyInput,
  settings: AppSettings,
): Result<SplitDutyOutput, SplitDutyErrorCode> {
  if (hasUnknownTimeZone(input, settings)) return createFailure('unknownTimeZone');
  const errorCode = findTimeError(input, settings);
  if (errorCode) return createFailure(errorCode);

  const output = solveSplitDuty(input, settings);
  return createSuccess(
    settings.ruleProfile === 'operator'
      ? addStatutoryWarning(output, findStatutorySplitCutoffs(input, settings))
      : output,
  );
}

function getInterruption(input: SplitDutyInput): Interval {
  return { fromMin: toEpochMin(input.breakStartUtc), toMin: toEpochMin(input.breakEndUtc) };
}

function findTimeError(input: SplitDutyInput, settings: AppSettings): SplitDutyErrorCode | null {
  const reportMin = toEpochMin(input.reportUtc);
  const { fromMin, toMin } = getInterruption(input);
  const lastKnownMin = toEpochMin(input.lastCutoffUtc ?? input.breakEndUtc);
  const breakRangeMin = getBreakRangeMin(settings);
  if (fromMin <= reportMin) return 'breakStartNotAfterReport';
  if (toMin <= fromMin) return 'breakEndNotAfterStart';
  if (toMin - fromMin < breakRangeMin.min) return 'breakTooShort';
  if (toMin - fromMin > breakRangeMin.max) return 'breakTooLong';
  if (input.lastCutoffUtc && lastKnownMin <= toMin) return 'cutoffNotAfterBreak';
  return lastKnownMin - reportMin > MAX_SPAN_MIN ? 'spanTooLong' : null;
}

/** Returns the limit and counting rules of the selected profile. */
function selectProfile(
  input: SplitDutyInput,
  settings: AppSettings,
): { plan: DutyPlan; limitMin: number; creditRatio: number } {
  if (settings.ruleProfile === 'statutory') {
    return {
      plan: createStatutoryPlan(input, settings),
      limitMin: toMinutes(STATUTORY_LIMITS.single[0]),
      creditRatio: STATUTORY_BREAK_CREDIT_RATIO,
    };
  }
  const plan = createElapsedPlan(input, settings);
  return {
    plan: { ...plan, night: resolveOperatorNight(plan.reportMin, input.timeZone, settings) },
    limitMin: settings.operatorDutyLimitsMin.single,
    creditRatio: settings.breakCreditRatio,
  };
}

function solveSplitDuty(input: SplitDutyInput, settings: AppSettings): SplitDutyOutput {
  const profile = selectProfile(input, settings);
  const { limitMin } = profile;
  const interruption = getInterruption(input);
  const breakMin = sumIntervalMinutes([interruption]);
  // toFixed drops the floating-point error that puts 200 * 0.55 above 110.
  const creditMin = Math.ceil(Number((breakMin * profile.creditRatio).toFixed(6)));
  const plan = { ...profile.plan, interruption: { ...interruption, creditMin } };

  const toCutoffUtc = (epochMin: EpochMin): string | null =>
    epochMin > interruption.toMin ? toUtcIso(epochMin) : null;
  const latestCutoffMin = findLatestCutoff(plan, limitMin);
  const cutoffMin = input.lastCutoffUtc ? toEpochMin(input.lastCutoffUtc) : latestCutoffMin;
  const countedDuty = countDuty(plan, cutoffMin);
  const regulation = settings.applicableRegulation;
  return {
    ...countedDuty,
    breakMin,
    limitMin,
    excessMin: countedDuty.totalDutyMin - limitMin,
    maxFlightMin: getStatutoryFlightLimitMin('single', settings),
    postFlightMin: plan.postFlightMin,
    latestCutoffUtc: toCutoffUtc(latestCutoffMin),
    statutoryCutoffUtc: null,
    dutyEndUtc: toUtcIso(cutoffMin + plan.postFlightMin),
    segments: createDutySegments(plan, cutoffMin),
    extension: {
      extensionMin: EXTENSION_MIN,
      latestCutoffUtc: toCutoffUtc(findLatestCutoff(plan, limitMin + EXTENSION_MIN)),
      statutoryCutoffUtc: null,
      citationId: EXTENSION_CITATION_IDS.law,
    },
    minimumRest:
      regulation &&
      calculateMinimumRest({ ...input, regulation, cutoffMin, interruption }, settings),
    conditionCodes: getConditions(breakMin, limitMin, settings),
    citationIds: ['art38', 'art37', 'art39', 'art35'],
  };
}

function getConditions(breakMin: number, limitMin: number, settings: AppSettings): ConditionCode[] {
  const conditionCodes: ConditionCode[] = [
    'breakAwayFromBase',
    breakMin < PRIVATE_ROOM_THRESHOLD_MIN ? 'breakNeedsRestPlace' : 'breakNeedsPrivateRoom',
  ];
  if (!isIntegerInRange(breakMin, STATUTORY_BREAK_RANGE_MIN))
    conditionCodes.push('breakOutsideLaw');
  if (limitMin > COLLECTIVE_AGREEMENT_THRESHOLD_MIN) conditionCodes.push('collectiveAgreement');
  if (settings.ruleProfile === 'statutory') conditionCodes.push('strictNightReading');
  return conditionCodes;
}

/** Where the law rejects the interruption or allows no flight after it, art. 37 applies uncredited. */
function findStatutorySplitCutoffs(input: SplitDutyInput, settings: AppSettings): StatutoryCutoffs {
  const uncredited = findStatutoryCutoffs({ ...input, crewType: 'single' }, settings);
  const statutory = calculateSplitDuty(input, { ...settings, ruleProfile: 'statutory' });
  if (!statutory.ok) return uncredited;
  return {
    latestCutoffUtc: statutory.value.latestCutoffUtc ?? uncredited.latestCutoffUtc,
    extendedCutoffUtc: statutory.value.extension.latestCutoffUtc ?? uncredited.extendedCutoffUtc,
  };
}
