import { createFailure, createSuccess, type Result } from '@/domain/result';
import { WOCL_WINDOW } from '@/domain/rules/figures';
import { getWindowLengthMin } from '@/domain/time/dailyWindow';
import { toPeriod } from '@/domain/time/interval';
import type { DutyLimit } from '@/models/dutyOutput';
import type { RosterEntry } from '@/models/roster';
import { createCalculatorDuty, type DutyInputErrorCode, findInputError } from './calculatorDuty';
import { countDuty } from './calculatorOutput';
import type { Duty } from './duty';
import { getLongestDutyMin, solveCalculatorLimit } from './solveCalculatorLimit';
import type { DutyQuery } from './toDutyEntry';

export type DutyLimitErrorCode = DutyInputErrorCode | 'noLimitRow' | 'noFlightFits';

/** Returns the longest duty from a report, for Air Taxi, RBAC 117 and Appendix E. */
export function calculateDutyLimit(
  query: DutyQuery,
  entries: readonly RosterEntry[],
): Result<DutyLimit, DutyLimitErrorCode> {
  const errorCode = findInputError(query.inputs, query.settings);
  if (errorCode) return createFailure(errorCode);
  const solved = solveCalculatorLimit(createCalculatorDuty(query, entries));
  if (!solved) return createFailure('noLimitRow');

  const { evaluation, limited, latestCutoffUtc, output } = solved;
  const { duty } = evaluation;
  const { landings, tableCell } = limited.limit;
  if (landings && duty.operatedLegCount > landings.maxCount) return createFailure('noLimitRow');
  if (!latestCutoffUtc) return createFailure('noFlightFits');

  const limit: DutyLimit = {
    ...output,
    latestCutoffUtc,
    tableCell,
    maxDutyMin: getLongestDutyMin(evaluation, limited),
    countedDuty: duty.ruleSet.night && countDuty(evaluation),
  };
  return createSuccess(
    limit.maxDutyMin < limited.limit.maxDutyMin ? addEndingWocl(limit, duty) : limit,
  );
}

/** The timeline goes on through the WOCL, to show what ends the duty a minute before it. */
function addEndingWocl(limit: DutyLimit, duty: Duty): DutyLimit {
  const wocl = { fromMin: duty.toMin + 1, toMin: duty.toMin + getWindowLengthMin(WOCL_WINDOW) };
  return {
    ...limit,
    segments: [...limit.segments, { ...toPeriod(wocl), kind: 'wocl' }],
    conditionCodes: ['woclEndsDuty', ...limit.conditionCodes],
  };
}
