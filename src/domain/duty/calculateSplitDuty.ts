import { MAX_SPAN_MIN } from '@/constants/time';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { isAirlineOperation } from '@/domain/rules/ruleSet';
import { getSplitDutyRuleSet } from '@/domain/rules/ruleSets';
import { toEpochMin } from '@/domain/time/instant';
import type { SplitDutyInput } from '@/models/dutyInput';
import type { ConditionCode, SplitDutyOutput } from '@/models/dutyOutput';
import type { RosterEntry } from '@/models/roster';
import type { AppSettings, NumberRange } from '@/models/settings';
import type { DutyLimitErrorCode } from './calculateDutyLimit';
import { createCalculatorDuty, findInputError } from './calculatorDuty';
import { countDuty } from './calculatorOutput';
import { solveCalculatorLimit, type SolvedLimit } from './solveCalculatorLimit';

export type SplitDutyErrorCode =
  | Exclude<DutyLimitErrorCode, 'noFlightFits'>
  | 'breakStartNotAfterReport'
  | 'breakEndNotAfterStart'
  | 'breakTooShort'
  | 'breakTooLong'
  | 'cutoffNotAfterBreak'
  | 'spanTooLong';

/** Returns the lengths that the form accepts. A rule set without split duties refuses none. */
export function getBreakRangeMin(settings: AppSettings): NumberRange {
  const ruleSet = getSplitDutyRuleSet(settings);
  const rule = ruleSet.getInterruptionRule(isAirlineOperation(ruleSet, settings));
  return rule?.lengthRangeMin ?? { min: 1, max: MAX_SPAN_MIN };
}

/** An interruption of a valid length that breaks another condition counts in full. */
export function calculateSplitDuty(
  inputs: SplitDutyInput,
  settings: AppSettings,
  entries: readonly RosterEntry[] = [],
): Result<SplitDutyOutput, SplitDutyErrorCode> {
  const errorCode = findInputError(inputs, settings) ?? findTimeError(inputs, settings);
  if (errorCode) return createFailure(errorCode);
  const solved = solveCalculatorLimit(
    createCalculatorDuty({ kind: 'split', inputs, settings }, entries),
  );
  if (!solved) return createFailure('noLimitRow');

  const { evaluation, limited, latestCutoffUtc, output } = solved;
  const { interruptionRejection, duty } = evaluation;
  const rule = duty.ruleSet.getInterruptionRule(solved.item.isAirline);
  return createSuccess({
    ...output,
    ...countDuty(evaluation),
    ...(interruptionRejection && { breakRejection: interruptionRejection }),
    breakMin: toEpochMin(inputs.breakEndUtc) - toEpochMin(inputs.breakStartUtc),
    limitMin: Math.max(0, limited.limit.maxDutyMin - limited.additionMin),
    excessMin: limited.lengthMin - limited.limit.maxDutyMin,
    latestCutoffUtc,
    conditionCodes: [...listBreakConditions(solved), ...output.conditionCodes],
    citationIds: [...new Set([rule?.citationId ?? 'art38', ...output.citationIds])],
  });
}

function findTimeError(input: SplitDutyInput, settings: AppSettings): SplitDutyErrorCode | null {
  const reportMin = toEpochMin(input.reportUtc);
  const fromMin = toEpochMin(input.breakStartUtc);
  const toMin = toEpochMin(input.breakEndUtc);
  const lastKnownMin = toEpochMin(input.lastCutoffUtc ?? input.breakEndUtc);
  const breakRangeMin = getBreakRangeMin(settings);
  if (fromMin <= reportMin) return 'breakStartNotAfterReport';
  if (toMin <= fromMin) return 'breakEndNotAfterStart';
  if (toMin - fromMin < breakRangeMin.min) return 'breakTooShort';
  if (toMin - fromMin > breakRangeMin.max) return 'breakTooLong';
  if (input.lastCutoffUtc && lastKnownMin <= toMin) return 'cutoffNotAfterBreak';
  return lastKnownMin - reportMin > MAX_SPAN_MIN ? 'spanTooLong' : null;
}

function listBreakConditions({ item, evaluation: { duty } }: SolvedLimit): ConditionCode[] {
  if (!duty.hasValidInterruption) return [];
  const conditionCodes: ConditionCode[] = [];
  if (duty.ruleSet.getInterruptionRule(item.isAirline)?.needsAwayFromBase)
    conditionCodes.push('breakAwayFromBase');
  // Only the operator profile can accept an interruption that the regulation rejects.
  if (!item.duty.hasValidInterruption) conditionCodes.push('breakOutsideLaw');
  return conditionCodes;
}
